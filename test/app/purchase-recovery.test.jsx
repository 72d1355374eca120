import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { startPurchase } from './support/purchases.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

const RECEIPT_REQUEST = /POST .*\/receipt/

/** The store charges, and the receipt does not reach the server until `restoreNetwork` is called. */
async function startUnconfirmedPurchase (event) {
  const restoreNetwork = network.intercept(RECEIPT_REQUEST, 'fail')
  const app = await startPurchase({ event })
  await screen.findByText('Your payment is safe')
  // The second request is the recovery that follows each purchase.
  await waitFor(() => expect(network.findRequests(RECEIPT_REQUEST).length).toBeGreaterThan(1))
  return { ...app, restoreNetwork }
}

test('the next launch completes a purchase whose receipt did not arrive', async () => {
  const event = await server.createEvent({ name: 'Picos weekend' })
  const { restart, restoreNetwork } = await startUnconfirmedPurchase(event)
  await screen.unmountAsync()
  restoreNetwork()

  await restart({ path: '/events' })

  await screen.findByText('Picos weekend now has room for 25 guests')
  expect((await server.getEvent(event)).tier).toBe(25)
})

test('returning to the foreground completes the purchase', async () => {
  const { restoreNetwork } = await startUnconfirmedPurchase(await server.createEvent())
  await phone.setAppState('background')
  restoreNetwork()

  await phone.setAppState('active')

  expect(await screen.findByText('Room for 25 guests')).toBeOnTheScreen()
})

test('Check again completes the purchase without a second charge', async () => {
  const { user, billing, restoreNetwork } = await startUnconfirmedPurchase(await server.createEvent())
  restoreNetwork()

  await pressButton(user, 'Check again')

  await screen.findByText('Room for 25 guests')
  expect(billing.getChargeCount()).toBe(1)
})

test('an approval completes a pending purchase', async () => {
  const { billing } = await startPurchase({ event: await server.createEvent(), outcome: 'pending' })
  await screen.findByText('Waiting for approval')

  billing.approvePendingPurchases()

  expect(await screen.findByText('Room for 25 guests')).toBeOnTheScreen()
})
