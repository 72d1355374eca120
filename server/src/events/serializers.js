import { getJoinUrl } from '#src/events/join-code.js'
import { listEventCounts } from '#src/events/queries.js'
import { isAlbumUnlocked, resolveEventState } from '#src/events/state.js'
import { HOST_VIEWER, resolveAlbumAccess } from '#src/photos/access.js'
import { listCoverPhotos } from '#src/photos/queries.js'
import { serializePhoto } from '#src/photos/serializers.js'

/** What anyone with the join code may know: nothing about the host, the tier or other guests. */
export function serializeInvitationEvent (event, now) {
  return {
    id: event.id,
    name: event.name,
    join_code: event.join_code,
    state: resolveEventState(event, now),
    starts_at: event.starts_at,
    ends_at: event.ends_at,
    reveal_at: event.reveal_at,
    reveal_mode: event.reveal_mode,
    visibility: event.visibility,
    shots_per_guest: event.shots_per_guest,
    allowed_looks: event.allowed_looks,
    default_look: event.default_look,
    is_unlocked: isAlbumUnlocked(event, now),
    time_zone: event.time_zone
  }
}

function serializeHostEvent ({ config, event, counts, coverPhotos, now }) {
  const access = resolveAlbumAccess({ event, viewer: HOST_VIEWER, now })
  return {
    ...serializeInvitationEvent(event, now),
    host_id: event.host_id,
    reveal_delay_hours: event.reveal_delay_hours,
    tier: event.tier,
    join_url: getJoinUrl({ config, event }),
    created_at: event.created_at,
    // An event that was deleted since it was read has no counts.
    guest_count: counts?.guest_count ?? 0,
    photo_count: counts?.photo_count ?? 0,
    cover_photos: coverPhotos.map(photo => serializePhoto(photo, access)),
    server_time: now
  }
}

export async function loadHostEventResponses ({ config, database, clock }, events) {
  const eventIds = events.map(event => event.id)
  const [counts, coverPhotos] = await Promise.all([
    listEventCounts(database, eventIds),
    listCoverPhotos(database, eventIds)
  ])
  const now = clock.now()

  return events.map(event => serializeHostEvent({
    config,
    event,
    counts: counts.find(row => row.event_id === event.id),
    coverPhotos: coverPhotos.filter(photo => photo.event_id === event.id),
    now
  }))
}

export async function loadHostEventResponse (services, event) {
  const [eventResponse] = await loadHostEventResponses(services, [event])
  return eventResponse
}
