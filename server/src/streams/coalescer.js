const COALESCE_INTERVAL_MS = 500

/**
 * Sends an invalidation at once. Those that follow within the interval are merged into one per
 * event, so a burst of shots causes two refetches a second instead of one per shot.
 */
export function createCoalescer (send) {
  const resourcesByEventId = new Map()
  let timer

  function flush () {
    timer = resourcesByEventId.size > 0 ? setTimeout(flush, COALESCE_INTERVAL_MS) : undefined
    for (const [eventId, resources] of resourcesByEventId) {
      send({ event_id: eventId, resources: [...resources] })
    }
    resourcesByEventId.clear()
  }

  return {
    add ({ event_id: eventId, resources }) {
      resourcesByEventId.set(eventId, new Set([...resourcesByEventId.get(eventId) ?? [], ...resources]))
      if (!timer) flush()
    },

    stop () {
      clearTimeout(timer)
    }
  }
}
