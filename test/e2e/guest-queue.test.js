import assert from 'node:assert/strict'
import { test } from 'node:test'

import { HOUR_MS } from '#shared/time-format.js'
import { waitUntil } from '../../server/test/support/wait-until.js'
import {
  getRollItems, getShotsLeft, getShutter, openRoll, takeShot, takeShots, waitForAllSent, waitForHeading,
  waitForPendingCount, waitForShotsLeft, waitForShutter
} from './support/guest-driver.js'
import { openGuestCamera } from './support/guest-fixture.js'
import { setPageHidden } from './support/scripted-camera.js'

function recordWakeLock () {
  async function request () {
    window.isWakeLockHeld = true
    return { release: async () => { window.isWakeLockHeld = false } }
  }
  Object.defineProperty(navigator, 'wakeLock', { value: { request } })
}

async function openSecondTab (page) {
  const secondPage = await page.context().newPage()
  await secondPage.goto(page.url())
  await waitForShutter(secondPage)
  return secondPage
}

test('acceptance check 8: two shots taken offline upload exactly once after a reconnect', async t => {
  const { page, proxy, setOffline, getShotsUsed } = await openGuestCamera(t)
  await setOffline(true)
  await takeShots(page, 2)
  await waitForPendingCount(page, 2)

  await setOffline(false)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 2)
  assert.equal(proxy.uploadClientIds.length, 2)
  assert.equal(await getShotsLeft(page), 14)
})

test('stores shot 3 once when the connection drops in the middle of its body', async t => {
  const { page, proxy, getShotsUsed } = await openGuestCamera(t, { photoCount: 2 })
  proxy.queueUploadFaults('dropMidBody')

  await takeShot(page)
  await waitForAllSent(page)

  assert.equal(proxy.uploadClientIds.length, 2)
  assert.equal(await getShotsUsed(), 3)
})

test('shows shot 16 of 16 as sent when its response is lost', async t => {
  const { page, proxy, getShotsUsed } = await openGuestCamera(t, { photoCount: 15 })
  proxy.queueUploadFaults('loseResponse')

  await takeShot(page)
  await waitForAllSent(page)
  await openRoll(page)

  await getRollItems(page).getByText('Sent', { exact: true }).nth(15).waitFor()
  assert.equal(await getShotsUsed(), 16)
})

test('times out and retries an upload that the server never answers', async t => {
  const { page, proxy, getShotsUsed } = await openGuestCamera(t)
  await page.clock.install()
  proxy.queueUploadFaults('neverAnswer')
  await takeShot(page)
  await waitUntil(() => proxy.uploadClientIds.length === 1)
  await waitForPendingCount(page, 1)

  await page.clock.fastForward(45_000)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 1)
})

test('does not mark a shot sent when a captive portal answers 200 with HTML', async t => {
  const { page, proxy, getShotsUsed } = await openGuestCamera(t)
  proxy.queueUploadFaults('captivePortal', 'captivePortal')

  await takeShot(page)
  await waitForAllSent(page)

  assert.equal(proxy.uploadClientIds.length, 3)
  assert.equal(await getShotsUsed(), 1)
})

test('retries at once when the guest returns to the page', async t => {
  const { page, proxy, getShotsUsed } = await openGuestCamera(t)
  await page.clock.install()
  proxy.setDown(true)
  await takeShot(page)
  await page.getByText('Reconnecting').waitFor()
  await setPageHidden(page, true)
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000))
  proxy.setDown(false)

  await setPageHidden(page, false)

  await waitUntil(async () => await getShotsUsed() === 1)
})

test('holds a screen wake lock only while shots are pending', async t => {
  const { page, setOffline } = await openGuestCamera(t, { initScript: recordWakeLock })
  await setOffline(true)
  await takeShot(page)
  assert.equal(await page.evaluate(() => window.isWakeLockHeld), true)

  await setOffline(false)
  await waitForAllSent(page)

  assert.equal(await page.evaluate(() => window.isWakeLockHeld), false)
})

test('shares the count between two tabs and uploads each shot once', async t => {
  const { page, proxy, setOffline, getShotsUsed } = await openGuestCamera(t)
  const secondPage = await openSecondTab(page)
  await setOffline(true)
  await takeShot(page)
  await waitForShotsLeft(secondPage, 15)
  await takeShot(secondPage)
  await waitForShotsLeft(page, 14)

  await setOffline(false)
  await Promise.all([waitForAllSent(page), waitForAllSent(secondPage)])

  assert.equal(proxy.uploadClientIds.length, 2)
  assert.equal(await getShotsUsed(), 2)
})

test('queues one shot when two tabs press the shutter for the last one', async t => {
  const { page, setOffline } = await openGuestCamera(t, { photoCount: 15 })
  const pages = [page, await openSecondTab(page)]
  await setOffline(true)

  await Promise.all(pages.map(tab => getShutter(tab).dispatchEvent('click')))

  for (const tab of pages) {
    await waitForHeading(tab, 'Your roll is finished')
    await waitForPendingCount(tab, 1)
  }
})

test('takes over the upload lock from a tab that never releases it', async t => {
  const { page, event, getShotsUsed } = await openGuestCamera(t)
  await page.clock.install()
  await page.evaluate(name => new Promise(resolve => {
    navigator.locks.request(name, () => new Promise(() => resolve())).catch(() => {})
  }), `unspool:${event.join_code}:upload`)
  await takeShot(page)

  await page.clock.fastForward(30_000)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 1)
})

test('explains a shot that arrives more than two hours after the end', async t => {
  const { server, event, page, setOffline } = await openGuestCamera(t)
  await setOffline(true)
  await takeShot(page)
  server.clock.set(new Date(Date.parse(event.ends_at) + 2.1 * HOUR_MS))

  await setOffline(false)
  await page.getByRole('radio', { name: 'My roll' }).check()

  const refusedShots = page.getByRole('region', { name: 'Not in the album' })
  await refusedShots.getByText('It reached us after the event closed.').waitFor()
})
