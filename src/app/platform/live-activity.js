// The lock-screen shot counter (modules/live-activity): ActivityKit on iOS, an ongoing
// notification on Android. There is one at a time.

import { requireNativeModule } from 'expo'
import { PermissionsAndroid, Platform } from 'react-native'

const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33

async function requestNotificationPermission () {
  if (Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)
  }
}

export function createLiveActivity () {
  const liveActivity = requireNativeModule('LiveActivity')
  let content = null
  let lastOperation = Promise.resolve()

  // Operations run in call order, so that a slow start cannot overtake the end that follows it.
  function enqueueOperation (operation) {
    lastOperation = lastOperation.then(operation, operation)
    return lastOperation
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
