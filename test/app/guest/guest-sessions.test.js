import { afterEach, expect, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'

import { createGuestSessions } from '#app/guest/guest-sessions.js'
import { createFakeFiles } from '#dev/fakes/files.js'

import { network } from '../support/network.js'
import { setUpServer } from '../support/server.js'

const server = setUpServer()

const telemetry = { report () {}, reportError () {} }
let sessions

afterEach(() => sessions.stop())

const getJoinedEvents = () => sessions.getSnapshot().joinedEvents

function waitForSnapshot (session, fields) {
  return waitFor(() => expect(session.getSnapshot()).toMatchObject(fields))
}

/** Joins a live event and leaves its page. */
async function joinEvent () {
  const event = await server.createEvent()
  sessions = createGuestSessions({ serverUrl: server.url, files: createFakeFiles(), telemetry })
  await sessions.start()
  const { session, close } = sessions.open(event.join_code)
  await waitForSnapshot(session, { screen: 'join' })
  await session.join('Zoë')
  await waitForSnapshot(session, { screen: 'camera' })
  close()
  return { event, session }
}

async function revealEvent ({ event, session }) {
  await server.revealEvent(event)
  sessions.wake()
  await waitForSnapshot(session, { screen: 'album' })
}

async function removeRevealedEvent () {
  const { event, session } = await joinEvent()
  await revealEvent({ event, session })
  await sessions.remove(event.join_code)
  return event
}

test('a removed event is still unlisted after a restart', async () => {
  await removeRevealedEvent()

  sessions.stop()
  await sessions.start()

  expect(getJoinedEvents()).toEqual([])
})

test('remove erases the event’s stored values', async () => {
  const event = await removeRevealedEvent()

  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(event.join_code)
})

test('the link of a removed event restores the same guest', async () => {
  const event = await removeRevealedEvent()

  sessions.open(event.join_code)

  await waitFor(() => expect(getJoinedEvents()[0].snapshot.guest.display_name).toBe('Zoë'))
})

test('remove rejects for a live event', async () => {
  const { event } = await joinEvent()

  await expect(sessions.remove(event.join_code)).rejects.toThrow('live')

  expect(getJoinedEvents()).toMatchObject([{ canRemove: false }])
})

test.each([
  ['pending', 'fail'],
  ['refused', { status: 409, body: { error: { code: 'event_ended' } } }]
])('remove rejects for a past event with a %s shot', async (status, uploadOutcome) => {
  const { event, session } = await joinEvent()
  network.intercept(/PUT .*\/photos/, uploadOutcome)
  await session.takeShot(async () => ({ image: 'AAAA', tile: null, isSelfie: false }))
  await waitForSnapshot(session, { rollTiles: [{ status }] })
  await revealEvent({ event, session })

  await expect(sessions.remove(event.join_code)).rejects.toThrow('unsent shots')

  expect(getJoinedEvents()).toMatchObject([{ canRemove: false }])
})
