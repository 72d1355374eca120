// Transactions lock rows in this order: host, event, guest, photo.

import pg from 'pg'

// Also bounds the wait for a free connection, which is longest when every page loads a reveal.
const CONNECTION_TIMEOUT_MS = 30_000
// Releases the locks of a process that froze or lost its network inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000

export function createConnectionOptions (databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000
  }
}

export function createDatabase ({ config, logger }) {
  const pool = new pg.Pool({
    ...createConnectionOptions(config.databaseUrl),
    max: config.databasePoolSize
  })
  // An unhandled `error` event ends the process. The pool discards the broken connection itself,
  // and a checked-out one rejects its next query.
  pool.on('error', error => logger.warn({ err: error }, 'idle database connection failed'))
  pool.on('connect', client => client.on('error', () => {}))
  return pool
}

export async function queryRows (database, sql, values) {
  const result = await database.query(sql, values)
  return result.rows
}

/** Resolves to the first row, or undefined. */
export async function queryRow (database, sql, values) {
  const [row] = await queryRows(database, sql, values)
  return row
}

export async function withTransaction (database, run) {
  const client = await database.connect()
  let rollbackError
  try {
    await client.query('BEGIN')
    const result = await run(client)
    await client.query('COMMIT')
    return result
  } catch (error) {
    await client.query('ROLLBACK').catch(failure => { rollbackError = failure })
    throw error
  } finally {
    // An error argument closes the connection instead of returning it to the pool.
    client.release(rollbackError)
  }
}
