import assert from 'node:assert/strict'
import { Writable } from 'node:stream'
import { test } from 'node:test'

import { HEARTBEAT_TIMEOUT_MS, MAX_ATTEMPT_COUNT } from '#src/exports/worker.js'
import {
  buildExport, createRevealedAlbum, downloadEntries, downloadExport, getExport, listArchiveFiles,
  requestExport
} from '#test/support/archives.js'
import { startServerForTest } from '#test/support/test-server.js'
import { waitUntil } from '#test/support/wait-until.js'

const startServer = t => startServerForTest(t, { runsWorker: false })

/** Runs `action` in the next build, just before it reads its second photo. */
function interruptBuild (t, server, action) {
  const { storage } = server.services
  const { read } = storage
  let originalCount = 0
  t.mock.method(storage, 'read', async key => {
    if (!key.endsWith('.blurred.jpg') && ++originalCount === 2) await action()
    return read(key)
  })
}

/** Archive writes fail with ENOSPC after their first chunk. Returns the mock. */
function fillDisk (t, server) {
  const { storage } = server.services
  return t.mock.method(storage, 'createWriteStream', async key => {
    await storage.writeDurably([{ key, data: Buffer.from('PK') }])
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })
    return new Writable({ write: (chunk, encoding, callback) => callback(error) })
  })
}

for (const [description, photoIndex] of [['already written', 0], ['not yet written', 2]]) {
  test(`leaves out a photo that is deleted during the build and ${description}`, async t => {
    const server = await startServer(t)
    const { event, photos } = await createRevealedAlbum(server)
    interruptBuild(t, server, () => server.deletePhoto(event, photos[photoIndex]))

    const entries = await downloadEntries(server, await buildExport(server, event))

    assert.equal(entries.length, 2)
  })
}

test('includes a late shot that arrives during the build', async t => {
  const server = await startServer(t)
  const { event, guest, photos } = await createRevealedAlbum(server)
  interruptBuild(t, server, () => server.addPhoto(guest, { taken_at: photos[0].taken_at }))

  const entries = await downloadEntries(server, await buildExport(server, event))

  assert.equal(entries.length, 4)
})

test('leaves no file when the event is deleted during the build', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  interruptBuild(t, server, () => server.request(event.host, 'DELETE', `/events/${event.id}`))

  await buildExport(server, event)

  assert.deepEqual(await server.listStoredFiles(), [])
})

test('reports built_photo_count during the build', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  let progress
  interruptBuild(t, server, async () => {
    progress = await waitUntil(async () => {
      const { body } = await getExport(server, event)
      return body.built_photo_count > 0 && body
    })
  })

  await buildExport(server, event)

  assert.deepEqual([progress.status, progress.built_photo_count, progress.photo_count], ['building', 1, 3])
})

test('builds once when two workers run at the same time', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  const createWriteStream = t.mock.method(server.services.storage, 'createWriteStream')
  await requestExport(server, event)

  await Promise.all([server.worker.runOnce(), server.worker.runOnce()])

  assert.equal(createWriteStream.mock.callCount(), 1)
})

test('fails without a partial file when the disk is full', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  fillDisk(t, server)

  const exportJob = await buildExport(server, event)

  assert.equal(exportJob.status, 'failed')
  assert.equal((await downloadExport(server, exportJob)).body.error.code, 'export_failed')
  assert.deepEqual(await listArchiveFiles(server), [])
})

test('builds a failed export when it is requested again', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  const fullDisk = fillDisk(t, server)
  await buildExport(server, event)
  fullDisk.mock.restore()

  const entries = await downloadEntries(server, await buildExport(server, event))

  assert.equal(entries.length, 3)
})

test('fails, and never omits the photo, when an original cannot be read', async t => {
  const server = await startServer(t)
  const { event, photos } = await createRevealedAlbum(server)
  await server.services.storage.remove(`events/${event.id}/photos/${photos[1].id}.jpg`)

  assert.equal((await buildExport(server, event)).status, 'failed')
})

/** Kills a production process that has opened the archive but not recorded it. */
async function killWorkerDuringBuild (server, event) {
  await requestExport(server, event)
  const client = await server.database.connect()
  try {
    await client.query(`
      SELECT pg_advisory_lock(1);
      CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
      CREATE TRIGGER wait_for_test BEFORE UPDATE ON export_jobs
        FOR EACH ROW WHEN (NEW.status = 'ready') EXECUTE FUNCTION wait_for_test()`)
    const serverProcess = await server.spawnProcess()
    await waitUntil(async () => (await listArchiveFiles(server)).length > 0)
    await serverProcess.stop('SIGKILL')
    // PostgreSQL would otherwise finish the statement that the dead process had sent.
    await client.query(`
      SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event = 'advisory'`)
  } finally {
    client.release(true)
  }
}

test('takes over from a killed worker, and erases its file', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  await killWorkerDuringBuild(server, event)
  const { body: abandonedExport } = await getExport(server, event)

  server.clock.advance(HEARTBEAT_TIMEOUT_MS)
  const entries = await downloadEntries(server, abandonedExport)

  assert.equal(abandonedExport.status, 'building')
  assert.equal(entries.length, 3)
  assert.equal((await listArchiveFiles(server)).length, 1)
})

test('fails a job whose worker died in every attempt', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  await requestExport(server, event)
  await server.database.query(
    "UPDATE export_jobs SET status = 'building', heartbeat_at = 'epoch', attempt_count = $1",
    [MAX_ATTEMPT_COUNT])

  await server.worker.runOnce()

  assert.equal((await getExport(server, event)).body.status, 'failed')
})

test('requeues the job at shutdown, without a partial file', async t => {
  const server = await startServer(t)
  const { event } = await createRevealedAlbum(server)
  interruptBuild(t, server, server.worker.stop)

  const exportJob = await buildExport(server, event)

  assert.equal(exportJob.status, 'queued')
  assert.deepEqual(await listArchiveFiles(server), [])
})
