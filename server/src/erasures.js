// A deletion records its storage keys in the same transaction. The request erases them after the
// commit, and the worker erases whatever a crash or a storage fault left behind.

import { queryRows } from '#src/database.js'

const SWEEP_BATCH_SIZE = 500

export async function recordErasures (client, keys) {
  await client.query(
    'INSERT INTO pending_erasures SELECT unnest($1::text[]) ON CONFLICT DO NOTHING',
    [keys]
  )
}

/** Never rejects: a key that fails stays pending. */
export async function eraseKeys ({ database, storage, logger }, keys) {
  for (const key of keys) {
    try {
      await storage.remove(key)
      await database.query('DELETE FROM pending_erasures WHERE storage_key = $1', [key])
    } catch (error) {
      logger.error({ err: error, key }, 'erasure failed and stays pending')
    }
  }
}

export async function sweepPendingErasures (services) {
  const rows = await queryRows(
    services.database,
    'SELECT storage_key FROM pending_erasures LIMIT $1',
    [SWEEP_BATCH_SIZE]
  )
  await eraseKeys(services, rows.map(row => row.storage_key))
}
