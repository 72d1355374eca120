import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'

import sharp from 'sharp'

import { readSamplePhoto } from '#dev/sample-photos.js'
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '#src/clock.js'
import { assertError, countOutcomes, describeOutcome } from '#test/support/assertions.js'
import { createDevice } from '#test/support/fixtures.js'
import { createSolidJpeg } from '#test/support/images.js'
import { startPartialUpload } from '#test/support/partial-upload.js'
import { shareTestServer } from '#test/support/test-server.js'

const MAX_BYTES = 10 * 1024 * 1024

const server = shareTestServer({ runsWorker: false })

const addTime = (time, milliseconds) => addMilliseconds(new Date(time), milliseconds)
const addShots = (guest, count) => server.addPhotos(guest, count, { image: 'cat' })
const getShotsUsed = async (event, guest) => (await server.getInvitation(event, guest)).guest.shots_used

async function createEventWithGuest (rules) {
  const event = await server.createEvent(rules)
  return { event, guest: await server.joinGuest(event) }
}

describe('the roll', () => {
  test('stores a shot and spends one', async () => {
    const { event, guest } = await createEventWithGuest()
    const shot = { client_id: randomUUID(), look: 'bw', is_selfie: true }

    const { status, body } = await server.uploadPhoto(guest, { image: 'dogs', ...shot })

    assert.deepEqual([status, body.shots_used], [201, 1])
    assert.deepEqual(body.photo, { ...body.photo, ...shot, guest_id: guest.id, width: 1364, height: 2048 })
    assert.equal((await server.listEventFiles(event)).length, 3)
  })

  for (const shotCount of [16, 24, 32]) {
    test(`returns 409 roll_finished for shot ${shotCount + 1} of ${shotCount}`, async () => {
      const { event, guest } = await createEventWithGuest({ shots_per_guest: shotCount })
      await addShots(guest, shotCount)

      assertError(await server.uploadPhoto(guest), 409, 'roll_finished')
      assert.equal(await getShotsUsed(event, guest), shotCount)
    })
  }

  test('reopens a finished roll when shots_per_guest rises', async () => {
    const { event, guest } = await createEventWithGuest()
    await addShots(guest, 16)
    await server.updateEvent(event, { shots_per_guest: 24 })

    assert.equal((await server.uploadPhoto(guest)).body.shots_used, 17)
  })

  test('returns 404 to a device that has not joined', async () => {
    const event = await server.createEvent()

    assertError(await server.uploadPhoto({ ...createDevice(), eventId: event.id }), 404, 'not_found')
  })

  test('returns 401 to the host', async () => {
    const event = await server.createEvent()

    assertError(await server.uploadPhoto({ ...event.host, eventId: event.id }), 401, 'unauthorized')
  })

  test('returns 403 and keeps no file when the guest is removed while the body arrives', async () => {
    const { event, guest } = await createEventWithGuest()
    const upload = await startPartialUpload(server, guest)
    await server.waitForStoredFile(event)
    await server.removeGuest(event, guest)

    assertError(await upload.finish(), 403, 'guest_removed')
    assert.deepEqual(await server.listEventFiles(event), [])
  })

  test('allows a burst of 100 uploads by one guest', async () => {
    const { guest } = await createEventWithGuest()

    const responses = await Promise.all(Array.from({ length: 100 }, () => server.uploadPhoto(guest)))

    assert.deepEqual(countOutcomes(responses), { 201: 16, '409 roll_finished': 84 })
  })
})

