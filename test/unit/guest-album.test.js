import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createGuestAlbum } from '#shared/guest/album.js'
import { MINUTE_MS } from '#shared/time-format.js'
import { createGuestFixture } from './support/guest-fixture.js'

const createPhoto = index => ({ id: `photo-${index}`, taken_at: new Date(index * 1000).toISOString() })

async function createAlbumFixture ({ photoCount, outcome = 'delivered' }) {
  const fixture = await createGuestFixture({ event: { reveal_mode: 'instant' } })
  fixture.server.otherPhotos = Array.from({ length: photoCount }, (_, index) => createPhoto(index))
  fixture.network.setOutcome(outcome)

  async function openAlbum (session) {
    const album = createGuestAlbum({ session, clock: fixture.clock })
    album.start()
    await fixture.clock.advance()
    return album
  }
  return { ...fixture, openAlbum, album: await openAlbum(fixture.session) }
}

test('loads every page of 9,600 photos in order', async () => {
  const { server, album } = await createAlbumFixture({ photoCount: 9600 })

  assert.deepEqual(album.getSnapshot().photos, server.otherPhotos)
})

test('drops a deleted photo within a second of the invalidation', async () => {
  const { clock, server, album, announceChange } = await createAlbumFixture({ photoCount: 3 })

  server.otherPhotos.shift()
  server.removedCount++
  await announceChange()
  await clock.advance(1000)

  assert.deepEqual(album.getSnapshot().photos, [createPhoto(1), createPhoto(2)])
})

test('requests one page for a new shot in an album of 9,500 photos', async () => {
  const { clock, server, network, announceChange } = await createAlbumFixture({ photoCount: 9500 })
  await clock.advance(20_000)
  network.requests = []

  server.otherPhotos.push(createPhoto(9500))
  await announceChange()

  assert.equal(network.requests.filter(request => request.path.includes('/photos')).length, 1)
})

test('never shrinks to a partial list while it reloads', async () => {
  const { clock, server, album, announceChange } = await createAlbumFixture({ photoCount: 1200 })
  const lengths = new Set()
  album.subscribe(() => lengths.add(album.getSnapshot().photos.length))

  server.removedCount++
  await announceChange()
  await clock.advance(10_000)

  assert.deepEqual([...lengths], [1200])
})

test('shows the cached first page offline', async () => {
  const { network, reload, openAlbum } = await createAlbumFixture({ photoCount: 3 })
  network.setOutcome('dropped')

  const album = await openAlbum(await reload())

  assert.equal(album.getSnapshot().photos.length, 3)
})

test('reports an error without a cache, and recovers by retrying', async () => {
  const { clock, network, album } = await createAlbumFixture({ photoCount: 3, outcome: 'dropped' })
  assert.equal(album.getSnapshot().status, 'error')

  network.setOutcome('delivered')
  await clock.advance(MINUTE_MS)

  assert.equal(album.getSnapshot().status, 'ready')
})

test('forgets its photos when the album becomes private', async () => {
  const { server, album, announceChange } = await createAlbumFixture({ photoCount: 3 })

  server.event.visibility = 'host_only'
  await announceChange()

  assert.deepEqual(album.getSnapshot().photos, [])
})
