// Checks a Google Play purchase against the app's licence key, offline.

import { verify } from 'node:crypto'

import { assertReceiptField, createInvalidReceiptError } from '#src/payments/errors.js'

// The value in the signed JSON. Play's client library reports other numbers.
const PURCHASE_STATE_PURCHASED = 0

function verifyPurchaseSignature ({ receipt, publicKey }) {
  try {
    const { original_json: originalJson, signature } = JSON.parse(receipt)
    if (!verify('sha1', Buffer.from(originalJson), publicKey, Buffer.from(signature, 'base64'))) {
      throw new Error('signature does not match original_json')
    }
    return JSON.parse(originalJson)
  } catch (error) {
    throw createInvalidReceiptError(`purchase verification failed: ${error.message}`)
  }
}

export function createPlayStoreVerifier ({ packageName, publicKey }) {
  return {
    async verifyReceipt ({ receipt, payment }) {
      const purchase = verifyPurchaseSignature({ receipt, publicKey })
      const expectedFields = {
        packageName,
        productId: payment.product_id,
        obfuscatedProfileId: payment.id,
        purchaseState: PURCHASE_STATE_PURCHASED
      }
      for (const [name, expected] of Object.entries(expectedFields)) {
        assertReceiptField({ name, actual: purchase[name], expected })
      }
      return { providerRef: purchase.purchaseToken }
    }
  }
}
