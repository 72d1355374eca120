import { Router } from 'express'

import { requireHost } from '#src/auth/caller.js'
import { renderCardPdf } from '#src/cards/card-pdf.js'
import { getJoinUrl } from '#src/events/join-code.js'
import { getHostEvent } from '#src/events/queries.js'
import { getEventFileName } from '#src/exports/file-names.js'
import { createLocalRateLimit } from '#src/rate-limit.js'

export function createCardRouter ({ config, database }) {
  const router = Router()
  const cardLimit = createLocalRateLimit({ name: 'cards', points: 30, durationSeconds: 60 })

  router.get('/events/:eventId/card.pdf', async (request, response) => {
    const host = requireHost(request)
    const event = await getHostEvent(database, { eventId: request.params.eventId, hostId: host.id })
    await cardLimit.consume(host.id)
    const pdf = await renderCardPdf({ event, joinUrl: getJoinUrl({ config, event }) })
    response.attachment(getEventFileName({ event, extension: 'pdf' })).send(pdf)
  })

  return router
}
