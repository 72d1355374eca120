// Pass a transaction's client as `database`, and the message is sent if and when it commits.

import { CHANNEL, getDeviceTopic, getEventTopic, getHostTopic, getSessionTopic } from '#src/streams/topics.js'

async function publish (database, messages) {
  await database.query(
    'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
    [CHANNEL, messages.map(message => JSON.stringify(message))]
  )
}

function createInvalidation (topic, event, resources) {
  return { topic, type: 'invalidate', data: { event_id: event.id, resources } }
}

/**
 * Tells each audience what to refetch, in one round trip. `host` and `guests` are lists of
 * resources; `devices` is `{ tokenHashes, resources }`, for what only one guest may learn.
 */
export function publishInvalidations (database, { event, host, guests, devices }) {
  const messages = []
  if (host) messages.push(createInvalidation(getHostTopic(event.host_id), event, host))
  if (guests) messages.push(createInvalidation(getEventTopic(event.id), event, guests))
  for (const deviceTokenHash of devices?.tokenHashes ?? []) {
    const topic = getDeviceTopic({ eventId: event.id, deviceTokenHash })
    messages.push(createInvalidation(topic, event, devices.resources))
  }
  return publish(database, messages)
}

export function invalidateForHost (database, { event, resources }) {
  return publishInvalidations(database, { event, host: resources })
}

export function pushToHost (database, { hostId, message }) {
  return publish(database, [{ topic: getHostTopic(hostId), type: 'push', data: message }])
}

export function closeHostStreams (database, hostId) {
  return publish(database, [{ topic: getHostTopic(hostId), type: 'close' }])
}

export function closeSessionStreams (database, tokenHash) {
  return publish(database, [{ topic: getSessionTopic(tokenHash), type: 'close' }])
}
