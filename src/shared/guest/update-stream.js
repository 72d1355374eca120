// Keeps the server-sent event stream open, and calls `onInvalidate` whenever data may be stale.

import { createTimer } from '../clock.js'
import { createRetryTimer } from './retry-timer.js'

// The server pings every 20 s. A dead mobile connection gives no error, only silence.
const SILENCE_TIMEOUT_MS = 50_000

export function createUpdateStream ({ path, openStream, onInvalidate, clock, random }) {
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
    onInvalidate()
  }

  function connect () {
    let isFirstEvent = true
    silenceTimer.start(handleError, SILENCE_TIMEOUT_MS)
    closeConnection = openStream({
      path,
      onError: handleError,
      onEvent (name) {
        retryTimer.reset()
        silenceTimer.start(handleError, SILENCE_TIMEOUT_MS)
        // Changes made before the connection opened were not announced on it.
        if (isFirstEvent || name === 'invalidate') onInvalidate()
        isFirstEvent = false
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
