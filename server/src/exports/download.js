// Serves an export's link, which needs no session.

import { ApiError } from '#src/errors.js'
import { findEvent } from '#src/events/queries.js'
import { getExportableAlbum, isExportExpired, requeueIfStale } from '#src/exports/current-export.js'
import { getEventFileName } from '#src/exports/file-names.js'
import { verifyExportToken } from '#src/exports/link.js'
import { findExport } from '#src/exports/queries.js'
import { EXPORT_ERROR_MESSAGES, renderExportErrorPage } from '#src/pages/site/export-error.js'

const RETRY_AFTER_SECONDS = 3

function assertReady (job) {
  if (job.status === 'failed') {
    throw new ApiError({ status: 503, code: 'export_failed', message: `export ${job.id} failed` })
  }
  if (job.status !== 'ready') {
    throw new ApiError({
      status: 503,
      code: 'export_building',
      message: `export ${job.id} is ${job.status}`,
      retryAfterSeconds: RETRY_AFTER_SECONDS
    })
  }
}

async function getDownloadableExport (services, token) {
  const { config, database, clock } = services
  const jobId = verifyExportToken({ config, token })
  const storedJob = await findExport(database, jobId)
  const event = storedJob && await findEvent(database, storedJob.event_id)
  if (!event || isExportExpired(storedJob, clock.now())) {
    throw new ApiError({ status: 410, code: 'export_expired', message: `export ${jobId} has expired` })
  }

  const album = await getExportableAlbum(services, event)
  const job = await requeueIfStale(services, { job: storedJob, album })
  assertReady(job)
  return { job, event }
}

// `curl -C -` and `wget -c` resume without naming the file they hold. Once the link has had two
// files, their first part may be from the other one, so they get the whole file.
function canResume ({ request, job }) {
  return job.completed_build_count === 1 ||
    request.get('If-Range') !== undefined ||
    request.get('If-Match') !== undefined ||
    request.get('Range') === undefined
}

export async function sendExportFile (services, { request, response }) {
  const { job, event } = await getDownloadableExport(services, request.params.exportToken)
  response.download(job.file_key, getEventFileName({ event, extension: 'zip' }), {
    root: services.storage.directory,
    acceptRanges: canResume({ request, job }),
    lastModified: false,
    headers: { ETag: `"${job.build_id}"`, 'Cache-Control': 'private, no-cache' }
  })
}

/** A browser gets a page in place of the JSON error. It reloads itself while the file builds. */
export function sendExportErrorPage (error, request, response, next) {
  const isBrowser = request.accepts(['json', 'html']) === 'html'
  if (!isBrowser || !(error.code in EXPORT_ERROR_MESSAGES)) return next(error)

  if (error.retryAfterSeconds) {
    response.set({ 'Retry-After': error.retryAfterSeconds, Refresh: error.retryAfterSeconds })
  }
  response.status(error.status).set('Cache-Control', 'no-store').send(renderExportErrorPage(error.code))
}
