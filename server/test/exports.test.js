import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addMilliseconds, DAY_MS, MINUTE_MS } from '#src/clock.js'
import {
  buildExport, createRevealedAlbum, downloadEntries, downloadExport, getExport, listArchiveFiles,
  requestExport
} from '#test/support/archives.js'
import { shareTestServer } from '#test/support/test-server.js'

const WEEK_MS = 7 * DAY_MS
const server = shareTestServer({ runsWorker: false })

async function readOriginal (event, photo) {
  return (await server.request(event.host, 'GET', `/photos/${photo.id}/original`)).body
}

async function listEventArchives (event) {
  return (await listArchiveFiles(server)).filter(file => file.includes(event.id))
}

test('acceptance check 11: the ZIP holds every non-deleted photo in time order', async () => {
  const event = await server.createEvent()
  const guest = await server.joinGuest(event)
  const getTime = minutes => addMilliseconds(server.clock.now(), -minutes * MINUTE_MS)
  const last = await server.addPhoto(guest, { image: 'cat', taken_at: getTime(1) })
  const first = await server.addPhoto(guest, { image: 'coffee', taken_at: getTime(3) })
  await server.deletePhoto(event, await server.addPhoto(guest, { taken_at: getTime(2) }))
  await server.revealEvent(event)

  const entries = await downloadEntries(server, await buildExport(server, event))

  assert.deepEqual(
    entries.map(entry => entry.content),
    [await readOriginal(event, first), await readOriginal(event, last)]
  )
})

test('stores entries without compression', async () => {
  const { event } = await createRevealedAlbum(server)
  const entries = await downloadEntries(server, await buildExport(server, event))
  assert.deepEqual(entries.map(entry => entry.isStored), [true, true, true])
})

test('gives two guests named Sam who shoot in the same second two entries, in local time', async () => {
  server.clock.freeze(new Date('2031-06-21T16:42:07Z'))
  const event = await server.createEvent({ time_zone: 'Europe/Madrid' })
  await server.addPhoto(await server.joinGuest(event, { displayName: 'Sam' }))
  await server.addPhoto(await server.joinGuest(event, { displayName: 'Sam' }))
  await server.revealEvent(event)

  const entries = await downloadEntries(server, await buildExport(server, event))

  assert.deepEqual(
    entries.map(entry => entry.name),
    ['0001 2031-06-21 18.42.07 Sam.jpg', '0002 2031-06-21 18.42.07 Sam.jpg']
  )
})

test('keeps a non-Latin guest name in its entry name', async () => {
  const event = await server.createEvent()
  await server.addPhoto(await server.joinGuest(event, { displayName: '👩🏾‍🌾 佐藤' }))
  await server.revealEvent(event)

  const [entry] = await downloadEntries(server, await buildExport(server, event))

  assert.ok(entry.name.endsWith(' 👩🏾‍🌾 佐藤.jpg'), entry.name)
})

test('names the download after an event with accents, a slash and an emoji', async () => {
  const { event } = await createRevealedAlbum(server, { name: 'Noël & Žofia 7/3 🥂' })

  const { headers } = await downloadExport(server, await buildExport(server, event))

  const [, encodedName] = headers.get('Content-Disposition').match(/filename\*=UTF-8''(\S+)/)
  assert.equal(decodeURIComponent(encodedName), 'Unspool - Noël & Žofia 7-3 🥂.zip')
})

test('returns 202 with a 7-day link before the build', async () => {
  const { event } = await createRevealedAlbum(server)
  server.clock.freeze()

  const { status, body } = await requestExport(server, event)

  assert.deepEqual([status, body.status, body.photo_count, body.bytes], [202, 'queued', 3, null])
  assert.ok(body.url.startsWith(`${server.url}/exports/`))
  assert.equal(new Date(body.expires_at) - server.clock.now(), WEEK_MS)
})

test('reports the size of a ready export', async () => {
  const { event } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)
  const { headers } = await downloadExport(server, exportJob)
  assert.equal(exportJob.bytes, Number(headers.get('Content-Length')))
})

test('reuses a current export', async () => {
  const { event } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)

  const { status, body } = await requestExport(server, event)

  assert.deepEqual([status, body], [200, exportJob])
})

test('gives ten simultaneous requests one link', async () => {
  const { event } = await createRevealedAlbum(server)
  const responses = await Promise.all(Array.from({ length: 10 }, () => requestExport(server, event)))
  assert.equal(new Set(responses.map(response => response.body.url)).size, 1)
})

