import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import { describe, test } from 'node:test'

import { ABANDONED_UPLOAD_AGE_MS, COMMIT_TIMEOUT_MS, sweepAbandonedUploads } from '#src/photos/upload-sweep.js'
import { assertError } from '#test/support/assertions.js'
import { startDatabaseProxy } from '#test/support/database-proxy.js'
import { holdLock } from '#test/support/locks.js'
import { startPartialUpload } from '#test/support/partial-upload.js'
import { shareTestServer, startServerForTest } from '#test/support/test-server.js'
import { waitUntil } from '#test/support/wait-until.js'

const server = shareTestServer({ runsWorker: false })

const countFiles = async event => (await server.listEventFiles(event)).length
const waitForFileCount = (event, count) => waitUntil(async () => await countFiles(event) === count)

async function createEventWithGuest () {
  const event = await server.createEvent({ reveal_mode: 'instant' })
  return { event, guest: await server.joinGuest(event) }
}

async function sweepAsIfAbandoned (event) {
  const time = new Date(Date.now() - ABANDONED_UPLOAD_AGE_MS - 1000)
  for (const key of await server.listEventFiles(event)) {
    await fs.utimes(server.services.storage.getPath(key), time, time)
  }
  await sweepAbandonedUploads(server.services)
}

/** Stops uploads between their file writes and their commit. Resolves to the function that unlocks. */
function lockGuestRow (guest) {
  return holdLock(server, 'SELECT FROM guests WHERE id = $1 FOR UPDATE', [guest.id])
}

async function spawnBehindProxy (t) {
  const proxy = await startDatabaseProxy(server.settings.DATABASE_URL)
  const serverProcess = await server.spawnProcess({ settings: { DATABASE_URL: proxy.databaseUrl } })
  t.after(() => Promise.all([serverProcess.stop('SIGKILL'), proxy.stop()]))
  return { proxy, serverProcess }
}

describe('a client', () => {
  test('that disconnects in mid-body leaves no file, and its retry is stored', async () => {
    const { event, guest } = await createEventWithGuest()
    const shot = { client_id: randomUUID() }
    const upload = await startPartialUpload(server, guest, shot)
    await waitForFileCount(event, 1)

    upload.abort()

    await waitForFileCount(event, 0)
    const { status, body } = await server.uploadPhoto(guest, shot)
    assert.deepEqual([status, body.shots_used], [201, 1])
  })

  test('that stalls in mid-body is disconnected at the idle timeout, and leaves no file', async t => {
    const isolated = await startServerForTest(t, { runsWorker: false })
    const guest = await isolated.joinGuest(await isolated.createEvent())
    assert.equal(isolated.httpServer.timeout, 60_000)
    isolated.httpServer.setTimeout(200)

    const upload = await startPartialUpload(isolated, guest)

    await upload.closed
    assert.ok(await waitUntil(async () => (await isolated.listStoredFiles()).length === 0))
  })

  test('is not held up by 40 stalled uploads', async () => {
    const { event, guest } = await createEventWithGuest()
    const stalled = await Promise.all(Array.from({ length: 40 }, () => startPartialUpload(server, guest)))
    await waitForFileCount(event, 40)

    const response = await server.uploadPhoto(guest)

    assert.equal(response.status, 201)
    for (const upload of stalled) upload.abort()
    await waitForFileCount(event, 3)
  })
})

test('a full disk gives 503, spends no shot and leaves no file', async t => {
  const { event, guest } = await createEventWithGuest()
  const { storage } = server.services
  const { writeDurably } = storage
  t.mock.method(storage, 'writeDurably', async files => {
    await writeDurably(files.slice(0, 2))
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })
  }, { times: 1 })

  assertError(await server.uploadPhoto(guest), 503, 'storage_unavailable')

  assert.equal(await countFiles(event), 0)
  assert.equal((await server.uploadPhoto(guest)).body.shots_used, 1)
})

test('an upload whose event is deleted during the write gets 404 and leaves no file', async t => {
  const { event, guest } = await createEventWithGuest()
  const { storage } = server.services
  t.mock.method(storage, 'writeDurably', async ([{ key, data }]) => {
    await server.request(event.host, 'DELETE', `/events/${event.id}`)
    await fs.writeFile(storage.getPath(key), data)
  })

  assertError(await server.uploadPhoto(guest), 404, 'not_found')

  assert.equal(await countFiles(event), 0)
})

