// Reads archives with zip.js, which shares no code with the server's writer.

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'

import { waitUntil } from '#test/support/wait-until.js'

const READER_OPTIONS = { checkSignature: true, useWebWorkers: false }

export function listArchiveEntries (reader) {
  return new ZipReader(reader, READER_OPTIONS).getEntries()
}

/** Rejects when the content does not match the entry's CRC. */
export async function readEntryContent (entry) {
  return Buffer.from(await entry.getData(new Uint8ArrayWriter()))
}

export async function readArchive (buffer) {
  const entries = await listArchiveEntries(new Uint8ArrayReader(new Uint8Array(buffer)))
  return Promise.all(entries.map(async entry => ({
    name: entry.filename,
    isStored: entry.compressionMethod === 0,
    content: await readEntryContent(entry)
  })))
}

export function requestExport (server, event) {
  return server.request(event.host, 'POST', `/events/${event.id}/export`)
}

export function getExport (server, event) {
  return server.request(event.host, 'GET', `/events/${event.id}/export`)
}

/** Requests an export and runs the worker. Resolves to the Export. */
export async function buildExport (server, event) {
  await requestExport(server, event)
  await server.worker.runOnce()
  return (await getExport(server, event)).body
}

export function downloadExport (server, { url }, headers) {
  return server.request(null, 'GET', new URL(url).pathname, { headers })
}

/** Follows the link as a client does, running the worker while the link answers 503. */
export async function downloadEntries (server, exportJob) {
  const { body } = await waitUntil(async () => {
    const response = await downloadExport(server, exportJob)
    if (response.status !== 503) return response
    await server.worker.runOnce()
  })
  return readArchive(body)
}

export async function listArchiveFiles (server) {
  return (await server.listStoredFiles()).filter(file => file.endsWith('.zip'))
}

/** A revealed event whose one guest took `photoCount` photos. */
export async function createRevealedAlbum (server, { photoCount = 3, ...rules } = {}) {
  const event = await server.createEvent(rules)
  const guest = await server.joinGuest(event, { displayName: 'Ana' })
  const photos = await server.addPhotos(guest, photoCount)
  await server.revealEvent(event)
  return { event, guest, photos }
}
