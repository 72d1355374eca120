import assert from 'node:assert/strict'
import { test } from 'node:test'

import { loadConfig } from '#src/config.js'

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/unspool',
  PUBLIC_URL: 'https://unspool.example',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Unspool <hello@unspool.example>',
  STORAGE_DIRECTORY: 'storage',
  SECRET_KEY: 'k'.repeat(32)
}

const loadWith = settings => loadConfig({ ...REQUIRED_SETTINGS, ...settings })

test('the support address defaults to the address in MAIL_FROM', () => {
  assert.equal(loadWith({}).supportEmail, 'hello@unspool.example')
})

test('an empty store setting leaves the store unconfigured', () => {
  assert.equal(loadWith({ APP_STORE_BUNDLE_ID: '' }).appStore, undefined)
})

test('no host may use sandbox receipts by default', () => {
  assert.deepEqual(loadWith({ APP_STORE_BUNDLE_ID: 'app.unspool' }).appStore.sandboxHostEmails, [])
})

test('sandbox host addresses are trimmed and lower-cased', () => {
  const { appStore } = loadWith({
    APP_STORE_BUNDLE_ID: 'app.unspool',
    APP_STORE_SANDBOX_HOSTS: ' Review@Example.com , qa@example.com,'
  })
  assert.deepEqual(appStore.sandboxHostEmails, ['review@example.com', 'qa@example.com'])
})

test('a setting without its prerequisite stops the start', () => {
  assert.throws(() => loadWith({ APPLE_TEAM_ID: 'ABCDE12345' }), /APP_STORE_BUNDLE_ID is required/)
})

const CHECKED_SETTINGS = [
  'SUPPORT_EMAIL', 'APP_STORE_BUNDLE_ID', 'APP_STORE_SANDBOX_HOSTS', 'APPLE_TEAM_ID',
  'PLAY_STORE_PACKAGE_NAME', 'PLAY_STORE_PUBLIC_KEY', 'ANDROID_CERTIFICATE_FINGERPRINTS'
]

for (const name of CHECKED_SETTINGS) {
  test(`an invalid ${name} is named in the error`, () => {
    assert.throws(() => loadWith({ [name]: 'not valid' }), new RegExp(`${name} is invalid`))
  })
}
