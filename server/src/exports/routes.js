import { Router } from 'express'

import { requireHost } from '#src/auth/caller.js'
import { addMilliseconds, DAY_MS } from '#src/clock.js'
import { createNotFoundError } from '#src/errors.js'
import { getHostEvent } from '#src/events/queries.js'
import { getExportableAlbum, isExportExpired, requeueIfStale } from '#src/exports/current-export.js'
import { sendExportFile, sendExportErrorPage } from '#src/exports/download.js'
import { getEventFileName } from '#src/exports/file-names.js'
import { getExportUrl } from '#src/exports/link.js'
import { findEventExport, upsertExport } from '#src/exports/queries.js'

const LINK_LIFETIME_MS = 7 * DAY_MS

function serializeExport ({ config, event, album, job }) {
  return {
    id: job.id,
    status: job.status,
    url: getExportUrl({ config, job }),
    expires_at: job.expires_at,
    photo_count: album.photo_count,
    built_photo_count: Math.min(job.built_photo_count, album.photo_count),
    bytes: job.status === 'ready' ? Number(job.bytes) : null,
    file_name: getEventFileName({ event, extension: 'zip' })
  }
}

export function createExportRouter (services) {
  const { config, database, clock } = services
  const router = Router()

  async function loadAlbum (request) {
    const hostId = requireHost(request).id
    const event = await getHostEvent(database, { eventId: request.params.eventId, hostId })
    return { event, album: await getExportableAlbum(services, event) }
  }

  async function sendExport (response, { event, album }) {
    const storedJob = await findEventExport(database, event.id)
    if (!storedJob || isExportExpired(storedJob, clock.now())) {
      throw createNotFoundError(`event ${event.id} has no current export`)
    }
    const job = await requeueIfStale(services, { job: storedJob, album })
    response
      .status(job.status === 'ready' ? 200 : 202)
      .json(serializeExport({ config, event, album, job }))
  }

  router.get('/events/:eventId/export', async (request, response) => {
    await sendExport(response, await loadAlbum(request))
  })

  router.post('/events/:eventId/export', async (request, response) => {
    const { event, album } = await loadAlbum(request)
    const now = clock.now()
    const expiresAt = addMilliseconds(now, LINK_LIFETIME_MS)
    await upsertExport(database, { eventId: event.id, now, expiresAt })
    await sendExport(response, { event, album })
  })

  router.get(
    '/exports/:exportToken',
    (request, response) => sendExportFile(services, { request, response }),
    sendExportErrorPage
  )

  return router
}
