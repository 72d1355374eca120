import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { isAlbumComplete, removePhoto, syncPhotoPages } from '#app/album/sync-photo-pages.js'

import { getErrorCode } from './errors.js'
import { EVENTS_KEY, getEventKey } from './events.js'
import { getGuestsKey } from './guests.js'
import { INBOX_KEY } from './inbox.js'
import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['Photo']} Photo */
/** @typedef {{ photos: Photo[], totalCount: number, isComplete: boolean }} Album */

const PAGE_SIZE = 500

const getPhotosKey = eventId => ['photos', eventId]

/**
 * An event's photos, or one guest's, in album order. The data grows as its pages arrive.
 * @returns {import('@tanstack/react-query').UseQueryResult<Album>}
 */
export function usePhotos ({ eventId, guestId }) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useQuery({
    queryKey: [...getPhotosKey(eventId), guestId ?? 'all'],
    queryFn: ({ queryKey, signal }) => syncPhotoPages({
      cached: queryClient.getQueryData(queryKey),
      now: Date.now(),
      async fetchPage (cursor) {
        const params = { cursor, limit: PAGE_SIZE, guest_id: guestId }
        return (await client.get(`/events/${eventId}/photos`, { params, signal })).data
      },
      onProgress: album => queryClient.setQueryData(queryKey, album)
    }),
    select: selectAlbum
  })
}

function selectAlbum (album) {
  const photos = album.pages.flatMap(page => page.photos)
  const isComplete = isAlbumComplete(album)
  const totalCount = isComplete ? photos.length : Math.max(photos.length, album.pages.at(-1).total_count)
  return { photos, totalCount, isComplete }
}

/** The mutation takes a photo id. */
export function useDeletePhoto (eventId) {
  const client = useApiClient()
  const queryClient = useQueryClient()
  const photosKey = getPhotosKey(eventId)

  return useMutation({
    mutationFn: photoId => client.delete(`/photos/${photoId}`).catch(error => {
      const isAlreadyDeleted = getErrorCode(error) === 'not_found'
      if (!isAlreadyDeleted) throw error
    }),
    async onSuccess (response, photoId) {
      // A sync in flight started from pages that still hold the photo.
      await queryClient.cancelQueries({ queryKey: photosKey })
      queryClient.setQueriesData({ queryKey: photosKey }, album => album && removePhoto({ album, photoId }))
      const staleKeys = [photosKey, getGuestsKey(eventId), getEventKey(eventId), EVENTS_KEY, INBOX_KEY]
      for (const queryKey of staleKeys) queryClient.invalidateQueries({ queryKey })
    }
  })
}
