import { expect, test } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'

import { createFakeLiveActivity } from '#test/fakes/live-activity.js'

import { findShutter, openAsGuest, takeShot } from './support/guest.js'
import { phone } from './support/phone.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openCamera (options) {
  const app = await openAsGuest(server, options)
  await findShutter()
  return { ...app, calls: app.services.liveActivity.calls }
}

const waitForLastCall = (calls, expectedCall) => waitFor(() => expect(calls.at(-1)).toEqual(expectedCall))

const listStartCalls = calls => calls.filter(([name]) => name === 'start')

test('starts with the event name and the shots left', async () => {
  const { event, calls } = await openCamera({ name: 'Picos weekend', shotCount: 2 })

  expect(listStartCalls(calls)).toEqual([['start', {
    eventName: 'Picos weekend',
    joinUrl: `${server.url}/j/${event.join_code}`,
    shotsLeft: 14,
    shotsPerGuest: 16,
    endsAt: event.ends_at
  }]])
})

test('updates after a shot that is taken offline', async () => {
  const { user, calls } = await openCamera()
  await phone.setOnline(false)

  await takeShot({ user, expectedShotsLeft: 15 })

  await waitForLastCall(calls, ['update', 15])
})

test('ends when the roll is finished', async () => {
  const { user, calls } = await openCamera({ shotCount: 15 })
  await waitForLastCall(calls, ['update', 1])

  await takeShot({ user, expectedShotsLeft: 0 })

  await waitForLastCall(calls, ['end'])
})

test('ends when the event ends', async () => {
  const { event, calls } = await openCamera()
  await waitForLastCall(calls, ['update', 16])

  await server.endEvent(event)

  await waitForLastCall(calls, ['end'])
})

test('ends when the guest is removed', async () => {
  const { event, guest, calls } = await openCamera()
  await waitForLastCall(calls, ['update', 16])

  await server.removeGuest(event, guest)

  await waitForLastCall(calls, ['end'])
})

test('starts again on the return to the foreground', async () => {
  const { calls } = await openCamera()
  await phone.setAppState('background')

  await phone.setAppState('active')

  expect(listStartCalls(calls)).toHaveLength(2)
})

test('is not ended by a restart during the event', async () => {
  const { restart, services } = await openCamera()
  const liveActivity = createFakeLiveActivity()

  await restart({ services: { ...services, liveActivity } })

  await findShutter()
  expect(liveActivity.calls.map(([name]) => name)).toEqual(['start', 'update'])
})

test('does not block a shot when the system refuses it', async () => {
  const refuse = async () => { throw new Error('Live activities are disabled') }
  const { user, services } = await openCamera({
    services: { liveActivity: { start: refuse, update: refuse, end: refuse } }
  })

  await takeShot({ user, expectedShotsLeft: 15 })

  expect(services.camera.captures).toHaveLength(1)
})
