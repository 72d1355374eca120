// Requests alternate between two production processes that share one database and one storage directory.

import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { before, describe, test } from 'node:test'

import { addMilliseconds } from '#src/clock.js'
import { countOutcomes } from '#test/support/assertions.js'
import { createDevice } from '#test/support/fixtures.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

describe('two server processes', () => {
  let processes

  before(async () => {
    processes = await Promise.all([server.spawnProcess(), server.spawnProcess()])
  })

  const sendAtOnce = (count, send) =>
    Promise.all(Array.from({ length: count }, (_, index) => send(processes[index % 2])))

  const requestJoin = (client, event, device) =>
    client.request(device, 'POST', `/invitations/${event.join_code}/guests`, { body: { display_name: 'Sam' } })

  async function readRoll (event, guest) {
    return {
      shotsUsed: (await server.getInvitation(event, guest)).guest.shots_used,
      photoCount: (await server.listPhotos(event.host, event)).body.photos.length,
      fileCount: (await server.listEventFiles(event)).length
    }
  }

  test('store exactly 16 of 64 simultaneous uploads on a roll of 16', async () => {
    const event = await server.createEvent({ shots_per_guest: 16 })
    const guest = await server.joinGuest(event)

    const responses = await sendAtOnce(64, client => client.uploadPhoto(guest))

    assert.deepEqual(countOutcomes(responses), { 201: 16, '409 roll_finished': 48 })
    assert.deepEqual(await readRoll(event, guest), { shotsUsed: 16, photoCount: 16, fileCount: 48 })
  })

  for (const shotNumber of [1, 16]) {
    test(`spend one shot for 20 simultaneous repeats of shot ${shotNumber} of 16`, async () => {
      const event = await server.createEvent()
      const guest = await server.joinGuest(event)
      await server.addPhotos(guest, shotNumber - 1, { image: 'cat' })
      const clientId = randomUUID()

      const responses = await sendAtOnce(20, client => client.uploadPhoto(guest, { client_id: clientId }))

      assert.deepEqual(countOutcomes(responses), { 201: 1, 200: 19 })
      assert.equal(new Set(responses.map(response => response.body.photo.id)).size, 1)
      assert.deepEqual(
        await readRoll(event, guest),
        { shotsUsed: shotNumber, photoCount: shotNumber, fileCount: 3 * shotNumber }
      )
    })
  }

  test('admit exactly 5 of 30 simultaneous joins of a free event', async () => {
    const event = await server.createEvent()

    const responses = await sendAtOnce(30, client => requestJoin(client, event, createDevice()))

    assert.deepEqual(countOutcomes(responses), { 201: 5, '409 event_full': 25 })
    assert.equal((await server.getEvent(event)).guest_count, 5)
  })

  test('create one guest for 20 simultaneous joins of one device', async () => {
    const event = await server.createEvent()
    const device = createDevice()

    const responses = await sendAtOnce(20, client => requestJoin(client, event, device))

    assert.deepEqual(countOutcomes(responses), { 201: 1, 200: 19 })
  })

  test('answer uploads, edits, a removal and a deletion at once without a server error', async () => {
    const event = await server.createEvent({ shots_per_guest: 32 })
    const guests = [await server.joinGuest(event), await server.joinGuest(event)]
    const photo = await server.addPhoto(guests[0])
    const path = `/events/${event.id}`

    const responses = await Promise.all([
      ...guests.map(guest => sendAtOnce(16, client => client.uploadPhoto(guest))),
      sendAtOnce(8, client => client.request(event.host, 'PATCH', path, { body: { name: randomUUID() } })),
      sendAtOnce(2, client => client.request(event.host, 'DELETE', `${path}/guests/${guests[1].id}`)),
      sendAtOnce(2, client => client.request(event.host, 'DELETE', `/photos/${photo.id}`))
    ])

    assert.deepEqual(responses.flat().filter(response => response.status >= 500), [])
    assert.deepEqual((await server.getEvent(event)).photo_count, 16)
  })

  test("deliver one process's change to the other's stream", async () => {
    const event = await server.createEvent()
    const stream = await processes[0].openStream(event.host, '/me/stream')

    await requestJoin(processes[1], event, createDevice())

    assert.ok(await stream.waitForMessage(({ data }) => data.resources?.includes('guests')))
  })

  test('both announce a reveal that only the clock caused', async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event)
    const streams = await sendAtOnce(2, client => client.openStream(guest, `/invitations/${event.join_code}/stream`))

    await server.database.query(
      'UPDATE events SET ends_at = $2, reveal_at = $2 WHERE id = $1',
      [event.id, addMilliseconds(new Date(), 100)]
    )

    for (const stream of streams) {
      assert.ok(await stream.waitForMessage(({ data }) => data.resources?.includes('photos')))
    }
  })
})
