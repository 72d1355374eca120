import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  getShotsLeft, takeShot, takeShots, waitForAllSent, waitForPendingCount, waitForShutter
} from './support/guest-driver.js'
import { openGuestCamera } from './support/guest-fixture.js'

function rejectBlobWrites () {
  const { put } = window.IDBObjectStore.prototype
  const containsBlob = value => value instanceof Blob ||
    (value?.constructor === Object && Object.values(value).some(containsBlob))
  window.IDBObjectStore.prototype.put = function (value, key) {
    if (containsBlob(value)) throw new DOMException('Error preparing Blob/File data', 'UnknownError')
    return put.call(this, value, key)
  }
}

function recordConnections () {
  const { open } = window.IDBFactory.prototype
  window.connections = []
  window.IDBFactory.prototype.open = function (...parameters) {
    const request = open.apply(this, parameters)
    request.addEventListener('success', () => window.connections.push(request.result))
    return request
  }
}

function denyIndexedDb () {
  window.IDBFactory.prototype.open = () => { throw new DOMException('denied', 'SecurityError') }
}

// A quota error arrives after the request has succeeded, as an abort of its transaction.
function abortEveryWrite () {
  const { put } = window.IDBObjectStore.prototype
  window.IDBObjectStore.prototype.put = function (value, key) {
    const request = put.call(this, value, key)
    request.addEventListener('success', () => this.transaction.abort())
    return request
  }
}

async function clearStorageExceptCookies (page) {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'indexeddb,local_storage,cache_storage,service_workers'
  })
}

// Only a shot that reached storage can survive the reload.
async function assertShotSurvivesReload ({ page, proxy, getShotsUsed }) {
  proxy.setDown(true)
  await takeShot(page)
  const url = page.url()
  await page.goto('about:blank')

  proxy.setDown(false)
  await page.goto(url)

  await waitForAllSent(page)
  assert.equal(await getShotsUsed(), 1)
}

test('stores a shot when IndexedDB rejects Blobs', async t => {
  const fixture = await openGuestCamera(t, { initScript: rejectBlobWrites })

  await assertShotSurvivesReload(fixture)
})

test('stores a shot after the browser has closed the database', async t => {
  const fixture = await openGuestCamera(t, { initScript: recordConnections })

  await fixture.page.evaluate(() => window.connections.forEach(database => database.close()))

  await assertShotSurvivesReload(fixture)
})

test('uploads from memory when IndexedDB cannot open', async t => {
  const { page, getShotsUsed } = await openGuestCamera(t, { initScript: denyIndexedDb })

  await takeShot(page)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 1)
})

test('explains full storage, and sends the shot from memory', async t => {
  const { page, setOffline, getShotsUsed } = await openGuestCamera(t, { initScript: abortEveryWrite })
  await setOffline(true)
  await takeShot(page)
  await page.getByText('Your phone is out of space').waitFor()
  await waitForPendingCount(page, 1)

  await setOffline(false)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 1)
})

test('restores the roll from the cookie after the browser has cleared its storage', async t => {
  const { page } = await openGuestCamera(t)
  await takeShots(page, 2)
  await waitForAllSent(page)

  await clearStorageExceptCookies(page)
  await page.reload()
  await waitForShutter(page)

  assert.equal(await getShotsLeft(page), 14)
})
