import { beforeEach, expect, jest, test } from '@jest/globals'
import notifee, { AlarmType, EventType } from '@notifee/react-native'
import { Platform } from 'react-native'

import { createNotifications } from '#app/platform/notifications.js'

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'))

const notice = { eventId: 'event-1', title: 'Your album is ready', body: 'Picos weekend' }
const futureNotice = { ...notice, timestamp: Date.now() + 3_600_000 }
const notification = { id: 'album-ready:event-1', data: { event_id: 'event-1' } }

beforeEach(() => {
  jest.clearAllMocks()
  notifee.getInitialNotification.mockResolvedValue(null)
  notifee.getDisplayedNotifications.mockResolvedValue([])
  notifee.getTriggerNotificationIds.mockResolvedValue([])
})

test('a push replaces the scheduled notification under the same id', async () => {
  const notifications = createNotifications()
  await notifications.replaceSchedule([futureNotice])
  const [{ id }] = notifee.createTriggerNotification.mock.calls[0]

  await notifications.show(notice)

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(id)
  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id }))
})

test('a push does not alert again when the scheduled notification is displayed', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: notification.id }])

  await createNotifications().show(notice)

  expect(notifee.displayNotification).not.toHaveBeenCalled()
})

test('escapes an event name on Android, where the body is HTML', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')

  await createNotifications().show({ ...notice, body: 'Sam <3 Jo & <co>' })
  platform.restore()

  expect(notifee.displayNotification.mock.calls[0][0].body).toBe('Sam &lt;3 Jo &amp; &lt;co&gt;')
})

test('replaceSchedule uses an inexact alarm', async () => {
  await createNotifications().replaceSchedule([futureNotice])

  expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: futureNotice.timestamp,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
  })
})

test('replaceSchedule skips a timestamp in the past', async () => {
  await createNotifications().replaceSchedule([{ ...notice, timestamp: Date.now() - 1 }])

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled()
})

test('replaceSchedule cancels the notification of an event that is not listed', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['album-ready:event-1', 'album-ready:event-2'])

  await createNotifications().replaceSchedule([futureNotice])

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['album-ready:event-2']])
})

test('clear leaves the shot counter notification', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'shot-counter' }, { id: notification.id }])

  await createNotifications().clear()

  expect(notifee.cancelNotification.mock.calls).toEqual([[notification.id]])
})

test('delivers the press that launched the app to a later subscriber', async () => {
  const initialNotification = Promise.resolve({ notification })
  notifee.getInitialNotification.mockReturnValue(initialNotification)
  const notifications = createNotifications()
  await initialNotification
  const listener = jest.fn()

  notifications.subscribeToPresses(listener)

  expect(listener.mock.calls).toEqual([['event-1']])
})

test('delivers a press that arrives in the background', async () => {
  const listener = jest.fn()
  createNotifications().subscribeToPresses(listener)
  const [handleEvent] = notifee.onBackgroundEvent.mock.calls[0]

  await handleEvent({ type: EventType.PRESS, detail: { notification } })

  expect(listener.mock.calls).toEqual([['event-1']])
})