test('returns 404 when no export was requested', async () => {
  const { event } = await createRevealedAlbum(server)
  assert.equal((await getExport(server, event)).status, 404)
})

test('returns 404 to another host', async () => {
  const { event } = await createRevealedAlbum(server)
  assert.equal((await requestExport(server, { ...event, host: await server.createHost() })).status, 404)
})

test('returns 403 album_locked before unlock', async () => {
  const event = await server.createEvent()
  await server.addPhoto(await server.joinGuest(event))
  const { status, body } = await requestExport(server, event)
  assert.deepEqual([status, body.error.code], [403, 'album_locked'])
})

test('returns 409 album_empty for an album without photos', async () => {
  const { event } = await createRevealedAlbum(server, { photoCount: 0 })
  const { status, body } = await requestExport(server, event)
  assert.deepEqual([status, body.error.code], [409, 'album_empty'])
})

test('refuses the link once an instant album is locked again', async () => {
  const event = await server.createEvent({ reveal_mode: 'instant' })
  await server.addPhoto(await server.joinGuest(event))
  const exportJob = await buildExport(server, event)

  await server.updateEvent(event, { reveal_mode: 'at_end' })

  assert.equal((await downloadExport(server, exportJob)).status, 403)
})

test('leaves out a photo deleted after the build, under the same link', async () => {
  const { event, photos } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)

  await server.deletePhoto(event, photos[0])

  assert.equal((await downloadEntries(server, exportJob)).length, 2)
})

test('leaves out the photos of a guest removed after the build', async () => {
  const event = await server.createEvent({ reveal_mode: 'instant' })
  const removedGuest = await server.joinGuest(event, { displayName: 'Bo' })
  await server.addPhoto(removedGuest)
  await server.addPhoto(await server.joinGuest(event, { displayName: 'Ana' }))
  const exportJob = await buildExport(server, event)

  await server.removeGuest(event, removedGuest)

  assert.deepEqual((await downloadEntries(server, exportJob)).map(entry => entry.name.slice(-7)), ['Ana.jpg'])
})

test('includes a late shot, also when a deletion keeps the photo count the same', async () => {
  const { event, guest, photos: [photo] } = await createRevealedAlbum(server, { photoCount: 1 })
  const exportJob = await buildExport(server, event)

  const latePhoto = await server.addPhoto(guest, { image: 'coffee', taken_at: photo.taken_at })
  await server.deletePhoto(event, photo)

  const entries = await downloadEntries(server, exportJob)
  assert.deepEqual(entries.map(entry => entry.content), [await readOriginal(event, latePhoto)])
})

test('rebuilds an export whose file is missing from storage', async () => {
  const { event } = await createRevealedAlbum(server)
  const exportJob = await buildExport(server, event)

  await server.services.storage.remove((await listEventArchives(event))[0])

  assert.equal((await downloadEntries(server, exportJob)).length, 3)
})

test('replaces an expired export with a new link', async () => {
  const { event } = await createRevealedAlbum(server)
  const expiredExport = await buildExport(server, event)
  server.clock.advance(WEEK_MS)

  const newExport = await buildExport(server, event)

  assert.equal((await downloadExport(server, newExport)).status, 200)
  assert.equal((await downloadExport(server, expiredExport)).status, 410)
})

test('erases an expired file', async () => {
  const { event } = await createRevealedAlbum(server)
  await buildExport(server, event)

  server.clock.advance(WEEK_MS)
  await server.worker.runOnce()

  assert.deepEqual(await listEventArchives(event), [])
})

test('erases a stale file without a request', async () => {
  const { event, photos } = await createRevealedAlbum(server)
  await buildExport(server, event)

  await server.deletePhoto(event, photos[0])
  await server.worker.runOnce()

  assert.deepEqual(await listEventArchives(event), [])
})

test('erases the file with its event', async () => {
  const { event } = await createRevealedAlbum(server)
  await buildExport(server, event)

  await server.request(event.host, 'DELETE', `/events/${event.id}`)

  assert.deepEqual(await listEventArchives(event), [])
})

test('tells the host stream when the export is ready', async t => {
  const { event } = await createRevealedAlbum(server)
  const stream = await server.openStream(event.host, '/me/stream')
  t.after(stream.close)

  await buildExport(server, event)

  const message = await stream.waitForMessage(({ data }) => data.resources?.includes('export'))
  assert.equal(message.data.event_id, event.id)
})
