import assert from 'node:assert/strict'
import { test } from 'node:test'
import jsQR from 'jsqr'
import sharp from 'sharp'

import { HOUR_MS, SECOND_MS } from '#shared/time-format.js'

import { MAX_BLURRED_WIDTH, waitForImages } from './support/album-driver.js'
import {
  createEvent, openDashboard, openRuleSection, pressButton, signIn, waitForText
} from './support/app-driver.js'
import { createEnvironment } from './support/environment.js'
import {
  getAlbumPhotos, getRollItems, joinAsGuest, openRoll, takeShots, waitForAllSent, waitForSharpAlbum
} from './support/guest-driver.js'

async function scanQrCode (app) {
  const screenshot = await app.getByRole('img', { name: 'QR code' }).screenshot()
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data
}

async function getImageWidths (locator) {
  await locator.nth(1).waitFor()
  return locator.evaluateAll(images => Promise.all(images.map(async image => {
    await image.decode()
    return image.naturalWidth
  })))
}

// The guest page draws a blurred shot as the background image of its tile.
async function getTileWidths (page) {
  const tiles = getRollItems(page).locator('.blurred-image')
  await tiles.nth(1).waitFor()
  return tiles.evaluateAll(elements => Promise.all(elements.map(async element => {
    const image = new window.Image()
    image.src = element.style.getPropertyValue('--image').match(/"(.+)"/)[1]
    await image.decode()
    return image.naturalWidth
  })))
}

test('a host creates an event, a guest shoots, both see blur, and the album unlocks for both', async t => {
  const { server, openApp, openGuestPage } = await createEnvironment(t)
  const app = await openApp()
  await signIn({ app, server, email: 'maya@example.com' })
  await createEvent(app, 'Maya & Theo')
  await pressButton(app, 'Go live')
  await pressButton(app, 'Start the event')
  await waitForText(app, 'Live · ends in')
  await pressButton(app, 'Share')

  const page = await openGuestPage({ url: await scanQrCode(app) })
  await joinAsGuest(page, 'Zoë')
  await takeShots(page, 2)
  await waitForAllSent(page)

  await openRoll(page)
  await pressButton(app, 'Back')
  await waitForText(app, '2 taken · 22 left')
  const hostWidths = await waitForImages(app, { count: 2 })
  const guestWidths = await getTileWidths(page)
  assert.ok(Math.max(...hostWidths, ...guestWidths) <= MAX_BLURRED_WIDTH, `${hostWidths} and ${guestWidths}`)

  await pressButton(app, 'End now')
  await pressButton(app, 'End the event')

  await waitForImages(app, { count: 2, minWidth: MAX_BLURRED_WIDTH + 1 })
  await waitForSharpAlbum(page)
  const sharpWidths = await getImageWidths(getAlbumPhotos(page).locator('img'))
  assert.equal(sharpWidths.filter(width => width > MAX_BLURRED_WIDTH).length, 2)
})

test('acceptance check 12: a fresh install shows no events, and a new event has 0 guests', async t => {
  const { server, openApp } = await createEnvironment(t)
  const app = await openApp()

  await signIn({ app, server, email: 'maya@example.com' })
  await waitForText(app, 'No events yet')
  await createEvent(app, 'Sam turns thirty')

  assert.equal(await app.getByRole('status', { name: 'Guests' }).getAttribute('aria-label'), 'Guests: 0/5')
})

test('acceptance check 9: a guest on RETRO moves to the default look when the host removes it', async t => {
  const { server, openApp, openGuestPage } = await createEnvironment(t)
  const event = await server.createEvent({ default_look: 'normal' })
  const page = await openGuestPage({ url: event.join_url })
  await joinAsGuest(page, 'Zoë')
  await page.getByRole('radio', { name: 'RETRO' }).check()
  const app = await openDashboard({ openApp, event })

  await openRuleSection(app, 'Looks')
  await app.getByRole('checkbox', { name: 'RETRO' }).click()
  await pressButton(app, 'Save')
  await app.getByText('Rules saved').waitFor()
  await page.reload()

  await page.getByRole('radio', { name: 'NORMAL', checked: true }).waitFor()
  assert.equal(await page.getByRole('radio', { name: 'RETRO' }).count(), 0)
})

test('the QR code on the Share screen decodes to join_url', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent()

  const app = await openApp({ token: event.host.token, path: `/events/${event.id}/share` })

  assert.equal(await scanQrCode(app), event.join_url)
})

test('the countdown follows the server’s clock, not the phone’s', async t => {
  const { server, openApp } = await createEnvironment(t)
  server.clock.advance(30 * HOUR_MS)
  const endsAt = new Date(server.clock.now().getTime() + 2 * HOUR_MS - SECOND_MS)

  const app = await openDashboard({ openApp, event: await server.createEvent({ ends_at: endsAt }) })

  assert.match(await app.getByRole('timer').textContent(), /^01:5\d:\d\d$/)
})

test('a photo that failed to load is requested again', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent()
  const app = await openDashboard({ openApp, event })
  await app.route('**/blurred', route => route.abort(), { times: 1 })

  await server.addPhoto(await server.joinGuest(event))

  assert.equal((await waitForImages(app, { count: 1 })).length, 1)
})
