import { expect, jest, test } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'

import { createApiClient } from '#app/api/client.js'
import { createPurchaseFlow } from '#app/api/purchase-flow.js'
import { createFakeBilling } from '#dev/fakes/billing.js'

import { network } from '../support/network.js'
import { setUpServer } from '../support/server.js'

const server = setUpServer()

const RECEIPT_REQUEST = /POST .*\/receipt/

/** A free event, and `purchase()`, which buys tier 25 for it or for the `eventId` given. */
async function setUpFlow () {
  const event = await server.createEvent()
  const billing = createFakeBilling()
  const flow = createPurchaseFlow({
    billing,
    client: createApiClient({ serverUrl: server.url, headers: await server.getHeaders(event.host) }),
    onEventUpgraded () {},
    onEventOutdated () {},
    onPurchaseFinished () {}
  })
  const purchase = options =>
    flow.purchaseTier({ eventId: event.id, fromTier: 5, tier: 25, canCharge: true, ...options })

  async function purchaseWithoutReceipt () {
    const restoreNetwork = network.intercept(RECEIPT_REQUEST, 'fail')
    await purchase()
    restoreNetwork()
  }

  return { event, billing, flow, purchase, purchaseWithoutReceipt }
}

test('finishes the transaction after the server commits', async () => {
  const { billing, purchase } = await setUpFlow()

  expect(await purchase()).toBe('succeeded')

  expect(await billing.getUnfinishedPurchases()).toEqual([])
})

test.each([
  ['no response', 'fail', 'unconfirmed'],
  ['503', { status: 503, body: { error: { code: 'store_not_configured' } } }, 'unconfirmed'],
  ['422', { status: 422, body: { error: { code: 'invalid_receipt' } } }, 'refused'],
  ['the 200 of a captive portal', { status: 200, body: '<html>Sign in to Wi-Fi</html>' }, 'unconfirmed']
])('keeps the transaction when the receipt gets %s', async (_, response, expectedOutcome) => {
  const { billing, purchase } = await setUpFlow()
  network.intercept(RECEIPT_REQUEST, response)

  expect(await purchase()).toBe(expectedOutcome)

  expect(await billing.getUnfinishedPurchases()).toHaveLength(1)
})

test('succeeds when the store cannot finish the transaction', async () => {
  const { billing, purchase } = await setUpFlow()
  jest.spyOn(billing, 'finishPurchase').mockRejectedValue(new Error('Service disconnected'))

  expect(await purchase()).toBe('succeeded')
})

test('applies an earlier charge instead of charging again', async () => {
  const { billing, purchase, purchaseWithoutReceipt } = await setUpFlow()
  await purchaseWithoutReceipt()

  expect(await purchase()).toBe('succeeded')

  expect(billing.getChargeCount()).toBe(1)
})

test('does not charge while an earlier charge is unconfirmed', async () => {
  const { billing, purchase } = await setUpFlow()
  network.intercept(RECEIPT_REQUEST, 'fail')
  await purchase()

  expect(await purchase({ tier: 75 })).toBe('unconfirmed')

  expect(billing.getChargeCount()).toBe(1)
})

test('does not charge again after a timeout in which the store charged', async () => {
  const { billing, purchase } = await setUpFlow()
  const charge = billing.purchase
  jest.spyOn(billing, 'purchase').mockImplementationOnce(tier => charge(tier).then(() => ({ status: 'timed_out' })))
  await purchase()

  expect(await purchase()).toBe('succeeded')

  expect(billing.getChargeCount()).toBe(1)
})

test('does not charge while the same product awaits approval', async () => {
  const { billing, purchase } = await setUpFlow()
  billing.setOutcome('pending')
  await purchase()
  billing.setOutcome('success')

  expect(await purchase()).toBe('pending')

  expect(billing.getChargeCount()).toBe(0)
})

test.each([25, 75])('does not charge for tier %i when another phone has raised the tier', async tier => {
  const { event, billing, purchase } = await setUpFlow()
  await server.setTier(event, 25)

  await purchase({ tier })

  expect(billing.getChargeCount()).toBe(0)
})

test('applies an earlier charge to its own event, and still charges for this one', async () => {
  const { event, purchase, purchaseWithoutReceipt } = await setUpFlow()
  const otherEvent = await server.createEvent({ host: event.host })
  await purchaseWithoutReceipt()

  await purchase({ eventId: otherEvent.id, tier: 75 })

  expect((await server.getEvent(event)).tier).toBe(25)
  expect((await server.getEvent(otherEvent)).tier).toBe(75)
})

test('recovery finishes the transaction of a deleted event', async () => {
  const { event, billing, flow, purchaseWithoutReceipt } = await setUpFlow()
  await purchaseWithoutReceipt()
  await server.request(event.host, 'DELETE', `/events/${event.id}`)

  await flow.recoverPurchases()

  expect(await billing.getUnfinishedPurchases()).toEqual([])
})

test('reports a failed purchase to the server', async () => {
  const { billing, purchase } = await setUpFlow()
  billing.setOutcome('failure')

  await purchase()

  await waitFor(() => expect(network.findRequests(/POST \/payments\/.*\/failure/)).toHaveLength(1))
})
