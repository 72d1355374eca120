import { Router } from 'express'

import { requireHost } from '#src/auth/caller.js'
import { changeEvent, createEvent, deleteEvent } from '#src/events/actions.js'
import { getHostEvent, listHostEvents } from '#src/events/queries.js'
import { applyEdit, applyEnd, applyReveal, applyStart, parseEventRules } from '#src/events/rules.js'
import { loadHostEventResponse, loadHostEventResponses } from '#src/events/serializers.js'
import { createSharedRateLimit } from '#src/rate-limit.js'

function getEventScope (request) {
  return { eventId: request.params.eventId, hostId: requireHost(request).id }
}

export function createEventRouter (services) {
  const { database } = services
  const router = Router()
  const eventsPerHost =
    createSharedRateLimit({ database, name: 'events-per-host', points: 100, durationSeconds: 3600 })

  async function sendChangedEvent (request, response, applyChange) {
    const event = await changeEvent(services, { ...getEventScope(request), applyChange })
    response.json(await loadHostEventResponse(services, event))
  }

  router.get('/events', async (request, response) => {
    const events = await listHostEvents(database, requireHost(request).id)
    response.json({ events: await loadHostEventResponses(services, events) })
  })

  router.post('/events', async (request, response) => {
    const hostId = requireHost(request).id
    const { client_id: clientId, ...rules } = parseEventRules(request.body)
    await eventsPerHost.consume(hostId)
    const { event, isNew } = await createEvent(services, { hostId, clientId, rules })
    response.status(isNew ? 201 : 200).json(await loadHostEventResponse(services, event))
  })

  router.get('/events/:eventId', async (request, response) => {
    const event = await getHostEvent(database, getEventScope(request))
    response.json(await loadHostEventResponse(services, event))
  })

  router.patch('/events/:eventId', (request, response) => {
    const changes = parseEventRules(request.body)
    return sendChangedEvent(request, response, (event, now) => applyEdit(event, changes, now))
  })

  router.post('/events/:eventId/start', (request, response) =>
    sendChangedEvent(request, response, applyStart))

  router.post('/events/:eventId/end', (request, response) =>
    sendChangedEvent(request, response, applyEnd))

  router.post('/events/:eventId/reveal', (request, response) =>
    sendChangedEvent(request, response, applyReveal))

  router.delete('/events/:eventId', async (request, response) => {
    await deleteEvent(services, getEventScope(request))
    response.status(204).end()
  })

  return router
}
