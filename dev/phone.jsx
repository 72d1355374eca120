// The entry of a debug build on a phone: the real services, and a store that charges nothing.
import { registerRootComponent } from 'expo'
import { DevSettings } from 'react-native'

import { App } from '#app/app.jsx'
import { createServices } from '#app/platform/services.js'
import { BILLING_OUTCOMES, createFakeBilling } from '#dev/fakes/billing.js'

const billing = createFakeBilling({ delayMs: 900 })
const services = { ...createServices(), billing }

for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Next purchase: ${outcome}`, () => billing.setOutcome(outcome))
}
DevSettings.addMenuItem('Approve pending purchases', () => billing.approvePendingPurchases())

registerRootComponent(() => <App services={services} />)
