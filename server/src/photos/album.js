// Reading the album and deleting from it. Every operation starts with the access check.

import { withTransaction } from '#src/database.js'
import { eraseKeys, recordErasures } from '#src/erasures.js'
import { createNotFoundError } from '#src/errors.js'
import { lockHostEvent } from '#src/events/queries.js'
import { listDeviceTokenHashes } from '#src/guests/queries.js'
import { assertNotRemoved } from '#src/guests/rules.js'
import {
  assertAlbumVisible, assertPhotoVisible, createPhotoNotFoundError, HOST_VIEWER, resolveAlbumAccess
} from '#src/photos/access.js'
import { publishPhotoChange } from '#src/photos/album-changes.js'
import { decodeCursor, encodeCursor } from '#src/photos/cursor.js'
import { getImageKeys } from '#src/photos/image-keys.js'
import {
  countAlbumPhotos, findEventWithViewer, findPhotoWithViewer, listAlbumPhotos, markPhotoDeleted
} from '#src/photos/queries.js'
import { serializePhoto } from '#src/photos/serializers.js'
import { invalidateForHost } from '#src/streams/publish.js'

const EMPTY_PAGE = { photos: [], next_cursor: null, total_count: 0, removed_count: 0 }

/** Returns undefined for anyone but the event's host and its current guests. */
function resolveViewer (event, caller) {
  if (caller.hostId) return event.host_id === caller.hostId ? HOST_VIEWER : undefined
  return event.viewer_id && !event.viewer_removed ? { guestId: event.viewer_id } : undefined
}

export async function getAccessiblePhoto ({ database, clock }, { photoId, caller }) {
  const found = await findPhotoWithViewer(database, { photoId, deviceTokenHash: caller.deviceTokenHash })
  const viewer = found && resolveViewer(found.event, caller)
  if (!viewer) throw createPhotoNotFoundError()

  const access = resolveAlbumAccess({ event: found.event, viewer, now: clock.now() })
  assertPhotoVisible(access, found.photo)
  return { ...found, viewer, access }
}

async function getAlbumAccess ({ database, clock }, { eventId, caller }) {
  const event = await findEventWithViewer(database, { eventId, deviceTokenHash: caller.deviceTokenHash })
  assertNotRemoved({ removed: event?.viewer_removed })
  const viewer = event && resolveViewer(event, caller)
  if (!viewer) throw createNotFoundError('the event does not exist')

  const access = resolveAlbumAccess({ event, viewer, now: clock.now() })
  assertAlbumVisible(access)
  return access
}

export async function loadAlbumPage (services, { eventId, caller, guestId, cursor, limit }) {
  const access = await getAlbumAccess(services, { eventId, caller })
  const isLimitedToOwn = access.scope === 'own'
  if (isLimitedToOwn && guestId && guestId !== access.guestId) return EMPTY_PAGE

  const filter = { eventId, guestId: isLimitedToOwn ? access.guestId : guestId }
  const after = cursor ? decodeCursor(cursor) : undefined
  // Clients keep a page while removed_count is unchanged, so it must not be newer than the rows.
  const counts = await countAlbumPhotos(services.database, filter)
  // The extra row shows whether another page follows.
  const rows = await listAlbumPhotos(services.database, { ...filter, after, limit: limit + 1 })
  const photos = rows.slice(0, limit)

  return {
    photos: photos.map(photo => serializePhoto(photo, access)),
    next_cursor: rows.length > limit ? encodeCursor(photos.at(-1)) : null,
    ...counts
  }
}

/** Keeps the row, so that the shot stays spent and a retried upload does not restore it. */
export async function deletePhoto (services, { photoId, hostId }) {
  const { photo } = await getAccessiblePhoto(services, { photoId, caller: { hostId } })
  const imageKeys = getImageKeys(photo.storage_key)

  await withTransaction(services.database, async client => {
    const event = await lockHostEvent(client, { eventId: photo.event_id, hostId })
    await markPhotoDeleted(client, photo.id)
    await recordErasures(client, imageKeys)
    await publishPhotoChange(client, {
      event,
      guestId: photo.guest_id,
      takerTokenHashes: await listDeviceTokenHashes(client, photo.guest_id),
      now: services.clock.now()
    })
    await invalidateForHost(client, { event, resources: ['inbox'] })
  })
  await eraseKeys(services, imageKeys)
}
