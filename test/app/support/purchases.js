import { createFakeBilling } from '#dev/fakes/billing.js'

import { pressButton } from './controls.js'
import { renderApp } from './render-app.jsx'

export async function openUpgradePage ({ event, billing = createFakeBilling() }) {
  const path = `/events/${event.id}/upgrade`
  const app = await renderApp({ host: event.host, path, services: { billing } })
  return { ...app, billing }
}

/** Presses Pay for the upgrade of `event` from 5 to 25 guests. */
export async function startPurchase ({ event, outcome = 'success', billing = createFakeBilling() }) {
  billing.setOutcome(outcome)
  const app = await openUpgradePage({ event, billing })
  await pressButton(app.user, 'Pay $4.99')
  return app
}