describe('a repeated client_id', () => {
  test('returns 200 with the first photo, and spends nothing', async () => {
    const { guest } = await createEventWithGuest()
    const photo = await server.addPhoto(guest)

    const { status, body } = await server.uploadPhoto(guest, { client_id: photo.client_id.toUpperCase() })

    assert.deepEqual([status, body], [200, { photo, shots_used: 1 }])
  })

  test('succeeds for shot 16 of 16 a day after the event', async () => {
    const { event, guest } = await createEventWithGuest()
    const photos = await addShots(guest, 16)
    server.clock.set(addTime(event.ends_at, 24 * HOUR_MS))

    const response = await server.uploadPhoto(guest, { client_id: photos.at(-1).client_id })

    assert.equal(response.status, 200)
  })

  test('does not restore a deleted photo', async () => {
    const { event, guest } = await createEventWithGuest()
    const photo = await server.addPhoto(guest)
    await server.deletePhoto(event, photo)

    const response = await server.uploadPhoto(guest, { client_id: photo.client_id })

    assert.equal(response.status, 200)
    assert.deepEqual(await server.listEventFiles(event), [])
    assert.equal((await server.getEvent(event)).photo_count, 0)
  })

  test('returns 403 to a removed guest', async () => {
    const { event, guest } = await createEventWithGuest()
    const photo = await server.addPhoto(guest)
    await server.removeGuest(event, guest)

    assertError(await server.uploadPhoto(guest, { client_id: photo.client_id }), 403, 'guest_removed')
  })

  test('is a new shot for another guest', async () => {
    const { event, guest } = await createEventWithGuest()
    const photo = await server.addPhoto(guest)

    const response = await server.uploadPhoto(await server.joinGuest(event), { client_id: photo.client_id })

    assert.equal(response.status, 201)
  })
})

describe('after the end', () => {
  const cases = [
    { takenAfterEndMs: 0, receivedAfterEndMs: 2 * HOUR_MS, expectedOutcome: '201' },
    { takenAfterEndMs: 0, receivedAfterEndMs: 2 * HOUR_MS + 1, expectedOutcome: '409 event_ended' },
    { takenAfterEndMs: 1, receivedAfterEndMs: 1, expectedOutcome: '409 event_ended' },
    { takenAfterEndMs: 1, receivedAfterEndMs: -1, expectedOutcome: '201' }
  ]
  for (const { takenAfterEndMs, receivedAfterEndMs, expectedOutcome } of cases) {
    test(`returns ${expectedOutcome} when taken ${takenAfterEndMs} ms and received ${receivedAfterEndMs} ms after ends_at`, async () => {
      const { event, guest } = await createEventWithGuest()
      server.clock.freeze(addTime(event.ends_at, receivedAfterEndMs))

      const response = await server.uploadPhoto(guest, { taken_at: addTime(event.ends_at, takenAfterEndMs) })

      assert.equal(describeOutcome(response), expectedOutcome)
    })
  }
})

describe('capture time', () => {
  const cases = {
    'keeps a time within 10 minutes of receipt': { sentMinutes: -9, queuedMinutes: 0, expectedMinutes: -9 },
    'clamps a slow clock': { sentMinutes: -50, queuedMinutes: 0, expectedMinutes: -10 },
    'clamps a fast clock': { sentMinutes: 600, queuedMinutes: 0, expectedMinutes: 10 },
    'keeps the time of a queued shot': { sentMinutes: -50, queuedMinutes: 50, expectedMinutes: -50 },
    'limits the queue time to the start, an hour ago': { sentMinutes: -900, queuedMinutes: 900, expectedMinutes: -70 }
  }
  for (const [title, { sentMinutes, queuedMinutes, expectedMinutes }] of Object.entries(cases)) {
    test(title, async () => {
      server.clock.freeze()
      const now = server.clock.now()
      const { guest } = await createEventWithGuest({ starts_at: addTime(now, -HOUR_MS) })

      const photo = await server.addPhoto(guest, {
        taken_at: addTime(now, sentMinutes * MINUTE_MS),
        queued_seconds: queuedMinutes * 60
      })

      assert.equal(photo.taken_at, addTime(now, expectedMinutes * MINUTE_MS).toISOString())
    })
  }

  for (const takenAt of ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z']) {
    test(`clamps ${takenAt} instead of refusing the shot`, async () => {
      server.clock.freeze()
      const { guest } = await createEventWithGuest()

      const photo = await server.addPhoto(guest, { taken_at: takenAt })

      assert.equal(Math.abs(new Date(photo.taken_at) - server.clock.now()), 10 * MINUTE_MS)
    })
  }
})

