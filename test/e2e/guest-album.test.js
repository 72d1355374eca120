import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'
import {
  getAlbumPhoto, getAlbumPhotos, getViewer, openRoll, takeShot, waitForHeading, waitForViewerPosition
} from './support/guest-driver.js'
import { addShareSheet, openLargeAlbum, openLiveEvent, openRevealedEvent } from './support/guest-scenes.js'

async function listTakers (page) {
  const labels = await getAlbumPhotos(page).evaluateAll(tiles => tiles.map(tile => tile.ariaLabel))
  return labels.map(label => /by (.+),/.exec(label)[1])
}

async function scrollToPhoto (page, photoNumber) {
  await page.waitForFunction(number => {
    const tile = document.querySelector(`[aria-label^="Photo ${number} by"]`)
    if (tile) tile.scrollIntoView({ block: 'center' })
    else window.scrollBy(0, window.innerHeight)
    return tile
  }, photoNumber)
}

async function swipeLeft (page) {
  const cdpSession = await page.context().newCDPSession(page)
  const dispatchTouch = (type, touchPoints) => cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints })
  await dispatchTouch('touchStart', [{ x: 350, y: 300 }])
  for (let x = 320; x >= 50; x -= 30) await dispatchTouch('touchMove', [{ x, y: 300 }])
  await dispatchTouch('touchEnd', [])
  await page.getByRole('group', { name: 'Photos', exact: true }).evaluate(strip => new Promise(resolve => {
    if (strip.scrollLeft % strip.clientWidth === 0) resolve()
    else strip.addEventListener('scrollend', resolve)
  }))
}

async function openViewer (page, photoNumber) {
  await getAlbumPhoto(page, photoNumber).click()
  await getViewer(page).waitFor()
}

test('shows everyone’s photos in the order taken, under a heading for each hour', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t), { photoCount: 1, otherPhotoCount: 1 })

  await getAlbumPhoto(page, 2).waitFor()

  assert.deepEqual(await listTakers(page), ['Zoë', 'Arjun'])
  assert.equal(await page.getByRole('heading', { name: /day · \d\d:00$/ }).count(), 2)
})

test('shows only the guest’s own photos under My roll', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t), { photoCount: 2, otherPhotoCount: 3 })

  await page.getByRole('radio', { name: 'My roll 2' }).check()
  await page.getByRole('list', { name: 'Your shots' }).waitFor()

  assert.deepEqual(await listTakers(page), ['Zoë', 'Zoë'])
})

test('acceptance check 5: a guest of a revealed host-only event sees only the private message', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t), { rules: { visibility: 'host_only' } })

  await waitForHeading(page, 'The host is keeping this album private')

  assert.equal(await page.locator('img, .blurred-image').count(), 0)
  assert.equal(await page.getByRole('button').count(), 0)
})

test('acceptance check 6: a removed guest’s three photos leave another guest’s open album', async t => {
  const environment = await createEnvironment(t)
  const { event, otherGuest, page } = await openRevealedEvent(environment, { otherPhotoCount: 3 })
  await getAlbumPhoto(page, 5).waitFor()

  await environment.server.removeGuest(event, otherGuest)
  await page.getByRole('radio', { name: 'Everyone 2' }).waitFor()

  assert.deepEqual(await listTakers(page), ['Zoë', 'Zoë'])
})

test('acceptance check 7: the viewer moves on when the host deletes the open photo', async t => {
  const environment = await createEnvironment(t)
  const { event, photos, page } = await openRevealedEvent(environment, { photoCount: 2, otherPhotoCount: 1 })
  await openViewer(page, 2)

  await environment.server.deletePhoto(event, photos[1])
  await waitForViewerPosition(page, '2 / 2')

  assert.ok(await getViewer(page).getByText('Arjun').isVisible())
})

test('shows a shot sharp at once in an instant album', async t => {
  const { page } = await openLiveEvent(await createEnvironment(t), { rules: { reveal_mode: 'instant' } })

  await takeShot(page)
  await openRoll(page)

  assert.match(await getAlbumPhoto(page, 1).locator('img').getAttribute('src'), /\/thumbnail$/)
})

test('keeps the grid position after opening photo 200, swiping to 203 and closing', async t => {
  const { page } = await openLargeAlbum(await createEnvironment(t), { guestCount: 10 })
  await scrollToPhoto(page, 200)
  const boxBefore = await getAlbumPhoto(page, 200).boundingBox()

  await openViewer(page, 200)
  for (const position of ['201 / 320', '202 / 320', '203 / 320']) {
    await swipeLeft(page)
    await waitForViewerPosition(page, position)
  }
  await page.getByRole('button', { name: 'Close' }).click()
  await getViewer(page).waitFor({ state: 'detached' })

  assert.deepEqual(await getAlbumPhoto(page, 200).boundingBox(), boxBefore)
})

test('renders fewer than 60 tiles at the end of 9,600 photos', async t => {
  const { page } = await openLargeAlbum(await createEnvironment(t), { guestCount: 300 })

  await page.waitForFunction(() => {
    window.scrollTo(0, document.body.scrollHeight)
    return document.querySelector('[aria-label^="Photo 9600 by"]')
  })

  const tileCount = await getAlbumPhotos(page).count()
  assert.ok(tileCount < 60, `tileCount is ${tileCount}`)
})

test('keeps the same photos in view when the phone is rotated', async t => {
  const { page } = await openLargeAlbum(await createEnvironment(t), { guestCount: 20 })
  await scrollToPhoto(page, 500)
  await getAlbumPhoto(page, 500).evaluate(tile => window.scrollBy(0, tile.getBoundingClientRect().top))
  await getAlbumPhoto(page, 518).waitFor()

  await page.setViewportSize({ width: 750, height: 340 })
  await page.waitForFunction(() => document.querySelector('.album-row').children.length === 4)

  const { y } = await getAlbumPhoto(page, 500).boundingBox()
  assert.ok(y >= -1 && y < 340, `photo 500 is at y ${y}`)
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

test('jumps to the chosen hour of a long album', async t => {
  const { page } = await openLargeAlbum(await createEnvironment(t), { guestCount: 20, extraHourCount: 2 })
  await page.getByRole('option').nth(2).waitFor({ state: 'attached' })
  const title = await page.getByRole('option').nth(1).textContent()

  await page.getByLabel('Jump to a time').selectOption(title)

  const { y } = await page.getByRole('heading', { name: title }).boundingBox()
  assert.equal(Math.round(Math.abs(y)), 0)
})

test('loads a failed thumbnail again when the connection returns', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t))
  await page.route('**/thumbnail', route => route.abort())
  await page.reload()
  await getAlbumPhoto(page, 1).waitFor()
  await page.context().setOffline(true)
  await page.getByText('Reconnecting…').waitFor()
  await page.unroute('**/thumbnail')

  await page.context().setOffline(false)
  await page.locator('.photo-tile-loaded').nth(2).waitFor()

  assert.ok(await getAlbumPhoto(page, 1).locator('img').evaluate(image => image.naturalWidth > 0))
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
  const { guest, photos, page } = await openRevealedEvent(environment, { initScript: addShareSheet })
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
