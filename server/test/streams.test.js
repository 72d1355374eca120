import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { HOUR_MS } from '#src/clock.js'
import { createCoalescer } from '#src/streams/coalescer.js'
import { publishInvalidations } from '#src/streams/publish.js'
import { assertError } from '#test/support/assertions.js'
import { createDevice } from '#test/support/fixtures.js'
import { shareTestServer } from '#test/support/test-server.js'
import { waitUntil } from '#test/support/wait-until.js'

const MARKER = 'marker'

const server = shareTestServer({ runsWorker: false })

const openHostStream = host => server.openStream(host, '/me/stream')
const openGuestStream = (event, device) => server.openStream(device, `/invitations/${event.join_code}/stream`)
const listResources = stream => stream.messages.flatMap(message => message.data.resources ?? [])

/** Messages arrive in order, so a marker sent last shows that nothing else is on its way. */
async function collectResources (stream, event) {
  await publishInvalidations(server.database, { event, host: [MARKER], guests: [MARKER] })
  await waitUntil(() => listResources(stream).includes(MARKER))
  stream.close()
  return [...new Set(listResources(stream))].filter(resource => resource !== MARKER).sort()
}

async function createEventWithGuests (rules) {
  const event = await server.createEvent(rules)
  return { event, guest: await server.joinGuest(event), otherGuest: await server.joinGuest(event) }
}

describe('the host', () => {
  test('learns of a join', async () => {
    const event = await server.createEvent()
    const stream = await openHostStream(event.host)

    await server.joinGuest(event)

    assert.deepEqual(await collectResources(stream, event), ['event', 'guests'])
    assert.equal(stream.messages[1].data.event_id, event.id)
  })

  test('learns of a shot', async () => {
    const { event, guest } = await createEventWithGuests()
    const stream = await openHostStream(event.host)

    await server.addPhoto(guest)

    assert.deepEqual(await collectResources(stream, event), ['event', 'export', 'guests', 'photos'])
  })

  test("learns nothing of another host's event", async () => {
    const event = await server.createEvent()
    const stream = await openHostStream(event.host)

    await createEventWithGuests()

    assert.deepEqual(await collectResources(stream, event), [])
  })

  for (const path of ['/auth/session', '/me']) {
    test(`loses the stream at DELETE ${path}`, async () => {
      const host = await server.createHost()
      const stream = await openHostStream(host)

      await server.request(host, 'DELETE', path)

      assert.ok(await waitUntil(() => stream.isClosed))
    })
  }
})

describe('a guest', () => {
  const changes = {
    'a rule change': [({ event }) => server.updateEvent(event, { shots_per_guest: 24 }), ['event']],
    'a change to instant mode': [
      ({ event }) => server.updateEvent(event, { reveal_mode: 'instant' }), ['event', 'photos']
    ],
    'End now': [({ event }) => server.endEvent(event), ['event']],
    'Reveal now': [({ event }) => server.revealEvent(event), ['event', 'photos']],
    'their own shot': [({ guest }) => server.addPhoto(guest), ['event', 'photos']],
    'their removal': [({ event, guest }) => server.removeGuest(event, guest), ['event', 'photos']],
    "the event's deletion": [({ event }) => server.request(event.host, 'DELETE', `/events/${event.id}`), ['event']]
  }
  for (const [description, [makeChange, expectedResources]] of Object.entries(changes)) {
    test(`learns of ${description}`, async () => {
      const { event, guest } = await createEventWithGuests({ reveal_mode: 'delayed' })
      const stream = await openGuestStream(event, guest)

      await makeChange({ event, guest })

      assert.deepEqual(await collectResources(stream, event), expectedResources)
    })
  }

  const otherShots = [
    [{ reveal_mode: 'at_end' }, []],
    [{ reveal_mode: 'instant', visibility: 'host_only' }, []],
    [{ reveal_mode: 'instant' }, ['photos']]
  ]
  for (const [rules, expectedResources] of otherShots) {
    test(`gets ${JSON.stringify(expectedResources)} for another guest's shot with ${JSON.stringify(rules)}`, async () => {
      const { event, guest, otherGuest } = await createEventWithGuests(rules)
      const stream = await openGuestStream(event, guest)

      await server.addPhoto(otherGuest)

      assert.deepEqual(await collectResources(stream, event), expectedResources)
    })
  }

  test('learns of their own shot on a stream opened before joining', async () => {
    const event = await server.createEvent()
    const device = createDevice()
    const stream = await openGuestStream(event, device)

    await server.addPhoto(await server.joinGuest(event, device))

    assert.deepEqual(await collectResources(stream, event), ['event', 'photos'])
  })

  test('learns that the event has filled up before they joined', async () => {
    const event = await server.createEvent()
    const stream = await openGuestStream(event, createDevice())

    await Promise.all(Array.from({ length: 5 }, () => server.joinGuest(event)))

    assert.deepEqual(await collectResources(stream, event), ['event'])
  })

  test('gets 403 once removed', async () => {
    const { event, guest } = await createEventWithGuests()
    await server.removeGuest(event, guest)

    const response = await server.request(guest, 'GET', `/invitations/${event.join_code}/stream`)

    assertError(response, 403, 'guest_removed')
  })
})

test('a burst is sent as its first message at once and one merged message later', async () => {
  const sent = []
  const coalescer = createCoalescer(message => sent.push(message.resources))

  for (const resource of ['event', 'photos', 'guests', 'photos']) {
    coalescer.add({ event_id: 'a', resources: [resource] })
  }
  assert.deepEqual(sent, [['event']])
  await waitUntil(() => sent.length > 1)

  assert.deepEqual(sent, [['event'], ['photos', 'guests']])
})

test('a delayed invalidation is not postponed by later ones', async () => {
  const sent = []
  const coalescer = createCoalescer(message => sent.push(message.resources))

  coalescer.add({ event_id: 'a', resources: ['photos'] }, 1)
  coalescer.add({ event_id: 'a', resources: ['photos'] }, HOUR_MS)
  assert.deepEqual(sent, [])
  await waitUntil(() => sent.length > 0)

  assert.deepEqual(sent, [['photos']])
})

test("at a large event, others' shots wait, and a rule change takes them along at once", async t => {
  const { event, guest, otherGuest } = await createEventWithGuests({ reveal_mode: 'instant' })
  const stream = await openGuestStream(event, guest)
  t.mock.method(server.services.streamHub, 'countSubscribers', () => 1_000_000)
  t.mock.method(Math, 'random', () => 0.5)

  await server.addPhoto(otherGuest)
  await server.updateEvent(event, { shots_per_guest: 24 })

  const { data } = await stream.waitForMessage(message => message.event === 'invalidate')
  assert.deepEqual(data.resources, ['photos', 'event'])
})
