import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { assertError } from '#test/support/assertions.js'
import { buildEventRules } from '#test/support/fixtures.js'
import { holdLock, waitForBlockedQueries } from '#test/support/locks.js'
import { startPartialUpload } from '#test/support/partial-upload.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

const deleteEvent = event => server.request(event.host, 'DELETE', `/events/${event.id}`)

async function createEventWithPhoto (options) {
  const event = await server.createEvent(options)
  await server.addPhoto(await server.joinGuest(event))
  return event
}

async function countRowsAndFiles (event) {
  const { rowCount } = await server.database.query(`
    SELECT FROM events WHERE id = $1
    UNION ALL SELECT FROM guests WHERE event_id = $1
    UNION ALL SELECT FROM photos WHERE event_id = $1`, [event.id])
  return { rowCount, fileCount: (await server.listEventFiles(event)).length }
}

test("deleting an event erases its rows and files, and no other event's", async () => {
  const event = await createEventWithPhoto()
  const otherEvent = await createEventWithPhoto({ host: event.host })

  assert.equal((await deleteEvent(event)).status, 204)

  assert.deepEqual(await countRowsAndFiles(event), { rowCount: 0, fileCount: 0 })
  assert.deepEqual(await countRowsAndFiles(otherEvent), { rowCount: 3, fileCount: 3 })
})

test('an upload that finishes after its event is deleted gets 404 and leaves no file', async () => {
  const event = await server.createEvent()
  const upload = await startPartialUpload(server, await server.joinGuest(event))
  await server.waitForStoredFile(event)
  await deleteEvent(event)

  assertError(await upload.finish(), 404, 'not_found')
  assert.deepEqual(await countRowsAndFiles(event), { rowCount: 0, fileCount: 0 })
})

test('the worker erases the files that a deletion could not', async t => {
  const event = await createEventWithPhoto()
  t.mock.method(server.services.storage, 'remove', () => Promise.reject(new Error('EIO')), { times: 1 })
  await deleteEvent(event)
  assert.equal((await countRowsAndFiles(event)).fileCount, 3)

  await server.worker.runOnce()

  assert.equal((await countRowsAndFiles(event)).fileCount, 0)
})

test("deleting an account erases all of its events, and no other host's", async () => {
  const host = await server.createHost()
  const events = [await createEventWithPhoto({ host }), await createEventWithPhoto({ host })]
  const otherEvent = await createEventWithPhoto()
  await server.revealEvent(events[0])

  assert.equal((await server.request(host, 'DELETE', '/me')).status, 204)

  for (const event of events) assert.deepEqual(await countRowsAndFiles(event), { rowCount: 0, fileCount: 0 })
  assert.deepEqual(await countRowsAndFiles(otherEvent), { rowCount: 3, fileCount: 3 })
})

test('deleting an account ends its other sessions', async () => {
  const phone = await server.createHost()
  const tablet = await server.createHost({ email: phone.email })

  await server.request(phone, 'DELETE', '/me')

  assertError(await server.request(tablet, 'GET', '/me'), 401, 'unauthorized')
})

test("a deleted account's address signs in to a new account", async () => {
  const host = await server.createHost()
  await server.request(host, 'DELETE', '/me')

  assert.notEqual((await server.createHost({ email: host.email })).id, host.id)
})

describe('a request that races an account deletion', () => {
  /** Starts the deletion, and pauses it while it holds the host's and the event's locks. */
  async function startPausedDeletion (event, guest) {
    const releaseLock = await holdLock(server, 'SELECT FROM guests WHERE id = $1 FOR UPDATE', [guest.id])
    const deletion = server.request(event.host, 'DELETE', '/me')
    await waitForBlockedQueries(server, 1)
    return { deletion, releaseLock }
  }

  const requests = {
    'a new event': ({ event }) =>
      server.request(event.host, 'POST', '/events', { body: buildEventRules({ now: server.clock.now() }) }),
    'a payment': ({ event }) =>
      server.request(event.host, 'POST', `/events/${event.id}/payments`, { body: { tier: 25 } }),
    'an export': ({ event }) => server.request(event.host, 'POST', `/events/${event.id}/export`),
    'a report': ({ guest, photo }) => server.request(guest, 'POST', `/photos/${photo.id}/reports`)
  }
  for (const [description, sendRequest] of Object.entries(requests)) {
    test(`gets 404 for ${description}`, async () => {
      const event = await server.createEvent({ reveal_mode: 'instant' })
      const guest = await server.joinGuest(event)
      const photo = await server.addPhoto(guest)
      const { deletion, releaseLock } = await startPausedDeletion(event, guest)

      const response = sendRequest({ event, guest, photo })
      await waitForBlockedQueries(server, 2)
      await releaseLock()

      assertError(await response, 404, 'not_found')
      assert.equal((await deletion).status, 204)
    })
  }

  test('succeeds for End now when it has the event\'s lock first', async () => {
    const event = await server.createEvent()
    const releaseLock = await holdLock(server, 'SELECT FROM events WHERE id = $1 FOR UPDATE', [event.id])
    const ending = server.request(event.host, 'POST', `/events/${event.id}/end`)
    await waitForBlockedQueries(server, 1)

    const deletion = server.request(event.host, 'DELETE', '/me')
    await waitForBlockedQueries(server, 2)
    await releaseLock()

    assert.deepEqual([(await ending).status, (await deletion).status], [200, 204])
  })
})
