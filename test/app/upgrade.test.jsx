import { describe, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createFakeBilling } from '#dev/fakes/billing.js'

import { findButton, findHeading, pressButton, selectOption } from './support/controls.js'
import { network } from './support/network.js'
import { openUpgradePage, startPurchase } from './support/purchases.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

const getTier = async event => (await server.getEvent(event)).tier

describe('sizes', () => {
  test('lists only the larger tiers, each at the price difference', async () => {
    await openUpgradePage({ event: await server.createEvent({ tier: 75 }) })

    await screen.findByText('$15.00')

    const rows = screen.getAllByRole('radio')
    expect(rows).toHaveLength(2)
    expect(rows[0]).toHaveTextContent(/Up to 150 guests.*\$15\.00/)
    expect(rows[1]).toHaveTextContent(/Up to 300 guests.*\$40\.00/)
  })

  test('shows the localised price of the store', async () => {
    const billing = createFakeBilling({ prices: { guests_5_to_25: '5,99 €' } })

    await openUpgradePage({ event: await server.createEvent(), billing })

    expect(await findButton('Pay 5,99 €')).toBeEnabled()
  })

  test('says that prices are in US dollars when the store does not answer', async () => {
    const billing = createFakeBilling()
    billing.setOutcome('unavailable')

    await openUpgradePage({ event: await server.createEvent(), billing })

    expect(await screen.findByText(/these prices are in US dollars/)).toBeOnTheScreen()
  })

  test('loads the tiers on retry after a failure', async () => {
    const restore = network.intercept(/GET \/offers/, { status: 429 })
    const { user } = await openUpgradePage({ event: await server.createEvent() })
    await screen.findByText('The bigger sizes didn’t load.')
    restore()

    await pressButton(user, 'Try again')

    expect(await screen.findByText('Up to 25 guests')).toBeOnTheScreen()
  })

  test('offers nothing at tier 300', async () => {
    await openUpgradePage({ event: await server.createEvent({ tier: 300 }) })

    await screen.findByText('This is our biggest size')

    expect(screen.queryByRole('radio')).toBeNull()
  })

  test('offers nothing once the event is deleted', async () => {
    const event = await server.createEvent()
    await openUpgradePage({ event })
    await findButton('Pay $4.99')

    await server.request(event.host, 'DELETE', `/events/${event.id}`)

    expect(await findHeading('This event is gone')).toBeOnTheScreen()
  })

  test('warns that an ended event takes no new guests', async () => {
    const event = await server.createEvent()
    await server.endEvent(event)

    await openUpgradePage({ event })

    expect(await screen.findByText(/new guests can’t join/)).toBeOnTheScreen()
  })
})

describe('purchase', () => {
  test('raises the event to the selected tier', async () => {
    const event = await server.createEvent({ tier: 25 })
    const { user } = await openUpgradePage({ event })
    await selectOption(user, /Up to 150 guests/)

    await pressButton(user, 'Pay $30.00')

    await screen.findByText('Room for 150 guests')
    expect(await getTier(event)).toBe(150)
  })

  test('disables the button while the store sheet is open', async () => {
    const billing = { ...createFakeBilling(), purchase: () => new Promise(() => {}) }

    await startPurchase({ event: await server.createEvent(), billing })

    expect(await findButton('Paying')).toBeDisabled()
  })

  test.each([
    ['cancel', 'Payment cancelled'],
    ['pending', 'Waiting for approval'],
    ['failure', 'Payment didn’t go through'],
    ['timeout', 'The store took too long'],
    ['unavailable', 'The store isn’t available']
  ])('keeps tier 5 when the outcome is %s', async (outcome, title) => {
    const event = await server.createEvent()

    await startPurchase({ event, outcome })

    await screen.findByText(title)
    expect(await getTier(event)).toBe(5)
  })

  test('succeeds on retry after a failure', async () => {
    const { user, billing } = await startPurchase({ event: await server.createEvent(), outcome: 'failure' })
    await screen.findByText('Payment didn’t go through')
    billing.setOutcome('success')

    await pressButton(user, 'Try again')

    expect(await screen.findByText('Room for 25 guests')).toBeOnTheScreen()
  })

  test('does not open the store when the server cannot create the payment', async () => {
    network.intercept(/POST .*\/payments$/, 'fail')

    const { billing } = await startPurchase({ event: await server.createEvent() })

    await screen.findByText('Payment didn’t go through')
    expect(billing.getChargeCount()).toBe(0)
  })

  test('links to support when the server refuses the receipt', async () => {
    network.intercept(/POST .*\/receipt/, { status: 422, body: { error: { code: 'invalid_receipt' } } })
    const { user } = await startPurchase({ event: await server.createEvent() })

    await pressButton(user, 'Contact support')

    expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/support`)
  })
})
