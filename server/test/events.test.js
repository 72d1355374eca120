import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'

import { addMilliseconds, HOUR_MS } from '#src/clock.js'
import { assertError, countOutcomes } from '#test/support/assertions.js'
import { buildEventRules } from '#test/support/fixtures.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

const addHours = (time, hours) => addMilliseconds(new Date(time), hours * HOUR_MS).toISOString()
const patchEvent = (event, body) => server.request(event.host, 'PATCH', `/events/${event.id}`, { body })
const postAction = (event, action) => server.request(event.host, 'POST', `/events/${event.id}/${action}`)

async function postEvent (rules) {
  const body = buildEventRules({ now: server.clock.now(), ...rules })
  return server.request(await server.createHost(), 'POST', '/events', { body })
}

describe('creating', () => {
  test('opens a future event as a free draft without guests', async () => {
    const { status, body } = await postEvent({ state: 'draft' })

    assert.deepEqual([status, body.state, body.tier, body.guest_count], [201, 'draft', 5, 0])
  })

  test('makes an event with a past starts_at live at once', async () => {
    assert.equal((await postEvent({ starts_at: addHours(server.clock.now(), -1) })).body.state, 'live')
  })

  test('builds join_url from PUBLIC_URL and a code without look-alikes', async () => {
    const event = await server.createEvent()

    assert.match(event.join_code, /^[2-9A-HJKMNP-Z]{10}$/)
    assert.equal(event.join_url, `${server.url}/j/${event.join_code}`)
  })

  for (const time of ['2099-06-01T23:30:00+05:30', '2099-06-01T20:00:00+0200', '2099-06-01T15:00:00-03']) {
    test(`returns ${time} in UTC`, async () => {
      const { body } = await postEvent({ ends_at: time })

      assert.equal(body.ends_at, '2099-06-01T18:00:00.000Z')
    })
  }

  for (const [mode, delayHours] of [['instant', 0], ['at_end', 0], ['delayed', 48]]) {
    test(`sets reveal_at ${delayHours} hours after ends_at in ${mode} mode`, async () => {
      const event = await server.createEvent({ reveal_mode: mode, reveal_delay_hours: delayHours })

      assert.equal(event.reveal_at, addHours(event.ends_at, delayHours))
    })
  }

  test('counts a name in code points after trimming', async () => {
    const name = '🥂'.repeat(60)

    assert.equal((await server.createEvent({ name: ` ${name}\n` })).name, name)
  })

  const invalidRules = {
    'a blank name': { name: '  ' },
    'a name that draws nothing': { name: '\u{1d159}' },
    'a name of 61 characters': { name: 'x'.repeat(61) },
    'a NUL in the name': { name: 'a\u0000b' },
    'ends_at equal to starts_at': { starts_at: '2099-01-01T00:00:00Z', ends_at: '2099-01-01T00:00:00Z' },
    'ends_at in the past': { starts_at: '2001-01-01T00:00:00Z', ends_at: '2001-01-02T00:00:00Z' },
    'a time without an offset': { ends_at: '2099-01-01T00:00:00' },
    'February 30': { ends_at: '2099-02-30T00:00:00Z' },
    'a leap second': { ends_at: '2099-12-31T23:59:60Z' },
    'the year 9999': { ends_at: '9999-12-31T00:00:00Z' },
    'an unknown time zone': { time_zone: 'Mars/Olympus' },
    '20 shots': { shots_per_guest: 20 },
    'no delay in delayed mode': { reveal_mode: 'delayed', reveal_delay_hours: 0 },
    'a delay of 49 hours': { reveal_mode: 'delayed', reveal_delay_hours: 49 },
    'a delay in at_end mode': { reveal_delay_hours: 2 },
    'no looks': { allowed_looks: [] },
    'a default_look that is not allowed': { allowed_looks: ['bw'], default_look: 'retro' },
    'a tier': { tier: 300 }
  }
  for (const [description, rules] of Object.entries(invalidRules)) {
    test(`returns 400 for ${description}`, async () => {
      assertError(await postEvent(rules), 400, 'validation_failed')
    })
  }

  test('allows a burst of 30 events by one host', async () => {
    const host = await server.createHost()
    const body = buildEventRules({ now: server.clock.now() })

    const responses = await Promise.all(
      Array.from({ length: 30 }, () => server.request(host, 'POST', '/events', { body })))

    assert.deepEqual(countOutcomes(responses), { 201: 30 })
  })
})

