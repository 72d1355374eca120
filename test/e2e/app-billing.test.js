import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getScreen, openDashboard, pressButton, selectOption } from './support/app-driver.js'
import { advanceToSizeStep, setBillingOutcome } from './support/billing-driver.js'
import { createEnvironment } from './support/environment.js'
import { joinAsGuest, waitForHeading } from './support/guest-driver.js'

/** Opens the dashboard of `event`, and pays for tier 25 with the given store outcome. */
async function buyTier25 ({ openApp, event, outcome }) {
  const app = await openDashboard({ openApp, event })
  await setBillingOutcome(app, outcome)
  await pressButton(app, 'Upgrade')
  await pressButton(app, 'Pay $4.99')
  return app
}

async function waitForDashboardTier (app, tier) {
  await app.getByRole('button', { name: 'Upgrade', exact: true }).waitFor()
  await getScreen(app).getByText(`0/${tier}`, { exact: true }).waitFor()
}

test('acceptance check 10: a successful payment raises a draft to tier 25', async t => {
  const { server, openApp } = await createEnvironment(t)
  const event = await server.createEvent({ state: 'draft' })

  const app = await buyTier25({ openApp, event, outcome: 'success' })
  await waitForHeading(app, 'Room for 25 guests')
  await pressButton(app, 'Done')

  await waitForDashboardTier(app, 25)
  assert.equal((await server.getEvent(event)).tier, 25)
})

for (const { outcome, title, dismissLabel } of [
  { outcome: 'failure', title: 'Payment didn’t go through', dismissLabel: 'Keep 5 guests' },
  { outcome: 'timeout', title: 'The store took too long', dismissLabel: 'Not now' }
]) {
  test(`acceptance check 10: a payment ${outcome} leaves tier 5`, async t => {
    const { server, openApp } = await createEnvironment(t)
    const event = await server.createEvent({ state: 'draft' })

    const app = await buyTier25({ openApp, event, outcome })
    await waitForHeading(app, title)
    await pressButton(app, dismissLabel)

    await waitForDashboardTier(app, 5)
    assert.equal((await server.getEvent(event)).tier, 5)
  })
}

test('the wizard creates an event at the paid tier', async t => {
  const { server, openApp } = await createEnvironment(t)
  const host = await server.createHost()
  const app = await openApp({ token: host.token, path: '/events/new' })
  await advanceToSizeStep(app)

  await selectOption(app, /Up to 75 guests/)
  await pressButton(app, 'Continue')
  await pressButton(app, 'Pay $19.99')
  await pressButton(app, 'Done')

  await waitForDashboardTier(app, 75)
})

test('the guest who saw "This event is full" joins after an upgrade', async t => {
  const { server, openApp, openGuestPage } = await createEnvironment(t)
  const event = await server.createEvent()
  for (let index = 0; index < 5; index++) await server.joinGuest(event)
  const page = await openGuestPage({ url: event.join_url })
  await waitForHeading(page, 'This event is full')

  await buyTier25({ openApp, event, outcome: 'success' })
  await joinAsGuest(page)

  assert.equal((await server.getEvent(event)).guest_count, 6)
})
