import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { syncPhotoPages } from '#app/album/sync-photo-pages.js'

function createPhoto (second) {
  return { id: `photo-${second}`, taken_at: new Date(second * 1000).toISOString(), thumbnail_url: null }
}

// A keyset-paged album whose photos are taken at even seconds, so odd seconds insert between them.
function createAlbumServer ({ photoCount, pageSize = 500 }) {
  const server = {
    photos: Array.from({ length: photoCount }, (_, index) => createPhoto(index * 2)),
    requestCount: 0,
    insertPhoto (second) {
      server.photos = [...server.photos, createPhoto(second)]
        .sort((first, other) => first.taken_at.localeCompare(other.taken_at))
    },
    async fetchPage (cursor) {
      server.requestCount++
      const remaining = server.photos.filter(photo => cursor === null || photo.taken_at > cursor)
      const photos = remaining.slice(0, pageSize)
      const nextCursor = remaining.length > pageSize ? photos.at(-1).taken_at : null
      return { photos, next_cursor: nextCursor, total_count: server.photos.length }
    }
  }
  return server
}

function sync ({ server, cached, now = 1e12, onProgress = () => {} }) {
  server.requestCount = 0
  return syncPhotoPages({ cached, fetchPage: server.fetchPage, onProgress, now })
}

const listPhotos = album => album.pages.flatMap(page => page.photos)

test('reports the first page before the remaining pages have loaded', async () => {
  const server = createAlbumServer({ photoCount: 1200 })
  const photoCounts = []

  await sync({ server, onProgress: album => photoCounts.push(listPhotos(album).length) })

  assert.deepEqual(photoCounts, [500, 1000])
})

test('makes one request for a new shot in an album of 20 pages', async () => {
  const server = createAlbumServer({ photoCount: 9599 })
  const cached = await sync({ server })
  server.insertPhoto(20_001)

  const album = await sync({ server, cached })

  assert.equal(server.requestCount, 1)
  assert.deepEqual(listPhotos(album), server.photos)
})

test('finds a late shot three pages from the end without a full sync', async () => {
  const server = createAlbumServer({ photoCount: 9599 })
  const cached = await sync({ server })
  server.insertPhoto(17_201)

  const album = await sync({ server, cached })

  assert.equal(server.requestCount, 5)
  assert.deepEqual(listPhotos(album), server.photos)
})

test('refetches every page when the album unlocks', async () => {
  const server = createAlbumServer({ photoCount: 3000 })
  const cached = await sync({ server })
  server.photos = server.photos.map(photo => ({ ...photo, thumbnail_url: `/${photo.id}` }))

  const album = await sync({ server, cached })

  assert.deepEqual(listPhotos(album), server.photos)
})

test('keeps every cached photo in view during a full sync', async () => {
  const server = createAlbumServer({ photoCount: 1200 })
  const cached = await sync({ server, now: 0 })
  const photoCounts = []

  await sync({ server, cached, onProgress: album => photoCounts.push(listPhotos(album).length) })

  assert.deepEqual(photoCounts, [1200, 1200])
})

test('finds an insertion that offsets a deletion once 10 minutes have passed', async () => {
  const server = createAlbumServer({ photoCount: 1200 })
  const cached = await sync({ server, now: 0 })
  server.photos = server.photos.slice(1)
  server.insertPhoto(3)

  const album = await sync({ server, cached, now: 10 * 60_000 })

  assert.deepEqual(listPhotos(album), server.photos)
})

test('matches the server after any sequence of insertions and deletions', async () => {
  const change = fc.record({ isDeletion: fc.boolean(), index: fc.nat(40) })

  await fc.assert(fc.asyncProperty(fc.nat(30), fc.array(change), async (photoCount, changes) => {
    const server = createAlbumServer({ photoCount, pageSize: 3 })
    let album = await sync({ server })

    for (const [step, { isDeletion, index }] of changes.entries()) {
      if (isDeletion) server.photos = server.photos.toSpliced(index, 1)
      else server.insertPhoto(index * 2 + (step + 1) / 100)
      album = await sync({ server, cached: album })
      assert.deepEqual(listPhotos(album), server.photos)
    }
  }), { seed: 1 })
})
