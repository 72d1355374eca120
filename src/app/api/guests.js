import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { removeCachedPhotos } from './photos.js'
import { getGuestsKey } from './query-keys.js'
import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['HostGuest']} Guest */

/** @returns {import('@tanstack/react-query').UseQueryResult<Guest[]>} */
export function useGuests (eventId) {
  const client = useApiClient()

  return useQuery({
    queryKey: getGuestsKey(eventId),
    queryFn: async ({ signal }) => (await client.get(`/events/${eventId}/guests`, { signal })).data.guests
  })
}

/** The mutation takes a guest id. */
export function useRemoveGuest (eventId) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: guestId => client.delete(`/events/${eventId}/guests/${guestId}`),
    onSuccess: (_response, guestId) =>
      removeCachedPhotos({ queryClient, eventId, isRemoved: photo => photo.guest_id === guestId })
  })
}

/** The mutation takes a guest id and resolves to `{ url, expires_at }`. */
export function useCreateRecoveryLink (eventId) {
  const client = useApiClient()

  return useMutation({
    mutationFn: async guestId =>
      (await client.post(`/events/${eventId}/guests/${guestId}/recovery-links`)).data
  })
}
