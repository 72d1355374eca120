import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#shared/time-format.js'

import { buildExport, readArchive } from '../../server/test/support/archives.js'
import {
  dragFingers, getTiles, MAX_BLURRED_WIDTH, openAlbum, scrollGrid, swipeLeft, waitForImages
} from './support/album-driver.js'
import { pressButton, waitForText } from './support/app-driver.js'
import { createEnvironment } from './support/environment.js'
import {
  getRollItems, getShotsLeft, joinAsGuest, openRoll, takeShots, waitForAllSent
} from './support/guest-driver.js'

async function shootInBrowser ({ openGuestPage, event, shotCount }) {
  const page = await openGuestPage({ url: event.join_url })
  await joinAsGuest(page, 'Zoë')
  await takeShots(page, shotCount)
  await waitForAllSent(page)
  return page
}

async function downloadZip (app) {
  await pressButton(app, 'Download as one file')
  await pressButton(app, 'Download')
  const [download] = await Promise.all([app.waitForEvent('download'), pressButton(app, 'Save or share file')])
  return readArchive(await readFile(await download.path()))
}

async function openViewer (testContext) {
  const { server, openApp } = await createEnvironment(testContext)
  const event = await server.createEvent()
  await server.addPhotos(await server.joinGuest(event), 2)
  await server.revealEvent(event)
  const app = await openAlbum({ openApp, event })
  await getTiles(app).first().click()
  const viewer = app.getByRole('dialog', { name: 'Photo viewer' })
  await viewer.locator('img').first().waitFor()
  return { app, viewer }
}

test('acceptance check 3: the host sees only blur before unlock, and originals are refused', async t => {
  const { server, openGuestPage, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ reveal_mode: 'at_end' })
  await shootInBrowser({ openGuestPage, event, shotCount: 2 })

  const app = await openAlbum({ openApp, event })

  const widths = await waitForImages(app, { count: 2 })
  assert.ok(Math.max(...widths) <= MAX_BLURRED_WIDTH, `image widths: ${widths}`)
  for (const photo of (await server.listPhotos(event.host, event)).body.photos) {
    assert.equal((await server.request(event.host, 'GET', `/photos/${photo.id}/original`)).status, 403)
  }
})

test('acceptance check 4: 2 hours after the end the album sharpens, with an inbox item and a push', async t => {
  const { server, openGuestPage, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ reveal_mode: 'delayed', reveal_delay_hours: 2 })
  await shootInBrowser({ openGuestPage, event, shotCount: 2 })
  const revealAt = Date.parse(event.ends_at) + 2 * HOUR_MS
  server.clock.freeze(new Date(revealAt - SECOND_MS))
  const app = await openAlbum({ openApp, event })
  assert.ok(Math.max(...await waitForImages(app, { count: 2 })) <= MAX_BLURRED_WIDTH)

  server.clock.set(new Date(revealAt))

  await waitForImages(app, { count: 2, minWidth: MAX_BLURRED_WIDTH + 1 })
  await app.waitForFunction(() => globalThis.previewServices.notifications.getDisplayed().length === 1)
  assert.deepEqual(server.services.pushGateway.messages.map(message => message.eventId), [event.id])
  await pressButton(app, 'Back')
  await app.getByRole('tab', { name: 'Inbox, 1 unread' }).click()
  await app.getByRole('button', { name: /Your album is ready. Maya & Theo · 2 photos/ }).waitFor()
})

test('acceptance check 6: a removed guest’s photos leave the album, and the browser cannot rejoin', async t => {
  const { server, openGuestPage, openApp } = await createEnvironment(t)
  const event = await server.createEvent()
  const page = await shootInBrowser({ openGuestPage, event, shotCount: 3 })
  const app = await openApp({ token: event.host.token, path: `/events/${event.id}` })

  await app.getByRole('button', { name: /Zoë/ }).click()
  await pressButton(app, 'Remove guest')
  await pressButton(app.getByRole('dialog'), 'Remove guest')

  await app.getByRole('button', { name: /album/i }).click()
  await app.getByRole('heading', { name: 'No photos yet' }).waitFor()
  await page.goto(event.join_url)
  await page.getByText('The host removed you from this event').waitFor()
  assert.equal(await page.getByLabel('Your name').count(), 0)
})

