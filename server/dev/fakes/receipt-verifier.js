// Accepts the receipt that the app's fake billing returns: `dev-receipt:<payment id>`.

import { assertReceiptField, createStoreNotConfiguredError } from '#src/payments/errors.js'

export function createFakeReceiptVerifier () {
  return {
    async verifyReceipt ({ receipt, payment }) {
      assertReceiptField({ name: 'receipt', actual: receipt, expected: `dev-receipt:${payment.id}` })
      return { providerRef: receipt }
    },

    async verifyAppStoreNotification () {
      throw createStoreNotConfiguredError('app_store')
    }
  }
}
