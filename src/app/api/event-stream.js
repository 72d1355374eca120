import EventSource from 'react-native-sse'

// The server pings every 20 s, so this long a silence means that the connection is dead.
const SILENCE_TIMEOUT_MS = 45000
const CONNECT_TIMEOUT_MS = 10000
const MIN_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 15000

/**
 * Keeps one of the server's event streams open, and returns the function that closes it.
 * `listeners` maps a message type to a function of its parsed data. `onOpen` runs on every
 * (re)connection, and `onError` on every failure.
 */
export function openEventStream ({ url, headers, listeners, onOpen, onError }) {
  let source
  let timer
  let failureCount = 0

  function disconnect () {
    clearTimeout(timer)
    source?.removeAllEventListeners()
    source?.close()
  }

  function restartTimer (callback, delayMs) {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function handleFailure () {
    disconnect()
    onError()
    restartTimer(connect, Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS))
  }

  function connect () {
    disconnect()
    restartTimer(handleFailure, CONNECT_TIMEOUT_MS)

    // A captive portal also answers 200, so only the first ping counts as a connection.
    let isAwaitingPing = true
    source = new EventSource(url, {
      headers,
      timeoutBeforeConnection: 0,
      pollingInterval: MIN_RETRY_DELAY_MS,
      lineEndingCharacter: '\n'
    })
    source.addEventListener('open', () => { isAwaitingPing = true })
    // The library schedules its own retry after this listener returns, so it is closed afterwards.
    source.addEventListener('error', () => restartTimer(handleFailure, 0))
    source.addEventListener('ping', () => {
      failureCount = 0
      restartTimer(handleFailure, SILENCE_TIMEOUT_MS)
      if (isAwaitingPing) onOpen()
      isAwaitingPing = false
    })
    for (const [type, listener] of Object.entries(listeners)) {
      source.addEventListener(type, message => listener(JSON.parse(message.data)))
    }
  }

  connect()
  return disconnect
}
