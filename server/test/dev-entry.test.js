import assert from 'node:assert/strict'
import { fork } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { dropDatabase, resolveDevelopmentDatabaseUrl } from '#dev/databases.js'
import { systemClock } from '#src/clock.js'
import { createApiClient } from '#test/support/api-client.js'
import { findFreePort } from '#test/support/server-process.js'
import { createTestDatabaseUrl } from '#test/support/test-server.js'

function forkDevEntry (settings) {
  return fork('dev/index.js', {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    execArgv: ['--env-file=dev/development.env'],
    env: { ...process.env, ...settings },
    silent: true
  })
}

/** Starts the entry, uses the test login, and stops it again. */
async function listSeededEvents (settings) {
  const port = await findFreePort()
  const child = forkDevEntry({ ...settings, HOST: '127.0.0.1', PORT: port })
  const exit = once(child, 'exit')
  try {
    await once(child, 'message')
    const client = createApiClient({ url: `http://127.0.0.1:${port}`, clock: systemClock })
    const { headers } = await client.request(null, 'GET', '/dev/login')
    const token = new URL(headers.get('Location')).searchParams.get('token')
    return (await client.request({ token }, 'GET', '/events')).body.events
  } finally {
    child.kill()
    await exit
  }
}

test('creates the database and seeds one event in each state, once', async t => {
  const settings = {
    DATABASE_URL: createTestDatabaseUrl(),
    STORAGE_DIRECTORY: await fs.mkdtemp(path.join(os.tmpdir(), 'unspool-test-'))
  }
  t.after(() => dropDatabase(settings.DATABASE_URL))
  t.after(() => fs.rm(settings.STORAGE_DIRECTORY, { recursive: true }))
  await listSeededEvents(settings)

  const events = await listSeededEvents(settings)

  assert.deepEqual(
    events.map(event => [event.state, event.photo_count > 0]),
    [['draft', false], ['live', true], ['ended', true], ['revealed', true]]
  )
})

for (const databaseUrl of ['postgres://ana@db.test:5433', 'postgres://ana@db.test:5433/']) {
  test(`uses the database unspool_dev for ${databaseUrl}`, () => {
    assert.equal(resolveDevelopmentDatabaseUrl(databaseUrl), 'postgres://ana@db.test:5433/unspool_dev')
  })
}

test('exits with one line when PostgreSQL is unreachable', async () => {
  const child = forkDevEntry({ DATABASE_URL: `postgres://postgres@127.0.0.1:${await findFreePort()}/unspool` })

  const [output, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')])

  assert.equal(exitCode, 1)
  assert.match(output, /^Cannot use PostgreSQL at 127\.0\.0\.1:\d+ .*DATABASE_URL\.\n$/)
})
