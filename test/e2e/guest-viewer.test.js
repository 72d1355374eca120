import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { dragFingers } from './support/album-driver.js'
import { createEnvironment } from './support/environment.js'
import {
  getAlbumPhoto, getViewer, openViewer, scrollToPhoto, waitForHeading, waitForViewerPosition
} from './support/guest-driver.js'
import { addShareSheet, openLargeAlbum, openRevealedEvent, USER_AGENTS } from './support/guest-scenes.js'

const IPHONE = { initScript: addShareSheet, contextOptions: { userAgent: USER_AGENTS.safari } }
const ANDROID = { initScript: addShareSheet, contextOptions: { userAgent: USER_AGENTS.chrome } }

async function swipeToNextPhoto (page) {
  await dragFingers(page, [{ from: [350, 300], to: [50, 300] }])
  await page.getByRole('group', { name: 'Photos', exact: true }).evaluate(strip => new Promise(resolve => {
    if (strip.scrollLeft % strip.clientWidth === 0) resolve()
    else strip.addEventListener('scrollend', resolve)
  }))
}

test('acceptance check 7: the viewer moves on when the host deletes the open photo', async t => {
  const environment = await createEnvironment(t)
  const { event, photos, page } = await openRevealedEvent(environment, { photoCount: 2, otherPhotoCount: 1 })
  await openViewer(page, 2)

  await environment.server.deletePhoto(event, photos[1])
  await waitForViewerPosition(page, '2 / 2')

  assert.ok(await getViewer(page).getByText('Arjun').isVisible())
})

test('keeps the grid position after opening photo 200, swiping to 203 and closing', async t => {
  const { page } = await openLargeAlbum(await createEnvironment(t), { guestCount: 10 })
  await scrollToPhoto(page, 200)
  const boxBefore = await getAlbumPhoto(page, 200).boundingBox()

  await openViewer(page, 200)
  for (const position of ['201 / 320', '202 / 320', '203 / 320']) {
    await swipeToNextPhoto(page)
    await waitForViewerPosition(page, position)
  }
  await page.getByRole('button', { name: 'Close' }).click()
  await getViewer(page).waitFor({ state: 'detached' })

  assert.deepEqual(await getAlbumPhoto(page, 200).boundingBox(), boxBefore)
})

test('keeps the open photo when the phone is rotated', async t => {
  const { page } = await openLargeAlbum(await createEnvironment(t), { guestCount: 2 })
  await scrollToPhoto(page, 40)
  await openViewer(page, 40)

  await page.setViewportSize({ width: 750, height: 340 })
  await page.keyboard.press('ArrowRight')
  await waitForViewerPosition(page, '41 / 64')

  assert.equal((await getViewer(page).getByRole('img').boundingBox()).x, 0)
})

test('shows the grid’s thumbnail in the viewer while offline', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t))
  await page.locator('.photo-tile-loaded').nth(2).waitFor()
  await page.context().setOffline(true)

  await openViewer(page, 1)

  const alpha = await getViewer(page).getByRole('img').locator('canvas')
    .evaluate(canvas => canvas.getContext('2d').getImageData(0, 0, 1, 1).data[3])
  assert.equal(alpha, 255)
})

test('moves through the viewer with the arrow keys', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t))
  await openViewer(page, 1)

  await page.keyboard.press('ArrowRight')
  await waitForViewerPosition(page, '2 / 3')
  await page.keyboard.press('ArrowRight')
  await waitForViewerPosition(page, '3 / 3')

  assert.ok(await getViewer(page).getByText('Arjun').isVisible())
})

test('returns focus to the tile when Escape closes the viewer', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t))
  await openViewer(page, 2)

  await page.keyboard.press('Escape')
  await page.locator('dialog').waitFor({ state: 'detached' })

  assert.match(await page.evaluate(() => document.activeElement.ariaLabel), /^Photo 2 by/)
})

test('closes the viewer with Back, in the same document and at the same URL', async t => {
  const { event, page } = await openRevealedEvent(await createEnvironment(t))
  await openViewer(page, 1)
  const viewerUrl = page.url()
  const timeOrigin = await page.evaluate(() => performance.timeOrigin)

  await page.goBack()
  await getViewer(page).waitFor({ state: 'detached' })

  assert.deepEqual([viewerUrl, page.url()], [event.join_url, event.join_url])
  assert.equal(await page.evaluate(() => performance.timeOrigin), timeOrigin)
})

test('opens the share sheet with only the image when a guest taps Save on an iPhone', async t => {
  const environment = await createEnvironment(t)
  const { guest, photos, page } = await openRevealedEvent(environment, IPHONE)
  const original = await environment.server.request(guest, 'GET', `/photos/${photos[0].id}/original`)
  await openViewer(page, 1)

  await page.getByRole('button', { name: 'Save' }).click()

  const sharedData = await page.evaluate(() => ({
    ...window.sharedData,
    files: window.sharedData.files.map(({ type, size }) => ({ type, size }))
  }))
  assert.deepEqual(sharedData, {
    files: [{ type: 'image/jpeg', size: original.body.length }],
    hadUserActivation: true
  })
})

test('downloads the image when a guest taps Save on Android, whose share sheet cannot save', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t), ANDROID)
  await openViewer(page, 1)

  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Save' }).click()
  await downloadPromise

  assert.equal(await page.evaluate(() => window.sharedData), undefined)
})

test('opens the share sheet when a guest taps Share on Android', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t), ANDROID)
  await openViewer(page, 1)

  await page.getByRole('button', { name: 'Share' }).click()

  assert.equal(await page.evaluate(() => window.sharedData.files.length), 1)
})

test('downloads the original where there is no share sheet', async t => {
  const environment = await createEnvironment(t)
  const { guest, photos, page } = await openRevealedEvent(environment)
  const original = await environment.server.request(guest, 'GET', `/photos/${photos[0].id}/original`)
  await openViewer(page, 1)

  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Save' }).click()
  const download = await downloadPromise

  assert.match(download.suggestedFilename(), /^unspool-\d{8}-\d{6}\.jpg$/)
  assert.ok(original.body.equals(await readFile(await download.path())))
})

test('puts a reported photo in the host’s inbox', async t => {
  const environment = await createEnvironment(t)
  const { event, otherPhotos, page } = await openRevealedEvent(environment)
  await openViewer(page, 3)

  await page.getByRole('button', { name: 'Report photo' }).click()
  await page.getByRole('button', { name: 'Tell the host' }).click()
  await waitForHeading(page, 'Photo reported')

  const { items } = (await environment.server.request(event.host, 'GET', '/inbox')).body
  assert.equal(items.find(item => item.kind === 'photo_reported').photo_id, otherPhotos[0].id)
})
