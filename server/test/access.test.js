// Who sees which image: caller × state × reveal mode × visibility × image size.

import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { addMilliseconds, HOUR_MS } from '#src/clock.js'
import { assertError, describeOutcome } from '#test/support/assertions.js'
import { createDevice } from '#test/support/fixtures.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

// Outcomes for the blurred derivative, the thumbnail and the original, then for the album's list.
const SHARP = ['200', '200', '200', '1 sharp']
const BLURRED = ['200', '403 album_locked', '403 album_locked', '1 blurred']
const OTHERS_HIDDEN = ['404 not_found', '404 not_found', '404 not_found', 'empty']
const PRIVATE = Array(4).fill('403 album_private')
const UNKNOWN = Array(4).fill('404 not_found')
const REMOVED = ['404 not_found', '404 not_found', '404 not_found', '403 guest_removed']
const UNAUTHORIZED = Array(4).fill('401 unauthorized')

const EXPECTED_BY_CALLER = {
  host: { locked: BLURRED, guests: SHARP, host_only: SHARP },
  taker: { locked: BLURRED, guests: SHARP, host_only: PRIVATE },
  anotherGuest: { locked: OTHERS_HIDDEN, guests: SHARP, host_only: PRIVATE },
  removedGuest: { locked: REMOVED, guests: REMOVED, host_only: REMOVED },
  anotherHost: { locked: UNKNOWN, guests: UNKNOWN, host_only: UNKNOWN },
  anotherEventsGuest: { locked: UNKNOWN, guests: UNKNOWN, host_only: UNKNOWN },
  deviceThatNeverJoined: { locked: UNKNOWN, guests: UNKNOWN, host_only: UNKNOWN },
  nobody: { locked: UNAUTHORIZED, guests: UNAUTHORIZED, host_only: UNAUTHORIZED }
}

// Every reachable pair: a draft has no photos, and only a delayed event is ever `ended`.
const STAGES = [
  { mode: 'instant', state: 'live', isUnlocked: true },
  { mode: 'instant', state: 'revealed', isUnlocked: true },
  { mode: 'at_end', state: 'live', isUnlocked: false },
  { mode: 'at_end', state: 'revealed', isUnlocked: true },
  { mode: 'delayed', state: 'live', isUnlocked: false },
  { mode: 'delayed', state: 'ended', isUnlocked: false },
  { mode: 'delayed', state: 'revealed', isUnlocked: true }
]
const STATE_START_FIELDS = { live: 'starts_at', ended: 'ends_at', revealed: 'reveal_at' }

const getImage = (caller, photo, size, options) => server.request(caller, 'GET', `/photos/${photo.id}/${size}`, options)

async function createAlbum (rules) {
  const event = await server.createEvent(rules)
  const taker = await server.joinGuest(event)
  return { event, taker, photo: await server.addPhoto(taker) }
}

async function createCallers ({ event, taker }) {
  const removedGuest = await server.joinGuest(event)
  await server.removeGuest(event, removedGuest)
  return {
    host: event.host,
    taker,
    anotherGuest: await server.joinGuest(event),
    removedGuest,
    anotherHost: await server.createHost(),
    anotherEventsGuest: await server.joinGuest(await server.createEvent()),
    deviceThatNeverJoined: createDevice(),
    nobody: null
  }
}

function describeList (response) {
  if (response.status !== 200) return describeOutcome(response)
  const { photos } = response.body
  if (photos.length === 0) return 'empty'
  return `${photos.length} ${photos[0].thumbnail_url || photos[0].original_url ? 'sharp' : 'blurred'}`
}

async function readOutcomes (caller, { event, photo }) {
  const images = await Promise.all(['blurred', 'thumbnail', 'original'].map(size => getImage(caller, photo, size)))
  return [...images.map(describeOutcome), describeList(await server.listPhotos(caller, event))]
}

for (const { mode, state, isUnlocked } of STAGES) {
  for (const visibility of ['guests', 'host_only']) {
    test(`${mode}, ${state}, ${visibility}`, async t => {
      const album = await createAlbum({ reveal_mode: mode, visibility })
      const callers = await createCallers(album)
      const time = album.event[STATE_START_FIELDS[state]]

      for (const [callerName, expected] of Object.entries(EXPECTED_BY_CALLER)) {
        await t.test(callerName, async () => {
          server.clock.freeze(time)
          assert.equal((await server.getEvent(album.event)).state, state)

          const outcomes = await readOutcomes(callers[callerName], album)

          assert.deepEqual(outcomes, expected[isUnlocked ? visibility : 'locked'])
        })
      }
    })
  }
}

describe('unlock, with the worker stopped', () => {
  for (const mode of ['at_end', 'delayed']) {
    test(`is refused one millisecond before reveal_at in ${mode} mode`, async () => {
      const album = await createAlbum({ reveal_mode: mode })
      server.clock.freeze(addMilliseconds(new Date(album.event.reveal_at), -1))

      assert.deepEqual(await readOutcomes(album.event.host, album), BLURRED)
      assert.deepEqual(await readOutcomes(album.taker, album), BLURRED)
    })

    test(`happens for the host and the guest at reveal_at in ${mode} mode`, async () => {
      const album = await createAlbum({ reveal_mode: mode })
      server.clock.freeze(album.event.reveal_at)

      assert.deepEqual(await readOutcomes(album.event.host, album), SHARP)
      assert.deepEqual(await readOutcomes(album.taker, album), SHARP)
    })
  }

  test('acceptance check 4: makes the photos sharp for the host at ends_at + 2 h', async () => {
    const album = await createAlbum({ reveal_mode: 'delayed', reveal_delay_hours: 2 })

    server.clock.freeze(addMilliseconds(new Date(album.event.ends_at), 2 * HOUR_MS))

    assert.deepEqual(await readOutcomes(album.event.host, album), SHARP)
  })
})

describe('caching', () => {
  // Without its own Cache-Control, fetch adds `no-cache` to a conditional request.
  const revalidateImage = (caller, photo, etag) =>
    getImage(caller, photo, 'original', { headers: { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' } })

  test('answers a revalidation with 304 while the photo is visible', async () => {
    const { taker, photo } = await createAlbum({ reveal_mode: 'instant' })
    const { headers } = await getImage(taker, photo, 'original')

    assert.equal(headers.get('Cache-Control'), 'private, no-cache')
    assert.equal((await revalidateImage(taker, photo, headers.get('ETag'))).status, 304)
  })

  test('refuses a revalidation after a change back from instant mode', async () => {
    const { event, taker, photo } = await createAlbum({ reveal_mode: 'instant' })
    const { headers } = await getImage(taker, photo, 'original')
    await server.updateEvent(event, { reveal_mode: 'at_end' })

    assertError(await revalidateImage(taker, photo, headers.get('ETag')), 403, 'album_locked')
  })

  test('forbids storing a refusal', async () => {
    const { taker, photo } = await createAlbum()

    assert.equal((await getImage(taker, photo, 'original')).headers.get('Cache-Control'), 'no-store')
  })
})

test("hides a removed guest's photo from the host after unlock", async () => {
  const album = await createAlbum({ reveal_mode: 'instant' })

  await server.removeGuest(album.event, album.taker)

  assert.deepEqual(await readOutcomes(album.event.host, album), OTHERS_HIDDEN)
})

test("treats a request with a session and a device token as the session's host", async () => {
  const album = await createAlbum({ reveal_mode: 'instant' })

  const outcomes = await readOutcomes({ ...album.taker, ...await server.createHost() }, album)

  assert.deepEqual(outcomes, UNKNOWN)
})
