import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { removePhotos, summarizeAlbum, syncAlbum } from '#shared/album-sync.js'

import { ignoreNotFound } from './errors.js'
import { EVENTS_KEY, getEventKey, getGuestsKey, getPhotosKey, INBOX_KEY } from './query-keys.js'
import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['Photo']} Photo */
/** @typedef {{ photos: Photo[], totalCount: number, isComplete: boolean }} Album */

const PAGE_SIZE = 500

/**
 * An event's photos, or one guest's, in album order. The data grows as its pages arrive.
 * @returns {import('@tanstack/react-query').UseQueryResult<Album>}
 */
export function usePhotos ({ eventId, guestId }) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useQuery({
    queryKey: [...getPhotosKey(eventId), guestId ?? 'all'],
    queryFn: ({ queryKey, signal }) => syncAlbum({
      cached: queryClient.getQueryData(queryKey),
      async fetchPage (cursor) {
        const params = { cursor, limit: PAGE_SIZE, guest_id: guestId }
        return (await client.get(`/events/${eventId}/photos`, { params, signal })).data
      },
      onProgress: album => queryClient.setQueryData(queryKey, album)
    }),
    select: summarizeAlbum
  })
}

/** Drops photos that the server has removed from the cache, and refetches what counted or showed them. */
export async function removeCachedPhotos ({ queryClient, eventId, isRemoved }) {
  const photosKey = getPhotosKey(eventId)
  // A sync in flight started from pages that still hold the photos.
  await queryClient.cancelQueries({ queryKey: photosKey })
  queryClient.setQueriesData({ queryKey: photosKey }, album => album && removePhotos({ album, isRemoved }))

  const staleKeys = [photosKey, getGuestsKey(eventId), getEventKey(eventId), EVENTS_KEY, INBOX_KEY]
  for (const queryKey of staleKeys) queryClient.invalidateQueries({ queryKey })
}

/** The mutation takes a photo id. */
export function useDeletePhoto (eventId) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: photoId => client.delete(`/photos/${photoId}`).catch(ignoreNotFound),
    onSuccess: (_response, photoId) =>
      removeCachedPhotos({ queryClient, eventId, isRemoved: photo => photo.id === photoId })
  })
}
