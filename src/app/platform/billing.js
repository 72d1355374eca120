// The BillingPort on StoreKit 2 and Google Play Billing (modules/store-billing).

import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

/**
 * @typedef {object} Tier The offer that one pending Payment buys.
 * @property {number} guestCap
 * @property {string} productId
 * @property {string} paymentId Travels inside the purchase and binds the receipt to the Payment.
 * @property {string} accountId The host's hash, which Google Play requires beside `paymentId`.
 *
 * @typedef {object} Purchase A store transaction that has not been finished.
 * @property {'purchased' | 'pending'} status
 * @property {string} transactionId
 * @property {string} productId
 * @property {string} paymentId
 * @property {string} receipt
 *
 * @typedef {'purchased' | 'pending' | 'cancelled' | 'failed' | 'timed_out' | 'unavailable'} Status
 */

export function createBilling () {
  const storeBilling = requireNativeModule('StoreBilling')

  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'play_store',

    /** @returns {Promise<Record<string, string>>} Localised prices of the products on sale, by id. */
    getPrices: productIds => storeBilling.getPrices(productIds),

    /**
     * @param {Tier} tier
     * @returns {Promise<Purchase | { status: Status }>} The purchase, with its receipt, once charged.
     */
    purchase: ({ productId, paymentId, accountId }) =>
      storeBilling.purchase({ productId, paymentId, accountId }),

    /** @returns {Promise<Purchase[]>} */
    getUnfinishedPurchases: () => storeBilling.getUnfinishedPurchases(),

    /** Call only after the server has committed the receipt: the store then forgets it. */
    finishPurchase: transactionId => storeBilling.finishPurchase(transactionId),

    /** Calls `listener` when a purchase completes outside `purchase`, such as after approval. */
    subscribe (listener) {
      const subscription = storeBilling.addListener('onPurchasesChange', listener)
      return () => subscription.remove()
    }
  }
}
