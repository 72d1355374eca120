import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'

async function submitDeletionForm ({ server, openGuestPage }, { host, getCode }) {
  const page = await openGuestPage({ url: `${server.url}/account-deletion` })
  await page.getByLabel('Your account’s email').fill(host.email)
  await page.getByRole('button', { name: 'Email me a code' }).click()
  await server.mailbox.waitForMessage({ to: host.email })
  await page.getByLabel('The 6-digit code').fill(getCode(server.mailbox.getSignInCode(host.email)))
  await page.getByRole('button', { name: 'Delete everything' }).click()
  return page
}

test('the account-deletion page deletes the account with its emailed code', async t => {
  const environment = await createEnvironment(t)
  const host = await environment.server.createHost()

  const page = await submitDeletionForm(environment, { host, getCode: code => code })

  await page.getByRole('status').waitFor()
  assert.equal((await environment.server.request(host, 'GET', '/me')).status, 401)
})

test('the account-deletion page explains a wrong code and keeps the account', async t => {
  const environment = await createEnvironment(t)
  const host = await environment.server.createHost()
  const getCode = code => code === '000000' ? '111111' : '000000'

  const page = await submitDeletionForm(environment, { host, getCode })

  await page.getByText('That code is wrong').waitFor()
  assert.equal((await environment.server.request(host, 'GET', '/me')).status, 200)
})

test('a code typed on the landing page opens its event', async t => {
  const { server, openGuestPage } = await createEnvironment(t)
  const event = await server.createEvent()
  const page = await openGuestPage({ url: server.url })

  await page.getByLabel('Type the code').fill(event.join_code.toLowerCase())
  await page.getByRole('button', { name: 'Join the event' }).click()

  await page.waitForURL(event.join_url)
  assert.equal(await page.title(), event.name)
})
