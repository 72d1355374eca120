export const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timer => clearTimeout(timer)
}

// The device clock corrected by `server_time`. It trails the server by one response's transit
// time and never leads it, so a countdown cannot reach zero early.
export function createServerClock (clock = systemClock) {
  let offsetMs = 0

  return {
    now: () => clock.now() + offsetMs,
    // `serverTime` must come from a response that has just arrived, never from a cache.
    synchronize (serverTime) {
      offsetMs = Date.parse(serverTime) - clock.now()
    },
    getOffsetMs: () => offsetMs,
    setOffsetMs (storedOffsetMs) {
      offsetMs = storedOffsetMs
    }
  }
}

// A restartable timeout: starting it again replaces the pending callback.
export function createTimer (clock) {
  let timer

  return {
    start (callback, delayMs) {
      clock.clearTimeout(timer)
      timer = clock.setTimeout(callback, delayMs)
    },
    cancel: () => clock.clearTimeout(timer)
  }
}
