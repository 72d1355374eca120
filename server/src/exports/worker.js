// Builds queued exports and erases obsolete ones. A worker holds a job only while it sends
// heartbeats, so another worker takes over from one that was killed.

import { addMilliseconds, SECOND_MS } from '#src/clock.js'
import { findEvent } from '#src/events/queries.js'
import { writeArchive } from '#src/exports/archive.js'
import { describeEntry } from '#src/exports/file-names.js'
import {
  claimExport, clearFileKey, getAlbumSummary, listArchivePhotos, listObsoleteFiles,
  markExportReady, recordHeartbeat, releaseExport, requeueExport
} from '#src/exports/queries.js'
import { getEventKey } from '#src/storage.js'
import { invalidateForHost } from '#src/streams/publish.js'

const HEARTBEAT_INTERVAL_MS = 500
export const HEARTBEAT_TIMEOUT_MS = 20 * SECOND_MS
export const MAX_ATTEMPT_COUNT = 3

// Stores the progress at each interval. `signal` aborts when this worker no longer holds the job.
function startHeartbeat ({ database, clock, logger }, { event, job, progress }) {
  const controller = new AbortController()

  async function sendHeartbeat () {
    const isHeld = await recordHeartbeat(database, { job, ...progress, now: clock.now() })
    if (!isHeld) return controller.abort()
    await invalidateForHost(database, { event, resources: ['export'] })
  }

  const timer = setInterval(() => {
    sendHeartbeat().catch(error => logger.warn({ err: error }, 'export heartbeat failed'))
  }, HEARTBEAT_INTERVAL_MS)
  return { signal: controller.signal, stop: () => clearInterval(timer) }
}

async function writeAlbum (services, { event, job, fileKey, signal }) {
  const { database, storage } = services
  const photos = await listArchivePhotos(database, event.id)
  const progress = { builtPhotoCount: 0 }
  const heartbeat = startHeartbeat(services, { event, job, progress })

  async function * readEntries () {
    for (const [index, photo] of photos.entries()) {
      signal.throwIfAborted()
      heartbeat.signal.throwIfAborted()
      yield {
        ...describeEntry({ photo, index, photoCount: photos.length, timeZone: event.time_zone }),
        content: await storage.read(photo.storage_key)
      }
      progress.builtPhotoCount++
    }
  }

  try {
    const output = await storage.createWriteStream(fileKey)
    await writeArchive({ entries: readEntries(), output })
    return { bytes: output.bytesWritten, photoCount: photos.length }
  } finally {
    heartbeat.stop()
  }
}

// A shutdown, or a photo erased during the build, is no fault of the job and uses no attempt.
async function handleBuildError ({ database, clock, logger }, { error, job, albumVersion, signal }) {
  const album = await getAlbumSummary(database, job.event_id)
  const wasPhotoErased = error.code === 'ENOENT' && album.version !== albumVersion
  if (error.name === 'AbortError' || signal.aborted || wasPhotoErased) {
    return requeueExport(database, { job, now: clock.now() })
  }
  logger.error({ err: error, eventId: job.event_id }, 'export build failed')
  await releaseExport(database, { job, status: job.attempt_count < MAX_ATTEMPT_COUNT ? 'queued' : 'failed' })
}

async function buildExport (services, { event, job, signal }) {
  const { database, storage } = services
  const directoryKey = `${getEventKey(event.id)}/exports`
  const fileKey = `${directoryKey}/${job.build_id}.zip`

  // Read before the photos, so that any change during the build leaves the file stale.
  const { version: albumVersion } = await getAlbumSummary(database, event.id)
  try {
    // Erases the previous file, or the part that a killed worker left.
    await storage.remove(directoryKey)
    if (job.attempt_count > MAX_ATTEMPT_COUNT) {
      throw new Error(`attempt ${MAX_ATTEMPT_COUNT} of export ${job.id} stopped sending heartbeats`)
    }
    const result = await writeAlbum(services, { event, job, fileKey, signal })
    const isHeld = await markExportReady(database, { job, fileKey, albumVersion, ...result })
    if (!isHeld) await storage.remove(fileKey)
  } catch (error) {
    await storage.remove(fileKey)
      .finally(() => handleBuildError(services, { error, job, albumVersion, signal }))
  }
}

export async function buildQueuedExports (services, { signal }) {
  const { database, clock } = services
  while (!signal.aborted) {
    const now = clock.now()
    const heartbeatDeadline = addMilliseconds(now, -HEARTBEAT_TIMEOUT_MS)
    const job = await claimExport(database, { now, heartbeatDeadline })
    const event = job && await findEvent(database, job.event_id)
    if (!event) return

    await buildExport(services, { event, job, signal })
    await invalidateForHost(database, { event, resources: ['export'] })
  }
}

export async function eraseObsoleteExports ({ database, clock, storage }) {
  for (const job of await listObsoleteFiles(database, clock.now())) {
    await storage.remove(job.file_key)
    await clearFileKey(database, job)
  }
}
