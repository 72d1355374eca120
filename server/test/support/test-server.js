// The real app in this process, with its own database, storage directory, SMTP server and clock.

import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { after, afterEach, before } from 'node:test'

import express from 'express'

import { createEmptyDatabase, dropDatabase, replaceDatabaseName } from '#dev/databases.js'
import { startMailCatcher } from '#dev/mail-catcher.js'
import { allowPreviewOrigin } from '#dev/preview-cors.js'
import { createDevServices } from '#dev/services.js'
import { createApp } from '#src/app.js'
import { loadConfig } from '#src/config.js'
import { startHttpServer, stopServer } from '#src/lifecycle.js'
import { createLogger } from '#src/logger.js'
import { migrateDatabase } from '#src/migrations.js'
import { createWorkerTasks } from '#src/worker/tasks.js'
import { createWorker } from '#src/worker/worker.js'
import { createApiClient } from '#test/support/api-client.js'
import { createFixtures } from '#test/support/fixtures.js'
import { createResponseValidator } from '#test/support/response-validator.js'
import { spawnServerProcess } from '#test/support/server-process.js'
import { createTestClock } from '#test/support/test-clock.js'
import { waitUntil } from '#test/support/wait-until.js'

const DATABASE_SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres'

/** The address of a database that does not exist yet, by default on the server at DATABASE_URL. */
export function createTestDatabaseUrl (databaseServerUrl = DATABASE_SERVER_URL) {
  return replaceDatabaseName(databaseServerUrl, `unspool_test_${randomBytes(8).toString('hex')}`)
}

async function startMailbox () {
  const catcher = await startMailCatcher()
  const findMessage = ({ to, subject = /./ }) =>
    catcher.messages.findLast(message => message.to === to && subject.test(message.subject))

  return {
    ...catcher,
    waitForMessage: filter => waitUntil(() => findMessage(filter)),
    getSignInCode: email => findMessage({ to: email, subject: /^\d{6} / })?.subject.slice(0, 6)
  }
}

export async function startTestServer (options = {}) {
  const { settings: extraSettings, runsWorker = true, databaseServerUrl } = options
  const databaseUrl = createTestDatabaseUrl(databaseServerUrl)
  await createEmptyDatabase(databaseUrl)
  await migrateDatabase({ databaseUrl })
  const storageDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'unspool-test-'))
  const mailbox = await startMailbox()

  // The app is mounted later, because PUBLIC_URL depends on the port.
  const violations = []
  const app = express().use(
    allowPreviewOrigin,
    createResponseValidator({ onViolation: violation => violations.push(violation) })
  )
  const httpServer = await startHttpServer({ app, port: 0, host: '127.0.0.1' })
  const url = `http://127.0.0.1:${httpServer.address().port}`

  const settings = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PUBLIC_URL: url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Unspool <hello@unspool.test>',
    STORAGE_DIRECTORY: storageDirectory,
    SECRET_KEY: randomBytes(32).toString('hex'),
    ...extraSettings
  }
  const logs = []
  const logger = createLogger({ level: 'info', destination: { write: line => logs.push(JSON.parse(line)) } })
  const clock = createTestClock()
  const services = await createDevServices({ config: loadConfig(settings), logger, clock })
  app.use(createApp(services))

  const worker = createWorker({ tasks: createWorkerTasks(services), logger })
  if (runsWorker) worker.start()

  const client = createApiClient({ url, clock })
  const processes = []

  async function spawnProcess (options) {
    const serverProcess = await spawnServerProcess({ ...settings, ...options?.settings })
    processes.push(serverProcess)
    return serverProcess
  }

  async function stop () {
    await Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL')))
    const stopped = stopServer({ httpServer, worker, services })
    httpServer.closeAllConnections()
    await stopped
    await mailbox.stop()
    await dropDatabase(databaseUrl)
    await fs.rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 })
    assert.deepEqual(violations, [], 'responses must match openapi.yaml')
  }

  return {
    ...client,
    ...createFixtures({ client, services }),
    database: services.database,
    services,
    settings,
    storageDirectory,
    httpServer,
    clock,
    mailbox,
    worker,
    logs,
    spawnProcess,
    stop
  }
}

export async function startServerForTest (t, options) {
  const server = await startTestServer(options)
  t.after(server.stop)
  return server
}

/** One server for all tests of a file, which each create their own data. The clock resets after each. */
export function shareTestServer (options) {
  const server = {}
  before(async () => { Object.assign(server, await startTestServer(options)) })
  afterEach(() => server.clock.set(Date.now()))
  after(() => server.stop())
  return server
}
