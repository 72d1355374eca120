import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  getAlbumPhotos, getRollItems, getShotsLeft, openRoll, takeShot, waitForAllSent, waitForPendingCount,
  waitForShutter
} from './support/guest-driver.js'
import { openGuestCamera } from './support/guest-fixture.js'

async function openControlledPage (testContext, options) {
  const fixture = await openGuestCamera(testContext, options)
  await fixture.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
  return fixture
}

function listCachedPaths (page) {
  return page.evaluate(async () => {
    const caches = await Promise.all((await window.caches.keys()).map(name => window.caches.open(name)))
    const requests = await Promise.all(caches.map(cache => cache.keys()))
    return requests.flat().map(request => new URL(request.url).pathname)
  })
}

// Serves the same build under another release id, with a mark in its HTML.
function deployRelease (proxy, releaseId) {
  proxy.rewriteResponses(/^\/(j\/|index\.html|service-worker\.js)/, body => body
    .replace(/"id":"\w+"/, `"id":"${releaseId}"`)
    .replace('<html', `<html data-release="${releaseId}"`))
}

// Registers under a new URL, because Chromium defers update checks in its first minute.
async function installRelease ({ page, proxy }, releaseId) {
  deployRelease(proxy, releaseId)
  await page.evaluate(async scriptUrl => {
    const { serviceWorker } = navigator
    const controllerChange = new Promise(resolve => serviceWorker.addEventListener('controllerchange', resolve))
    await serviceWorker.register(scriptUrl)
    await controllerChange
  }, `/service-worker.js?${releaseId}`)
  await page.waitForFunction(() => navigator.serviceWorker.controller.state === 'activated')
}

test('lets a joined guest reload and keep shooting with no network', async t => {
  const { page, setOffline, getShotsUsed } = await openControlledPage(t)
  await setOffline(true)
  await takeShot(page)

  await page.reload()
  await waitForShutter(page)
  assert.equal(await getShotsLeft(page), 15)
  await takeShot(page)
  await waitForPendingCount(page, 2)
  await setOffline(false)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 2)
})

test('shows sent and pending shots under the banner after an offline reload', async t => {
  const { page, setOffline } = await openControlledPage(t)
  await takeShot(page)
  await waitForAllSent(page)
  await setOffline(true)
  await takeShot(page)

  await page.reload()
  await openRoll(page)

  await page.getByText('Reconnecting').waitFor()
  assert.match(await getRollItems(page).nth(0).textContent(), /Sent/)
  assert.match(await getRollItems(page).nth(1).textContent(), /Pending/)
})

test('serves a new release on the next reload', async t => {
  const { page, proxy } = await openControlledPage(t)
  deployRelease(proxy, 'second')

  await page.reload()

  assert.equal(await page.locator('html').getAttribute('data-release'), 'second')
})

test('serves the new release offline once it is installed', async t => {
  const fixture = await openControlledPage(t)
  await installRelease(fixture, 'second')

  await fixture.setOffline(true)
  await fixture.page.reload()

  assert.equal(await fixture.page.locator('html').getAttribute('data-release'), 'second')
})

test('keeps the caches of only the last two releases', async t => {
  const fixture = await openControlledPage(t)

  await installRelease(fixture, 'second')
  await installRelease(fixture, 'third')

  assert.deepEqual(await fixture.page.evaluate(() => window.caches.keys()), ['unspool-second', 'unspool-third'])
})

test('caches no photo and no API response', async t => {
  const { server, event, page } = await openControlledPage(t, { photoCount: 2 })

  await server.revealEvent(event)
  await getAlbumPhotos(page).nth(1).waitFor()

  const otherPaths = (await listCachedPaths(page)).filter(path => !path.startsWith('/assets/'))
  assert.deepEqual(otherPaths, ['/index.html'])
})

test('catches up on the reveal after a broken connection, without an online event', async t => {
  const { server, event, page, proxy } = await openGuestCamera(t, { photoCount: 1 })
  proxy.setDown(true)
  await page.getByText('Reconnecting').waitFor()
  await server.revealEvent(event)

  proxy.setDown(false)

  await getAlbumPhotos(page).first().waitFor()
})
