// The lock-screen shot counter (modules/live-activity): ActivityKit on iOS, an ongoing
// notification on Android. There is one at a time.

import { requireNativeModule } from 'expo'
import { PermissionsAndroid, Platform } from 'react-native'

import { createOperationQueue } from './operation-queue.js'

// POST_NOTIFICATIONS is a runtime permission from Android 13, API level 33.
const needsNotificationPermission = () => Platform.OS === 'android' && Platform.Version >= 33

export function createLiveActivity () {
  const liveActivity = requireNativeModule('LiveActivity')
  // A slow start must not overtake the end that follows it.
  const enqueueOperation = createOperationQueue()
  let content = null
  let hasRequestedPermission = false

  // Once a launch: the system dialog pauses the app, and resuming calls `start` again.
  async function requestNotificationPermission () {
    if (hasRequestedPermission || !needsNotificationPermission()) return
    hasRequestedPermission = true
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)
  }

  return {
    /**
     * Shows the counter, or refreshes it when it already shows this `joinUrl`. Does nothing when
     * the user has switched live activities or notifications off.
     */
    start: ({ eventName, joinUrl, shotsLeft, shotsPerGuest, endsAt }) => enqueueOperation(async () => {
      content = { eventName, joinUrl, shotsLeft, shotsPerGuest, endsAtMs: new Date(endsAt).getTime() }
      await requestNotificationPermission()
      await liveActivity.start(content)
    }),

    /** Does nothing before `start` or after `end`. */
    update: shotsLeft => enqueueOperation(async () => {
      if (content) await liveActivity.update({ ...content, shotsLeft })
    }),

    /** Also removes a counter that an earlier launch started. */
    end: () => enqueueOperation(async () => {
      content = null
      await liveActivity.end()
    })
  }
}
