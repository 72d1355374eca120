import { queryRow, queryRows } from '#src/database.js'

export function findSessionHost (database, tokenHash) {
  return queryRow(database, `
    SELECT hosts.* FROM sessions JOIN hosts ON hosts.id = sessions.host_id
    WHERE sessions.token_hash = $1`, [tokenHash])
}

// The update changes nothing; it makes the statement return an existing row.
export function upsertHost (database, { email, now }) {
  return queryRow(database, `
    INSERT INTO hosts (email, created_at) VALUES ($1, $2)
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING *`, [email, now])
}

/**
 * Orders creating an event with deleting the account. FOR UPDATE would also block the foreign key
 * checks of transactions that hold an event's lock, and deadlock with them.
 */
export async function lockHost (client, hostId) {
  await client.query('SELECT FROM hosts WHERE id = $1 FOR NO KEY UPDATE', [hostId])
}

export async function deleteHost (client, hostId) {
  await client.query('DELETE FROM hosts WHERE id = $1', [hostId])
}

export async function insertSession (database, { tokenHash, hostId, now }) {
  await database.query(
    'INSERT INTO sessions (token_hash, host_id, created_at) VALUES ($1, $2, $3)',
    [tokenHash, hostId, now]
  )
}

export async function deleteSession (database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash])
}

export async function insertSignInCode (database, { email, codeHash, expiresAt }) {
  await database.query(
    'INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)',
    [email, codeHash, expiresAt]
  )
}

export function lockOpenSignInCodes (client, { email, now, maxAttemptCount }) {
  return queryRows(client, `
    SELECT * FROM sign_in_codes
    WHERE email = $1 AND expires_at > $2 AND failed_attempt_count < $3
    ORDER BY id
    FOR UPDATE`, [email, now, maxAttemptCount])
}

export async function recordFailedAttempt (client, codeIds) {
  await client.query(
    'UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = ANY ($1)',
    [codeIds]
  )
}

export async function deleteSignInCodes (database, email) {
  await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email])
}

export async function deleteExpiredSignInCodes (database, now) {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now])
}
