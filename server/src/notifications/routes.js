import { Router } from 'express'

import { requireHost } from '#src/auth/caller.js'
import { createNotFoundError } from '#src/errors.js'
import { loadInboxResponse } from '#src/notifications/inbox.js'
import { markInboxItemRead } from '#src/notifications/queries.js'
import { invalidateForHost } from '#src/streams/publish.js'

export function createNotificationRouter (services) {
  const { database, pushGateway } = services
  const router = Router()

  router.get('/inbox', async (request, response) => {
    response.json(await loadInboxResponse(services, requireHost(request).id))
  })

  router.post('/inbox/:itemId/read', async (request, response) => {
    const { itemId } = request.params
    const item = await markInboxItemRead(database, { itemId, hostId: requireHost(request).id })
    if (!item) throw createNotFoundError(`inbox item ${itemId} does not exist`)

    const event = { id: item.event_id, host_id: item.host_id }
    await invalidateForHost(database, { event, resources: ['inbox'] })
    response.status(204).end()
  })

  router.put('/me/push-token', async (request, response) => {
    await pushGateway.register(request.body.token, requireHost(request).id)
    response.status(204).end()
  })

  return router
}
