// Entry point of `npm run migrate`.

import { loadDatabaseUrl } from '#src/config.js'
import { loadOrExit } from '#src/exit.js'
import { migrateDatabase } from '#src/migrations.js'

const names = await migrateDatabase({ databaseUrl: loadOrExit(loadDatabaseUrl) })
console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date')
