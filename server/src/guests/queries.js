import { queryRow, queryRows } from '#src/database.js'
import { createNotFoundError } from '#src/errors.js'

function requireGuest (guest) {
  if (!guest) throw createNotFoundError('the guest does not exist')
  return guest
}

/** Also finds a removed guest. `accepted_client_ids` comes from the same snapshot as `shots_used`. */
export function findGuestByDevice (database, { eventId, deviceTokenHash }) {
  return queryRow(database, `
    SELECT guests.*,
      ARRAY(SELECT client_id FROM photos WHERE guest_id = guests.id) AS accepted_client_ids
    FROM guest_devices JOIN guests ON guests.id = guest_devices.guest_id
    WHERE guest_devices.event_id = $1 AND guest_devices.device_token_hash = $2`,
  [eventId, deviceTokenHash])
}

export async function getGuestByDevice (database, device) {
  return requireGuest(await findGuestByDevice(database, device))
}

export async function getActiveGuest (database, { eventId, guestId }) {
  return requireGuest(await queryRow(database,
    'SELECT * FROM guests WHERE id = $1 AND event_id = $2 AND NOT removed', [guestId, eventId]))
}

export function listActiveGuests (database, eventId) {
  return queryRows(database,
    'SELECT * FROM guests WHERE event_id = $1 AND NOT removed ORDER BY joined_at, id', [eventId])
}

export async function countActiveGuests (database, eventId) {
  const row = await queryRow(database,
    'SELECT count(*)::integer FROM guests WHERE event_id = $1 AND NOT removed', [eventId])
  return row.count
}

export async function listDeviceTokenHashes (database, guestId) {
  const rows = await queryRows(database,
    'SELECT device_token_hash FROM guest_devices WHERE guest_id = $1', [guestId])
  return rows.map(row => row.device_token_hash)
}

export function insertGuest (client, { eventId, displayName, deviceTokenHash, now }) {
  return queryRow(client, `
    INSERT INTO guests (event_id, display_name, device_token_hash, joined_at) VALUES ($1, $2, $3, $4)
    RETURNING *`, [eventId, displayName, deviceTokenHash, now])
}

export async function markGuestRemoved (client, { eventId, guestId }) {
  requireGuest(await queryRow(client,
    'UPDATE guests SET removed = true WHERE id = $1 AND event_id = $2 RETURNING id', [guestId, eventId]))
}

export async function insertRecoveryLink (database, { tokenHash, guestId, expiresAt }) {
  await database.query(
    'INSERT INTO recovery_links (token_hash, guest_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, guestId, expiresAt]
  )
}

/** The link's guest, with the link's `used` and `expires_at`. */
export function findRecoveryLinkGuest (client, { eventId, tokenHash }) {
  return queryRow(client, `
    SELECT guests.*, recovery_links.used, recovery_links.expires_at
    FROM recovery_links JOIN guests ON guests.id = recovery_links.guest_id
    WHERE recovery_links.token_hash = $1 AND guests.event_id = $2`, [tokenHash, eventId])
}

export async function markRecoveryLinkUsed (client, tokenHash) {
  await client.query('UPDATE recovery_links SET used = true WHERE token_hash = $1', [tokenHash])
}

export async function insertRecoveredDevice (client, { eventId, guestId, deviceTokenHash }) {
  await client.query(
    'INSERT INTO recovered_devices (event_id, guest_id, device_token_hash) VALUES ($1, $2, $3)',
    [eventId, guestId, deviceTokenHash]
  )
}

export async function deleteExpiredRecoveryLinks (database, now) {
  await database.query('DELETE FROM recovery_links WHERE expires_at <= $1', [now])
}