describe('looks', () => {
  test('returns 422 for a look that the event never allowed', async () => {
    const { event, guest } = await createEventWithGuest({ allowed_looks: ['normal'] })

    const response = await server.uploadPhoto(guest, { look: 'retro', rules_fetched_at: event.starts_at })

    assertError(response, 422, 'look_not_allowed')
  })

  test('accepts a look that was removed after rules_fetched_at', async () => {
    const { event, guest } = await createEventWithGuest()
    const invitation = await server.getInvitation(event, guest)
    server.clock.advance(1)
    await server.updateEvent(event, { allowed_looks: ['normal', 'bw'] })
    await server.updateEvent(event, { allowed_looks: ['normal'] })

    const response = await server.uploadPhoto(guest, { look: 'retro', rules_fetched_at: invitation.server_time })

    assert.equal(response.status, 201)
  })

  test('returns 422 for a removed look without rules_fetched_at', async () => {
    const { event, guest } = await createEventWithGuest()
    await server.updateEvent(event, { allowed_looks: ['normal'] })

    assertError(await server.uploadPhoto(guest, { look: 'retro' }), 422, 'look_not_allowed')
  })
})

describe('a bad body', () => {
  const END_OF_IMAGE = Buffer.from([0xff, 0xd9])
  const cases = {
    'a truncated JPEG': [jpeg => jpeg.subarray(0, jpeg.length / 2), 422, 'invalid_image'],
    'a truncated JPEG with an end marker': [
      jpeg => Buffer.concat([jpeg.subarray(0, jpeg.length / 2), END_OF_IMAGE]), 422, 'invalid_image'
    ],
    'a PNG': [jpeg => sharp(jpeg).png().toBuffer(), 422, 'invalid_image'],
    'an empty body': [() => Buffer.alloc(0), 422, 'invalid_image'],
    'a body of 10 MB and a byte': [jpeg => Buffer.concat([jpeg], MAX_BYTES + 1), 413, 'payload_too_large'],
    'more than 25 megapixels': [() => createSolidJpeg({ width: 5001, height: 5000 }), 413, 'payload_too_large']
  }
  for (const [description, [createBody, status, code]] of Object.entries(cases)) {
    test(`returns ${status} for ${description}, spends no shot and leaves no file`, async () => {
      const { event, guest } = await createEventWithGuest()
      const image = await createBody(await readSamplePhoto('cat'))

      assertError(await server.uploadPhoto(guest, { image }), status, code)
      assert.equal(await getShotsUsed(event, guest), 0)
      assert.deepEqual(await server.listEventFiles(event), [])
    })
  }

  test('returns 413 for an oversized body without Content-Length, and leaves no file', async () => {
    const { event, guest } = await createEventWithGuest()

    const response = await fetch(server.buildUploadUrl(guest), {
      method: 'PUT',
      headers: { ...server.getHeaders(guest), 'Content-Type': 'image/jpeg' },
      body: new Blob([Buffer.alloc(MAX_BYTES + 1)]).stream(),
      duplex: 'half'
    })

    assert.equal(response.status, 413)
    assert.deepEqual(await server.listEventFiles(event), [])
  })

  test('returns 415 for another Content-Type', async () => {
    const { guest } = await createEventWithGuest()
    const options = { body: await readSamplePhoto('cat'), headers: { 'Content-Type': 'image/png' } }

    const response = await server.request(guest, 'PUT', server.buildUploadUrl(guest), options)

    assertError(response, 415, 'unsupported_media_type')
  })

  for (const query of [{ client_id: '7' }, { look: 'sepia' }, { taken_at: 'today' }, { queued_seconds: -1 }]) {
    test(`returns 400 for the query ${JSON.stringify(query)}`, async () => {
      const { guest } = await createEventWithGuest()

      assertError(await server.uploadPhoto(guest, query), 400, 'validation_failed')
    })
  }
})
