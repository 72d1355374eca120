import { Router } from 'express'

import { ensureDeviceToken, requireDeviceTokenHash, requireHost } from '#src/auth/caller.js'
import { getEventByJoinCode, getHostEvent } from '#src/events/queries.js'
import { serializeInvitationEvent } from '#src/events/serializers.js'
import { joinEvent, removeGuest } from '#src/guests/actions.js'
import {
  countActiveGuests, findGuestByDevice, getActiveGuest, getGuestByDevice, listActiveGuests
} from '#src/guests/queries.js'
import { createRecoveryLink, recoverGuest } from '#src/guests/recovery.js'
import { assertNotRemoved, isEventFull, parseDisplayName } from '#src/guests/rules.js'
import { createSharedRateLimit } from '#src/rate-limit.js'

function serializeGuest (guest) {
  return {
    id: guest.id,
    display_name: guest.display_name,
    shots_used: guest.shots_used,
    joined_at: guest.joined_at
  }
}

function serializeHostGuest (guest) {
  return { ...serializeGuest(guest), photo_count: guest.photo_count }
}

export function createGuestRouter (services) {
  const { config, database, clock } = services
  const router = Router()
  const linksPerGuest =
    createSharedRateLimit({ database, name: 'recovery-links-per-guest', points: 30, durationSeconds: 3600 })

  router.get('/invitations/:joinCode', async (request, response) => {
    // Read before the rules, because uploads send it back as `rules_fetched_at`.
    const now = clock.now()
    const event = await getEventByJoinCode(database, request.params.joinCode)
    const deviceTokenHash = ensureDeviceToken({ request, response, config })
    const [guest, guestCount] = await Promise.all([
      findGuestByDevice(database, { eventId: event.id, deviceTokenHash }),
      countActiveGuests(database, event.id)
    ])
    assertNotRemoved(guest)

    response.json({
      event: serializeInvitationEvent(event, clock.now()),
      guest: guest ? serializeGuest(guest) : null,
      accepted_client_ids: guest?.accepted_client_ids ?? [],
      is_full: isEventFull({ event, guestCount }),
      server_time: now
    })
  })

  router.post('/invitations/:joinCode/guests', async (request, response) => {
    const { guest, isNew } = await joinEvent(services, {
      joinCode: request.params.joinCode,
      deviceTokenHash: requireDeviceTokenHash(request),
      displayName: parseDisplayName(request.body.display_name)
    })
    response.status(isNew ? 201 : 200).json({ guest: serializeGuest(guest) })
  })

  router.post('/invitations/:joinCode/recovery-links', async (request, response) => {
    const deviceTokenHash = requireDeviceTokenHash(request)
    const event = await getEventByJoinCode(database, request.params.joinCode)
    const guest = await getGuestByDevice(database, { eventId: event.id, deviceTokenHash })
    assertNotRemoved(guest)
    await linksPerGuest.consume(guest.id)
    response.status(201).json(await createRecoveryLink(services, { event, guest }))
  })

  router.post('/invitations/:joinCode/recoveries', async (request, response) => {
    const guest = await recoverGuest(services, {
      joinCode: request.params.joinCode,
      deviceTokenHash: requireDeviceTokenHash(request),
      token: request.body.token
    })
    response.json({ guest: serializeGuest(guest) })
  })

  router.get('/events/:eventId/guests', async (request, response) => {
    const { eventId } = request.params
    await getHostEvent(database, { eventId, hostId: requireHost(request).id })
    const guests = await listActiveGuests(database, eventId)
    response.json({ guests: guests.map(serializeHostGuest) })
  })

  router.delete('/events/:eventId/guests/:guestId', async (request, response) => {
    const { eventId, guestId } = request.params
    await removeGuest(services, { eventId, guestId, hostId: requireHost(request).id })
    response.status(204).end()
  })

  router.post('/events/:eventId/guests/:guestId/recovery-links', async (request, response) => {
    const { eventId, guestId } = request.params
    const event = await getHostEvent(database, { eventId, hostId: requireHost(request).id })
    const guest = await getActiveGuest(database, { eventId, guestId })
    response.status(201).json(await createRecoveryLink(services, { event, guest }))
  })

  return router
}
