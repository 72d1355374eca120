import { withTransaction } from '#src/database.js'
import { lockEventByJoinCode, lockHostEvent } from '#src/events/queries.js'
import { countActiveGuests, findGuestByDevice, insertGuest, markGuestRemoved } from '#src/guests/queries.js'
import { assertJoinAllowed, assertNotRemoved, isEventFull } from '#src/guests/rules.js'
import { HOST_ALBUM_RESOURCES } from '#src/photos/album-changes.js'
import { publishInvalidations } from '#src/streams/publish.js'

/** The event's row lock makes the guest cap atomic. Resolves to `{ guest, isNew }`. */
export function joinEvent ({ database, clock }, { joinCode, deviceTokenHash, displayName }) {
  return withTransaction(database, async client => {
    const event = await lockEventByJoinCode(client, joinCode)
    const device = { eventId: event.id, deviceTokenHash }
    const existingGuest = await findGuestByDevice(client, device)
    assertNotRemoved(existingGuest)
    if (existingGuest) return { guest: existingGuest, isNew: false }

    const now = clock.now()
    const guestCount = await countActiveGuests(client, event.id)
    assertJoinAllowed({ event, guestCount, now })
    const guest = await insertGuest(client, { ...device, displayName, now })

    await publishInvalidations(client, {
      event,
      host: ['event', 'guests'],
      guests: isEventFull({ event, guestCount: guestCount + 1 }) ? ['event'] : undefined,
      devices: { tokenHashes: [deviceTokenHash], resources: ['event'] }
    })
    return { guest, isNew: true }
  })
}

export function removeGuest ({ database }, { eventId, hostId, guestId }) {
  return withTransaction(database, async client => {
    const event = await lockHostEvent(client, { eventId, hostId })
    await markGuestRemoved(client, { eventId, guestId })
    await publishInvalidations(client, {
      event,
      host: [...HOST_ALBUM_RESOURCES, 'inbox'],
      guests: ['event', 'photos']
    })
  })
}
