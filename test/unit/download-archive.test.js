import assert from 'node:assert/strict'
import { test } from 'node:test'

import { downloadArchive } from '#app/album/download-archive.js'
import { createFakeFiles } from '#dev/fakes/files.js'

const CONTENT = 'abcdefghij'.repeat(10)

// Serves byte ranges of `server.content`. `onRange(start)` can throw, or change the archive.
function createDownload () {
  const server = { content: CONTENT, etag: '"build-1"', starts: [], onRange () {} }
  const files = createFakeFiles({
    async fetch (url, { headers }) {
      const [start, end] = headers.Range.match(/\d+/g).map(Number)
      server.onRange(start)
      server.starts.push(start)
      const { content, etag } = server
      if (!['*', etag].includes(headers['If-Match'])) return new Response('', { status: 412 })
      return new Response(content.slice(start, end + 1), {
        status: 206,
        headers: { ETag: etag, 'Content-Range': `bytes ${start}-${end}/${content.length}` }
      })
    }
  })
  const download = options => downloadArchive({
    files, url: '/exports/token', fileName: 'album.zip', rangeBytes: 30, onProgress () {}, ...options
  })
  const readText = async path => atob(await files.readBase64(path))
  return { server, files, download, readText }
}

async function cutAt30Percent ({ server, download }) {
  server.onRange = start => {
    if (start === 30) throw new TypeError('fetch failed')
  }
  await assert.rejects(download(), { code: 'network_error' })
  Object.assign(server, { onRange () {}, starts: [] })
}

test('reports the received bytes after each range', async () => {
  const { download } = createDownload()
  const receivedCounts = []

  await download({ onProgress: ({ receivedBytes }) => receivedCounts.push(receivedBytes) })

  assert.deepEqual(receivedCounts, [0, 30, 60, 90, 100])
})

test('resumes a download that was cut at 30%', async () => {
  const { server, download, readText } = createDownload()
  await cutAt30Percent({ server, download })

  const path = await download()

  assert.deepEqual(server.starts, [0, 30, 60, 90])
  assert.equal(await readText(path), CONTENT)
})

test('discards the partial file when the archive was rebuilt before the resume', async () => {
  const { server, files, download, readText } = createDownload()
  await cutAt30Percent({ server, download })
  Object.assign(server, { content: CONTENT.toUpperCase(), etag: '"build-2"' })

  const path = await download()

  assert.equal(await readText(path), CONTENT.toUpperCase())
  assert.deepEqual(files.listAllPaths(), [path])
})

test('rejects with export_changed when the ETag changes between ranges', async () => {
  const { server, download } = createDownload()
  server.onRange = start => {
    if (start === 60) server.etag = '"build-2"'
  }

  await assert.rejects(download(), { code: 'export_changed' })
})

test('rejects with export_changed while the server rebuilds the archive', async () => {
  const { download } = createDownload()
  const body = { error: { code: 'export_building' } }
  const files = createFakeFiles({ fetch: async () => Response.json(body, { status: 503 }) })

  await assert.rejects(download({ files }), { code: 'export_changed' })
})

test('rejects with device_full before the first range when the archive does not fit', async () => {
  const { server, files, download } = createDownload()
  files.setFreeBytes(99)

  await assert.rejects(download(), { code: 'device_full' })
  assert.deepEqual(server.starts, [0])
})

test('rejects the 200 HTML response of a captive portal', async () => {
  const { download } = createDownload()
  const files = createFakeFiles({ fetch: async () => new Response('<html>') })

  await assert.rejects(download({ files }), { code: 'network_error' })
})
