import { Router } from 'express'

import { requireDeviceTokenHash } from '#src/auth/caller.js'
import { addInboxItem } from '#src/notifications/inbox.js'
import { getAccessiblePhoto } from '#src/photos/album.js'
import { createSharedRateLimit } from '#src/rate-limit.js'

export function createReportRouter (services) {
  const { database, clock } = services
  const router = Router()
  const reportLimit =
    createSharedRateLimit({ database, name: 'reports', points: 40, durationSeconds: 3600 })

  // A photo has one inbox item, however many guests report it. The reporter is not stored.
  router.post('/photos/:photoId/reports', async (request, response) => {
    const caller = { deviceTokenHash: requireDeviceTokenHash(request) }
    const { photo, event, viewer } =
      await getAccessiblePhoto(services, { photoId: request.params.photoId, caller })
    await reportLimit.consume(viewer.guestId)
    await addInboxItem(database, { event, kind: 'photo_reported', photoId: photo.id, now: clock.now() })
    response.status(204).end()
  })

  return router
}
