import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS, MINUTE_MS } from '#shared/time-format.js'
import { createGuestFixture } from './support/guest-fixture.js'

const NOT_STARTED = { starts_at: '2027-06-19T19:00:00.000Z' }
const ENDED = { ends_at: '2027-06-19T17:30:00.000Z' }
const REVEALED = { ...ENDED, reveal_at: '2027-06-19T17:30:00.000Z' }

const SCREEN_CASES = [
  ['not_started', 'before starts_at', { isJoined: false, event: NOT_STARTED }],
  ['join', 'for a visitor to a live event', { isJoined: false }],
  ['ended', 'for a visitor who never joined', { isJoined: false, event: REVEALED }],
  ['camera', 'for a guest of a live event', {}],
  ['camera', 'for a guest of a live instant event', { event: { reveal_mode: 'instant' } }],
  ['roll', 'between the end and the reveal', { event: ENDED }],
  ['album', 'after the reveal', { event: REVEALED }],
  ['private', 'after a host-only reveal', { event: { ...REVEALED, visibility: 'host_only' } }],
  ['unreachable', 'with no network and no cache', { outcome: 'dropped' }],
  ['unreachable', 'behind a captive portal', { outcome: 'captivePortal' }],
  ['loading', 'until the first response', { outcome: 'unanswered' }]
]

for (const [screen, condition, options] of SCREEN_CASES) {
  test(`selects the ${screen} screen ${condition}`, async () => {
    const { getSnapshot } = await createGuestFixture(options)

    assert.equal(getSnapshot().screen, screen)
  })
}

test('selects the full screen when a join is refused with event_full', async () => {
  const { clock, server, session } = await createGuestFixture({ isJoined: false })
  server.isFull = true

  await assert.rejects(session.join('Zoë'), { code: 'event_full' })
  await clock.advance()

  assert.equal(session.getSnapshot().screen, 'full')
})

test('keeps a joined guest on the camera when the event is full', async () => {
  const { server, reload, getSnapshot } = await createGuestFixture()
  server.isFull = true

  await reload()

  assert.equal(getSnapshot().screen, 'camera')
})

test('keeps the removed screen after an offline reload', async () => {
  const { server, network, announceChange, reload, getSnapshot } = await createGuestFixture()
  server.accessError = 'guest_removed'
  await announceChange()

  network.setOutcome('dropped')
  await reload()

  assert.equal(getSnapshot().screen, 'removed')
})

test('joins with the trimmed, NFC-normalised name', async () => {
  const { session } = await createGuestFixture({ isJoined: false })

  await session.join(' Zoe\u0308 ')

  assert.equal(session.getSnapshot().guest.display_name, 'Zoë')
})

test('opens the camera when the response to a join was lost', async () => {
  const { clock, network, session } = await createGuestFixture({ isJoined: false })
  network.getOutcome = request => request.method === 'POST' ? 'responseLost' : 'delivered'

  await assert.rejects(session.join('Zoë'), { code: 'network_error' })
  await clock.advance()

  assert.equal(session.getSnapshot().screen, 'camera')
})

test('ignores an invitation that was requested before the join', async () => {
  const { clock, network, session, announceChange } = await createGuestFixture({ isJoined: false })
  network.setOutcome('responseDelayed')
  await announceChange()
  network.setOutcome('delivered')

  await session.join('Zoë')
  await clock.advance(5000)

  assert.equal(session.getSnapshot().screen, 'camera')
})

test('sends no second invitation request while the first is in flight', async () => {
  const { clock, network, session } = await createGuestFixture({ outcome: 'unanswered' })

  session.wake()
  await clock.advance()

  assert.equal(network.requests.length, 1)
})

test('recovers a roll with its used shots', async () => {
  const { server, session } = await createGuestFixture({ isJoined: false })
  server.uploads = ['a', 'b', 'c', 'd', 'e'].map(clientId => ({ query: { client_id: clientId } }))

  await session.recover('valid-token')

  assert.equal(session.getSnapshot().shotsLeft, 11)
})

test('counts earlier shots once when a device recovers its own roll', async () => {
  const { server, network, session, takeShots, announceChange } = await createGuestFixture()
  await takeShots(5)
  server.guest = null
  await announceChange()
  network.getOutcome = request => request.method === 'POST' ? 'delivered' : 'dropped'

  await session.recover('valid-token')

  assert.equal(session.getSnapshot().shotsLeft, 11)
})

test('rejects an expired recovery link', async () => {
  const { session } = await createGuestFixture({ isJoined: false })

  await assert.rejects(session.recover('used-token'), { code: 'recovery_link_expired' })
})

