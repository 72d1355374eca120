import { lockHost } from '#src/auth/queries.js'
import { withTransaction } from '#src/database.js'
import { eraseKeys, recordErasures } from '#src/erasures.js'
import { createJoinCode } from '#src/events/join-code.js'
import {
  deleteEvents, findEventByClientId, insertEvent, lockHostEvent, updateEventRules
} from '#src/events/queries.js'
import { buildEvent } from '#src/events/rules.js'
import { isAlbumUnlocked, resolveEventState } from '#src/events/state.js'
import { persistEventState } from '#src/events/transitions.js'
import { getEventKey } from '#src/storage.js'
import { invalidateForHost, publishInvalidations } from '#src/streams/publish.js'

/** Resolves to `{ event, isNew }`. A repeated `clientId` succeeds, also once `ends_at` has passed. */
export function createEvent ({ database, clock }, { hostId, clientId, rules }) {
  return withTransaction(database, async client => {
    await lockHost(client, hostId)
    const storedEvent = await findEventByClientId(client, { hostId, clientId })
    if (storedEvent) return { event: storedEvent, isNew: false }

    const now = clock.now()
    const draft = buildEvent(rules, now)
    const event = await insertEvent(client, {
      ...draft,
      host_id: hostId,
      client_id: clientId,
      join_code: createJoinCode(),
      state: resolveEventState(draft, now),
      created_at: now
    })
    await invalidateForHost(client, { event, resources: ['event'] })
    return { event, isNew: true }
  })
}

/** Replaces the locked event with the result of `applyChange(event, now)`. */
export function changeEvent ({ database, clock }, { eventId, hostId, applyChange }) {
  return withTransaction(database, async client => {
    const previous = await lockHostEvent(client, { eventId, hostId })
    const now = clock.now()
    const event = await updateEventRules(client, applyChange(previous, now))

    const changesAccess = event.visibility !== previous.visibility ||
      isAlbumUnlocked(event, now) !== isAlbumUnlocked(previous, now)
    const resources = changesAccess ? ['event', 'photos'] : ['event']
    await publishInvalidations(client, { event, host: resources, guests: resources })
    await persistEventState(client, { event, now })
    return event
  })
}

/** Deletes locked events, and resolves to the storage keys to erase after the commit. */
export async function deleteEventRows (client, events) {
  const eventIds = events.map(event => event.id)
  const storageKeys = eventIds.map(getEventKey)
  await deleteEvents(client, eventIds)
  await recordErasures(client, storageKeys)
  for (const event of events) {
    await publishInvalidations(client, { event, host: ['event', 'inbox'], guests: ['event'] })
  }
  return storageKeys
}

export async function deleteEvent (services, { eventId, hostId }) {
  const storageKeys = await withTransaction(services.database, async client =>
    deleteEventRows(client, [await lockHostEvent(client, { eventId, hostId })]))
  await eraseKeys(services, storageKeys)
}
