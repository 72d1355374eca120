import { createHash } from 'node:crypto'

import { Router } from 'express'

import { requireHost } from '#src/auth/caller.js'
import { createInvalidStateError } from '#src/errors.js'
import { getHostEvent } from '#src/events/queries.js'
import { loadHostEventResponse } from '#src/events/serializers.js'
import { listOffers } from '#src/payments/catalog.js'
import { applyAppStoreNotification, applyReceipt } from '#src/payments/purchases.js'
import { getHostPayment, insertPayment, markPaymentFailed } from '#src/payments/queries.js'
import { createSharedRateLimit } from '#src/rate-limit.js'

function serializePayment (payment, host) {
  return { ...payment, account_id: createHash('sha256').update(host.id).digest('hex') }
}

export function createPaymentRouter (services) {
  const { database, clock } = services
  const router = Router()
  const paymentLimit =
    createSharedRateLimit({ database, name: 'payments', points: 100, durationSeconds: 3600 })

  router.get('/offers', (request, response) => {
    requireHost(request)
    response.json({ offers: listOffers(Number(request.query.from_tier)) })
  })

  router.post('/events/:eventId/payments', async (request, response) => {
    const host = requireHost(request)
    const event = await getHostEvent(database, { eventId: request.params.eventId, hostId: host.id })
    const { tier } = request.body
    const offer = listOffers(event.tier).find(offer => offer.tier === tier)
    if (!offer) {
      throw createInvalidStateError(`tier ${tier} is not above the event's tier ${event.tier}`)
    }
    await paymentLimit.consume(host.id)
    const payment = await insertPayment(database, { event, offer, now: clock.now() })
    response.status(201).json(serializePayment(payment, host))
  })

  router.post('/payments/:paymentId/receipt', async (request, response) => {
    const host = requireHost(request)
    const { store, receipt } = request.body
    const { payment, event } =
      await applyReceipt(services, { paymentId: request.params.paymentId, host, store, receipt })
    response.json({
      payment: serializePayment(payment, host),
      event: event ? await loadHostEventResponse(services, event) : null
    })
  })

  router.post('/payments/:paymentId/failure', async (request, response) => {
    const host = requireHost(request)
    const paymentKey = { paymentId: request.params.paymentId, hostId: host.id }
    await markPaymentFailed(database, paymentKey)
    response.json(serializePayment(await getHostPayment(database, paymentKey), host))
  })

  router.post('/store-notifications/app-store', async (request, response) => {
    await applyAppStoreNotification(services, request.body.signedPayload)
    response.status(200).end()
  })

  return router
}
