import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'
import { PermissionsAndroid, Platform } from 'react-native'

import { createLiveActivity } from '#app/platform/live-activity.js'

const mockLiveActivity = {}
jest.mock('expo', () => ({ requireNativeModule: name => ({ LiveActivity: mockLiveActivity })[name] }))

const COUNTER = {
  eventName: 'Picos weekend',
  joinUrl: 'https://unspool.example/j/7KQ2MXD94R',
  shotsLeft: 10,
  shotsPerGuest: 24
}
const ENDS_AT = '2027-06-19T22:00:00.000Z'

const startCounter = liveActivity => liveActivity.start({ ...COUNTER, endsAt: ENDS_AT })

function runAndroid ({ apiLevel }) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted')
}

beforeEach(() => Object.assign(mockLiveActivity, { start: jest.fn(), update: jest.fn(), end: jest.fn() }))
afterEach(() => jest.restoreAllMocks())

test('start passes the end time in milliseconds', async () => {
  await startCounter(createLiveActivity())

  expect(mockLiveActivity.start).toHaveBeenCalledWith({ ...COUNTER, endsAtMs: Date.parse(ENDS_AT) })
})

test('update changes only shotsLeft', async () => {
  const liveActivity = createLiveActivity()
  await startCounter(liveActivity)

  await liveActivity.update(9)

  expect(mockLiveActivity.update)
    .toHaveBeenCalledWith({ ...COUNTER, shotsLeft: 9, endsAtMs: Date.parse(ENDS_AT) })
})

test('update does nothing after end', async () => {
  const liveActivity = createLiveActivity()
  await startCounter(liveActivity)
  await liveActivity.end()

  await liveActivity.update(9)

  expect(mockLiveActivity.update).not.toHaveBeenCalled()
})

test('end removes the activity of an earlier launch', async () => {
  await createLiveActivity().end()

  expect(mockLiveActivity.end).toHaveBeenCalledTimes(1)
})

test('end waits for a start that is in progress', async () => {
  const completedCalls = []
  mockLiveActivity.start = () => new Promise(setImmediate).then(() => completedCalls.push('start'))
  mockLiveActivity.end = () => completedCalls.push('end')
  const liveActivity = createLiveActivity()

  await Promise.all([startCounter(liveActivity), liveActivity.end()])

  expect(completedCalls).toEqual(['start', 'end'])
})

test('a rejected start does not block the next call', async () => {
  mockLiveActivity.start.mockRejectedValue(new Error('Target is not foreground'))
  const liveActivity = createLiveActivity()
  await expect(startCounter(liveActivity)).rejects.toThrow('Target is not foreground')

  await liveActivity.end()

  expect(mockLiveActivity.end).toHaveBeenCalledTimes(1)
})

test('requests the notification permission once on Android 13', async () => {
  const requestPermission = runAndroid({ apiLevel: 33 })
  const liveActivity = createLiveActivity()

  await startCounter(liveActivity)
  await startCounter(liveActivity)

  expect(requestPermission.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']])
})

test('requests no permission on Android 12', async () => {
  const requestPermission = runAndroid({ apiLevel: 32 })

  await startCounter(createLiveActivity())

  expect(requestPermission).not.toHaveBeenCalled()
})
