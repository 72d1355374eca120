import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'

import { PHOTO_BYTE_BUDGET } from '#shared/looks/encoding.js'
import { selectLook, takeShot, waitForAllSent, waitForShutter } from './support/guest-driver.js'
import { openGuestCamera, takeAndRevealShot } from './support/guest-fixture.js'
import { getGreyDeviation, getMeanColor, getMeanDifference } from './support/pixels.js'

// Landscape, as a sensor is: Chromium crops a portrait feed to the page's landscape constraints.
const FULL_SIZE = { width: 2048, height: 1536 }

// A grey wall with colour patches, and one light in a dark band.
const CHART_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="1536">
  <rect width="2048" height="1536" fill="#808080"/>
  <rect y="900" width="2048" height="400" fill="#101010"/>
  <circle cx="1024" cy="1100" r="20" fill="#ffffff"/>
  <rect x="680" y="440" width="200" height="200" fill="#c83c3c"/>
  <rect x="920" y="440" width="200" height="200" fill="#3cc83c"/>
  <rect x="1160" y="440" width="200" height="200" fill="#d2d2d2"/>
</svg>`
const RED_PATCH = { left: 720, top: 480, width: 120, height: 120 }
const GREEN_PATCH = { ...RED_PATCH, left: 960 }
const HIGHLIGHT_PATCH = { ...RED_PATCH, left: 1200 }
const CENTER = { left: 964, top: 708, width: 120, height: 120 }
const CORNER = { left: 0, top: 0, width: 120, height: 120 }
const SHADOW = { left: 640, top: 1040, width: 120, height: 120 }
const getHaloRegion = distance => ({ left: 1024 + distance, top: 1088, width: 12, height: 24 })

function assertGreater (actual, minimum) {
  assert.ok(actual > minimum, `expected ${actual} to be greater than ${minimum}`)
}

function assertWithin (actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `expected ${actual} to be ${expected} ± ${tolerance}`)
}

// Returns the chart in NORMAL, RETRO, B&W, and B&W again.
async function shootChart (t) {
  const cameraPhoto = await sharp(Buffer.from(CHART_SVG)).png().toBuffer()
  const { page, revealOriginals } = await openGuestCamera(t, { cameraPhoto, cameraSize: FULL_SIZE })
  for (const label of ['NORMAL', 'RETRO', 'B&W', 'B&W']) {
    await selectLook(page, label)
    await takeShot(page)
  }
  await waitForAllSent(page)
  return revealOriginals()
}

test('the saved JPEG of a test chart', async t => {
  const [normal, retro, bw, secondBw] = await shootChart(t)

  await t.test('keeps grey neutral in NORMAL', async () => {
    const { red, blue } = await getMeanColor(normal, CENTER)
    assertWithin(red, blue, 4)
  })

  await t.test('keeps a colour true in NORMAL', async () => {
    const { red, green } = await getMeanColor(normal, RED_PATCH)
    assertWithin(red, 0xc8, 14)
    assertWithin(green, 0x3c, 14)
  })

  await t.test('has warm highlights in RETRO', async () => {
    const { red, blue } = await getMeanColor(retro, HIGHLIGHT_PATCH)
    assertGreater(red, blue + 20)
  })

  await t.test('has lifted green-brown shadows in RETRO', async () => {
    const shadow = await getMeanColor(retro, SHADOW)
    assertGreater(shadow.grey, 0x10 + 8)
    assertGreater(Math.min(shadow.red, shadow.green), shadow.blue + 4)
  })

  await t.test('is less saturated in RETRO than in NORMAL', async () => {
    const [normalColor, retroColor] = await Promise.all([normal, retro].map(photo => {
      return getMeanColor(photo, GREEN_PATCH)
    }))
    assertGreater(normalColor.green - normalColor.red, retroColor.green - retroColor.red + 20)
  })

  await t.test('has a vignette in RETRO', async () => {
    assertGreater((await getMeanColor(retro, CENTER)).grey, (await getMeanColor(retro, CORNER)).grey + 25)
  })

  await t.test('has red-orange halation around a light in RETRO', async () => {
    const { red, green, blue } = await getMeanColor(retro, getHaloRegion(26))
    assertGreater(red, green + 25)
    assertGreater(green, blue + 10)
  })

  await t.test('has a glow that only fades with distance, with no copy of the light', async () => {
    const halo = await Promise.all([26, 38, 50, 62, 74].map(distance => {
      return getMeanColor(retro, getHaloRegion(distance))
    }))
    const levels = halo.map(color => color.red)
    assert.deepEqual(levels, levels.toSorted((a, b) => b - a))
  })

  await t.test('weights red above green in B&W', async () => {
    assertGreater((await getMeanColor(bw, RED_PATCH)).grey, (await getMeanColor(bw, GREEN_PATCH)).grey)
  })

  await t.test('has deep blacks in B&W', async () => {
    assertGreater(0x10 - 4, (await getMeanColor(bw, SHADOW)).grey)
  })

  await t.test('has a glow around a light in B&W', async () => {
    const halo = await getMeanColor(bw, getHaloRegion(26))
    assertGreater(halo.grey, (await getMeanColor(bw, SHADOW)).grey + 15)
  })

  await t.test('has the finest grain in NORMAL and the most in B&W', async () => {
    const [normalGrain, retroGrain, bwGrain] = await Promise.all([normal, retro, bw].map(photo => {
      return getGreyDeviation(photo, CENTER)
    }))
    assertGreater(normalGrain, 0.5)
    assertGreater(retroGrain, normalGrain * 1.5)
    assertGreater(bwGrain, retroGrain * 1.2)
  })

  await t.test('has more grain in midtones than in shadows', async () => {
    assertGreater(await getGreyDeviation(bw, CENTER), 2 * await getGreyDeviation(bw, SHADOW))
  })

  await t.test('has different grain in each shot', async () => {
    assertGreater(await getMeanDifference({ images: [bw, secondBw], size: FULL_SIZE }), 3)
  })
})

test('saves a red wall as a grey JPEG in B&W when canvas has no filter', async t => {
  const wall = { width: 480, height: 640, channels: 3, background: '#d01818' }
  const fixture = await openGuestCamera(t, {
    cameraPhoto: await sharp({ create: wall }).png().toBuffer(),
    rules: { default_look: 'bw' },
    initScript: () => { delete window.CanvasRenderingContext2D.prototype.filter }
  })

  const { red, green, blue } = await getMeanColor(await takeAndRevealShot(fixture))

  assertWithin(green, red, 1)
  assertWithin(blue, red, 1)
  assertGreater(red, 60)
})

test('saves a selfie as the viewfinder showed it, mirrored', async t => {
  const fixture = await openGuestCamera(t, {
    cameraSize: { width: 768, height: 1024 },
    rules: { default_look: 'retro' },
    // At this size the viewfinder's edges fall on whole pixels, so a screenshot has no border.
    contextOptions: { viewport: { width: 390, height: 844 } }
  })
  const { page } = fixture
  const viewfinder = page.getByRole('img', { name: 'Viewfinder' })
  const backPreview = await viewfinder.screenshot()
  await page.getByRole('button', { name: 'Switch camera' }).click()
  await waitForShutter(page)
  const selfiePreview = await viewfinder.screenshot({ style: 'button { visibility: hidden }' })

  const selfie = await takeAndRevealShot(fixture)

  const size = { width: 48, height: 64 }
  const mirroredBackPreview = await sharp(backPreview).flop().toBuffer()
  assertWithin(await getMeanDifference({ images: [selfie, selfiePreview], size }), 0, 2)
  assertWithin(await getMeanDifference({ images: [selfie, mirroredBackPreview], size }), 0, 2)
  assertGreater(await getMeanDifference({ images: [selfie, backPreview], size }), 20)
})

test('saves a detailed landscape at 2048 px within the byte budget', async t => {
  const fixture = await openGuestCamera(t, { cameraPhoto: 'stream', cameraSize: FULL_SIZE })

  const photo = await takeAndRevealShot(fixture)

  const { width, height } = await sharp(photo).metadata()
  assert.deepEqual({ width, height }, FULL_SIZE)
  assertGreater(PHOTO_BYTE_BUDGET, photo.length)
})

test('shows a pending shot only as a copy of at most 32 px', async t => {
  const { page, setOffline } = await openGuestCamera(t)
  await setOffline(true)

  await takeShot(page)

  const buttonHtml = await page.getByRole('button', { name: 'My roll' }).innerHTML()
  const [, base64] = buttonHtml.match(/data:image\/jpeg;base64,([\w+/=]+)/)
  const { width, height } = await sharp(Buffer.from(base64, 'base64')).metadata()
  assert.deepEqual({ width, height }, { width: 24, height: 32 })
})
