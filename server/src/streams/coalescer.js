const COALESCE_INTERVAL_MS = 500

/**
 * Sends an invalidation at once. Those that follow within the interval are merged into one per
 * event, so a burst of shots causes two refetches a second instead of one per shot.
 */
export function createCoalescer (send) {
  const resourcesByEventId = new Map()
  let isDue = false
  let intervalTimer
  let delayTimer

  function flush () {
    intervalTimer = undefined
    if (!isDue) return
    for (const [eventId, resources] of resourcesByEventId) {
      send({ event_id: eventId, resources: [...resources] })
    }
    resourcesByEventId.clear()
    isDue = false
    clearTimeout(delayTimer)
    delayTimer = undefined
    intervalTimer = setTimeout(flush, COALESCE_INTERVAL_MS)
  }

  function markDue () {
    isDue = true
    if (!intervalTimer) flush()
  }

  return {
    /** With `delayMs`, the invalidation waits that long, unless another one is sent first. */
    add ({ event_id: eventId, resources }, delayMs = 0) {
      resourcesByEventId.set(eventId, new Set([...resourcesByEventId.get(eventId) ?? [], ...resources]))
      if (delayMs === 0) markDue()
      else delayTimer ??= setTimeout(markDue, delayMs)
    },

    stop () {
      clearTimeout(intervalTimer)
      clearTimeout(delayTimer)
    }
  }
}
