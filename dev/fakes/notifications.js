// Records notifications by event id, as the phone's notification centre would hold them.

export function createFakeNotifications () {
  const displayed = new Map()
  const scheduled = new Map()
  let permissionRequestCount = 0
  let listener = null
  let launchEventId = null

  return {
    async requestPermission () {
      permissionRequestCount++
      return true
    },
    async show (notice) {
      scheduled.delete(notice.eventId)
      displayed.set(notice.eventId, notice)
    },
    async replaceSchedule (notices) {
      scheduled.clear()
      for (const notice of notices) scheduled.set(notice.eventId, notice)
    },
    async clear () {
      displayed.clear()
      scheduled.clear()
    },
    subscribeToPresses (nextListener) {
      listener = nextListener
      if (launchEventId) listener(launchEventId)
      launchEventId = null
      return () => { listener = null }
    },

    getDisplayed: () => [...displayed.values()],
    getScheduled: () => [...scheduled.values()],
    getPermissionRequestCount: () => permissionRequestCount,
    press (eventId) {
      if (listener) listener(eventId)
      else launchEventId = eventId
    }
  }
}
