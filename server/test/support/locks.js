// Pauses requests at a row lock, so that a test decides the order of a race.

import { waitUntil } from '#test/support/wait-until.js'

/** Runs `sql` in an open transaction. Resolves to the function that releases its locks. */
export async function holdLock ({ database }, sql, values) {
  const client = await database.connect()
  await client.query('BEGIN')
  await client.query(sql, values)
  return async () => {
    await client.query('ROLLBACK')
    client.release()
  }
}

export function waitForBlockedQueries ({ database }, queryCount) {
  return waitUntil(async () => {
    const { rowCount } = await database.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
    return rowCount === queryCount
  })
}
