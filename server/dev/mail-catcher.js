// An SMTP server on loopback that keeps what it receives.

import { once } from 'node:events'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export async function startMailCatcher ({ onMessage = () => {} } = {}) {
  const messages = []
  let isAvailable = true

  async function receiveMessage (stream, session) {
    const { messageId, subject, text, html } = await simpleParser(stream)
    const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ')
    const message = { messageId, to, subject, text, html }
    messages.push(message)
    onMessage(message)
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, callback) =>
      callback(isAvailable ? null : Object.assign(new Error('Service unavailable'), { responseCode: 421 })),
    onData: (stream, session, callback) => receiveMessage(stream, session).then(() => callback(), callback)
  })
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  // A sender that is killed in mid-session resets its connection.
  server.on('error', () => {})

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    setAvailable (value) {
      isAvailable = value
    },
    stop: () => new Promise(resolve => server.close(resolve))
  }
}
