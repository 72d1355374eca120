// A store that charges nothing. Only the dev server accepts its receipts.

const STATUS_BY_OUTCOME = {
  success: 'purchased',
  cancel: 'cancelled',
  pending: 'pending',
  failure: 'failed',
  timeout: 'timed_out',
  unavailable: 'unavailable'
}

export const BILLING_OUTCOMES = Object.keys(STATUS_BY_OUTCOME)

/**
 * @param {object} [options]
 * @param {number} [options.delayMs] How long the store's payment sheet stays open.
 * @param {Record<string, string>} [options.prices] Localised prices by product id. The app shows
 *   the list price for the other products.
 */
export function createFakeBilling ({ delayMs = 0, prices = {} } = {}) {
  const listeners = new Set()
  const unfinishedPurchases = new Map()
  let outcome = 'success'
  let chargeCount = 0

  function savePurchase ({ status, productId, paymentId }) {
    const transactionId = `dev-transaction:${paymentId}`
    const purchase = { status, transactionId, productId, paymentId, receipt: `dev-receipt:${paymentId}` }
    unfinishedPurchases.set(transactionId, purchase)
    if (status === 'purchased') chargeCount += 1
    return purchase
  }

  return {
    store: 'app_store',

    async getPrices () {
      if (outcome === 'unavailable') throw new Error('The store is unavailable')
      return prices
    },

    async purchase ({ productId, paymentId }) {
      if (delayMs > 0) await new Promise(resolve => setTimeout(resolve, delayMs))
      const status = STATUS_BY_OUTCOME[outcome]
      if (status !== 'purchased' && status !== 'pending') return { status }
      return savePurchase({ status, productId, paymentId })
    },

    async getUnfinishedPurchases () {
      return [...unfinishedPurchases.values()]
    },

    async finishPurchase (transactionId) {
      unfinishedPurchases.delete(transactionId)
    },

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    // The controls below are for the preview's panel and for tests.

    getOutcome: () => outcome,

    /** @param {string} nextOutcome One of `BILLING_OUTCOMES`. */
    setOutcome (nextOutcome) {
      outcome = nextOutcome
    },

    /** Charges every pending purchase, as a parent's or a bank's approval does. */
    approvePendingPurchases () {
      for (const purchase of unfinishedPurchases.values()) {
        if (purchase.status === 'pending') savePurchase({ ...purchase, status: 'purchased' })
      }
      for (const listener of listeners) listener()
    },

    getChargeCount: () => chargeCount
  }
}
