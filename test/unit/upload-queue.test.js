import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS, MINUTE_MS } from '#shared/time-format.js'
import { SHUTTER_INTERVAL_MS, START_TIME, createGuestFixture } from './support/guest-fixture.js'

test('uploads shots taken offline in order after a reconnect', async () => {
  const { network, takeShots, reconnect, getUploadedImages } = await createGuestFixture()
  network.setOutcome('dropped')
  await takeShots(3)

  await reconnect()

  assert.deepEqual(getUploadedImages(), ['image-1', 'image-2', 'image-3'])
})

test('uploads stored shots after a reload', async () => {
  const { network, takeShots, reload, getUploadedImages } = await createGuestFixture()
  network.setOutcome('dropped')
  await takeShots(2)

  network.setOutcome('delivered')
  await reload()

  assert.deepEqual(getUploadedImages(), ['image-1', 'image-2'])
})

test('deletes the stored image once the server has accepted it', async () => {
  const { device, takeShots } = await createGuestFixture()

  await takeShots(1)

  assert.equal(device.storage.images.size, 0)
})

for (const outcome of ['dropped', 'unanswered', 'captivePortal', 'proxyError', 'serverError']) {
  test(`keeps a shot pending and retries it when its upload is ${outcome}`, async () => {
    const { clock, network, takeShots, getSnapshot, getUploadedImages } = await createGuestFixture()
    network.setUploadOutcome(outcome)
    await takeShots(1)
    await clock.advance(MINUTE_MS)
    assert.equal(getSnapshot().pendingCount, 1)

    network.setOutcome('delivered')
    await clock.advance(5 * MINUTE_MS)

    assert.deepEqual(getUploadedImages(), ['image-1'])
  })
}

test('does not repeat an upload that the invitation lists as accepted', async () => {
  const { clock, network, takeShots, announceChange } = await createGuestFixture()
  network.setUploadOutcome('responseLost')
  await takeShots(1)

  await announceChange()
  await clock.advance(MINUTE_MS)

  assert.equal(network.getUploadRequests().length, 1)
})

test('waits for Retry-After before the next upload', async () => {
  const { clock, network, takeShots } = await createGuestFixture()
  network.setUploadOutcome('rateLimited')
  await takeShots(1)

  await clock.advance(59_000)

  assert.equal(network.getUploadRequests().length, 1)
})

test('retries without a backoff when an upload from before a reconnect fails', async () => {
  const { clock, network, takeShots, reconnect, getUploadedImages } = await createGuestFixture()
  network.setUploadOutcome('unanswered')
  await takeShots(1)
  await reconnect()

  await clock.advance(network.getUploadRequests()[0].timeoutMs - SHUTTER_INTERVAL_MS)

  assert.deepEqual(getUploadedImages(), ['image-1'])
})

test('doubles the upload timeout after each timeout, up to 6 minutes', async () => {
  const { clock, network, takeShots } = await createGuestFixture()
  network.setUploadOutcome('unanswered')
  await takeShots(1)

  await clock.advance(15 * MINUTE_MS)

  const timeoutsMs = network.getUploadRequests().map(request => request.timeoutMs)
  assert.deepEqual(timeoutsMs, [45_000, 90_000, 180_000, 360_000, 360_000])
})

test('uploads later shots while one shot keeps failing', async () => {
  const { clock, network, takeShots, getUploadedImages } = await createGuestFixture()
  network.getOutcome = request => request.image === 'image-1' ? 'proxyError' : 'delivered'

  await takeShots(2)
  await clock.advance(MINUTE_MS)

  assert.deepEqual(getUploadedImages(), ['image-2'])
})

test('sends the time of the shot and the seconds that it waited', async () => {
  const { clock, server, network, takeShots, reconnect } = await createGuestFixture()
  network.setOutcome('dropped')
  await takeShots(1)
  await clock.advance(HOUR_MS)

  await reconnect()

  assert.equal(server.uploads[0].query.taken_at, START_TIME)
  assert.equal(server.uploads[0].query.queued_seconds, '3600')
})

test('corrects taken_at by server_time, also after an offline reload', async () => {
  const fixture = await createGuestFixture({ clockErrorMs: -3 * HOUR_MS })
  fixture.network.setOutcome('dropped')
  await fixture.reload()

  await fixture.takeShots(1)
  await fixture.reconnect()

  assert.equal(fixture.server.uploads[0].query.taken_at, START_TIME)
})

test('sends the rules_fetched_at that applied when the shot was taken', async () => {
  const { clock, server, network, takeShots, announceChange, reconnect } = await createGuestFixture()
  network.setUploadOutcome('dropped')
  await takeShots(1)
  await clock.advance(MINUTE_MS)
  await announceChange()

  await reconnect()

  assert.equal(server.uploads[0].query.rules_fetched_at, START_TIME)
})

test('uploads from memory when storage is full', async () => {
  const { device, takeShots, getUploadedImages } = await createGuestFixture()
  device.storage.faults.isFull = true

  await takeShots(1)

  assert.deepEqual(getUploadedImages(), ['image-1'])
})

test('reports a shot that exists only in memory until it is sent', async () => {
  const { device, network, takeShots, reconnect, getSnapshot } = await createGuestFixture()
  device.storage.faults.isFull = true
  network.setOutcome('dropped')
  await takeShots(1)
  assert.equal(getSnapshot().hasUnsavedShots, true)

  await reconnect()

  assert.equal(getSnapshot().hasUnsavedShots, false)
})

test('stores a shot from memory once storage has room', async () => {
  const { clock, device, network, takeShots } = await createGuestFixture()
  device.storage.faults.isFull = true
  network.setOutcome('dropped')
  await takeShots(1)

  device.storage.faults.isFull = false
  await clock.advance(MINUTE_MS)

  assert.deepEqual([...device.storage.images.values()], ['image-1'])
})

test('deletes the image of a sent shot when storage is full', async () => {
  const { device, network, takeShots, reconnect } = await createGuestFixture()
  network.setOutcome('dropped')
  await takeShots(1)
  device.storage.faults.isFull = true

  await reconnect()

  assert.equal(device.storage.images.size, 0)
})

test('keeps a shot pending when only the photo list answers not_found', async () => {
  const { clock, network, takeShots, announceChange, getSnapshot } = await createGuestFixture()
  await takeShots(1)
  network.getOutcome = request => request.path.startsWith('/events/') ? 'notFound' : 'delivered'

  await takeShots(1)
  await announceChange()
  await clock.advance(MINUTE_MS)

  assert.equal(getSnapshot().pendingCount, 1)
})

test('backs off when both the upload and the photo list keep failing', async () => {
  const { clock, network, takeShots } = await createGuestFixture()
  await takeShots(1)
  network.getOutcome = request => request.path.startsWith('/events/') ? 'notFound' : 'delivered'
  network.requests = []

  await takeShots(1)
  await clock.advance(MINUTE_MS)

  assert.equal(network.getUploadRequests().length, 7)
})

test('keeps pending shots when the device token is lost, and uploads them after a new join', async () => {
  const { clock, server, network, session, takeShots, reconnect } = await createGuestFixture()
  network.setOutcome('dropped')
  await takeShots(1)
  server.guest = null
  await reconnect()

  await session.join('Zoë')
  await clock.advance()

  assert.equal(server.uploads[0].image, 'image-1')
})

test('uploads each shot once when two tabs are open', async () => {
  const { clock, device, network, takeShots } = await createGuestFixture()
  device.openTab()
  network.setUploadOutcome('responseDelayed')

  await takeShots(2)
  await clock.advance(MINUTE_MS)

  assert.equal(network.getUploadRequests().length, 2)
})
