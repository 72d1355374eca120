// Checks StoreKit 2 transactions and App Store Server Notifications, version 2.

import { APPLE_ROOT_FINGERPRINT, verifyAppStoreSignature } from '#src/payments/app-store-signature.js'
import { assertReceiptField, createInvalidReceiptError } from '#src/payments/errors.js'

const REFUND_NOTIFICATION_TYPES = ['REFUND', 'REFUND_REVERSED']

// Apple states a price in thousandths of the currency's main unit.
function getChargedPrice ({ price, currency }) {
  if (price === undefined) return undefined
  const { maximumFractionDigits } =
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
  return { amountMinor: Math.round(price * 10 ** maximumFractionDigits / 1000), currency }
}

export function createAppStoreVerifier ({
  bundleId,
  sandboxHostEmails,
  rootFingerprint = APPLE_ROOT_FINGERPRINT
}) {
  async function verifyTransaction (jws) {
    const transaction = await verifyAppStoreSignature({ jws, rootFingerprint })
    assertReceiptField({ name: 'bundleId', actual: transaction.bundleId, expected: bundleId })
    return transaction
  }

  function isEnvironmentAccepted (environment, host) {
    if (environment === 'Sandbox') return sandboxHostEmails.includes(host.email)
    return environment === 'Production'
  }

  return {
    async verifyReceipt ({ receipt, payment, host }) {
      const transaction = await verifyTransaction(receipt)
      const { productId, environment, revocationDate } = transaction
      const appAccountToken = transaction.appAccountToken?.toLowerCase()
      assertReceiptField({ name: 'productId', actual: productId, expected: payment.product_id })
      assertReceiptField({ name: 'appAccountToken', actual: appAccountToken, expected: payment.id })
      if (revocationDate !== undefined) {
        throw createInvalidReceiptError(`the transaction has revocationDate ${revocationDate}`)
      }
      if (!isEnvironmentAccepted(environment, host)) {
        throw createInvalidReceiptError(`environment ${environment} is not accepted for this host`)
      }
      return { providerRef: transaction.transactionId, price: getChargedPrice(transaction) }
    },

    /** Returns the refund or reversal that a notification reports; undefined for other types. */
    async verifyNotification (signedPayload) {
      const { notificationType, data, signedDate } =
        await verifyAppStoreSignature({ jws: signedPayload, rootFingerprint })
      if (!REFUND_NOTIFICATION_TYPES.includes(notificationType)) return undefined

      const transaction = await verifyTransaction(data.signedTransactionInfo)
      return {
        providerRef: transaction.transactionId,
        isRefunded: notificationType === 'REFUND',
        signedAt: new Date(signedDate)
      }
    }
  }
}
