import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS } from '#shared/time-format.js'
import { START_TIME, createCapture, createGuestFixture } from './support/guest-fixture.js'

const getStatuses = snapshot => snapshot.rollTiles.map(tile => tile.status)

// The host ends the event while the guest is offline, and the guest takes one more shot.
async function createFixtureWithRefusedShot () {
  const fixture = await createGuestFixture()
  fixture.network.setOutcome('dropped')
  fixture.server.event.ends_at = START_TIME
  await fixture.clock.advance(1000)
  await fixture.takeShots(1)
  await fixture.reconnect()
  return fixture
}

test('stores a shot before the counter moves', async () => {
  const { device, session, takeShots } = await createGuestFixture()
  let storedCountAtChange
  session.subscribe(() => {
    if (session.getSnapshot().shotsLeft === 15) storedCountAtChange ??= device.storage.shots.size
  })

  await takeShots(1)

  assert.equal(storedCountAtChange, 1)
})

test('counts pending shots against the roll after an offline reload', async () => {
  const { network, takeShots, reload, getSnapshot } = await createGuestFixture()
  await takeShots(2)
  network.setOutcome('dropped')
  await takeShots(3)

  await reload()

  const { sentCount, pendingCount, shotsLeft } = getSnapshot()
  assert.deepEqual({ sentCount, pendingCount, shotsLeft }, { sentCount: 2, pendingCount: 3, shotsLeft: 11 })
})

test('counts a shot once when its response was lost', async () => {
  const { network, takeShots, announceChange, getSnapshot } = await createGuestFixture()
  network.setUploadOutcome('responseLost')
  await takeShots(1)

  await announceChange()

  assert.equal(getSnapshot().shotsLeft, 15)
})

test('counts a sent shot that the cached invitation does not have yet', async () => {
  const { network, takeShots, reload, getSnapshot } = await createGuestFixture()
  network.getOutcome = request => request.method === 'PUT' ? 'delivered' : 'dropped'
  await takeShots(1)

  await reload()

  assert.equal(getSnapshot().shotsLeft, 15)
})

test('ignores the shutter when no shot is left', async () => {
  const { session, takeShots } = await createGuestFixture()
  await takeShots(16)

  assert.equal(await session.takeShot(createCapture('image-17')), false)
})

test('reopens a finished roll when shots_per_guest rises', async () => {
  const { server, takeShots, announceChange, getSnapshot } = await createGuestFixture()
  await takeShots(16)

  server.event.shots_per_guest = 24
  await announceChange()

  assert.equal(getSnapshot().shotsLeft, 8)
  assert.equal(getSnapshot().canShoot, true)
})

test('takes one shot for a double tap', async () => {
  const { clock, session, getSnapshot } = await createGuestFixture()

  await session.takeShot(createCapture('first tap'))
  await clock.advance(200)
  await session.takeShot(createCapture('second tap'))

  assert.equal(getSnapshot().shotsLeft, 15)
})

test('spends no shot when the capture fails', async () => {
  const { session, getSnapshot } = await createGuestFixture()

  await assert.rejects(session.takeShot(() => Promise.reject(new Error('black'))), { code: 'capture_failed' })

  assert.equal(getSnapshot().shotsLeft, 16)
})

test('gives the last shot to one of two tabs', async () => {
  const { clock, device, session, takeShots } = await createGuestFixture()
  await takeShots(15)
  const otherSession = device.openTab().session
  await clock.advance()

  const [first, second] = await Promise.allSettled([
    session.takeShot(createCapture('first tab')),
    otherSession.takeShot(createCapture('second tab'))
  ])

  assert.equal(first.value, true)
  assert.equal(second.reason.code, 'roll_finished')
})

test('lists sent and pending tiles in the order taken', async () => {
  const { network, takeShots, getSnapshot } = await createGuestFixture()
  await takeShots(1)
  network.setOutcome('dropped')

  await takeShots(1)

  const tiles = getSnapshot().rollTiles.map(({ status, tile }) => [status, tile])
  assert.deepEqual(tiles, [['sent', 'tile of image-1'], ['pending', 'tile of image-2']])
})

test('drops the tile of a deleted photo without refunding the shot', async () => {
  const { server, takeShots, announceChange, getSnapshot } = await createGuestFixture()
  await takeShots(2)

  server.uploads[0].isDeleted = true
  await announceChange()

  assert.deepEqual(getSnapshot().rollTiles.map(tile => tile.clientId), ['shot-2'])
  assert.equal(getSnapshot().shotsLeft, 14)
})

test('shows counts but no sent tile in an unlocked host-only album', async () => {
  const event = { reveal_mode: 'instant', visibility: 'host_only' }
  const { takeShots, getSnapshot } = await createGuestFixture({ event })

  await takeShots(2)

  assert.deepEqual(getSnapshot().rollTiles, [])
  assert.equal(getSnapshot().sentCount, 2)
})

test('withdraws cached thumbnails when an instant album is locked again', async () => {
  const fixture = await createGuestFixture({ event: { reveal_mode: 'instant' } })
  await fixture.takeShots(1)
  fixture.network.getOutcome = request => request.path.includes('/photos') ? 'dropped' : 'delivered'

  fixture.server.event.reveal_mode = 'delayed'
  await fixture.announceChange()

  assert.equal(fixture.getSnapshot().rollTiles[0].photo.thumbnail_url, null)
})

test('keeps a refused shot with its reason across a reload, no longer pending', async () => {
  const { reload, getSnapshot } = await createFixtureWithRefusedShot()

  await reload()

  assert.deepEqual(getSnapshot().refusedTiles.map(tile => tile.refusalCode), ['event_ended'])
  assert.equal(getSnapshot().pendingCount, 0)
})

test('withholds a refused image before reveal_at', async () => {
  const { session } = await createFixtureWithRefusedShot()

  await assert.rejects(session.readRefusedImage('shot-1'), { code: 'album_locked' })
})

test('returns a refused image once reveal_at has passed', async () => {
  const { clock, reload } = await createFixtureWithRefusedShot()
  await clock.advance(12 * HOUR_MS)

  const session = await reload()

  assert.equal(await session.readRefusedImage('shot-1'), 'image-1')
})

for (const accessError of ['guest_removed', 'not_found']) {
  test(`hides sent tiles and marks pending shots refused after ${accessError}`, async () => {
    const { server, network, takeShots, reconnect, getSnapshot } = await createGuestFixture()
    await takeShots(1)
    network.setOutcome('dropped')
    await takeShots(1)

    server.accessError = accessError
    await reconnect()

    assert.deepEqual(getStatuses(getSnapshot()), ['refused'])
    assert.equal(getSnapshot().refusedTiles[0].refusalCode, accessError)
  })
}

test('marks a shot refused when the device has erased its image', async () => {
  const { device, network, takeShots, reload, getSnapshot } = await createGuestFixture()
  network.setOutcome('dropped')
  await takeShots(1)

  device.storage.images.clear()
  await reload()

  assert.equal(getSnapshot().refusedTiles[0].refusalCode, 'image_missing')
})
