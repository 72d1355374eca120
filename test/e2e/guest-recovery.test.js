import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'
import {
  getShotsLeft, getShutter, openRoll, takeShot, waitForAllSent, waitForHeading, waitForShotsLeft,
  waitForShutter
} from './support/guest-driver.js'
import {
  abortRoute, createRecoveryUrl, openInvitation, openLiveEvent, openWithRoute
} from './support/guest-scenes.js'

async function createGuestWithRecoveryUrl (server) {
  const event = await server.createEvent()
  const guest = await server.joinGuest(event)
  return { event, guest, url: await createRecoveryUrl(server, { event, guest }) }
}

test('continues a roll with 11 of 16 left in a browser with empty storage', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openLiveEvent(environment, { photoCount: 5 })
  await openRoll(page)
  await page.getByRole('button', { name: 'Switch browser' }).click()
  const url = await page.getByRole('textbox', { name: 'Link' }).inputValue()

  const secondPage = await environment.openGuestPage({ url })
  await waitForShutter(secondPage)

  assert.equal(await getShotsLeft(secondPage), 11)
  assert.equal((await environment.server.getEvent(event)).guest_count, 1)
})

test('removes the redeemed token from the address bar', async t => {
  const { server, openGuestPage } = await createEnvironment(t)
  const { event, url } = await createGuestWithRecoveryUrl(server)

  const page = await openGuestPage({ url })
  await waitForShutter(page)

  assert.equal(page.url(), event.join_url)
})

test('drains the first browser’s queue after the roll has moved', async t => {
  const environment = await createEnvironment(t)
  const { event, guest, page } = await openLiveEvent(environment)
  await waitForShutter(page)
  await page.context().setOffline(true)
  await takeShot(page)
  const url = await createRecoveryUrl(environment.server, { event, guest })
  const secondPage = await environment.openGuestPage({ url })
  await waitForShotsLeft(secondPage, 16)

  await page.context().setOffline(false)
  await waitForAllSent(page)
  await waitForShotsLeft(secondPage, 15)

  assert.equal((await environment.server.getEvent(event)).photo_count, 1)
})

test('redeems a link pasted into a tab that already shows Join', async t => {
  const environment = await createEnvironment(t)
  const { server } = environment
  const { event, page } = await openInvitation(environment)
  const guest = await server.joinGuest(event)
  await server.addPhoto(guest)
  await page.getByLabel('Your name').waitFor()

  await page.goto(await createRecoveryUrl(server, { event, guest }))
  await waitForShutter(page)

  assert.equal(await getShotsLeft(page), 15)
})

test('explains a used link, and then offers Join', async t => {
  const { server, openGuestPage } = await createEnvironment(t)
  const { url } = await createGuestWithRecoveryUrl(server)
  await getShutter(await openGuestPage({ url })).waitFor()

  const page = await openGuestPage({ url })
  await page.getByText('That link was already used or has run out.').waitFor()
  await page.getByRole('button', { name: 'Go to the event' }).click()

  assert.ok(await page.getByLabel('Your name').isEditable())
})

test('redeems the link on a retry after a failed request', async t => {
  const environment = await createEnvironment(t)
  const { url } = await createGuestWithRecoveryUrl(environment.server)
  const page = await openWithRoute(environment, { url, pattern: '**/recoveries', handler: abortRoute, times: 1 })

  await page.getByRole('button', { name: 'Try again' }).click()
  await waitForShutter(page)

  assert.equal(await getShotsLeft(page), 16)
})

test('lets a joined guest return to the camera when the link cannot be redeemed offline', async t => {
  const environment = await createEnvironment(t)
  const { event, guest, page } = await openLiveEvent(environment)
  await waitForShutter(page)
  await page.route('**/recoveries', abortRoute)
  await page.goto(await createRecoveryUrl(environment.server, { event, guest }))

  await page.getByRole('button', { name: 'Go to the event' }).click()
  await waitForShutter(page)

  assert.equal(await getShotsLeft(page), 16)
})

test('refuses the link of a removed guest', async t => {
  const { server, openGuestPage } = await createEnvironment(t)
  const { event, guest, url } = await createGuestWithRecoveryUrl(server)
  await server.removeGuest(event, guest)

  const page = await openGuestPage({ url })
  await waitForHeading(page, 'We couldn’t fetch your roll')

  assert.equal(await page.getByRole('alert').textContent(), 'The host removed you from this event')
})
