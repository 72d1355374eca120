import assert from 'node:assert/strict'
import { test } from 'node:test'
import jsQR from 'jsqr'
import sharp from 'sharp'

import { HOUR_MS, SECOND_MS } from '#shared/time-format.js'

import { dragFingers, waitForImages } from './support/album-driver.js'
import {
  continueSteps, createEvent, getScreen, openDashboard, openRuleSection, pressButton, signIn, startWizard,
  waitForText
} from './support/app-driver.js'
import { createEnvironment } from './support/environment.js'
import {
  getAlbumPhotos, getRollItems, joinAsGuest, openRoll, takeShots, waitForAllSent, waitForSharpAlbum
} from './support/guest-driver.js'

const MAX_BLURRED_WIDTH = 32

async function scanQrCode (app) {
  const picture = await app.getByRole('img', { name: 'QR code' }).screenshot()
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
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

test('a list of 300 guests keeps its position after a visit to one guest', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ tier: 300 })
  await server.insertPhotos(event, { guestCount: 300, shotsPerGuest: 1 })
  const app = await openDashboard({ openApp, event })
  await waitForText(app, '1 taken')
  const row = app.getByRole('button', { name: /^Guest 200,/ })
  const rowHeight = await app.getByRole('button', { name: /^Guest 2,/ }).evaluate(item => item.offsetHeight)
  await app.getByTestId('guest-list').evaluate((list, top) => { list.scrollTop = top }, 200 * rowHeight)
  await row.scrollIntoViewIfNeeded()
  const { y: expectedTop } = await row.boundingBox()

  await row.click()
  await app.getByRole('heading', { name: 'Guest 200' }).waitFor()
  await pressButton(app, 'Back')

  assert.equal((await row.boundingBox()).y, expectedTop)
})

test('a sheet that opens while another closes stays open', async t => {
  const { server, openApp } = await createEnvironment(t)
  const app = await openDashboard({ openApp, event: await server.createEvent() })

  await pressButton(app, 'More')
  await pressButton(app, 'Delete event')
  await app.getByText('Try the test camera').waitFor({ state: 'detached' })

  await pressButton(app, 'Delete for good')
  await waitForText(app, 'No events yet')
})

test('a sheet opens again after its backdrop closed it', async t => {
  const { server, openApp } = await createEnvironment(t)
  const app = await openDashboard({ openApp, event: await server.createEvent() })
  await pressButton(app, 'End now')
  await app.getByRole('button', { name: 'Cancel' }).hover()

  await app.touchscreen.tap(195, 200)
  await app.getByRole('dialog').waitFor({ state: 'detached' })

  await pressButton(app, 'End now')
  await pressButton(app, 'End the event')
  await waitForText(app, 'Album ready')
})

test('a sheet taller than the screen scrolls to its buttons', async t => {
  const { server, openApp } = await createEnvironment(t)
  const contextOptions = { viewport: { width: 320, height: 480 } }
  const app = await openDashboard({ openApp, event: await server.createEvent(), contextOptions })
  await openRuleSection(app, 'Looks')
  await app.getByRole('checkbox', { name: 'B&W' }).hover()

  await dragFingers(app, [{ from: [160, 450], to: [160, 80] }])

  const { y, height } = await app.getByRole('button', { name: 'Save' }).boundingBox()
  assert.ok(y + height <= 480, `Save ends at ${y + height}`)
})

test('a date is picked in a sheet above the rule sheet', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent()
  const app = await openDashboard({ openApp, event })
  await openRuleSection(app, 'Name and time')

  await pressButton(app, /^End date/)
  await app.getByLabel('YYYY-MM-DD').fill('2099-06-19')
  await pressButton(app, 'Done')
  await pressButton(app, 'Save')

  await app.getByText('Rules saved').waitFor()
  assert.match((await server.getEvent(event)).ends_at, /^2099-06-19/)
})

test('a photo that failed to load is requested again', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent()
  const app = await openDashboard({ openApp, event })
  await app.route('**/blurred', route => route.abort(), { times: 1 })

  await server.addPhoto(await server.joinGuest(event))

  assert.equal((await waitForImages(app, { count: 1 })).length, 1)
})

test('with reduced motion a pushed screen does not slide', async t => {
  const { server, openApp } = await createEnvironment(t)
  const contextOptions = { reducedMotion: 'reduce' }
  const app = await openDashboard({ openApp, event: await server.createEvent(), contextOptions })

  await pressButton(app, 'Share')
  await waitForText(app, 'Invite guests')

  assert.equal(await getScreen(app).evaluate(screen => window.getComputedStyle(screen).transform), 'none')
})

test('with reduced motion a sheet opens and confirms', async t => {
  const { server, openApp } = await createEnvironment(t)
  const contextOptions = { reducedMotion: 'reduce' }
  const app = await openDashboard({ openApp, event: await server.createEvent(), contextOptions })

  await pressButton(app, 'End now')
  await pressButton(app, 'End the event')

  await waitForText(app, 'Album ready')
})

async function swipeFromEdge (app) {
  // Hovering waits until the screen has finished sliding in.
  await getScreen(app).hover()
  await dragFingers(app, [{ from: [4, 400], to: [330, 400] }])
}

test('a swipe from the left edge goes back', async t => {
  const { server, openApp } = await createEnvironment(t)
  const app = await openDashboard({ openApp, event: await server.createEvent() })
  await pressButton(app, 'Share')

  await swipeFromEdge(app)

  await waitForText(app, 'Live · ends in')
})

test('a swipe from the left edge does not discard the wizard’s answers', async t => {
  const { server, openApp } = await createEnvironment(t)
  const app = await openApp({ token: (await server.createHost()).token })
  await startWizard(app, 'Picos weekend')

  await swipeFromEdge(app)
  await continueSteps(app, 1)

  await waitForText(app, 'Step 2 of 6')
})
