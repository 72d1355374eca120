import assert from 'node:assert/strict'
import { test } from 'node:test'

import { dragFingers } from './support/album-driver.js'
import {
  continueSteps, getScreen, openDashboard, pressButton, startWizard, waitForText
} from './support/app-driver.js'
import { createEnvironment } from './support/environment.js'

async function swipeFromEdge (app) {
  // Hovering waits until the screen has finished sliding in.
  await getScreen(app).hover()
  await dragFingers(app, [{ from: [4, 400], to: [330, 400] }])
}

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

test('with reduced motion a pushed screen does not slide', async t => {
  const { server, openApp } = await createEnvironment(t)
  const contextOptions = { reducedMotion: 'reduce' }
  const app = await openDashboard({ openApp, event: await server.createEvent(), contextOptions })

  await pressButton(app, 'Share')
  await waitForText(app, 'Invite guests')

  assert.equal(await getScreen(app).evaluate(screen => window.getComputedStyle(screen).transform), 'none')
})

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
