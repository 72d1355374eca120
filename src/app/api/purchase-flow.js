// The order of the store's and the server's calls in a purchase. A store transaction stays
// unfinished until the server has committed its receipt, so the store itself remembers a charge
// across a crash or a lost connection.

import { getErrorCode } from './errors.js'

/**
 * @typedef {'succeeded' | 'cancelled' | 'pending' | 'failed' | 'timed_out' | 'unavailable'
 *   | 'unconfirmed' | 'refused' | 'idle'} Outcome
 * `unconfirmed`: charged, and the server has not answered. `refused`: the server answered that the
 * receipt is not valid for this host. `idle`: nothing was charged, because `canCharge` is false.
 */

const REFUSAL_CODES = ['invalid_receipt', 'not_found']
const UNCHARGED_STATUSES = ['cancelled', 'failed', 'unavailable']

export function createPurchaseFlow ({
  billing, client, onEventUpgraded, onEventOutdated, onPurchaseFinished
}) {
  /** Returns the upgraded event, or null for a refused receipt or a deleted event. */
  async function submitReceipt ({ paymentId, receipt, transactionId }) {
    let response
    try {
      response = await client.post(`/payments/${paymentId}/receipt`, { store: billing.store, receipt })
    } catch (error) {
      if (REFUSAL_CODES.includes(getErrorCode(error))) return null
      throw error
    }

    const { event } = response.data
    if (event) onEventUpgraded(event)
    // The host has the tier either way. The next recovery finishes what fails here.
    await billing.finishPurchase(transactionId).then(onPurchaseFinished, () => {})
    return event
  }

  /** Returns the upgraded events. Rejects when the server does not answer. */
  async function submitReceipts (purchases) {
    const charges = purchases.filter(purchase => purchase.status === 'purchased')
    const events = await Promise.all(charges.map(submitReceipt))
    return events.filter(Boolean)
  }

  /** Returns null when the event is no longer at `fromTier`, so the price shown is out of date. */
  async function createPayment ({ eventId, fromTier, tier }) {
    try {
      const { data: payment } = await client.post(`/events/${eventId}/payments`, { tier })
      return payment.from_tier === fromTier ? payment : null
    } catch (error) {
      if (getErrorCode(error) === 'invalid_state') return null
      throw error
    }
  }

  async function chargePayment (payment) {
    const purchase = await billing.purchase({
      guestCap: payment.tier,
      productId: payment.product_id,
      paymentId: payment.id,
      accountId: payment.account_id
    })

    if (UNCHARGED_STATUSES.includes(purchase.status)) {
      // Bookkeeping only: a Payment that stays pending grants nothing.
      client.post(`/payments/${payment.id}/failure`).catch(() => {})
    }
    if (purchase.status !== 'purchased') return purchase.status

    // StoreKit returns an earlier unfinished transaction of the product, with its own payment id.
    return submitReceipt(purchase).then(
      event => event?.id === payment.event_id ? 'succeeded' : 'refused',
      () => 'unconfirmed'
    )
  }

  /**
   * Submits earlier charges first, and starts a new one only when none of them was for this event.
   * Rejects only before a charge.
   * @returns {Promise<Outcome>}
   */
  async function purchaseTier ({ eventId, fromTier, tier, canCharge }) {
    const purchases = await billing.getUnfinishedPurchases().catch(() => null)
    if (!purchases) return canCharge ? 'unavailable' : 'unconfirmed'

    const upgradedEvents = await submitReceipts(purchases).catch(() => null)
    if (!upgradedEvents) return 'unconfirmed'
    if (upgradedEvents.some(event => event.id === eventId && event.tier > fromTier)) return 'succeeded'
    if (!canCharge) return 'idle'

    const payment = await createPayment({ eventId, fromTier, tier })
    if (!payment) {
      await onEventOutdated(eventId)
      return 'succeeded'
    }

    const isAwaitingApproval = purchases.some(purchase =>
      purchase.status === 'pending' && purchase.productId === payment.product_id
    )
    return isAwaitingApproval ? 'pending' : chargePayment(payment)
  }

  return {
    purchaseTier,
    recoverPurchases: async () => submitReceipts(await billing.getUnfinishedPurchases())
  }
}
