import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  getShutter, openRoll, takeShot, waitForAllSent, waitForHeading, waitForShotsLeft, waitForShutter
} from './support/guest-driver.js'
import { openScriptedCamera, waitForCameraRestart } from './support/guest-fixture.js'

/** Clicks the shutter with an event dated `timestampMs`, as one that a busy page receives late. */
async function clickShutterAt (page, timestampMs) {
  const devtools = await page.context().newCDPSession(page)
  const { x, y, width, height } = await getShutter(page).boundingBox()
  const click = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp: timestampMs / 1000 }
  await devtools.send('Input.dispatchMouseEvent', { ...click, type: 'mousePressed' })
  await devtools.send('Input.dispatchMouseEvent', { ...click, type: 'mouseReleased' })
}

test('takes one shot for a double tap', async t => {
  const { page, getShotsUsed } = await openScriptedCamera(t)

  await getShutter(page).evaluate(async shutter => {
    shutter.click()
    await new Promise(resolve => setTimeout(resolve))
    shutter.click()
  })
  await waitForShotsLeft(page, 15)
  await waitForShutter(page)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 1)
})

test('ignores the second tap of a double tap that is delivered after the shot', async t => {
  const { page, getShotsUsed } = await openScriptedCamera(t)
  const firstTapMs = Date.now()
  await clickShutterAt(page, firstTapMs)
  await waitForShotsLeft(page, 15)
  await waitForShutter(page)

  await clickShutterAt(page, firstTapMs + 120)
  await waitForShutter(page)
  await waitForAllSent(page)

  assert.equal(await getShotsUsed(), 1)
})

test('stops the back camera before it opens the front one', async t => {
  const { page } = await openScriptedCamera(t)

  await page.getByRole('button', { name: 'Switch camera' }).click()
  await waitForCameraRestart(page)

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
  await waitForCameraRestart(page)
  await page.getByRole('button', { name: 'Flash' }).click()

  const coversViewport = await getShutter(page).evaluate(async shutter => {
    shutter.click()
    await new Promise(resolve => setTimeout(resolve))
    const { width, height } = document.querySelector('.camera-screen-flash').getBoundingClientRect()
    return width === window.innerWidth && height === window.innerHeight
  })

  assert.equal(coversViewport, true)
  await waitForShotsLeft(page, 15)
})

test('releases the camera when the roll is finished', async t => {
  const { page } = await openScriptedCamera(t, { photoCount: 15 })

  await takeShot(page)

  await page.waitForFunction(() => window.scriptedCamera.tracks[0].readyState === 'ended')
})
