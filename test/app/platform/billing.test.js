import { beforeEach, expect, jest, test } from '@jest/globals'
import { Platform } from 'react-native'

import { createBilling } from '#app/platform/billing.js'

const mockStoreBilling = { purchase: jest.fn(), addListener: jest.fn() }
jest.mock('expo', () => ({ requireNativeModule: name => ({ StoreBilling: mockStoreBilling })[name] }))

beforeEach(() => jest.clearAllMocks())

test.each([['ios', 'app_store'], ['android', 'play_store']])('names the store on %s %s', (os, store) => {
  Platform.OS = os

  expect(createBilling().store).toBe(store)
})

test('passes the product, payment and account ids to the store', async () => {
  const ids = { productId: 'guests_5_to_25', paymentId: 'payment-1', accountId: 'account-1' }

  await createBilling().purchase({ guestCap: 25, ...ids })

  expect(mockStoreBilling.purchase).toHaveBeenCalledWith(ids)
})

test('returns the status and receipt of the store', async () => {
  mockStoreBilling.purchase.mockResolvedValue({ status: 'purchased', receipt: 'signed-receipt' })

  const result = await createBilling().purchase({ guestCap: 25 })

  expect(result).toEqual({ status: 'purchased', receipt: 'signed-receipt' })
})

test('removes the native listener on unsubscribe', () => {
  const subscription = { remove: jest.fn() }
  mockStoreBilling.addListener.mockReturnValue(subscription)
  const unsubscribe = createBilling().subscribe(() => {})

  unsubscribe()

  expect(subscription.remove).toHaveBeenCalledTimes(1)
})
