import assert from 'node:assert/strict'
import { test } from 'node:test'

import { saveAllPhotos, savePhoto } from '#app/album/save-photos.js'
import { createFakeFiles } from '#dev/fakes/files.js'
import { createFakePhotoLibrary } from '#dev/fakes/photo-library.js'

const photos = Array.from({ length: 10 }, (_, index) => ({
  id: `photo-${index}`,
  taken_at: '2027-06-19T18:42:00.000Z',
  original_url: `photo-${index}`
}))
const photoIds = photos.map(photo => photo.id)

const respondWithJpeg = url => new Response(url, { headers: { 'Content-Type': 'image/jpeg' } })

// Each original's content is its photo's id.
function createPhone ({ respond = respondWithJpeg } = {}) {
  const files = createFakeFiles({ fetch: async url => respond(url) })
  const services = { serverUrl: '', files, photoLibrary: createFakePhotoLibrary() }
  const { signal } = new AbortController()
  return {
    services,
    saveAll: options => saveAllPhotos({ services, photos, signal, onProgress () {}, ...options }),
    listSavedIds: () => services.photoLibrary.savedUris.map(uri => atob(uri.split(',')[1])).sort()
  }
}

test('continues after a cancel without duplicates', async () => {
  const { saveAll, listSavedIds } = createPhone()
  const controller = new AbortController()
  await saveAll({ signal: controller.signal, onProgress: count => count === 2 && controller.abort() })
  assert.ok(listSavedIds().length < photos.length)

  await saveAll()

  assert.deepEqual(listSavedIds(), photoIds)
})

test('continues after a lost connection without duplicates', async () => {
  let isOnline = true
  const { saveAll, listSavedIds } = createPhone({
    respond: url => (isOnline ? respondWithJpeg(url) : Promise.reject(new TypeError('fetch failed')))
  })
  await assert.rejects(saveAll({ onProgress: count => { isOnline = count < 3 } }), { code: 'network_error' })
  isOnline = true

  await saveAll()

  assert.deepEqual(listSavedIds(), photoIds)
})

test('skips a photo that was already saved from the viewer', async () => {
  const { services, saveAll, listSavedIds } = createPhone()
  await savePhoto({ services, photo: photos[4] })

  await saveAll()

  assert.deepEqual(listSavedIds(), photoIds)
})

test('skips a photo that was deleted during the run', async () => {
  const { saveAll, listSavedIds } = createPhone({
    respond: url => (url === 'photo-0' ? new Response('', { status: 404 }) : respondWithJpeg(url))
  })

  await saveAll()

  assert.deepEqual(listSavedIds(), photoIds.slice(1))
})

test('saves nothing when a captive portal answers 200 with HTML', async () => {
  const { saveAll, listSavedIds } = createPhone({ respond: () => new Response('<html>') })

  await assert.rejects(saveAll(), { code: 'network_error' })
  assert.deepEqual(listSavedIds(), [])
})

test('leaves no download in the cache', async () => {
  const { services, saveAll } = createPhone()

  await saveAll()

  assert.deepEqual(await services.files.listFiles(services.files.cacheDirectory), [])
})
