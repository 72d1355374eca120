import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { test } from 'node:test'

import { loadConfig } from '#src/config.js'
import { PRODUCTION_ENTRY_PATH } from '#test/support/server-process.js'

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://unspool@database.test/unspool',
  PUBLIC_URL: 'https://unspool.test',
  SMTP_URL: 'smtps://user:password@mail.test',
  MAIL_FROM: 'Unspool <hello@unspool.test>',
  STORAGE_DIRECTORY: '/srv/unspool',
  SECRET_KEY: 'x'.repeat(32)
}

test('listens on loopback and trusts no proxy by default', () => {
  const config = loadConfig(REQUIRED_SETTINGS)

  assert.deepEqual([config.host, config.port, config.trustedProxyCount], ['127.0.0.1', 3000, 0])
})

test('drops the trailing slash of PUBLIC_URL', () => {
  const config = loadConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'https://unspool.test/' })

  assert.equal(config.publicUrl, 'https://unspool.test')
})

const invalidSettings = {
  DATABASE_URL: 'mysql://user:hunter2@database.test',
  PUBLIC_URL: 'https://unspool.test/app',
  SMTP_URL: 'user:hunter2@mail.test',
  MAIL_FROM: 'Unspool',
  STORAGE_DIRECTORY: ' ',
  SECRET_KEY: 'hunter2',
  PORT: 'http',
  TRUST_PROXY: 'everyone',
  LOG_LEVEL: 'loud'
}
for (const [name, value] of Object.entries(invalidSettings)) {
  test(`names an invalid ${name}, without repeating a secret`, () => {
    assert.throws(
      () => loadConfig({ ...REQUIRED_SETTINGS, [name]: value }),
      error => error.message.startsWith(`${name} is invalid`) && !error.message.includes('hunter2')
    )
  })
}

test('the production entry exits with one line for each missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, [PRODUCTION_ENTRY_PATH], { env: {}, encoding: 'utf8' })

  assert.equal(status, 1)
  assert.deepEqual(stderr.trim().split('\n'), Object.keys(REQUIRED_SETTINGS).map(name => `${name} is required`))
})