test('acceptance check 7: a deleted photo is gone from every view, and its shot stays used', async t => {
  const { server, openGuestPage, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ shots_per_guest: 16 })
  const page = await shootInBrowser({ openGuestPage, event, shotCount: 2 })
  const app = await openAlbum({ openApp, event })

  await getTiles(app).first().click()
  await pressButton(app, 'Delete')
  await pressButton(app, 'Delete photo')

  await waitForText(app, '01 / 01')
  await pressButton(app, 'Close')
  await waitForText(app, '1 photo by 1 guest')
  await page.reload()
  assert.equal(await getShotsLeft(page), 14)
  await openRoll(page)
  await getRollItems(page).filter({ hasText: 'Sent' }).nth(1).waitFor({ state: 'detached' })
  assert.equal(await getRollItems(page).filter({ hasText: 'Sent' }).count(), 1)
})

test('acceptance check 11: the ZIP holds every photo that is not deleted, in time order', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ name: 'Noël & Žofia 7/3 🥂' })
  const guest = await server.joinGuest(event)
  const addPhoto = (image, minutesAgo) =>
    server.addPhoto(guest, { image, taken_at: new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString() })
  const third = await addPhoto('cat', 1)
  const first = await addPhoto('dogs', 4)
  await server.deletePhoto(event, await addPhoto('fig', 3))
  const second = await addPhoto('wine', 2)
  await server.revealEvent(event)

  const entries = await downloadZip(await openAlbum({ openApp, event }))

  const originals = await Promise.all([first, second, third].map(async ({ id }) => (
    (await server.request(event.host, 'GET', `/photos/${id}/original`)).body
  )))
  assert.deepEqual(entries.map(entry => entry.content), originals)
})

test('a ZIP download that is cut after its first range resumes into a valid archive', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ shots_per_guest: 32 })
  await server.insertPhotos(event, { guestCount: 3, shotsPerGuest: 32 })
  await server.revealEvent(event)
  await buildExport(server, event)
  const app = await openAlbum({ openApp, event })
  const rangeStarts = []
  await app.route('**/exports/*', route => {
    rangeStarts.push(Number(route.request().headers().range.match(/\d+/)[0]))
    return rangeStarts.length === 3 ? route.abort() : route.continue()
  })

  const entries = await downloadZip(app)

  assert.equal(entries.length, 96)
  // Each attempt begins by reading the ETag from byte 0.
  assert.deepEqual(rangeStarts.slice(0, 5), [0, 0, 8 * 2 ** 20, 0, 8 * 2 ** 20])
})

test('the grid keeps its position after opening photo 200, swiping to 203 and closing', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ tier: 300 })
  await server.insertPhotos(event, { guestCount: 300, shotsPerGuest: 1 })
  await server.revealEvent(event)
  const app = await openAlbum({ openApp, event })
  await scrollGrid(app, 11_200)
  const tile = app.getByRole('button', { name: 'Photo by Guest 200,' })
  await tile.scrollIntoViewIfNeeded()
  const boxBefore = await tile.boundingBox()

  await tile.click()
  for (const number of [200, 201, 202]) {
    await waitForText(app, `${number} / 300`)
    await swipeLeft(app)
  }
  await waitForText(app, '203 / 300')
  await pressButton(app, 'Close')

  assert.deepEqual(await tile.boundingBox(), boxBefore)
})

test('a pinch zooms the photo', async t => {
  const { app, viewer } = await openViewer(t)

  await dragFingers(app, [{ from: [160, 380], to: [40, 380] }, { from: [230, 380], to: [350, 380] }])

  const { width } = await viewer.locator('img').first().boundingBox()
  assert.ok(width > 600, `image width: ${width}`)
})

test('a downward drag closes the viewer', async t => {
  const { app, viewer } = await openViewer(t)

  await dragFingers(app, [{ from: [200, 250], to: [200, 600] }])

  await viewer.waitFor({ state: 'detached' })
})
