// Operates the app preview's purchase screens and its fake store.

import { continueSteps } from './app-driver.js'

/** @param {string} outcome One of the fake store's `BILLING_OUTCOMES`. */
export async function setBillingOutcome (app, outcome) {
  await app.waitForFunction(() => globalThis.previewServices)
  await app.evaluate(outcome => globalThis.previewServices.billing.setOutcome(outcome), outcome)
}

/** Answers the wizard's first four questions, which leads to the size step. */
export async function advanceToSizeStep (app) {
  await app.getByLabel('Event name').fill('Picos weekend')
  await continueSteps(app, 4)
  await app.getByRole('radio', { name: /Up to 25 guests.*\$4\.99/ }).waitFor()
}
