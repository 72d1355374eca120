// Delivers push messages over the host's open event stream. No vendor is involved.

import { updatePushToken } from '#src/notifications/queries.js'
import { pushToHost } from '#src/streams/publish.js'

export function createPushGateway ({ database }) {
  return {
    register: (token, hostId) => updatePushToken(database, { hostId, token }),

    send: (hostId, title, body, eventId) =>
      pushToHost(database, { hostId, message: { title, body, event_id: eventId } })
  }
}
