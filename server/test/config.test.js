import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { test } from 'node:test'

import { loadConfig } from '#src/config.js'
import { PRODUCTION_ENTRY_PATH } from '#test/support/server-process.js'
import { startServerForTest } from '#test/support/test-server.js'

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://unspool@127.0.0.1/unspool',
  PUBLIC_URL: 'https://unspool.test',
  SMTP_URL: 'smtps://user:password@mail.test',
  MAIL_FROM: 'Unspool <hello@unspool.test>',
  STORAGE_DIRECTORY: '/srv/unspool',
  SECRET_KEY: 'x'.repeat(32)
}

const loadSettings = settings => loadConfig({ ...REQUIRED_SETTINGS, ...settings })
const runProductionEntry = env => spawnSync(process.execPath, [PRODUCTION_ENTRY_PATH], { env, encoding: 'utf8' })

test('listens on loopback and trusts no proxy by default', () => {
  const config = loadConfig(REQUIRED_SETTINGS)

  assert.deepEqual([config.host, config.port, config.trustedProxyCount], ['127.0.0.1', 3000, 0])
})

test('drops the trailing slash of PUBLIC_URL', () => {
  const config = loadSettings({ PUBLIC_URL: 'https://unspool.test/' })

  assert.equal(config.publicUrl, 'https://unspool.test')
})

test('the support address defaults to the address in MAIL_FROM', () => {
  assert.equal(loadSettings({}).supportEmail, 'hello@unspool.test')
})

test('an empty store setting leaves the store unconfigured', () => {
  assert.equal(loadSettings({ APP_STORE_BUNDLE_ID: '' }).appStore, undefined)
})

test('no host may use sandbox receipts by default', () => {
  assert.deepEqual(loadSettings({ APP_STORE_BUNDLE_ID: 'app.unspool' }).appStore.sandboxHostEmails, [])
})

test('sandbox host addresses are trimmed and lower-cased', () => {
  const { appStore } = loadSettings({
    APP_STORE_BUNDLE_ID: 'app.unspool',
    APP_STORE_SANDBOX_HOSTS: ' Review@Example.com , qa@example.com,'
  })
  assert.deepEqual(appStore.sandboxHostEmails, ['review@example.com', 'qa@example.com'])
})

test('a setting without its prerequisite stops the start', () => {
  assert.throws(() => loadSettings({ APPLE_TEAM_ID: 'ABCDE12345' }), /APP_STORE_BUNDLE_ID is required/)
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
  LOG_LEVEL: 'loud',
  DATABASE_POOL_SIZE: '1',
  SUPPORT_EMAIL: 'not valid',
  APP_STORE_BUNDLE_ID: 'not valid',
  APP_STORE_SANDBOX_HOSTS: 'not valid',
  APPLE_TEAM_ID: 'not valid',
  PLAY_STORE_PACKAGE_NAME: 'not valid',
  PLAY_STORE_PUBLIC_KEY: 'not valid',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'not valid'
}
for (const [name, value] of Object.entries(invalidSettings)) {
  test(`names an invalid ${name}, without repeating a secret`, () => {
    assert.throws(
      () => loadSettings({ [name]: value }),
      error => error.message.startsWith(`${name} is invalid`) && !error.message.includes('hunter2')
    )
  })
}

test('the production entry exits with one line for each missing setting', () => {
  const { status, stderr } = runProductionEntry({})

  assert.equal(status, 1)
  assert.deepEqual(stderr.trim().split('\n'), Object.keys(REQUIRED_SETTINGS).map(name => `${name} is required`))
})

test('the production entry exits with one line when STORAGE_DIRECTORY is a file', () => {
  const settings = { ...REQUIRED_SETTINGS, STORAGE_DIRECTORY: PRODUCTION_ENTRY_PATH }

  const { status, stderr } = runProductionEntry(settings)

  assert.equal(status, 1)
  assert.match(stderr, /^STORAGE_DIRECTORY is invalid: .*\n$/)
})

test('the production entry exits with one line when PORT is in use', async t => {
  const server = await startServerForTest(t, { runsWorker: false })

  const { status, stderr } = runProductionEntry({ ...server.settings, PORT: new URL(server.url).port })

  assert.equal(status, 1)
  assert.match(stderr, /^Cannot listen on HOST and PORT: .*EADDRINUSE.*\n$/)
})
