import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'

import { getShotsLeft, getShutter, waitForHeading, waitForShutter } from './support/guest-driver.js'
import { openScriptedCamera, takeAndRevealShot, waitForCameraRestart } from './support/guest-fixture.js'
import { getMeanColor } from './support/pixels.js'
import { setPageHidden } from './support/scripted-camera.js'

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
  await waitForCameraRestart(page)

  await assertNextShotShowsScene(fixture)
})

for (const fault of ['freeze', 'mute']) {
  test(`disables the shutter and restarts the camera after a ${fault}`, async t => {
    const fixture = await openScriptedCamera(t)
    const { page } = fixture

    // The shutter is disabled only until the restart, which polling from outside the page could miss.
    const disabledState = await getShutter(page).evaluate((shutter, faultName) => new Promise(resolve => {
      const observer = new window.MutationObserver(() => resolve(shutter.ariaDisabled))
      observer.observe(shutter, { attributeFilter: ['aria-disabled'] })
      window.scriptedCamera[faultName]()
    }), fault)
    await waitForCameraRestart(page)

    assert.equal(disabledState, 'true')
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
  await waitForCameraRestart(page)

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

test('returns to the back camera on a retry when the front camera cannot open', async t => {
  const { page } = await openScriptedCamera(t)
  await page.evaluate(() => { window.scriptedCamera.brokenFacingMode = 'user' })
  await page.getByRole('button', { name: 'Switch camera' }).click()
  await waitForHeading(page, 'Your camera is busy')

  await page.getByRole('button', { name: 'Try again' }).click()
  await waitForShutter(page)

  const settings = await page.evaluate(() => window.scriptedCamera.tracks.at(-1).getSettings())
  assert.equal(settings.facingMode, 'environment')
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
