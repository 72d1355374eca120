import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS, SECOND_MS } from '#shared/time-format.js'

import { waitUntil } from '../../server/test/support/wait-until.js'
import { dragFingers } from './support/album-driver.js'
import { openDashboard, openRuleSection, pressButton, waitForText } from './support/app-driver.js'
import { createEnvironment } from './support/environment.js'

const CLOCK_STEP_MS = 50

async function openWithReducedMotion (testContext) {
  const { server, openApp } = await createEnvironment(testContext)
  const contextOptions = { reducedMotion: 'reduce' }
  return openDashboard({ openApp, event: await server.createEvent(), contextOptions })
}

/** Resolves to the opacity of the element that holds the sheet and its backdrop, 0 without one. */
function getSheetOpacity (app) {
  return app.evaluate(() => {
    let layer = document.querySelector('[role=dialog]')
    while (layer && !layer.querySelector('[aria-label=Dismiss]')) layer = layer.parentElement
    return layer ? Number(window.getComputedStyle(layer).opacity) : 0
  })
}

/** Steps the paused clock until the sheet is partly transparent. */
async function assertSheetFades (app) {
  const opacities = []
  for (let elapsedMs = 0; elapsedMs < SECOND_MS; elapsedMs += CLOCK_STEP_MS) {
    await app.clock.runFor(CLOCK_STEP_MS)
    const opacity = await getSheetOpacity(app)
    if (opacity > 0 && opacity < 1) return
    opacities.push(opacity)
  }
  assert.fail(`expected an opacity between 0 and 1, got ${opacities}`)
}

// Reloads, because the page keeps references to the timer functions that it loaded with.
async function pauseClock (app) {
  await app.clock.install()
  await app.reload()
  await app.getByRole('button', { name: 'End now' }).waitFor()
  await app.clock.pauseAt(Date.now() + MINUTE_MS)
}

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

  // The locator waits for the backdrop, which takes no touch until the sheet starts to rise.
  await app.getByLabel('Dismiss').tap({ position: { x: 195, y: 200 } })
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
  await waitUntil(async () => (await app.getByRole('dialog', { name: 'Looks' }).boundingBox()).y < 40)

  await dragFingers(app, [{ from: [160, 400], to: [160, 80] }])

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

test('with reduced motion a sheet opens and confirms', async t => {
  const app = await openWithReducedMotion(t)

  await pressButton(app, 'End now')
  await pressButton(app, 'End the event')

  await waitForText(app, 'Album ready')
})

test('with reduced motion a sheet fades in', async t => {
  const app = await openWithReducedMotion(t)
  await pauseClock(app)

  await pressButton(app, 'End now')

  await assertSheetFades(app)
})

test('with reduced motion a sheet fades out after a press on its backdrop', async t => {
  const app = await openWithReducedMotion(t)
  await pauseClock(app)
  await pressButton(app, 'End now')
  while (await getSheetOpacity(app) < 1) await app.clock.runFor(CLOCK_STEP_MS)

  await app.touchscreen.tap(195, 200)

  await assertSheetFades(app)
})
