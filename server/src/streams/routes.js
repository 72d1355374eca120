import { Router } from 'express'

import { requireDeviceTokenHash, requireHost } from '#src/auth/caller.js'
import { getEventByJoinCode } from '#src/events/queries.js'
import { findGuestByDevice } from '#src/guests/queries.js'
import { assertNotRemoved } from '#src/guests/rules.js'
import { createCoalescer } from '#src/streams/coalescer.js'
import { getDeviceTopic, getEventTopic, getHostTopic, getSessionTopic } from '#src/streams/topics.js'

const PING_INTERVAL_MS = 20_000
const CLIENT_RETRY_DELAY_MS = 1000
// In an instant album each shot invalidates every guest's page. A random delay of up to this much
// per open stream keeps their refetches near 50 a second, however large the event.
const ALBUM_DELAY_MS_PER_STREAM = 40

function openStream ({ streamHub, response, topics, getDelayMs = () => 0 }) {
  // The client left during the lookups, so no `close` event will follow.
  if (response.destroyed) return

  const send = (type, data) => response.write(`event: ${type}\ndata: ${JSON.stringify(data)}\n\n`)
  const coalescer = createCoalescer(data => send('invalidate', data))
  const pingTimer = setInterval(() => send('ping', {}), PING_INTERVAL_MS)
  const unsubscribe = streamHub.subscribe(topics, ({ type, data }) => {
    if (type === 'invalidate') coalescer.add(data, getDelayMs(data))
    else if (type === 'close') close()
    else send(type, data)
  })

  function close () {
    unsubscribe()
    coalescer.stop()
    clearInterval(pingTimer)
    response.end()
  }

  response.on('close', close)
  // Compression and proxy buffering would hold messages back.
  response.set({
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no'
  })
  response.write(`retry: ${CLIENT_RETRY_DELAY_MS}\n`)
  send('ping', {})
}

export function createStreamRouter ({ database, streamHub }) {
  const router = Router()

  router.get('/me/stream', (request, response) => {
    const host = requireHost(request)
    const topics = [getHostTopic(host.id), getSessionTopic(request.caller.sessionTokenHash)]
    openStream({ streamHub, response, topics })
  })

  router.get('/invitations/:joinCode/stream', async (request, response) => {
    const deviceTokenHash = requireDeviceTokenHash(request)
    const event = await getEventByJoinCode(database, request.params.joinCode)
    const device = { eventId: event.id, deviceTokenHash }
    assertNotRemoved(await findGuestByDevice(database, device))

    const eventTopic = getEventTopic(event.id)
    // A reveal, a rule change and the guest's own shot all name `event`, and are never delayed.
    const getDelayMs = ({ resources }) => resources.includes('event')
      ? 0
      : Math.random() * ALBUM_DELAY_MS_PER_STREAM * streamHub.countSubscribers(eventTopic)
    openStream({ streamHub, response, topics: [eventTopic, getDeviceTopic(device)], getDelayMs })
  })

  return router
}
