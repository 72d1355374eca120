import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'
import { joinAsGuest, waitForHeading, waitForShutter } from './support/guest-driver.js'
import { breakRendering, openInvitation, openLiveEvent } from './support/guest-scenes.js'

test('reports guest_joined without any identifier', async t => {
  const { page } = await openInvitation(await createEnvironment(t))
  const requestPromise = page.waitForRequest('**/telemetry')

  await joinAsGuest(page)

  const batch = (await requestPromise).postDataJSON()
  assert.deepEqual(batch, { source: 'web', records: [{ name: 'guest_joined' }] })
})

test('reports an error thrown while rendering, and offers a reload', async t => {
  const { page } = await openInvitation(await createEnvironment(t), { initScript: breakRendering })
  const requestPromise = page.waitForRequest('**/telemetry')

  await waitForHeading(page, 'The film jammed')

  const [{ name, message }] = (await requestPromise).postDataJSON().records
  assert.deepEqual({ name, message }, { name: 'uncaught_error', message: 'injected render failure' })
  assert.ok(await page.getByRole('button', { name: 'Reload' }).isVisible())
})

test('stores an error of the page without the guest’s name', async t => {
  const environment = await createEnvironment(t)
  const { page } = await openLiveEvent(environment)
  await waitForShutter(page)
  const responsePromise = page.waitForResponse('**/telemetry')

  await page.evaluate(() => window.dispatchEvent(new window.ErrorEvent('error', { message: 'no tile for Zoë' })))
  await responsePromise

  const { rows } = await environment.server.database.query('SELECT message FROM telemetry_records')
  assert.deepEqual(rows, [{ message: 'no tile for [redacted]' }])
})
