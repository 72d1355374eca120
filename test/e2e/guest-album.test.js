import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'
import {
  getAlbumPhoto, getAlbumPhotos, openRoll, scrollToPhoto, takeShot, waitForHeading
} from './support/guest-driver.js'
import { openLargeAlbum, openLiveEvent, openRevealedEvent } from './support/guest-scenes.js'

// Scrolling at every frame would load thumbnails all the way down, and starve the 20 page requests.
const LARGE_ALBUM_WAIT_OPTIONS = { polling: 1000, timeout: 120_000 }

async function listTakers (page) {
  const labels = await getAlbumPhotos(page).evaluateAll(tiles => tiles.map(tile => tile.ariaLabel))
  return labels.map(label => /by (.+),/.exec(label)[1])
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

test('shows a shot sharp at once in an instant album', async t => {
  const { page } = await openLiveEvent(await createEnvironment(t), { rules: { reveal_mode: 'instant' } })

  await takeShot(page)
  await openRoll(page)

  assert.match(await getAlbumPhoto(page, 1).locator('img').getAttribute('src'), /\/thumbnail$/)
})

test('renders fewer than 60 tiles at the end of 9,600 photos', async t => {
  const { page } = await openLargeAlbum(await createEnvironment(t), { guestCount: 300 })

  await page.waitForFunction(() => {
    window.scrollTo(0, document.body.scrollHeight)
    return document.querySelector('[aria-label^="Photo 9600 by"]')
  }, null, LARGE_ALBUM_WAIT_OPTIONS)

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
