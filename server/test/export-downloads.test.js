import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '#src/clock.js'
import {
  buildExport, createRevealedAlbum, downloadExport, readArchive, requestExport
} from '#test/support/archives.js'
import { shareTestServer } from '#test/support/test-server.js'

const WEEK_MS = 7 * DAY_MS
const BROWSER_HEADERS = { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' }
const server = shareTestServer({ runsWorker: false })

/** Starts a download and drops the connection once 30% has arrived. */
async function downloadPart (exportJob) {
  const response = await fetch(exportJob.url)
  let part = Buffer.alloc(0)
  const partLength = Math.floor(exportJob.bytes * 0.3)
  for await (const chunk of response.body) {
    part = Buffer.concat([part, chunk])
    if (part.length >= partLength) break
  }
  return { part: part.subarray(0, partLength), etag: response.headers.get('ETag') }
}

async function downloadPartThenRebuild () {
  const { event, photos } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)
  const { etag } = await downloadPart(exportJob)
  await server.deletePhoto(event, photos[0])
  return { exportJob: await buildExport(server, event), staleEtag: etag }
}

test('resumes a download that was cut at 30%, and the archive is valid', async () => {
  const { event } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)
  const { part, etag } = await downloadPart(exportJob)

  const rest = await downloadExport(server, exportJob, { Range: `bytes=${part.length}-`, 'If-Range': etag })

  assert.equal(rest.status, 206)
  assert.equal((await readArchive(Buffer.concat([part, rest.body]))).length, 3)
})

test('resumes without If-Range while the link has had one file', async () => {
  const { event } = await createRevealedAlbum(server)
  const response = await downloadExport(server, await buildExport(server, event), { Range: 'bytes=100-' })
  assert.equal(response.status, 206)
})

test('sends the whole new file when If-Range names the file before a rebuild', async () => {
  const { exportJob, staleEtag } = await downloadPartThenRebuild()

  const response = await downloadExport(server, exportJob, { Range: 'bytes=100-', 'If-Range': staleEtag })

  assert.equal(response.status, 200)
  assert.equal((await readArchive(response.body)).length, 2)
})

test('sends the whole new file for a Range without If-Range after a rebuild', async () => {
  const { exportJob } = await downloadPartThenRebuild()
  const response = await downloadExport(server, exportJob, { Range: 'bytes=100-' })
  assert.deepEqual([response.status, response.body.length], [200, exportJob.bytes])
})

test('resumes a rebuilt file when If-Range names it', async () => {
  const { exportJob } = await downloadPartThenRebuild()
  const { etag } = await downloadPart(exportJob)
  const response = await downloadExport(server, exportJob, { Range: 'bytes=100-', 'If-Range': etag })
  assert.equal(response.status, 206)
})

test('returns 416 for a range past the end', async () => {
  const { event } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)
  const response = await downloadExport(server, exportJob, { Range: `bytes=${exportJob.bytes}-` })
  assert.equal(response.status, 416)
})

test('answers HEAD with the size of the archive', async () => {
  const { event } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)

  const { status, headers } = await server.request(null, 'HEAD', exportJob.url)

  assert.deepEqual([status, Number(headers.get('Content-Length'))], [200, exportJob.bytes])
})

test('keeps the archive out of shared caches', async () => {
  const { event } = await createRevealedAlbum(server)
  const { headers } = await downloadExport(server, await buildExport(server, event))
  assert.equal(headers.get('Cache-Control'), 'private, no-cache')
})

test('returns 503 with Retry-After while the file builds', async () => {
  const { event } = await createRevealedAlbum(server)
  const { status, headers, body } = await downloadExport(server, (await requestExport(server, event)).body)
  assert.deepEqual([status, headers.get('Retry-After'), body.error.code], [503, '3', 'export_building'])
})

test('shows a browser a page that reloads while the file builds', async () => {
  const { event } = await createRevealedAlbum(server)
  const { body: exportJob } = await requestExport(server, event)

  const { headers, body } = await downloadExport(server, exportJob, BROWSER_HEADERS)

  assert.match(body, /<h1>Packing your album/)
  assert.equal(headers.get('Refresh'), '3')
})

for (const [ageMs, expectedStatus] of [[WEEK_MS - 1, 200], [WEEK_MS, 410]]) {
  test(`returns ${expectedStatus} for a link that is ${ageMs} ms old`, async () => {
    const { event } = await createRevealedAlbum(server)
    server.clock.freeze()
    const exportJob = await buildExport(server, event)

    server.clock.advance(ageMs)

    assert.equal((await downloadExport(server, exportJob)).status, expectedStatus)
  })
}

test('returns 404 for the export id without its signature', async () => {
  const { event } = await createRevealedAlbum(server)
  const { id } = await buildExport(server, event)
  const response = await downloadExport(server, { url: `${server.url}/exports/${id}_${'0'.repeat(64)}` })
  assert.equal(response.status, 404)
})

test('logs no link secret', async () => {
  const { event } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)
  await downloadExport(server, exportJob)
  assert.ok(!JSON.stringify(server.logs).includes(exportJob.url.split('_').at(-1)))
})
