// Stores the state that the clock has already produced, and announces it once.

import { withTransaction } from '#src/database.js'
import { listDueEventIds, lockEvent, updateEventState } from '#src/events/queries.js'
import { resolveEventState } from '#src/events/state.js'
import { enqueueAlbumReady } from '#src/notifications/album-ready.js'
import { publishInvalidations } from '#src/streams/publish.js'

const STATE_ORDER = ['draft', 'live', 'ended', 'revealed']

/**
 * The only writer of `events.state` after creation; `event` must be locked. The state only
 * advances, so a process whose clock is behind cannot cause a second announcement.
 */
export async function persistEventState (client, { event, now }) {
  const state = resolveEventState(event, now)
  if (STATE_ORDER.indexOf(state) <= STATE_ORDER.indexOf(event.state)) return

  await updateEventState(client, { eventId: event.id, state })
  if (state === 'revealed') await enqueueAlbumReady(client, { event, now })
  const resources = state === 'revealed' ? ['event', 'photos'] : ['event']
  await publishInvalidations(client, { event, host: resources, guests: resources })
}

export async function persistDueTransitions ({ database, clock }) {
  for (const eventId of await listDueEventIds(database, clock.now())) {
    await withTransaction(database, async client => {
      const event = await lockEvent(client, eventId)
      if (event) await persistEventState(client, { event, now: clock.now() })
    })
  }
}
