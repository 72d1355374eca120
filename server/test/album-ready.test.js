import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addMilliseconds, MINUTE_MS } from '#src/clock.js'
import { shareTestServer } from '#test/support/test-server.js'
import { waitUntil } from '#test/support/wait-until.js'

const ONE_OF_EACH = { inbox: 1, push: 1, mail: 1 }
const server = shareTestServer({ runsWorker: false })

const listMail = event => server.mailbox.messages.filter(message => message.to === event.host.email)
const listPushes = event => server.services.pushGateway.messages.filter(push => push.eventId === event.id)

async function countNotices (event) {
  const { body } = await server.request(event.host, 'GET', '/inbox')
  return { inbox: body.items.length, push: listPushes(event).length, mail: listMail(event).length }
}

async function revealWithPhotos ({ photoCount = 2, ...rules } = {}) {
  const event = await server.createEvent(rules)
  await server.addPhotos(await server.joinGuest(event), photoCount)
  await server.revealEvent(event)
  await server.worker.runOnce()
  return event
}

test('acceptance check 4: the inbox item and the push arrive at ends_at + 2 h', async () => {
  const event = await server.createEvent({ reveal_mode: 'delayed', reveal_delay_hours: 2 })
  server.clock.freeze(addMilliseconds(new Date(event.reveal_at), -1))
  await server.worker.runOnce()
  assert.deepEqual(await countNotices(event), { inbox: 0, push: 0, mail: 0 })

  server.clock.advance(1)
  await server.worker.runOnce()

  assert.deepEqual(await countNotices(event), ONE_OF_EACH)
})

const passRevealTime = event => server.clock.set(new Date(event.reveal_at))
const REVEALS = [
  ['instant', 'ends_at passing', passRevealTime],
  ['instant', 'End now', event => server.endEvent(event)],
  ['at_end', 'ends_at passing', passRevealTime],
  ['at_end', 'End now', event => server.endEvent(event)],
  ['delayed', 'Reveal now', event => server.revealEvent(event)]
]

for (const [revealMode, cause, reveal] of REVEALS) {
  test(`sends each notice once when ${cause} reveals an event in ${revealMode} mode`, async () => {
    const event = await server.createEvent({ reveal_mode: revealMode })

    await reveal(event)
    await server.worker.runOnce()
    await server.worker.runOnce()

    assert.deepEqual(await countNotices(event), ONE_OF_EACH)
  })
}

test('sends each notice once when four workers run at the same time', async () => {
  const event = await server.createEvent()

  passRevealTime(event)
  await Promise.all(Array.from({ length: 4 }, () => server.worker.runOnce()))

  assert.deepEqual(await countNotices(event), ONE_OF_EACH)
})

test('a mail outage delays only the mail', async t => {
  server.mailbox.setAvailable(false)
  t.after(() => server.mailbox.setAvailable(true))
  const event = await revealWithPhotos()
  assert.deepEqual(await countNotices(event), { inbox: 1, push: 1, mail: 0 })

  server.mailbox.setAvailable(true)
  server.clock.advance(MINUTE_MS)
  await server.worker.runOnce()

  assert.deepEqual(await countNotices(event), ONE_OF_EACH)
})

test('a mail that the SMTP server refuses permanently is not retried', async t => {
  const refusal = Object.assign(new Error('no such user'), { command: 'RCPT TO', responseCode: 550 })
  t.mock.method(server.services.mailer, 'send', () => Promise.reject(refusal), { times: 1 })
  const event = await revealWithPhotos()

  server.clock.advance(MINUTE_MS)
  await server.worker.runOnce()

  assert.deepEqual(listMail(event), [])
})

test('a mail that is sent again after a lost acknowledgement has the same Message-ID', async t => {
  const { send } = server.services.mailer
  const sendAndTimeOut = mail => send(mail).then(() => { throw new Error('timeout after DATA') })
  t.mock.method(server.services.mailer, 'send', sendAndTimeOut, { times: 1 })
  const event = await revealWithPhotos()

  server.clock.advance(MINUTE_MS)
  await server.worker.runOnce()

  const expectedId = `<album-ready.${event.id}@127.0.0.1>`
  assert.deepEqual(listMail(event).map(mail => mail.messageId), [expectedId, expectedId])
})

test('the push names the event and its photo count', async () => {
  const event = await revealWithPhotos()
  assert.deepEqual(listPushes(event), [{
    hostId: event.host.id,
    title: 'Your album is ready',
    body: 'Maya & Theo · 2 photos',
    eventId: event.id
  }])
})

test('the mail describes the album and links to it', async () => {
  const event = await revealWithPhotos()
  const [{ subject, text }] = listMail(event)
  assert.equal(subject, 'Your album is ready: Maya & Theo')
  assert.match(text, /2 photos from 1 guest\./)
  assert.ok(text.includes(`${server.url}/events/${event.id}/album`))
})

test('the mail shows an event name as text', async () => {
  const [{ html }] = listMail(await revealWithPhotos({ name: '<b>Al</b>' }))
  assert.match(html, /&lt;b&gt;Al&lt;\/b&gt; has developed/)
})

test('the mail embeds only blurred frames', async () => {
  const event = await revealWithPhotos({ photoCount: 1 })
  const [photo] = (await server.listPhotos(event.host, event)).body.photos
  const blurred = (await server.request(event.host, 'GET', photo.blurred_url)).body

  const sources = [...listMail(event)[0].html.matchAll(/<img src="([^"]+)"/g)].map(match => match[1])

  assert.deepEqual(sources, [`data:image/jpeg;base64,${blurred.toString('base64')}`])
})

test('the mail of an empty album says so', async () => {
  const [{ text }] = listMail(await revealWithPhotos({ photoCount: 0 }))
  assert.match(text, /no photos so far/)
})

test('the mail is sent when a frame\'s file is missing', async () => {
  const event = await server.createEvent()
  const photo = await server.addPhoto(await server.joinGuest(event))
  await server.services.storage.remove(`events/${event.id}/photos/${photo.id}.blurred.jpg`)

  await server.revealEvent(event)
  await server.worker.runOnce()

  assert.equal(listMail(event).length, 1)
})

test('two production processes deliver one push to the host stream and one mail', async t => {
  const event = await server.createEvent()
  const processes = await Promise.all([server.spawnProcess(), server.spawnProcess()])
  const stopProcesses = () => Promise.all(processes.map(serverProcess => serverProcess.stop()))
  t.after(stopProcesses)
  const stream = await processes[0].openStream(event.host, '/me/stream')

  await server.revealEvent(event)
  await stream.waitForMessage(message => message.event === 'push')
  await waitUntil(() => listMail(event).length > 0)
  await stopProcesses()

  const pushes = stream.messages.filter(message => message.event === 'push')
  assert.deepEqual(pushes.map(push => push.data.event_id), [event.id])
  assert.equal(listMail(event).length, 1)
})