test('shows cached data as reconnecting until a retry succeeds', async () => {
  const { clock, network, reload, getSnapshot } = await createGuestFixture()
  network.setOutcome('dropped')
  await reload()
  assert.deepEqual([getSnapshot().screen, getSnapshot().isReconnecting], ['camera', true])

  network.setOutcome('delivered')
  await clock.advance(MINUTE_MS)

  assert.equal(getSnapshot().isReconnecting, false)
})

test('opens Join at starts_at on the server clock', async () => {
  const options = { isJoined: false, event: NOT_STARTED, clockErrorMs: 5 * HOUR_MS }
  const { clock, getSnapshot } = await createGuestFixture(options)
  await clock.advance(HOUR_MS - 1)
  assert.equal(getSnapshot().screen, 'not_started')

  await clock.advance(1)

  assert.equal(getSnapshot().screen, 'join')
})

test('ignores the server_time of a response that is read after a suspension', async () => {
  const { clock, network, session, announceChange } = await createGuestFixture()
  network.setOutcome('readAfterSuspension')
  await announceChange()

  await clock.advance(HOUR_MS)

  assert.equal(session.now(), clock.now())
})

test('closes the camera at ends_at with no network', async () => {
  const event = { ends_at: '2027-06-19T18:01:00.000Z' }
  const { clock, network, getSnapshot } = await createGuestFixture({ event })
  network.setOutcome('dropped')

  await clock.advance(MINUTE_MS)

  assert.equal(getSnapshot().screen, 'roll')
})

test('refetches at reveal_at without a stream event', async () => {
  const event = { ...ENDED, reveal_at: '2027-06-19T18:00:10.000Z' }
  const { clock, getSnapshot } = await createGuestFixture({ event })

  await clock.advance(10_000)

  assert.equal(getSnapshot().screen, 'album')
})

test('does not unlock the album on the device clock alone', async () => {
  const event = { ...ENDED, reveal_at: '2027-06-19T18:00:10.000Z' }
  const { clock, network, getSnapshot } = await createGuestFixture({ event })
  network.setOutcome('dropped')

  await clock.advance(MINUTE_MS)

  assert.equal(getSnapshot().albumAccess, 'locked')
})

test('plays the reveal once per device', async () => {
  const { session, reload, getSnapshot } = await createGuestFixture({ event: REVEALED })
  assert.equal(getSnapshot().shouldPlayReveal, true)

  session.markRevealSeen()
  await reload()

  assert.equal(getSnapshot().shouldPlayReveal, false)
})

test('keeps the selected look across a reload', async () => {
  const { session, reload, getSnapshot } = await createGuestFixture()

  session.selectLook('bw')
  await reload()

  assert.equal(getSnapshot().look, 'bw')
})

test('moves a guest on a removed look to the default, with a notice', async () => {
  const event = { default_look: 'retro' }
  const { server, announceChange, getSnapshot } = await createGuestFixture({ event })

  Object.assign(server.event, { allowed_looks: ['normal', 'bw'], default_look: 'bw' })
  await announceChange()

  assert.deepEqual([getSnapshot().look, getSnapshot().removedLook], ['bw', 'retro'])
})

test('leaves a joined guest on their look when only the default changes', async () => {
  const { server, announceChange, getSnapshot } = await createGuestFixture()

  server.event.default_look = 'bw'
  await announceChange()

  assert.equal(getSnapshot().look, 'normal')
})

test('catches up on changes when the page becomes visible', async () => {
  const { clock, server, session } = await createGuestFixture()
  session.setVisible(false)
  Object.assign(server.event, REVEALED)

  session.setVisible(true)
  await clock.advance()

  assert.equal(session.getSnapshot().screen, 'album')
})

test('refetches on the first ping of a stream connection', async () => {
  const { clock, server, getSnapshot } = await createGuestFixture()
  server.event.shots_per_guest = 24

  server.sendStreamEvent('ping')
  await clock.advance()

  assert.equal(getSnapshot().shotsLeft, 24)
})

test('replaces a stream connection that has gone silent', async () => {
  const { clock, server } = await createGuestFixture()
  const [firstConnection] = server.streamListeners

  await clock.advance(MINUTE_MS)

  assert.equal(server.streamListeners.size, 1)
  assert.equal(server.streamListeners.has(firstConnection), false)
})

test('coalesces a burst of invalidations into two requests', async () => {
  const { clock, server, network } = await createGuestFixture()
  network.requests = []

  for (let count = 0; count < 20; count++) server.sendStreamEvent('invalidate')
  await clock.advance()

  assert.equal(network.requests.length, 2)
})

test('leaves no timer or stream after stop', async () => {
  const { clock, server, network, session, takeShots } = await createGuestFixture()
  network.setOutcome('dropped')
  await takeShots(1)

  session.stop()

  assert.deepEqual([clock.getTimerCount(), server.streamListeners.size], [0, 0])
})
