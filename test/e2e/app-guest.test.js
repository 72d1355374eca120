import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'

import { LOOK_IDS } from '#shared/looks/catalog.js'
import { JPEG_QUALITY } from '#shared/looks/geometry.js'

import { openLookRenderer } from '../../cli/look-rendering.js'
import { pressButton } from './support/app-driver.js'
import { openEventInApp, takeShotInApp } from './support/app-guest-driver.js'
import { createEnvironment } from './support/environment.js'
import { submitJoinForm } from './support/guest-driver.js'

async function getMeanDifference (firstImage, secondImage) {
  const [first, second] = await Promise.all(
    [firstImage, secondImage].map(image => sharp(image).removeAlpha().raw().toBuffer()))
  assert.equal(first.length, second.length)
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
}

// Encoding both renderings as JPEG gives them the same loss.
function encodeJpeg (image) {
  return sharp(image).jpeg({ quality: JPEG_QUALITY * 100 }).toBuffer()
}

test('a guest joins in the app, shoots offline, and saves a photo after the reveal', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent()
  const page = await openEventInApp({ openApp, event })

  await submitJoinForm(page, 'Zoë')
  await takeShotInApp(page, { expectedShotsLeft: 15 })
  await page.context().setOffline(true)
  await takeShotInApp(page, { expectedShotsLeft: 14 })
  await page.context().setOffline(false)
  await page.getByText('All sent').waitFor()
  await server.revealEvent(event)
  await page.getByRole('tab', { name: 'Everyone 2' }).waitFor()
  await page.getByRole('button', { name: /Zoë/ }).first().click()
  await pressButton(page, 'Save to Photos')
  await page.getByRole('button', { name: 'Saved' }).waitFor()

  assert.equal((await server.getEvent(event)).photo_count, 2)
  assert.equal(await page.evaluate(() => globalThis.previewServices.photoLibrary.savedUris.length), 1)
})

test('the Skia renderer of the app agrees with the WebGL renderer of the page', async t => {
  const { openApp } = await createEnvironment(t)
  const app = await openApp({ path: '/join' })
  await app.getByLabel('Code or link').waitFor()
  const renderInPage = await openLookRenderer(app.context().browser())
  const image = await sharp('server/dev/photos/night-lights.jpg').jpeg({ quality: 95 }).toBuffer()

  for (const look of LOOK_IDS) {
    await t.test(look, async t => {
      const settings = { look, maxEdge: 2048, seed: 0.5 }

      const pagePhoto = await encodeJpeg(await renderInPage({ image, ...settings }))
      const { base64 } = await app.evaluate(
        options => globalThis.previewServices.camera.renderPhoto(options),
        { frame: { base64: image.toString('base64') }, ...settings }
      )

      const meanDifference = await getMeanDifference(Buffer.from(base64, 'base64'), pagePhoto)
      t.diagnostic(`mean difference: ${meanDifference.toFixed(3)} of 255`)
      assert.ok(meanDifference < 1, `expected a mean difference below 1 of 255, got ${meanDifference}`)
    })
  }
})
