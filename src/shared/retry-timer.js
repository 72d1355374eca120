import { createTimer } from './clock.js'

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000

// Capped exponential backoff. The jitter spreads a whole venue's retries after an outage.
export function getRetryDelayMs ({ failureCount, random }) {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1))
  return ceilingMs * (0.5 + random() / 2)
}

export function createRetryTimer ({ clock, random }) {
  const timer = createTimer(clock)
  let failureCount = 0

  return {
    schedule (callback, { retryAfterSeconds = 0 } = {}) {
      failureCount += 1
      timer.start(callback, Math.max(retryAfterSeconds * 1000, getRetryDelayMs({ failureCount, random })))
    },
    reset () {
      failureCount = 0
      timer.cancel()
    }
  }
}
