import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createGuestAlbum } from '#shared/guest/album.js'
import { MINUTE_MS } from '#shared/time-format.js'
import { createGuestFixture } from './support/guest-fixture.js'

async function createAlbumFixture ({ photoCount, outcome = 'delivered' }) {
  const fixture = await createGuestFixture({ event: { reveal_mode: 'instant' } })
  fixture.server.otherPhotos = Array.from({ length: photoCount }, (_, index) => ({ id: `photo-${index}` }))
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
  await announceChange()
  await clock.advance(1000)

  assert.deepEqual(album.getSnapshot().photos, [{ id: 'photo-1' }, { id: 'photo-2' }])
})

test('never shrinks to a partial list while it reloads', async () => {
  const { clock, album, announceChange } = await createAlbumFixture({ photoCount: 1200 })
  const lengths = new Set()
  album.subscribe(() => lengths.add(album.getSnapshot().photos.length))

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