describe('creating with a client_id', () => {
  const postBody = (host, body) => server.request(host, 'POST', '/events', { body })
  const buildBody = () => buildEventRules({ now: server.clock.now(), client_id: randomUUID() })

  test('returns 200 with the stored event for a repeat after its ends_at', async () => {
    const [host, body] = [await server.createHost(), buildBody()]
    const { body: event } = await postBody(host, body)
    server.clock.set(event.ends_at)

    const response = await postBody(host, { ...body, name: 'Renamed' })

    assert.deepEqual([response.status, response.body.id, response.body.name], [200, event.id, event.name])
  })

  test('creates one event for ten simultaneous repeats', async () => {
    const [host, body] = [await server.createHost(), buildBody()]

    const responses = await Promise.all(Array.from({ length: 10 }, () => postBody(host, body)))

    assert.deepEqual(countOutcomes(responses), { 201: 1, 200: 9 })
  })

  test('creates a separate event for another host', async () => {
    const body = buildBody()
    await postBody(await server.createHost(), body)

    assert.equal((await postBody(await server.createHost(), body)).status, 201)
  })
})

describe('reading', () => {
  test("lists only the host's events, newest first", async () => {
    const first = await server.createEvent()
    const second = await server.createEvent({ host: first.host })
    await server.createEvent()

    const { body } = await server.request(first.host, 'GET', '/events')

    assert.deepEqual(body.events.map(event => event.id), [second.id, first.id])
  })

  test('has the latest five photos as its cover, blurred before unlock', async () => {
    const event = await server.createEvent()
    const photos = await server.addPhotos(await server.joinGuest(event), 6, { image: 'cat' })

    const { cover_photos: covers } = await server.getEvent(event)

    assert.deepEqual(covers.map(cover => cover.id), photos.slice(1).map(photo => photo.id))
    assert.ok(covers.every(cover => cover.thumbnail_url === null))
  })

  const hostRoutes = ['GET ', 'PATCH ', 'DELETE ', 'POST /start', 'POST /end', 'POST /reveal', 'GET /guests']
  for (const [method, suffix] of hostRoutes.map(route => route.split(' '))) {
    test(`returns 404 to another host for ${method} /events/:id${suffix}`, async () => {
      const event = await server.createEvent()
      const body = method === 'PATCH' ? { name: 'Mine' } : undefined

      const response = await server.request(await server.createHost(), method, `/events/${event.id}${suffix}`, { body })

      assertError(response, 404, 'not_found')
    })
  }

  test('returns 404 for an id that is not a UUID', async () => {
    assertError(await server.request(await server.createHost(), 'GET', '/events/42'), 404, 'not_found')
  })
})

