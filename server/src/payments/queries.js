import { queryRow } from '#src/database.js'
import { createNotFoundError } from '#src/errors.js'

export function insertPayment (database, { event, offer, now }) {
  return queryRow(database, `
    INSERT INTO payments
      (event_id, host_id, from_tier, tier, product_id, amount_minor, currency, created_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
    RETURNING *`,
  [event.id, event.host_id, event.tier, offer.tier, offer.product_id, offer.amount_minor,
    offer.currency, now])
}

/** A deleted account's payment is open to any host, who can then finish its store transaction. */
export async function getHostPayment (database, { paymentId, hostId }) {
  const payment = await queryRow(database, `
    SELECT * FROM payments WHERE id = $1 AND (host_id = $2 OR host_id IS NULL)`,
  [paymentId, hostId])
  if (!payment) throw createNotFoundError(`payment ${paymentId} does not exist`)
  return payment
}

/** Returns undefined when a receipt has already been applied to the payment. */
export function markPaymentPaid (client, { paymentId, providerRef, price }) {
  return queryRow(client, `
    UPDATE payments
    SET status = 'paid', provider_ref = $2,
        amount_minor = coalesce($3, amount_minor), currency = coalesce($4, currency)
    WHERE id = $1 AND provider_ref IS NULL
    RETURNING *`,
  [paymentId, providerRef, price?.amountMinor, price?.currency])
}

export async function markPaymentFailed (database, { paymentId, hostId }) {
  await database.query(`
    UPDATE payments SET status = 'failed' WHERE id = $1 AND host_id = $2 AND status = 'pending'`,
  [paymentId, hostId])
}

export function raiseEventTier (client, { eventId, tier }) {
  return queryRow(client,
    'UPDATE events SET tier = greatest(tier, $2) WHERE id = $1 RETURNING *', [eventId, tier])
}

/** Serialises a transaction's receipt with its refund, until the database transaction ends. */
export async function lockProviderRef (client, providerRef) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [providerRef])
}

export async function isRefunded (client, providerRef) {
  const refund = await queryRow(client,
    'SELECT is_refunded FROM store_refunds WHERE provider_ref = $1', [providerRef])
  return refund?.is_refunded ?? false
}

/** Notifications are repeated and can arrive out of order, so only a newer one has an effect. */
export async function upsertRefund (client, { providerRef, isRefunded, signedAt }) {
  await client.query(`
    WITH refund AS (
      INSERT INTO store_refunds (provider_ref, is_refunded, signed_at) VALUES ($1, $2, $3)
      ON CONFLICT (provider_ref) DO UPDATE SET is_refunded = $2, signed_at = $3
      WHERE store_refunds.signed_at < $3
      RETURNING *
    )
    UPDATE payments SET status = CASE WHEN refund.is_refunded THEN 'refunded' ELSE 'paid' END
    FROM refund WHERE payments.provider_ref = refund.provider_ref`,
  [providerRef, isRefunded, signedAt])
}
