const DOUBLE_TAP_INTERVAL_MS = 300

/**
 * Returns `acceptTap(timestampMs)`, which is false for the second tap of a double tap. It compares
 * the touches' own times, because a busy thread can deliver that tap after any timer has expired.
 */
export function createDoubleTapFilter () {
  let lastTimestampMs = -Infinity

  return function acceptTap (timestampMs) {
    if (Math.abs(timestampMs - lastTimestampMs) < DOUBLE_TAP_INTERVAL_MS) return false
    lastTimestampMs = timestampMs
    return true
  }
}
