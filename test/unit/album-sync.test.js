import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { removePhotos, summarizeAlbum, syncAlbum } from '#shared/album-sync.js'

function createPhoto (second) {
  return { id: `photo-${second}`, taken_at: new Date(second * 1000).toISOString(), thumbnail_url: null }
}

// A keyset-paged album whose photos are taken at even seconds, so odd seconds insert between them.
function createAlbumServer ({ photoCount, pageSize = 500 }) {
  const server = {
    photos: Array.from({ length: photoCount }, (_, index) => createPhoto(index * 2)),
    removedCount: 0,
    requestCount: 0,
    insertPhoto (second) {
      server.photos = [...server.photos, createPhoto(second)]
        .sort((first, other) => first.taken_at.localeCompare(other.taken_at))
    },
    deletePhoto (index) {
      const photo = server.photos[index]
      server.photos = server.photos.toSpliced(index, 1)
      if (photo) server.removedCount++
      return photo
    },
    async fetchPage (cursor = '') {
      server.requestCount++
      const remaining = server.photos.filter(photo => photo.taken_at > cursor)
      const photos = remaining.slice(0, pageSize)
      return {
        photos,
        next_cursor: remaining.length > pageSize ? photos.at(-1).taken_at : null,
        total_count: server.photos.length,
        removed_count: server.removedCount
      }
    }
  }
  return server
}

function sync ({ server, cached, fetchPage = server.fetchPage, onProgress = () => {} }) {
  server.requestCount = 0
  return syncAlbum({ cached, fetchPage, onProgress })
}

const listPhotos = album => summarizeAlbum(album).photos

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

test('makes one request after removePhotos has applied a deletion', async () => {
  const server = createAlbumServer({ photoCount: 9599 })
  const album = await sync({ server })
  const { id } = server.deletePhoto(0)

  await sync({ server, cached: removePhotos({ album, isRemoved: photo => photo.id === id }) })

  assert.equal(server.requestCount, 1)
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
  const cached = await sync({ server })
  server.deletePhoto(1199)
  const photoCounts = []

  await sync({ server, cached, onProgress: album => photoCounts.push(listPhotos(album).length) })

  assert.deepEqual(photoCounts, [1200, 1200])
})

test('finds an insertion and a deletion in the first page, which leave total_count unchanged', async () => {
  const server = createAlbumServer({ photoCount: 1200 })
  const cached = await sync({ server })
  server.deletePhoto(0)
  server.insertPhoto(3)

  const album = await sync({ server, cached })

  assert.deepEqual(listPhotos(album), server.photos)
})

test('matches the server after any changes between and during earlier syncs', async () => {
  const change = fc.record({ type: fc.constantFrom('insert', 'delete', 'deleteLocally'), index: fc.nat(30) })
  const changes = fc.array(change, { maxLength: 3 })
  const round = fc.record({ before: changes, during: changes })

  await fc.assert(fc.asyncProperty(fc.nat(30), fc.array(round), async (photoCount, rounds) => {
    const server = createAlbumServer({ photoCount, pageSize: 3 })
    let album = await sync({ server })
    let insertionCount = 0

    function applyChange ({ type, index }) {
      if (type === 'insert') return server.insertPhoto(index * 2 + ++insertionCount / 100)
      const id = server.deletePhoto(index)?.id
      if (type === 'deleteLocally') album = removePhotos({ album, isRemoved: photo => photo.id === id })
    }

    for (const { before, during } of rounds) {
      before.forEach(applyChange)
      const pendingChanges = [...during]
      const fetchPage = cursor => {
        if (pendingChanges.length > 0) applyChange(pendingChanges.shift())
        return server.fetchPage(cursor)
      }
      album = await sync({ server, cached: album, fetchPage })

      assert.deepEqual(listPhotos(await sync({ server, cached: album })), server.photos)
    }
  }), { seed: 1, numRuns: 300 })
})
