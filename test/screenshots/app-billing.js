import { openDashboard, pressButton } from '#test/e2e/support/app-driver.js'
import { setBillingOutcome } from '#test/e2e/support/billing-driver.js'
import { waitForHeading } from '#test/e2e/support/guest-driver.js'

import { abortRequest, ignoreRequest, LONG_EVENT_NAME, withSteps } from './support/app-scenarios.js'
import { withLargeText } from './support/large-text.js'

async function openUpgradePage ({ server, openApp }, { guestCount = 5, ...rules } = {}) {
  const event = await server.createEvent({ name: 'Picos weekend', shots_per_guest: 24, ...rules })
  for (let index = 0; index < guestCount; index++) await server.joinGuest(event)
  return openApp({ token: event.host.token, path: `/events/${event.id}/upgrade` })
}

async function openSizeChoice (environment, options) {
  const app = await openUpgradePage(environment, options)
  await app.getByRole('button', { name: /^Pay \$/ }).waitFor()
  return app
}

/** `prepare(app)` runs before Pay is pressed. */
function createPurchaseScenario ({ title, prepare, ...options }) {
  return async environment => {
    const app = await openSizeChoice(environment, options)
    await prepare?.(app)
    await app.getByRole('button', { name: /^Pay \$/ }).click()
    await waitForHeading(app, title)
    return app
  }
}

const createOutcomeScenario = (outcome, title) =>
  createPurchaseScenario({ title, prepare: app => setBillingOutcome(app, outcome) })

export const scenarios = {
  'upgrade-full': environment => openSizeChoice(environment),

  async 'upgrade-localised' (environment) {
    const app = await openSizeChoice(environment, { tier: 25, guestCount: 18 })
    await app.evaluate(() => {
      globalThis.previewServices.billing.getPrices = async () => ({
        guests_25_to_75: 'Rp 249.000',
        guests_25_to_150: 'Rp 499.000',
        guests_25_to_300: 'Rp 1.099.000'
      })
    })
    await pressButton(app, 'Back')
    await pressButton(app, 'Upgrade')
    await app.getByText('Rp 1.099.000').waitFor()
    return app
  },

  async 'upgrade-not-loaded' ({ server, openApp }) {
    const event = await server.createEvent()
    const app = await openDashboard({ openApp, event })
    await app.route('**/offers?*', abortRequest)
    await pressButton(app, 'Upgrade')
    await app.getByRole('button', { name: 'Try again' }).waitFor()
    return app
  },

  async 'upgrade-largest' (environment) {
    const app = await openUpgradePage(environment, { tier: 300, guestCount: 40 })
    await waitForHeading(app, 'This is our biggest size')
    return app
  },

  'purchase-paying': createPurchaseScenario({
    title: 'One moment',
    prepare: app => app.route('**/payments', ignoreRequest)
  }),
  'purchase-succeeded': createPurchaseScenario({ title: 'Room for 25 guests' }),
  'purchase-cancelled': createOutcomeScenario('cancel', 'Payment cancelled'),
  'purchase-pending': createOutcomeScenario('pending', 'Waiting for approval'),
  'purchase-failed': createOutcomeScenario('failure', 'Payment didn’t go through'),
  'purchase-timed-out': createOutcomeScenario('timeout', 'The store took too long'),
  'purchase-unavailable': createOutcomeScenario('unavailable', 'The store isn’t available'),
  'purchase-unconfirmed': createPurchaseScenario({
    title: 'Your payment is safe',
    name: LONG_EVENT_NAME,
    tier: 150,
    prepare: app => app.route('**/receipt', abortRequest)
  }),
  'purchase-refused': createPurchaseScenario({
    title: 'Payment not confirmed',
    prepare: app => app.route('**/receipt', route => route.continue({
      postData: JSON.stringify({ store: 'app_store', receipt: 'altered' })
    }))
  })
}

scenarios['large-text-order'] = withLargeText(withSteps(
  scenarios['purchase-unconfirmed'],
  app => app.getByText('Total').scrollIntoViewIfNeeded()
))

for (const name of ['upgrade-full', 'upgrade-localised', 'upgrade-not-loaded', 'purchase-unconfirmed']) {
  scenarios[`large-text-${name}`] = withLargeText(scenarios[name])
}
