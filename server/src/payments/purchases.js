// Applies what a store has signed: a receipt raises the tier, and a refund marks the payment.

import { withTransaction } from '#src/database.js'
import { findEvent, lockEvent } from '#src/events/queries.js'
import { addInboxItem } from '#src/notifications/inbox.js'
import { createInvalidReceiptError } from '#src/payments/errors.js'
import {
  getHostPayment, isRefunded, lockProviderRef, markPaymentPaid, raiseEventTier, upsertRefund
} from '#src/payments/queries.js'
import { publishInvalidations } from '#src/streams/publish.js'

async function grantTier (client, { payment, now }) {
  const event = await raiseEventTier(client, { eventId: payment.event_id, tier: payment.tier })
  await addInboxItem(client, { event, kind: 'payment', tier: payment.tier, now })
  await publishInvalidations(client, { event, host: ['event'], guests: ['event'] })
}

/** Idempotent: the app resubmits a receipt until it has seen a 200. Returns `{payment, event}`. */
export async function applyReceipt (services, { paymentId, host, store, receipt }) {
  const { database, clock, receiptVerifier } = services
  const paymentKey = { paymentId, hostId: host.id }
  const payment = await getHostPayment(database, paymentKey)
  const { providerRef, price } = await receiptVerifier.verifyReceipt({ store, receipt, payment, host })

  return withTransaction(database, async client => {
    await lockEvent(client, payment.event_id)
    await lockProviderRef(client, providerRef)

    const paidPayment = await markPaymentPaid(client, { paymentId, providerRef, price })
    if (paidPayment && await isRefunded(client, providerRef)) {
      throw createInvalidReceiptError(`transaction ${providerRef} has been refunded`)
    }
    if (paidPayment?.event_id) await grantTier(client, { payment: paidPayment, now: clock.now() })

    return {
      payment: await getHostPayment(client, paymentKey),
      event: await findEvent(client, payment.event_id)
    }
  })
}

export async function applyAppStoreNotification ({ database, receiptVerifier }, signedPayload) {
  const refund = await receiptVerifier.verifyAppStoreNotification(signedPayload)
  if (!refund) return

  await withTransaction(database, async client => {
    await lockProviderRef(client, refund.providerRef)
    await upsertRefund(client, refund)
  })
}
