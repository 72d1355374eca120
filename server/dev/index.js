// The development entry point: the real app with fakes, a mail catcher, sample data and a test login.

import express from 'express'

import { ensureDatabase, resolveDevelopmentDatabaseUrl } from '#dev/databases.js'
import { startMailCatcher } from '#dev/mail-catcher.js'
import { allowPreviewOrigin } from '#dev/preview-cors.js'
import { createDevRouter } from '#dev/routes.js'
import { seedDatabase, TEST_HOST_EMAIL } from '#dev/seed.js'
import { createDevServices } from '#dev/services.js'
import { createApp } from '#src/app.js'
import { systemClock } from '#src/clock.js'
import { loadConfig } from '#src/config.js'
import { queryRows } from '#src/database.js'
import { getJoinUrl } from '#src/events/join-code.js'
import { resolveEventState } from '#src/events/state.js'
import { exitOnConfigError, exitOnListenError, exitWithMessage, loadOrExit } from '#src/exit.js'
import { startHttpServer, stopOnSignal, stopServer } from '#src/lifecycle.js'
import { createLogger } from '#src/logger.js'
import { migrateDatabase } from '#src/migrations.js'
import { createWorkerTasks } from '#src/worker/tasks.js'
import { createWorker } from '#src/worker/worker.js'

function loadDevelopmentConfig (environment) {
  const config = loadConfig(environment)
  return { ...config, databaseUrl: resolveDevelopmentDatabaseUrl(config.databaseUrl) }
}

async function prepareDatabase ({ databaseUrl }) {
  await ensureDatabase(databaseUrl).catch(error => exitWithMessage(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`
  ))
  await migrateDatabase({ databaseUrl })
}

async function printAddresses ({ config, database, clock }) {
  const events = await queryRows(database, `
    SELECT events.* FROM events JOIN hosts ON hosts.id = events.host_id
    WHERE hosts.email = $1 ORDER BY events.starts_at DESC`, [TEST_HOST_EMAIL])
  const lines = [
    ['Server', config.publicUrl],
    ['Test login', `${config.publicUrl}/dev/login, or ${TEST_HOST_EMAIL} with the code printed here`],
    ['Mail', `${config.publicUrl}/dev/mail`],
    ...events.map(event => [
      `Guest, ${resolveEventState(event, clock.now())}`,
      `${getJoinUrl({ config, event })}  ${event.name}`
    ])
  ]
  for (const [label, value] of lines) console.log(`${label.padEnd(16)} ${value}`)
}

const mailCatcher = await startMailCatcher({
  onMessage: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)
})
const config = loadOrExit(environment => loadDevelopmentConfig({ ...environment, SMTP_URL: mailCatcher.url }))
await prepareDatabase(config)

const logger = createLogger({ level: config.logLevel })
const services = await createDevServices({ config, logger, clock: systemClock }).catch(exitOnConfigError)
await seedDatabase(services)

const app = express().use(
  allowPreviewOrigin,
  createDevRouter({ services, mailCatcher, appPreviewUrl: process.env.APP_PREVIEW_URL }),
  createApp(services)
)
const httpServer = await startHttpServer({ app, port: config.port, host: config.host })
  .catch(exitOnListenError)
await printAddresses(services)
const worker = createWorker({ tasks: createWorkerTasks(services), logger })
worker.start()
// The root `npm run dev` waits for this before it starts Metro.
process.send?.('ready')

await stopOnSignal(() => stopServer({ httpServer, worker, services }))
await mailCatcher.stop()
