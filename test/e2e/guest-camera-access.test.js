import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'
import { submitJoinForm, waitForHeading, waitForShutter } from './support/guest-driver.js'
import {
  listGuestNames, openInvitation, rejectCamera, removeCameraApi, USER_AGENTS
} from './support/guest-scenes.js'

for (const [errorName, heading] of [
  ['NotAllowedError', 'We can’t reach your camera'],
  ['NotFoundError', 'We can’t find a camera'],
  ['NotReadableError', 'Your camera is busy']
]) {
  test(`shows "${heading}" and takes no guest slot after ${errorName}`, async t => {
    const environment = await createEnvironment(t)
    const { event, page } = await openInvitation(environment, { initScript: rejectCamera(errorName) })

    await submitJoinForm(page)
    await waitForHeading(page, heading)

    assert.deepEqual(await listGuestNames(environment.server, event), [])
  })
}

test('joins with the typed name once a denied camera is allowed', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openInvitation(environment, { initScript: rejectCamera('NotAllowedError') })
  await submitJoinForm(page, 'D’Arcy')
  await waitForHeading(page, 'We can’t reach your camera')

  await page.evaluate(() => window.allowCamera())
  await page.getByRole('button', { name: 'Try again' }).click()
  await waitForShutter(page)

  assert.deepEqual(await listGuestNames(environment.server, event), ['D’Arcy'])
})

test('offers Safari and Copy link in an in-app browser without a camera API, and takes no slot', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openInvitation(environment, {
    initScript: removeCameraApi,
    contextOptions: { userAgent: USER_AGENTS.instagram, permissions: ['clipboard-read', 'clipboard-write'] }
  })

  await submitJoinForm(page)
  await waitForHeading(page, 'Open this in Safari')
  await page.getByRole('button', { name: 'Copy link' }).click()
  await page.getByRole('button', { name: 'Copied' }).waitFor()

  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), event.join_url)
  assert.deepEqual(await listGuestNames(environment.server, event), [])
})
