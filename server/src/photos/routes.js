import { Router } from 'express'

import { requireCaller, requireDeviceTokenHash, requireHost } from '#src/auth/caller.js'
import { discardBody, readBody } from '#src/http/request-body.js'
import { parseTime } from '#src/http/times.js'
import { assertUnlocked, resolveAlbumAccess } from '#src/photos/access.js'
import { deletePhoto, getAccessiblePhoto, loadAlbumPage } from '#src/photos/album.js'
import { getImageKey, IMAGE_SIZES } from '#src/photos/image-keys.js'
import { serializePhoto } from '#src/photos/serializers.js'
import { getUploader, uploadShot } from '#src/photos/upload.js'
import { createLocalRateLimit } from '#src/rate-limit.js'

// The validator has coerced the query's types and filled in its defaults.
function parseShot (query) {
  return {
    clientId: query.client_id,
    look: query.look,
    isSelfie: query.is_selfie,
    takenAt: parseTime('taken_at', query.taken_at),
    queuedSeconds: query.queued_seconds,
    rulesFetchedAt: query.rules_fetched_at && parseTime('rules_fetched_at', query.rules_fetched_at)
  }
}

export function createPhotoRouter (services) {
  const { storage, clock } = services
  const router = Router()
  const uploadsPerGuest =
    createLocalRateLimit({ name: 'uploads-per-guest', points: 200, durationSeconds: 60 })

  const getRequestedPhoto = request =>
    getAccessiblePhoto(services, { photoId: request.params.photoId, caller: requireCaller(request) })

  for (const size of IMAGE_SIZES) {
    router.get(`/photos/:photoId/${size}`, async (request, response) => {
      const { photo, access } = await getRequestedPhoto(request)
      if (size !== 'blurred') assertUnlocked(access)

      // A cached copy is revalidated on every use, so it passes the access check like a download.
      response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${photo.id}-${size}"` })
      const key = getImageKey(photo.storage_key, size)
      response.sendFile(key, { root: storage.directory, lastModified: false })
    })
  }

  router.put('/events/:eventId/photos', async (request, response) => {
    const shot = parseShot(request.query)
    const uploader = await getUploader(services, {
      eventId: request.params.eventId,
      deviceTokenHash: requireDeviceTokenHash(request),
      clientId: shot.clientId
    })
    const guestId = uploader.guest.id
    await uploadsPerGuest.consume(guestId)

    const { event, photo, isNew } = await uploadShot(services, {
      uploader,
      shot,
      readBody: onChunk => readBody(request, onChunk)
    })
    await discardBody(request)

    const access = resolveAlbumAccess({ event, viewer: { guestId }, now: clock.now() })
    response
      .status(isNew ? 201 : 200)
      .json({ photo: serializePhoto(photo, access), shots_used: photo.shots_used })
  })

  router.get('/events/:eventId/photos', async (request, response) => {
    response.json(await loadAlbumPage(services, {
      eventId: request.params.eventId,
      caller: requireCaller(request),
      guestId: request.query.guest_id?.toLowerCase(),
      cursor: request.query.cursor,
      limit: request.query.limit
    }))
  })

  router.get('/photos/:photoId', async (request, response) => {
    const { photo, access } = await getRequestedPhoto(request)
    response.json(serializePhoto(photo, access))
  })

  router.delete('/photos/:photoId', async (request, response) => {
    await deletePhoto(services, { photoId: request.params.photoId, hostId: requireHost(request).id })
    response.status(204).end()
  })

  return router
}
