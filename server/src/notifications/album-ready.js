// Tells the host of a reveal. The push and the mail are separate deliveries, each with its own
// worker task and retries, so that a mail outage delays only the mail.

import { addMilliseconds, MINUTE_MS, SECOND_MS } from '#src/clock.js'
import { withTransaction } from '#src/database.js'
import { isRecipientRefused } from '#src/mail/mailer.js'
import {
  ALBUM_READY_TITLE, formatCount, renderAlbumReadyMail
} from '#src/notifications/album-ready-mail.js'
import { addInboxItem } from '#src/notifications/inbox.js'
import {
  deleteDelivery, insertDeliveries, listEventsWithCounts, lockDueDelivery, postponeDelivery
} from '#src/notifications/queries.js'
import { listCoverPhotos } from '#src/photos/queries.js'

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS

async function sendPush ({ pushGateway }, { event }) {
  const body = `${event.name} · ${formatCount(event.photo_count, 'photo')}`
  await pushGateway.send(event.host_id, ALBUM_READY_TITLE, body, event.id)
}

async function sendMail (services, { event, coverPhotos, hostEmail }) {
  const mail = await renderAlbumReadyMail(services, { event, coverPhotos })
  await services.mailer.send({ to: hostEmail, ...mail })
}

const SENDERS = { push: sendPush, mail: sendMail }

/** Call it in the transaction that stores the `revealed` state. */
export async function enqueueAlbumReady (client, { event, now }) {
  if (await addInboxItem(client, { event, kind: 'album_ready', now })) {
    await insertDeliveries(client, { eventId: event.id, channels: Object.keys(SENDERS), now })
  }
}

function getRetryTime (delivery, now) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** delivery.attempt_count, MAX_RETRY_DELAY_MS)
  return addMilliseconds(now, delayMs)
}

// Resolves to whether a delivery was due.
function attemptNextDelivery (services, channel) {
  const { database, clock, logger } = services
  return withTransaction(database, async client => {
    const delivery = await lockDueDelivery(client, { channel, now: clock.now() })
    if (!delivery) return false

    const [event] = await listEventsWithCounts(client, [delivery.event_id])
    const coverPhotos = await listCoverPhotos(client, [event.id])
    let needsRetry = false
    try {
      await SENDERS[channel](services, { event, coverPhotos, hostEmail: delivery.host_email })
    } catch (error) {
      needsRetry = !isRecipientRefused(error)
      logger.warn({ err: error, eventId: event.id, channel, needsRetry }, 'album-ready delivery failed')
    }

    if (needsRetry) {
      await postponeDelivery(client, { delivery, nextAttemptAt: getRetryTime(delivery, clock.now()) })
    } else {
      await deleteDelivery(client, delivery)
    }
    return true
  })
}

export async function deliverAlbumReady (services, { channel, signal }) {
  let hasDueDelivery = true
  while (hasDueDelivery && !signal.aborted) {
    hasDueDelivery = await attemptNextDelivery(services, channel)
  }
}
