import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createDevice } from '#test/support/fixtures.js'
import { createPayment, submitReceipt } from '#test/support/payments.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer()

function submitDevReceipt (event, payment) {
  return submitReceipt(server, { host: event.host, payment, receipt: `dev-receipt:${payment.id}` })
}

function recordFailure (event, payment) {
  return server.request(event.host, 'POST', `/payments/${payment.id}/failure`)
}

async function listOffers (host, fromTier) {
  return (await server.request(host, 'GET', '/offers', { query: { from_tier: fromTier } })).body.offers
}

async function listInboxItems (host) {
  return (await server.request(host, 'GET', '/inbox')).body.items
}

test('offers ten products, each at the difference of the list prices', async () => {
  const host = await server.createHost()

  const offers = await Promise.all([5, 25, 75, 150, 300].map(tier => listOffers(host, tier)))

  assert.deepEqual(Object.fromEntries(offers.flat().map(offer => [offer.product_id, offer.amount_minor])), {
    guests_5_to_25: 499,
    guests_5_to_75: 1999,
    guests_5_to_150: 3499,
    guests_5_to_300: 5999,
    guests_25_to_75: 1500,
    guests_25_to_150: 3000,
    guests_25_to_300: 5500,
    guests_75_to_150: 1500,
    guests_75_to_300: 4000,
    guests_150_to_300: 2500
  })
})

test('offers the upgrades from the free tier by default', async () => {
  const offers = await listOffers(await server.createHost())
  assert.deepEqual(offers.map(offer => offer.tier), [25, 75, 150, 300])
})

test('creates a pending payment from the current tier', async () => {
  const event = await server.createEvent({ tier: 25 })
  const payment = await createPayment(server, event, 150)
  assert.deepEqual(
    [payment.status, payment.product_id, payment.amount_minor, payment.currency],
    ['pending', 'guests_25_to_150', 3000, 'USD']
  )
})

for (const tier of [25, 75]) {
  test(`returns 409 for a payment from tier 75 to tier ${tier}`, async () => {
    const event = await server.createEvent({ tier: 75 })
    const response = await server.request(event.host, 'POST', `/events/${event.id}/payments`, { body: { tier } })
    assert.equal(response.status, 409)
  })
}

test('acceptance check 10: a successful payment sets the tier to 25', async () => {
  const event = await server.createEvent({ state: 'draft' })
  const { body } = await submitDevReceipt(event, await createPayment(server, event, 25))
  assert.deepEqual([body.payment.status, body.event.tier], ['paid', 25])
})

test('acceptance check 10: a failed payment leaves the tier at 5', async () => {
  const event = await server.createEvent({ state: 'draft' })
  const { body } = await recordFailure(event, await createPayment(server, event, 25))
  assert.deepEqual([body.status, (await server.getEvent(event)).tier], ['failed', 5])
})

test('applies a valid receipt to a payment that was marked failed', async () => {
  const event = await server.createEvent()
  const payment = await createPayment(server, event, 25)
  await recordFailure(event, payment)
  assert.equal((await submitDevReceipt(event, payment)).body.event.tier, 25)
})

test('keeps a paid payment paid when a failure arrives late', async () => {
  const event = await server.createEvent()
  const payment = await createPayment(server, event, 25)
  await submitDevReceipt(event, payment)
  assert.equal((await recordFailure(event, payment)).body.status, 'paid')
})

test('applies one receipt once when it is submitted ten times at once', async () => {
  const event = await server.createEvent()
  const payment = await createPayment(server, event, 25)

  const responses = await Promise.all(Array.from({ length: 10 }, () => submitDevReceipt(event, payment)))

  assert.deepEqual(responses.map(({ body }) => body.event.tier), Array(10).fill(25))
  assert.deepEqual((await listInboxItems(event.host)).map(item => [item.kind, item.tier]), [['payment', 25]])
})

test('keeps the higher tier when the smaller of two overlapping upgrades completes last', async () => {
  const event = await server.createEvent()
  const smallPayment = await createPayment(server, event, 25)
  await submitDevReceipt(event, await createPayment(server, event, 150))

  const { body } = await submitDevReceipt(event, smallPayment)

  assert.deepEqual([body.payment.status, body.event.tier], ['paid', 150])
})

test('ends at the highest tier when four upgrades complete at once', async () => {
  const event = await server.createEvent()
  const payments = await Promise.all([300, 150, 75, 25].map(tier => createPayment(server, event, tier)))

  await Promise.all(payments.map(payment => submitDevReceipt(event, payment)))

  assert.equal((await server.getEvent(event)).tier, 300)
})

test('stores neither the payment nor the tier when the transaction fails', async t => {
  const event = await server.createEvent()
  const payment = await createPayment(server, event, 25)
  await server.database.query('ALTER TABLE inbox_items ADD CONSTRAINT refuse_all CHECK (false) NOT VALID')
  t.after(() => server.database.query('ALTER TABLE inbox_items DROP CONSTRAINT refuse_all'))

  await submitDevReceipt(event, payment)

  const { rows } = await server.database.query('SELECT status FROM payments WHERE id = $1', [payment.id])
  assert.deepEqual([rows[0].status, (await server.getEvent(event)).tier], ['pending', 5])
})

test('tells a device waiting at a full event of the upgrade, and admits it', async t => {
  const event = await server.createEvent()
  await Promise.all(Array.from({ length: 5 }, () => server.joinGuest(event)))
  const device = createDevice()
  const stream = await server.openStream(device, `/invitations/${event.join_code}/stream`)
  t.after(stream.close)

  await submitDevReceipt(event, await createPayment(server, event, 25))

  await stream.waitForMessage(({ data }) => data.resources?.includes('event'))
  assert.equal((await server.joinGuest(event, device)).shots_used, 0)
})

test('returns 404 for a receipt to another host\'s payment', async () => {
  const event = await server.createEvent()
  const payment = await createPayment(server, event, 25)
  assert.equal((await submitDevReceipt({ host: await server.createHost() }, payment)).status, 404)
})

test('accepts the receipt of a deleted event, so that its transaction can be finished', async () => {
  const event = await server.createEvent()
  const payment = await createPayment(server, event, 25)
  await server.request(event.host, 'DELETE', `/events/${event.id}`)

  const { status, body } = await submitDevReceipt(event, payment)

  assert.deepEqual([status, body.payment.status, body.event], [200, 'paid', null])
})

test('keeps a deleted account\'s payment without its host and event', async () => {
  const event = await server.createEvent()
  const payment = await createPayment(server, event, 25)
  await server.request(event.host, 'DELETE', '/me')

  const { body } = await submitDevReceipt({ host: await server.createHost() }, payment)

  assert.deepEqual([body.payment.status, body.payment.host_id, body.payment.event_id], ['paid', null, null])
})
