import { Router } from 'express'
import createCalendar from 'ical-generator'

import { addMilliseconds, MINUTE_MS } from '#src/clock.js'
import { getJoinUrl } from '#src/events/join-code.js'
import { getEventByJoinCode } from '#src/events/queries.js'

const ENTRY_DURATION_MS = 15 * MINUTE_MS

export function createCalendarRouter ({ config, database, clock }) {
  const router = Router()

  router.get('/invitations/:joinCode/reveal.ics', async (request, response) => {
    const event = await getEventByJoinCode(database, request.params.joinCode)
    const url = getJoinUrl({ config, event })
    const calendar = createCalendar({ prodId: { company: 'Unspool', product: 'Reveal' } })
    calendar.createEvent({
      // A stable id lets a second download update the entry.
      id: event.id,
      stamp: clock.now(),
      start: event.reveal_at,
      end: addMilliseconds(event.reveal_at, ENTRY_DURATION_MS),
      summary: `${event.name}: the album is ready`,
      description: `Open it in the browser you shot with: ${url}`,
      url,
      alarms: [{ type: 'display', trigger: event.reveal_at }]
    })
    response.set('Cache-Control', 'no-store').attachment('reveal.ics').send(calendar.toString())
  })

  return router
}
