import {
  insertInboxItem, listAlbumPhotosById, listEventsWithCounts, listInboxItems
} from '#src/notifications/queries.js'
import { HOST_VIEWER, resolveAlbumAccess } from '#src/photos/access.js'
import { listCoverPhotos } from '#src/photos/queries.js'
import { serializePhoto } from '#src/photos/serializers.js'
import { invalidateForHost } from '#src/streams/publish.js'

/** Returns whether the item is new. */
export async function addInboxItem (database, { event, kind, tier, photoId, now }) {
  const item = await insertInboxItem(database, { event, kind, tier, photoId, now })
  if (item) await invalidateForHost(database, { event, resources: ['inbox'] })
  return item !== undefined
}

// A payment has no cover, and a report has none once its photo has left the album.
function findCoverPhoto ({ item, coverPhotos, reportedPhotos }) {
  if (item.kind === 'album_ready') return coverPhotos.find(photo => photo.event_id === item.event_id)
  return reportedPhotos.find(photo => photo.id === item.photo_id)
}

function serializeInboxItem ({ item, event, coverPhoto, now }) {
  const access = resolveAlbumAccess({ event, viewer: HOST_VIEWER, now })
  return {
    id: item.id,
    kind: item.kind,
    read: item.read,
    created_at: item.created_at,
    event_id: event.id,
    event_name: event.name,
    photo_count: event.photo_count,
    tier: item.tier,
    photo_id: item.photo_id,
    cover_photo: coverPhoto ? serializePhoto(coverPhoto, access) : null
  }
}

export async function loadInboxResponse ({ database, clock }, hostId) {
  const items = await listInboxItems(database, hostId)
  const eventIds = [...new Set(items.map(item => item.event_id))]
  const events = await listEventsWithCounts(database, eventIds)
  const coverPhotos = await listCoverPhotos(database, eventIds)
  const reportedPhotos = await listAlbumPhotosById(database, items.map(item => item.photo_id))
  const eventsById = new Map(events.map(event => [event.id, event]))

  return {
    // An event can be deleted between the queries.
    items: items.filter(item => eventsById.has(item.event_id)).map(item => serializeInboxItem({
      item,
      event: eventsById.get(item.event_id),
      coverPhoto: findCoverPhoto({ item, coverPhotos, reportedPhotos }),
      now: clock.now()
    }))
  }
}
