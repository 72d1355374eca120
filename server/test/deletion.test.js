import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assertError } from '#test/support/assertions.js'
import { startPartialUpload } from '#test/support/partial-upload.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

const deleteEvent = event => server.request(event.host, 'DELETE', `/events/${event.id}`)

async function createEventWithPhoto (options) {
  const event = await server.createEvent(options)
  await server.addPhoto(await server.joinGuest(event))
  return event
}

async function countRemains (event) {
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

  assert.deepEqual(await countRemains(event), { rowCount: 0, fileCount: 0 })
  assert.deepEqual(await countRemains(otherEvent), { rowCount: 3, fileCount: 3 })
})

test('an upload that finishes after its event is deleted gets 404 and leaves no file', async () => {
  const event = await server.createEvent()
  const upload = await startPartialUpload(server, await server.joinGuest(event))
  await server.waitForStoredFile(event)
  await deleteEvent(event)

  assertError(await upload.finish(), 404, 'not_found')
  assert.deepEqual(await countRemains(event), { rowCount: 0, fileCount: 0 })
})

test('the worker erases the files that a deletion could not', async t => {
  const event = await createEventWithPhoto()
  t.mock.method(server.services.storage, 'remove', () => Promise.reject(new Error('EIO')), { times: 1 })
  await deleteEvent(event)
  assert.equal((await countRemains(event)).fileCount, 3)

  await server.worker.runOnce()

  assert.equal((await countRemains(event)).fileCount, 0)
})

test("deleting an account erases all of its events, and no other host's", async () => {
  const host = await server.createHost()
  const events = [await createEventWithPhoto({ host }), await createEventWithPhoto({ host })]
  const otherEvent = await createEventWithPhoto()
  await server.revealEvent(events[0])

  assert.equal((await server.request(host, 'DELETE', '/me')).status, 204)

  for (const event of events) assert.deepEqual(await countRemains(event), { rowCount: 0, fileCount: 0 })
  assert.deepEqual(await countRemains(otherEvent), { rowCount: 3, fileCount: 3 })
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
