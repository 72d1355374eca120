import EventSource from 'react-native-sse'

const EVENT_NAMES = ['ping', 'invalidate', 'push']
const REOPEN_DELAY_MS = 1000

/** Returns the phone's `openStream` for `createUpdateStream`. */
export function createStreamOpener ({ serverUrl, headers }) {
  return function openStream ({ path, onEvent, onError }) {
    const source = new EventSource(serverUrl + path, {
      headers,
      timeoutBeforeConnection: 0,
      pollingInterval: REOPEN_DELAY_MS,
      lineEndingCharacter: '\n'
    })
    let errorTimer
    let hasOpened = false

    // The library schedules its own retry after a listener returns, which would undo a close.
    function reportError () {
      errorTimer ??= setTimeout(onError)
    }

    source.addEventListener('error', reportError)
    // The library has no event for a stream that the server ends; it only opens it again.
    source.addEventListener('open', () => {
      if (hasOpened) reportError()
      hasOpened = true
    })
    for (const name of EVENT_NAMES) {
      source.addEventListener(name, message => onEvent(name, JSON.parse(message.data)))
    }

    return function close () {
      clearTimeout(errorTimer)
      source.removeAllEventListeners()
      source.close()
    }
  }
}
