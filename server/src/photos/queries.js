import { queryRow, queryRows } from '#src/database.js'

const COVER_PHOTO_COUNT = 5
const FIRST_POSITION = { takenAt: '-infinity', id: '00000000-0000-0000-0000-000000000000' }

// Joins the guest that the device in $2 holds at `events`, if any.
const VIEWER_JOIN = `
  LEFT JOIN guests viewer ON viewer.id = (
    SELECT guest_id FROM guest_devices WHERE event_id = events.id AND device_token_hash = $2
  )`

/** The event, with `viewer_id` and `viewer_removed` for the device's guest. */
export function findEventWithViewer (database, { eventId, deviceTokenHash }) {
  return queryRow(database, `
    SELECT events.*, viewer.id AS viewer_id, viewer.removed AS viewer_removed
    FROM events ${VIEWER_JOIN}
    WHERE events.id = $1`, [eventId, deviceTokenHash])
}

/**
 * An album photo with what the access check needs of its event and of the device's guest.
 * It runs for every image request, so it is prepared once per connection.
 */
export async function findPhotoWithViewer (database, { photoId, deviceTokenHash }) {
  const row = await queryRow(database, {
    name: 'find-photo-with-viewer',
    text: `
      SELECT photo.id, photo.event_id, photo.guest_id, photo.guest_name, photo.client_id, photo.look,
        photo.is_selfie, photo.taken_at, photo.storage_key, photo.width, photo.height,
        events.host_id, events.starts_at, events.ends_at, events.reveal_at, events.reveal_mode,
        events.visibility, viewer.id AS viewer_id, viewer.removed AS viewer_removed
      FROM album_photos photo JOIN events ON events.id = photo.event_id ${VIEWER_JOIN}
      WHERE photo.id = $1`
  }, [photoId, deviceTokenHash])
  return row && { photo: row, event: { ...row, id: row.event_id } }
}

/**
 * `guestId` is optional; `after` is the sort key that the page starts behind. The limit is a
 * subquery so that the planner always walks the index: with a known limit it assumes an album of
 * average size, and sorts the whole album for every page.
 */
export function listAlbumPhotos (database, { eventId, guestId, after = FIRST_POSITION, limit }) {
  return queryRows(database, `
    SELECT id, guest_id, guest_name, client_id, look, is_selfie, taken_at, width, height
    FROM album_photos
    WHERE event_id = $1 AND ($2::uuid IS NULL OR guest_id = $2) AND (taken_at, id) > ($3, $4)
    ORDER BY taken_at, id
    LIMIT (SELECT $5::integer)`, [eventId, guestId, after.takenAt, after.id, limit])
}

/** Resolves to `{ total_count, removed_count }`: the shots in the album, and those that have left it. */
export function countAlbumPhotos (database, { eventId, guestId }) {
  return queryRow(database, `
    SELECT total_count, shot_count - total_count AS removed_count
    FROM (
      SELECT coalesce(sum(photo_count) FILTER (WHERE NOT removed), 0)::integer AS total_count,
        coalesce(sum(shots_used), 0)::integer AS shot_count
      FROM guests
      WHERE event_id = $1 AND ($2::uuid IS NULL OR id = $2)
    ) counts`, [eventId, guestId])
}

/** The latest photos of each event, in album order. */
export function listCoverPhotos (database, eventIds) {
  return queryRows(database, `
    SELECT cover.* FROM unnest($1::uuid[]) AS requested (event_id), LATERAL (
      SELECT * FROM album_photos WHERE event_id = requested.event_id
      ORDER BY taken_at DESC, id DESC
      LIMIT $2
    ) cover
    ORDER BY cover.taken_at, cover.id`, [eventIds, COVER_PHOTO_COUNT])
}

/** Also finds a deleted photo. */
export function findPhotoByClientId (database, { guestId, clientId }) {
  return queryRow(database, `
    SELECT photos.*, guests.display_name AS guest_name, guests.shots_used
    FROM photos JOIN guests ON guests.id = photos.guest_id
    WHERE photos.guest_id = $1 AND photos.client_id = $2`, [guestId, clientId])
}

export async function hasPhotoRow (database, photoId) {
  return Boolean(await queryRow(database, 'SELECT FROM photos WHERE id = $1', [photoId]))
}

function splitUploader (row) {
  if (!row) return undefined
  const { guest, has_repeat: hasRepeat, ...event } = row
  return { event, guest, hasRepeat }
}

/** The event and the device's guest, and whether that guest has sent `clientId`, in one snapshot. */
export async function findUploader (database, { eventId, deviceTokenHash, clientId }) {
  return splitUploader(await queryRow(database, `
    SELECT events.*, to_jsonb(viewer) AS guest,
      EXISTS (SELECT FROM photos WHERE guest_id = viewer.id AND client_id = $3) AS has_repeat
    FROM events ${VIEWER_JOIN}
    WHERE events.id = $1 AND viewer.id IS NOT NULL`, [eventId, deviceTokenHash, clientId]))
}

/** Uploads share the event's lock, which excludes rule changes, and queue on the guest's. */
export async function lockUploader (client, guestId) {
  return splitUploader(await queryRow(client, `
    SELECT events.*, to_jsonb(guests) AS guest
    FROM events JOIN guests ON guests.event_id = events.id
    WHERE guests.id = $1
    FOR SHARE OF events FOR NO KEY UPDATE OF guests`, [guestId]))
}

/** Spends one shot and inserts its photo. The result also has `shots_used` and the guest's devices. */
export function insertShot (client, photo) {
  return queryRow(client, `
    WITH guest AS (
      UPDATE guests SET shots_used = shots_used + 1 WHERE id = $3 RETURNING display_name, shots_used
    ), photo AS (
      INSERT INTO photos (
        id, event_id, guest_id, client_id, look, is_selfie, taken_at, uploaded_at, storage_key,
        width, height, bytes
      )
      VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
      RETURNING *
    )
    SELECT photo.*, guest.display_name AS guest_name, guest.shots_used,
      ARRAY(SELECT device_token_hash FROM guest_devices WHERE guest_id = $3) AS device_token_hashes
    FROM photo, guest`,
  [
    photo.id, photo.event_id, photo.guest_id, photo.client_id, photo.look, photo.is_selfie,
    photo.taken_at, photo.uploaded_at, photo.storage_key, photo.width, photo.height, photo.bytes
  ])
}

export async function markPhotoDeleted (client, photoId) {
  await client.query('UPDATE photos SET deleted = true WHERE id = $1', [photoId])
}
