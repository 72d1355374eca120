// Keeps one of the server's event streams open, reconnecting with backoff.

import { createTimer, systemClock } from './clock.js'
import { createRetryTimer } from './retry-timer.js'

// The server pings every 20 s. A dead mobile connection gives no error, only silence.
const SILENCE_TIMEOUT_MS = 50_000

/**
 * `openStream({ path, onEvent(name, data), onError })` opens one connection and returns the function
 * that closes it. `onConnect` runs at each connection's first event, because a captive portal also
 * answers 200. Changes made before then were not announced on the stream.
 */
export function createUpdateStream ({
  path, openStream, onConnect, onEvent, onError,
  connectTimeoutMs = SILENCE_TIMEOUT_MS, clock = systemClock, random = Math.random
}) {
  const retryTimer = createRetryTimer({ clock, random })
  const silenceTimer = createTimer(clock)
  let closeConnection = null
  let isOpen = false

  function disconnect () {
    silenceTimer.cancel()
    closeConnection?.()
    closeConnection = null
  }

  function handleError () {
    if (!closeConnection) return
    disconnect()
    retryTimer.schedule(connect)
    onError()
  }

  function connect () {
    let isConnected = false
    silenceTimer.start(handleError, connectTimeoutMs)
    closeConnection = openStream({
      path,
      onError: handleError,
      onEvent (name, data) {
        retryTimer.reset()
        silenceTimer.start(handleError, SILENCE_TIMEOUT_MS)
        if (!isConnected) onConnect()
        isConnected = true
        onEvent(name, data)
      }
    })
  }

  return {
    open () {
      if (isOpen) return
      isOpen = true
      connect()
    },
    close () {
      isOpen = false
      retryTimer.reset()
      disconnect()
    }
  }
}
