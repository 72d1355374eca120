// Decides whether an export's file may be served, and queues a rebuild when it is stale.

import { ApiError } from '#src/errors.js'
import { getAlbumSummary, requeueExport } from '#src/exports/queries.js'
import { assertUnlocked, HOST_VIEWER, resolveAlbumAccess } from '#src/photos/access.js'

export function isExportExpired (job, now) {
  return job.expires_at <= now
}

/** Returns `{version, photo_count}`, or throws 403 `album_locked` or 409 `album_empty`. */
export async function getExportableAlbum ({ database, clock }, event) {
  assertUnlocked(resolveAlbumAccess({ event, viewer: HOST_VIEWER, now: clock.now() }))
  const album = await getAlbumSummary(database, event.id)
  if (!album.photo_count) {
    throw new ApiError({ status: 409, code: 'album_empty', message: `event ${event.id} has no photos` })
  }
  return album
}

/** Returns the job as it now stands. It is `ready` only if its file matches `album`. */
export async function requeueIfStale ({ database, clock, storage }, { job, album }) {
  if (job.status !== 'ready') return job

  const isCurrent = job.album_version === album.version && job.file_key !== null
  if (isCurrent && await storage.exists(job.file_key)) return job

  await requeueExport(database, { job, now: clock.now() })
  return { ...job, status: 'queued', built_photo_count: 0 }
}
