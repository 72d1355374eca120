import { queryRow, queryRows } from '#src/database.js'
import { createNotFoundError } from '#src/errors.js'
import { normalizeJoinCode } from '#src/events/join-code.js'

// Unlike FOR UPDATE, this lock does not block the foreign key checks of other transactions.
const LOCK = 'FOR NO KEY UPDATE'

function requireEvent (event) {
  if (!event) throw createNotFoundError('the event does not exist')
  return event
}

export async function getHostEvent (database, { eventId, hostId }) {
  return requireEvent(await queryRow(database,
    'SELECT * FROM events WHERE id = $1 AND host_id = $2', [eventId, hostId]))
}

export async function lockHostEvent (client, { eventId, hostId }) {
  return requireEvent(await queryRow(client,
    `SELECT * FROM events WHERE id = $1 AND host_id = $2 ${LOCK}`, [eventId, hostId]))
}

export function findEvent (database, eventId) {
  return queryRow(database, 'SELECT * FROM events WHERE id = $1', [eventId])
}

export function findEventByClientId (database, { hostId, clientId }) {
  return queryRow(database, 'SELECT * FROM events WHERE host_id = $1 AND client_id = $2', [hostId, clientId])
}

/** Resolves to undefined when the event does not exist. */
export function lockEvent (client, eventId) {
  return queryRow(client, `SELECT * FROM events WHERE id = $1 ${LOCK}`, [eventId])
}

export function findEventByJoinCode (database, joinCode) {
  return queryRow(database, 'SELECT * FROM events WHERE join_code = $1', [normalizeJoinCode(joinCode)])
}

export async function getEventByJoinCode (database, joinCode) {
  return requireEvent(await findEventByJoinCode(database, joinCode))
}

export async function lockEventByJoinCode (client, joinCode) {
  return requireEvent(await queryRow(client,
    `SELECT * FROM events WHERE join_code = $1 ${LOCK}`, [normalizeJoinCode(joinCode)]))
}

export function listHostEvents (database, hostId) {
  return queryRows(database, 'SELECT * FROM events WHERE host_id = $1 ORDER BY created_at DESC, id', [hostId])
}

export function lockHostEvents (client, hostId) {
  return queryRows(client, `SELECT * FROM events WHERE host_id = $1 ORDER BY id ${LOCK}`, [hostId])
}

export function listEventCounts (database, eventIds) {
  return queryRows(database, 'SELECT * FROM event_counts WHERE event_id = ANY ($1)', [eventIds])
}

/** The events whose stored state is behind the clock. Each condition has a partial index. */
export async function listDueEventIds (database, now) {
  const rows = await queryRows(database, `
    SELECT id FROM events
    WHERE (state = 'draft' AND starts_at <= $1)
      OR (state IN ('draft', 'live') AND ends_at <= $1)
      OR (state = 'ended' AND reveal_at <= $1 AND ends_at <= $1)`, [now])
  return rows.map(row => row.id)
}

function getRuleValues (event) {
  return [
    event.name, event.starts_at, event.ends_at, event.time_zone, event.shots_per_guest,
    event.reveal_mode, event.reveal_delay_hours, event.reveal_at, event.visibility,
    event.allowed_looks, event.default_look
  ]
}

export function insertEvent (database, event) {
  return queryRow(database, `
    INSERT INTO events (
      name, starts_at, ends_at, time_zone, shots_per_guest, reveal_mode, reveal_delay_hours,
      reveal_at, visibility, allowed_looks, default_look, host_id, client_id, join_code, state,
      created_at
    )
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
    RETURNING *`,
  [...getRuleValues(event), event.host_id, event.client_id, event.join_code, event.state, event.created_at])
}

export function updateEventRules (client, event) {
  return queryRow(client, `
    UPDATE events SET
      name = $1, starts_at = $2, ends_at = $3, time_zone = $4, shots_per_guest = $5,
      reveal_mode = $6, reveal_delay_hours = $7, reveal_at = $8, visibility = $9,
      allowed_looks = $10, default_look = $11, look_removal_times = $12
    WHERE id = $13
    RETURNING *`,
  [...getRuleValues(event), event.look_removal_times, event.id])
}

export async function updateEventState (client, { eventId, state }) {
  await client.query('UPDATE events SET state = $2 WHERE id = $1', [eventId, state])
}

export async function deleteEvents (client, eventIds) {
  await client.query('DELETE FROM events WHERE id = ANY ($1)', [eventIds])
}
