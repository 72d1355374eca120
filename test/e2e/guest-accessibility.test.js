// Checks every state that has a screenshot scenario.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import axe from 'axe-core'

import { scenarios as albumScenarios } from '../screenshots/guest-page-album.js'
import { scenarios as cameraScenarios } from '../screenshots/guest-page-camera.js'
import { scenarios as joinScenarios } from '../screenshots/guest-page-join.js'
import { scenarios as siteScenarios } from '../screenshots/guest-page-site.js'
import { createEnvironment } from './support/environment.js'
import { getShutter, takeShot } from './support/guest-driver.js'
import { openLiveEvent } from './support/guest-scenes.js'

const SCENARIOS = { ...joinScenarios, ...cameraScenarios, ...albumScenarios, ...siteScenarios }

const CAMERA_VIEWPORTS = [
  { width: 320, height: 454 },
  { width: 390, height: 660 },
  { width: 568, height: 270 },
  { width: 750, height: 340 }
]

// Contrast is measured at rest, not halfway through a fade.
function finishAnimations () {
  for (const animation of document.getAnimations()) {
    if (animation.effect.getComputedTiming().endTime < Infinity) animation.finish()
  }
}

async function listAxeViolations (page) {
  await page.evaluate(axe.source)
  await page.evaluate(finishAnimations)
  const { violations } = await page.evaluate(() => window.axe.run())
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}

async function getHorizontalOverflow (page) {
  return page.evaluate(async () => {
    await new Promise(resolve => window.requestAnimationFrame(resolve))
    const scrollers = [document.documentElement, ...document.querySelectorAll('main, dialog')]
    return Math.max(...scrollers.map(element => element.scrollWidth - element.clientWidth))
  })
}

for (const [name, openScenario] of Object.entries(SCENARIOS)) {
  test(name, async t => {
    const page = await openScenario(await createEnvironment(t))

    await t.test('has no axe-core violation', async () => {
      assert.deepEqual(await listAxeViolations(page), [])
    })

    await t.test('fits 320 px at 200% text size', async () => {
      await page.addStyleTag({ content: 'html { font-size: 200% }' })
      await page.setViewportSize({ width: 320, height: 568 })

      assert.equal(await getHorizontalOverflow(page), 0)
    })
  })
}

test('fades the counter and the new frame instead of moving them under reduced motion', async t => {
  const { page } = await openLiveEvent(await createEnvironment(t), { contextOptions: { reducedMotion: 'reduce' } })

  await takeShot(page)

  const animationNames = await page.locator('.shot-counter-digit[data-previous], .roll-button-frame')
    .evaluateAll(elements => elements.map(element => window.getComputedStyle(element).animationName))
  assert.deepEqual(animationNames, ['fade-in', 'fade-in'])
})

describe('the camera', () => {
  for (const viewport of CAMERA_VIEWPORTS) {
    test(`shows the whole 3:4 frame and every control in ${viewport.width} × ${viewport.height}`, async t => {
      const page = await cameraScenarios.camera(await createEnvironment(t))

      await page.setViewportSize(viewport)

      const viewfinder = page.getByRole('img', { name: 'Viewfinder' })
      const { width, height } = await viewfinder.boundingBox()
      assert.equal((width / height).toFixed(2), '0.75')
      for (const locator of [viewfinder, getShutter(page), ...await page.locator('button, input').all()]) {
        const box = await locator.boundingBox()
        const isInside = box.x >= 0 && box.x + box.width <= viewport.width &&
          box.y >= 0 && box.y + box.height <= viewport.height
        assert.ok(isInside, `${locator} is at ${JSON.stringify(box)}`)
      }
    })
  }
})
