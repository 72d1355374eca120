import { queryRow, queryRows } from '#src/database.js'

const MAX_INBOX_ITEM_COUNT = 200

export async function updatePushToken (database, { hostId, token }) {
  await database.query('UPDATE hosts SET push_token = $2 WHERE id = $1', [hostId, token])
}

/** Returns undefined when the event has its album-ready item, or the photo its report, already. */
export function insertInboxItem (database, { event, kind, tier, photoId, now }) {
  return queryRow(database, `
    INSERT INTO inbox_items (host_id, event_id, kind, tier, photo_id, created_at)
    VALUES ($1, $2, $3, $4, $5, $6)
    ON CONFLICT DO NOTHING
    RETURNING *`,
  [event.host_id, event.id, kind, tier, photoId, now])
}

export function listInboxItems (database, hostId) {
  return queryRows(database, `
    SELECT * FROM inbox_items WHERE host_id = $1 ORDER BY created_at DESC, id LIMIT $2`,
  [hostId, MAX_INBOX_ITEM_COUNT])
}

export function listEventsWithCounts (database, eventIds) {
  return queryRows(database, `
    SELECT events.*, counts.guest_count, counts.photo_count
    FROM events, LATERAL (SELECT * FROM event_counts WHERE event_id = events.id) AS counts
    WHERE events.id = ANY ($1)`,
  [eventIds])
}

export function listAlbumPhotosById (database, photoIds) {
  return queryRows(database, 'SELECT * FROM album_photos WHERE id = ANY ($1)', [photoIds])
}

export function markInboxItemRead (database, { itemId, hostId }) {
  return queryRow(database, `
    UPDATE inbox_items SET read = true WHERE id = $1 AND host_id = $2 RETURNING *`,
  [itemId, hostId])
}

export async function insertDeliveries (client, { eventId, channels, now }) {
  await client.query(`
    INSERT INTO album_ready_deliveries (event_id, channel, next_attempt_at)
    VALUES ($1, unnest($2::text[]), $3)`,
  [eventId, channels, now])
}

/** Locks one due delivery until the transaction ends, so that no other worker sends it. */
export function lockDueDelivery (client, { channel, now }) {
  return queryRow(client, `
    SELECT deliveries.*, hosts.email AS host_email
    FROM album_ready_deliveries AS deliveries
    JOIN events ON events.id = deliveries.event_id
    JOIN hosts ON hosts.id = events.host_id
    WHERE channel = $1 AND next_attempt_at <= $2
    ORDER BY next_attempt_at
    LIMIT 1
    FOR UPDATE OF deliveries SKIP LOCKED`,
  [channel, now])
}

export async function deleteDelivery (client, delivery) {
  await client.query(
    'DELETE FROM album_ready_deliveries WHERE event_id = $1 AND channel = $2',
    [delivery.event_id, delivery.channel])
}

export async function postponeDelivery (client, { delivery, nextAttemptAt }) {
  await client.query(`
    UPDATE album_ready_deliveries SET attempt_count = attempt_count + 1, next_attempt_at = $3
    WHERE event_id = $1 AND channel = $2`,
  [delivery.event_id, delivery.channel, nextAttemptAt])
}
