import { expect, test } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'

import { useRemoveGuest } from '#app/api/guests.js'
import { useDeletePhoto, usePhotos } from '#app/api/photos.js'

import { network } from '../support/network.js'
import { renderApiHook } from '../support/render-api-hook.jsx'
import { setUpServer } from '../support/server.js'

const server = setUpServer()

const PHOTO_LIST_REQUEST = /GET .*\/photos/

/** An album of 640 photos, which is two pages, with room for one more guest. */
async function loadAlbum () {
  const event = await server.createEvent({ tier: 25, shots_per_guest: 32 })
  await server.insertPhotos(event, { guestCount: 20, shotsPerGuest: 32 })
  const useAlbum = () => ({
    query: { ...usePhotos({ eventId: event.id }) },
    deletePhoto: useDeletePhoto(event.id),
    removeGuest: useRemoveGuest(event.id)
  })
  const hooks = await renderApiHook(useAlbum, { host: event.host })
  await waitFor(() => expect(hooks.current.query.data?.isComplete).toBe(true))
  return { event, hooks, photos: hooks.current.query.data.photos }
}

const listIds = photos => photos.map(photo => photo.id)

test('a refetch finds an insertion and a deletion in the first page', async () => {
  const { event, hooks, photos } = await loadAlbum()
  const lateShot = { taken_at: event.starts_at, queued_seconds: 3600 }
  const latePhoto = await server.addPhoto(await server.joinGuest(event), lateShot)
  await server.deletePhoto(event, photos[1])

  const { data } = await hooks.current.query.refetch()

  const firstPageIds = listIds(data.photos.slice(0, 500))
  expect(firstPageIds).toContain(latePhoto.id)
  expect(firstPageIds).not.toContain(photos[1].id)
})

test('a deletion on this phone refetches only the last page', async () => {
  const { hooks, photos } = await loadAlbum()
  network.requests = []

  await hooks.current.deletePhoto.mutateAsync(photos[0].id)
  await hooks.current.query.refetch({ cancelRefetch: false })

  expect(network.findRequests(PHOTO_LIST_REQUEST)).toMatchObject([{ path: expect.stringContaining('cursor') }])
})

test('a removed guest’s photos leave the album before the refetch answers', async () => {
  const { hooks, photos } = await loadAlbum()
  network.intercept(PHOTO_LIST_REQUEST, 'hang')

  await hooks.current.removeGuest.mutateAsync(photos[0].guest_id)

  await waitFor(() => expect(hooks.current.query.data.totalCount).toBe(640 - 32))
})
