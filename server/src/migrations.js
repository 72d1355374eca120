import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url))

/** Applies the pending migrations, or the first `count` of them, and resolves to their names. */
export async function migrateDatabase ({ databaseUrl, count }) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {}
  })
  return migrations.map(migration => migration.name)
}
