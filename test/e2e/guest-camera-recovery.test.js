import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'

import {
  getShotsLeft, getShutter, openRoll, takeShot, waitForAllSent, waitForHeading, waitForShotsLeft,
  waitForShutter
} from './support/guest-driver.js'
import { openGuestCamera } from './support/guest-fixture.js'
import { getMeanColor } from './support/pixels.js'
import { installScriptedCamera, setPageHidden } from './support/scripted-camera.js'

const openScriptedCamera = testContext => openGuestCamera(testContext, { initScript: installScriptedCamera })

async function waitForRestart (page) {
  await page.waitForFunction(() => window.scriptedCamera.tracks.length === 2)
  await waitForShutter(page)
}

async function takeAndRevealShot ({ page, revealOriginals }) {
  await takeShot(page)
  await waitForAllSent(page)
  const [photo] = await revealOriginals()
  return photo
}

// The scripted camera films a red wall.
async function assertNextShotShowsScene (fixture) {
  const { red } = await getMeanColor(await takeAndRevealShot(fixture))
  assert.ok(red > 150, `mean red is ${red}`)
}

function loseContext (page) {
  return page.getByRole('img', { name: 'Viewfinder' }).locator('canvas').evaluate(canvas => {
    canvas.getContext('webgl').getExtension('WEBGL_lose_context').loseContext()
  })
}

test('restarts a camera whose track ended while the phone was locked', async t => {
  const fixture = await openScriptedCamera(t)
  const { page } = fixture

  await setPageHidden(page, true)
  await page.evaluate(() => window.scriptedCamera.end())
  await setPageHidden(page, false)
  await waitForRestart(page)

  await assertNextShotShowsScene(fixture)
})

for (const fault of ['freeze', 'mute']) {
  test(`disables the shutter and restarts the camera after a ${fault}`, async t => {
    const fixture = await openScriptedCamera(t)
    const { page } = fixture

    await page.evaluate(name => window.scriptedCamera[name](), fault)
    await page.getByRole('button', { name: 'Take photo', disabled: true }).waitFor()
    await waitForRestart(page)

    await assertNextShotShowsScene(fixture)
  })
}

test('spends no shot on a black frame from a track that reports itself live', async t => {
  const { page } = await openScriptedCamera(t)
  await page.evaluate(async () => {
    window.scriptedCamera.turnBlack()
    const video = document.querySelector('video')
    for (let count = 0; count < 3; count++) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve))
    }
  })

  await getShutter(page).click()
  await page.getByText('no shot was used').waitFor()
  await waitForRestart(page)

  assert.equal(await getShotsLeft(page), 16)
})

test('shows the busy steps when the camera cannot restart, and recovers on return to the page', async t => {
  const { page } = await openScriptedCamera(t)
  await page.evaluate(() => {
    window.callTrack = { readyState: 'live' }
    window.scriptedCamera.tracks.push(window.callTrack)
    window.scriptedCamera.end()
  })
  await waitForHeading(page, 'Your camera is busy')

  await setPageHidden(page, true)
  await page.evaluate(() => { window.callTrack.readyState = 'ended' })
  await setPageHidden(page, false)

  await waitForShutter(page)
})

test('replaces a lost WebGL context', async t => {
  const fixture = await openScriptedCamera(t)

  await loseContext(fixture.page)

  await assertNextShotShowsScene(fixture)
})

test('spends no shot when the WebGL context is lost during the capture', async t => {
  const { page } = await openScriptedCamera(t)
  await page.evaluate(() => {
    const { drawImage } = window.CanvasRenderingContext2D.prototype
    window.CanvasRenderingContext2D.prototype.drawImage = function (source, ...position) {
      source.getContext?.('webgl').getExtension('WEBGL_lose_context').loseContext()
      drawImage.call(this, source, ...position)
    }
  })

  await getShutter(page).click()

  await page.getByText('no shot was used').waitFor()
  assert.equal(await getShotsLeft(page), 16)
})

test('saves a landscape photo after the frame swaps its dimensions', async t => {
  const fixture = await openScriptedCamera(t)

  await fixture.page.evaluate(() => window.scriptedCamera.rotate())
  await fixture.page.waitForFunction(() => document.querySelector('video').videoWidth === 640)
  const { width, height } = await sharp(await takeAndRevealShot(fixture)).metadata()

  assert.deepEqual({ width, height }, { width: 640, height: 480 })
})

test('takes one shot for a double tap', async t => {
  const { page, getShotsUsed } = await openScriptedCamera(t)

  await getShutter(page).evaluate(async shutter => {
    shutter.click()
    await new Promise(resolve => window.requestAnimationFrame(resolve))
    shutter.click()
  })
  await waitForShotsLeft(page, 15)
  await waitForShutter(page)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 1)
})

test('stops the back camera before it opens the front one', async t => {
  const { page } = await openScriptedCamera(t)

  await page.getByRole('button', { name: 'Switch camera' }).click()
  await waitForRestart(page)

  const trackStates = await page.evaluate(() => window.scriptedCamera.tracks.map(track => track.readyState))
  assert.deepEqual(trackStates, ['ended', 'live'])
})

test('lights the torch of a back camera that has one', async t => {
  const { page } = await openScriptedCamera(t)

  await page.getByRole('button', { name: 'Flash' }).click()

  assert.equal(await page.evaluate(() => window.scriptedCamera.isTorchOn), true)
})

test('puts the torch out while the guest looks at My roll', async t => {
  const { page } = await openScriptedCamera(t)
  await page.getByRole('button', { name: 'Flash' }).click()

  await openRoll(page)
  await waitForHeading(page, 'My roll')

  assert.equal(await page.evaluate(() => window.scriptedCamera.isTorchOn), false)
})

test('lights the screen for a selfie with flash', async t => {
  const { page } = await openScriptedCamera(t)
  await page.getByRole('button', { name: 'Switch camera' }).click()
  await waitForRestart(page)
  await page.getByRole('button', { name: 'Flash' }).click()

  const coversViewport = await getShutter(page).evaluate(async shutter => {
    shutter.click()
    await new Promise(resolve => window.requestAnimationFrame(resolve))
    const { width, height } = document.querySelector('.camera-screen-flash').getBoundingClientRect()
    return width === window.innerWidth && height === window.innerHeight
  })

  assert.equal(coversViewport, true)
  await waitForShotsLeft(page, 15)
})

test('releases the camera when the roll is finished', async t => {
  const { page } = await openGuestCamera(t, { initScript: installScriptedCamera, usedShotCount: 15 })

  await takeShot(page)

  await page.waitForFunction(() => window.scriptedCamera.tracks[0].readyState === 'ended')
})