describe('editing', () => {
  test('changes every rule of a draft, and keeps its join code', async () => {
    const event = await server.createEvent({ state: 'draft', shots_per_guest: 32 })
    const changes = {
      name: 'Renamed',
      starts_at: addHours(event.starts_at, 1),
      ends_at: addHours(event.ends_at, 1),
      time_zone: 'Asia/Tokyo',
      shots_per_guest: 16,
      reveal_mode: 'delayed',
      reveal_delay_hours: 3,
      visibility: 'host_only',
      allowed_looks: ['bw'],
      default_look: 'bw'
    }

    const edited = await server.updateEvent(event, changes)

    assert.deepEqual(edited, { ...edited, ...changes, join_code: event.join_code })
    assert.equal(edited.reveal_at, addHours(changes.ends_at, 3))
  })

  test('returns 409 for a lower shots_per_guest while live', async () => {
    const event = await server.createEvent({ shots_per_guest: 24 })

    assertError(await patchEvent(event, { shots_per_guest: 16 }), 409, 'invalid_state')
  })

  test('returns 409 for another starts_at while live', async () => {
    const event = await server.createEvent()

    assertError(await patchEvent(event, { starts_at: addHours(event.starts_at, -1) }), 409, 'invalid_state')
  })

  test('accepts the unchanged starts_at while live', async () => {
    const event = await server.createEvent()

    assert.equal((await patchEvent(event, { starts_at: event.starts_at, name: 'Renamed' })).status, 200)
  })

  test('returns 400 for an ends_at in the past while live', async () => {
    const event = await server.createEvent()

    const response = await patchEvent(event, { ends_at: addHours(event.starts_at, 0.5) })

    assertError(response, 400, 'validation_failed')
  })

  test('returns 400 when allowed_looks would lose default_look', async () => {
    const event = await server.createEvent({ default_look: 'retro' })

    assertError(await patchEvent(event, { allowed_looks: ['bw'] }), 400, 'validation_failed')
  })

  test('clears the delay when the mode stops being delayed', async () => {
    const event = await server.createEvent({ reveal_mode: 'delayed' })

    const edited = await server.updateEvent(event, { reveal_mode: 'at_end' })

    assert.deepEqual([edited.reveal_delay_hours, edited.reveal_at], [0, event.ends_at])
  })

  test('returns 409 once ends_at has passed', async () => {
    const event = await server.createEvent({ reveal_mode: 'delayed' })
    server.clock.freeze(event.ends_at)

    assertError(await patchEvent(event, { name: 'Renamed' }), 409, 'invalid_state')
  })

  test('keeps both of two simultaneous edits', async () => {
    const event = await server.createEvent()

    await Promise.all([patchEvent(event, { name: 'Renamed' }), patchEvent(event, { shots_per_guest: 32 })])

    const edited = await server.getEvent(event)
    assert.deepEqual([edited.name, edited.shots_per_guest], ['Renamed', 32])
  })
})

describe('actions', () => {
  test('start moves starts_at to now', async () => {
    const event = await server.createEvent({ state: 'draft' })
    server.clock.freeze()

    const { body } = await postAction(event, 'start')

    assert.deepEqual([body.state, body.starts_at], ['live', server.clock.now().toISOString()])
  })

  test('end recomputes reveal_at from the actual end', async () => {
    const event = await server.createEvent({ reveal_mode: 'delayed', reveal_delay_hours: 2 })
    server.clock.freeze()

    const { body } = await postAction(event, 'end')

    assert.deepEqual([body.state, body.reveal_at], ['ended', addHours(server.clock.now(), 2)])
  })

  for (const mode of ['instant', 'at_end']) {
    test(`end is the reveal in ${mode} mode`, async () => {
      const event = await server.createEvent({ reveal_mode: mode })

      assert.equal((await postAction(event, 'end')).body.state, 'revealed')
    })
  }

  test('reveal unlocks an ended, delayed event', async () => {
    const event = await server.endEvent(await server.createEvent({ reveal_mode: 'delayed' }))

    const { body } = await postAction(event, 'reveal')

    assert.deepEqual([body.state, body.is_unlocked], ['revealed', true])
  })

  const forbiddenActions = {
    draft: ['end', 'reveal'],
    live: ['start', 'reveal'],
    ended: ['start', 'end'],
    revealed: ['start', 'end', 'reveal']
  }
  for (const [state, actions] of Object.entries(forbiddenActions)) {
    for (const action of actions) {
      test(`returns 409 for ${action} when ${state}`, async () => {
        const event = await server.createEvent({ state: 'draft', reveal_mode: 'delayed' })
        server.clock.freeze({ live: event.starts_at, ended: event.ends_at, revealed: event.reveal_at }[state])

        assertError(await postAction(event, action), 409, 'invalid_state')
      })
    }
  }
})
