import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { addMilliseconds, MINUTE_MS } from '#src/clock.js'
import { assertError } from '#test/support/assertions.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

const getIds = photos => photos.map(photo => photo.id)

async function listAllPhotos (event, limit) {
  const photos = []
  let cursor
  do {
    const { body } = await server.listPhotos(event.host, event, { limit, cursor })
    photos.push(...body.photos)
    cursor = body.next_cursor
  } while (cursor)
  return photos
}

async function createEventWithTwoTakers (rules) {
  const event = await server.createEvent(rules)
  const [ana, ben] = [await server.joinGuest(event), await server.joinGuest(event)]
  return { event, ana, ben, anaPhoto: await server.addPhoto(ana), benPhoto: await server.addPhoto(ben) }
}

describe('listing', () => {
  test('orders by taken_at, not by arrival', async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event)
    const recent = await server.addPhoto(guest)
    const queued = await server.addPhoto(guest, {
      taken_at: addMilliseconds(server.clock.now(), -40 * MINUTE_MS),
      queued_seconds: 40 * 60
    })

    assert.deepEqual(getIds(await listAllPhotos(event)), [queued.id, recent.id])
  })

  test('pages by id through photos with the same taken_at', async () => {
    const event = await server.createEvent()
    server.clock.freeze()
    const photos = await server.addPhotos(await server.joinGuest(event), 5, { image: 'cat' })

    assert.deepEqual(getIds(await listAllPhotos(event, 2)), getIds(photos).sort())
  })

  test('pages through photos taken before 1970', async () => {
    const takenAt = new Date('1969-07-20T20:17:00Z')
    const event = await server.createEvent({ starts_at: takenAt })
    const shot = { taken_at: takenAt, queued_seconds: (server.clock.now() - takenAt) / 1000 }
    await server.addPhotos(await server.joinGuest(event), 2, shot)

    assert.equal((await listAllPhotos(event, 1)).length, 2)
  })

  test('returns each of 960 photos once', async () => {
    const event = await server.createEvent({ tier: 75, shots_per_guest: 32 })
    await server.insertPhotos(event, { guestCount: 30, shotsPerGuest: 32 })

    const photos = await listAllPhotos(event, 500)

    assert.deepEqual([photos.length, new Set(getIds(photos)).size], [960, 960])
  })

  test('has no next_cursor when the last page is full', async () => {
    const { event } = await createEventWithTwoTakers()

    assert.equal((await server.listPhotos(event.host, event, { limit: 2 })).body.next_cursor, null)
  })

  test("continues after the cursor's photo is deleted", async () => {
    const { event, anaPhoto, benPhoto } = await createEventWithTwoTakers()
    const { body: firstPage } = await server.listPhotos(event.host, event, { limit: 1 })
    await server.deletePhoto(event, anaPhoto)

    const { body } = await server.listPhotos(event.host, event, { cursor: firstPage.next_cursor })

    assert.deepEqual(getIds(body.photos), [benPhoto.id])
  })

  test("counts a deleted photo and a removed guest's in removed_count", async () => {
    const { event, ana, ben, anaPhoto } = await createEventWithTwoTakers()
    await server.addPhoto(ana)
    await server.deletePhoto(event, anaPhoto)
    await server.removeGuest(event, ben)

    const { body } = await server.listPhotos(event.host, event)

    assert.deepEqual([body.total_count, body.removed_count], [1, 2])
  })

  test('filters the photos and total_count by guest_id', async () => {
    const { event, ben, benPhoto } = await createEventWithTwoTakers()

    const { body } = await server.listPhotos(event.host, event, { guest_id: ben.id })

    assert.deepEqual([getIds(body.photos), body.total_count], [[benPhoto.id], 1])
  })

  test("counts only a guest's own photos before unlock", async () => {
    const { event, ana } = await createEventWithTwoTakers()

    assert.equal((await server.listPhotos(ana, event)).body.total_count, 1)
  })

  test("gives a guest nothing for another's guest_id before unlock", async () => {
    const { event, ana, ben } = await createEventWithTwoTakers()

    const { body } = await server.listPhotos(ana, event, { guest_id: ben.id })

    assert.deepEqual(body, { photos: [], next_cursor: null, total_count: 0, removed_count: 0 })
  })

  test("has client_id only on the caller's own photos", async () => {
    const { event, ana, anaPhoto } = await createEventWithTwoTakers({ reveal_mode: 'instant' })

    const { body } = await server.listPhotos(ana, event)

    assert.deepEqual(body.photos.map(photo => photo.client_id), [anaPhoto.client_id, undefined])
  })

  test('compresses a page', async () => {
    const event = await server.createEvent()
    await server.addPhotos(await server.joinGuest(event), 5, { image: 'cat' })

    assert.equal((await server.listPhotos(event.host, event)).headers.get('Content-Encoding'), 'gzip')
  })

  for (const query of [{ cursor: 'nonsense' }, { limit: 0 }, { limit: 501 }, { guest_id: '7' }]) {
    test(`returns 400 for the query ${JSON.stringify(query)}`, async () => {
      const event = await server.createEvent()

      assertError(await server.listPhotos(event.host, event, query), 400, 'validation_failed')
    })
  }

  test('returns one photo as the list has it', async () => {
    const { ana, anaPhoto } = await createEventWithTwoTakers()

    assert.deepEqual((await server.request(ana, 'GET', `/photos/${anaPhoto.id}`)).body, anaPhoto)
  })
})

describe('deleting a photo', () => {
  test('acceptance check 7: removes it from every view and leaves shots_used unchanged', async () => {
    const { event, ana, anaPhoto, benPhoto } = await createEventWithTwoTakers({ reveal_mode: 'instant' })

    await server.deletePhoto(event, anaPhoto)

    for (const caller of [event.host, ana]) {
      assert.deepEqual(getIds((await server.listPhotos(caller, event)).body.photos), [benPhoto.id])
      for (const url of [anaPhoto.blurred_url, anaPhoto.thumbnail_url, anaPhoto.original_url]) {
        assertError(await server.request(caller, 'GET', url), 404, 'not_found')
      }
    }
    assert.deepEqual(getIds((await server.getEvent(event)).cover_photos), [benPhoto.id])
    assert.equal((await server.getInvitation(event, ana)).guest.shots_used, 1)
  })

  test("lowers the guest's photo_count once for simultaneous requests", async () => {
    const { event, ana, anaPhoto } = await createEventWithTwoTakers()
    await server.addPhoto(ana)

    await Promise.all([1, 2, 3].map(() => server.request(event.host, 'DELETE', `/photos/${anaPhoto.id}`)))

    const { body } = await server.request(event.host, 'GET', `/events/${event.id}/guests`)
    assert.deepEqual([body.guests[0].shots_used, body.guests[0].photo_count], [2, 1])
  })

  test('erases only its own files', async () => {
    const { event, anaPhoto, benPhoto } = await createEventWithTwoTakers()

    await server.deletePhoto(event, anaPhoto)

    const keys = await server.listEventFiles(event)
    assert.deepEqual(keys.map(key => key.includes(benPhoto.id)), [true, true, true])
  })

  test('returns 401 to its taker', async () => {
    const { ana, anaPhoto } = await createEventWithTwoTakers()

    assertError(await server.request(ana, 'DELETE', `/photos/${anaPhoto.id}`), 401, 'unauthorized')
  })

  test('returns 404 to another host', async () => {
    const { anaPhoto } = await createEventWithTwoTakers()

    const response = await server.request(await server.createHost(), 'DELETE', `/photos/${anaPhoto.id}`)

    assertError(response, 404, 'not_found')
  })
})
