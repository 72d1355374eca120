// Records registrations and messages in memory, then passes them to `gateway`, so that a
// connected app still shows the notice.

export function createFakePushGateway (gateway) {
  const registrations = []
  const messages = []

  return {
    registrations,
    messages,

    async register (token, hostId) {
      registrations.push({ token, hostId })
      await gateway.register(token, hostId)
    },

    async send (hostId, title, body, eventId) {
      messages.push({ hostId, title, body, eventId })
      await gateway.send(hostId, title, body, eventId)
    }
  }
}