describe('the sweep', () => {
  test('removes the files of an upload that kill -9 interrupted, and keeps an acknowledged one', async () => {
    const { event, guest } = await createEventWithGuest()
    const serverProcess = await server.spawnProcess()
    const { body: { photo } } = await serverProcess.uploadPhoto(guest)
    const unlock = await lockGuestRow(guest)
    const interrupted = assert.rejects(serverProcess.uploadPhoto(guest))
    await waitForFileCount(event, 7)
    await serverProcess.stop('SIGKILL')
    await Promise.all([interrupted, unlock()])

    await sweepAsIfAbandoned(event)

    const keys = await server.listEventFiles(event)
    assert.deepEqual(keys.map(key => key.includes(photo.id)), [true, true, true])
    assert.equal((await server.getInvitation(event, guest)).guest.shots_used, 1)
  })

  test('leaves an upload in flight alone', async () => {
    const { event, guest } = await createEventWithGuest()
    const upload = await startPartialUpload(server, guest)
    await waitForFileCount(event, 1)

    await sweepAbandonedUploads(server.services)

    assert.equal((await upload.finish()).status, 201)
  })

  test('keeps old photos that the database does not know, as after an incomplete restore', async () => {
    const { event, guest } = await createEventWithGuest()
    const photo = await server.addPhoto(guest)
    await server.database.query('DELETE FROM photos WHERE id = $1', [photo.id])

    await sweepAsIfAbandoned(event)

    assert.equal(await countFiles(event), 3)
  })

  test('cannot race an upload, because one that is overdue refuses to commit', async t => {
    const { event, guest } = await createEventWithGuest()
    const unlock = await lockGuestRow(guest)
    const upload = server.uploadPhoto(guest)
    await waitForFileCount(event, 4)

    const overdueTimeMs = Date.now() + COMMIT_TIMEOUT_MS + 1
    t.mock.method(Date, 'now', () => overdueTimeMs)
    await unlock()

    assertError(await upload, 503, 'upload_timeout')
    assert.equal(await countFiles(event), 0)
  })
})

describe('PostgreSQL', () => {
  test('commits a shot but its answer is lost: the files stay, and the retry finds the shot', async t => {
    const { event, guest } = await createEventWithGuest()
    const { proxy, serverProcess } = await spawnBehindProxy(t)
    const shot = { client_id: randomUUID() }
    proxy.setDropsPhotoCommitResponses(true)
    assert.equal((await serverProcess.uploadPhoto(guest, shot)).status, 500)
    await sweepAsIfAbandoned(event)

    const { status, body } = await serverProcess.uploadPhoto(guest, shot)

    assert.deepEqual([status, body.shots_used, await countFiles(event)], [200, 1, 3])
  })

  test('is down: requests get 503 and the process stays up', async t => {
    const { guest } = await createEventWithGuest()
    const { proxy, serverProcess } = await spawnBehindProxy(t)

    await proxy.stop()

    assertError(await serverProcess.request(null, 'GET', '/health'), 503, 'database_unavailable')
    assertError(await serverProcess.uploadPhoto(guest), 503, 'database_unavailable')
  })

  test('returns: open streams end so that clients refetch, and new ones deliver again', async t => {
    const { event, guest } = await createEventWithGuest()
    const { proxy, serverProcess } = await spawnBehindProxy(t)
    const staleStream = await serverProcess.openStream(event.host, '/me/stream')
    await proxy.stop()
    await waitUntil(() => serverProcess.getOutput().includes('LISTEN connection could not be opened'))

    await proxy.resume()

    await waitUntil(() => staleStream.isClosed)
    const stream = await serverProcess.openStream(event.host, '/me/stream')
    assert.equal((await serverProcess.uploadPhoto(guest)).status, 201)
    assert.ok(await stream.waitForMessage(({ data }) => data.resources?.includes('photos')))
  })
})

test('SIGTERM ends the streams, finishes an upload in flight and exits with 0', async () => {
  const { event, guest } = await createEventWithGuest()
  const serverProcess = await server.spawnProcess()
  const stream = await serverProcess.openStream(event.host, '/me/stream')
  const upload = await startPartialUpload(serverProcess, guest)
  await waitForFileCount(event, 1)

  const exit = serverProcess.stop('SIGTERM')

  await waitUntil(() => stream.isClosed)
  assert.equal((await upload.finish()).status, 201)
  assert.equal(await exit, 0)
})
