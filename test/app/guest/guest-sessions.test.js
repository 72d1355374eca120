import { afterEach, expect, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'

import { createGuestSessions } from '#app/guest/guest-sessions.js'
import { createFakeFiles } from '#dev/fakes/files.js'

import { network } from '../support/network.js'
import { setUpServer } from '../support/server.js'

const server = setUpServer()

const UPLOAD_OUTCOMES = {
  pending: 'fail',
  refused: { status: 409, body: { error: { code: 'event_ended' } } }
}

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
  const files = createFakeFiles()
  sessions = createGuestSessions({ serverUrl: server.url, files, telemetry })
  await sessions.start()
  const { session, close } = sessions.open(event.join_code)
  await waitForSnapshot(session, { screen: 'join' })
  await session.join('Zoë')
  await waitForSnapshot(session, { screen: 'camera' })
  close()
  return { event, session, files }
}

async function joinEventWithShot ({ status }) {
  const joined = await joinEvent()
  network.intercept(/PUT .*\/photos/, UPLOAD_OUTCOMES[status])
  await joined.session.takeShot(async () => ({ image: 'AAAA', tile: null, isSelfie: false }))
  await waitForSnapshot(joined.session, { rollTiles: [{ status }] })
  return joined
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

test('remove rejects for a past event with a pending shot', async () => {
  const { event, session } = await joinEventWithShot({ status: 'pending' })
  await revealEvent({ event, session })

  await expect(sessions.remove(event.join_code)).rejects.toThrow('unsent shots')

  expect(getJoinedEvents()).toMatchObject([{ canRemove: false }])
})

test('remove rejects while a refused shot cannot be saved yet', async () => {
  const { event, session } = await joinEventWithShot({ status: 'refused' })
  await server.removeGuest(event, session.getSnapshot().guest)
  sessions.wake()
  await waitForSnapshot(session, { screen: 'removed', canSaveRefused: false })

  await expect(sessions.remove(event.join_code)).rejects.toThrow('unsent shots')

  expect(getJoinedEvents()).toMatchObject([{ canRemove: false }])
})

test('remove deletes the image of a refused shot after reveal_at', async () => {
  const { event, session, files } = await joinEventWithShot({ status: 'refused' })
  await revealEvent({ event, session })
  await waitForSnapshot(session, { canSaveRefused: true })

  await sessions.remove(event.join_code)

  expect(files.listAllPaths()).toEqual([])
})
