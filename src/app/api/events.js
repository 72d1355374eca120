import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['Event']} Event */

export const EVENTS_KEY = ['events']
export const getEventKey = eventId => ['event', eventId]

/** @returns {import('@tanstack/react-query').UseQueryResult<Event[]>} */
export function useEvents () {
  const client = useApiClient()

  return useQuery({
    queryKey: EVENTS_KEY,
    queryFn: async ({ signal }) => (await client.get('/events', { signal })).data.events
  })
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Event>} */
export function useEvent (eventId) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useQuery({
    queryKey: getEventKey(eventId),
    queryFn: async ({ signal }) => (await client.get(`/events/${eventId}`, { signal })).data,
    initialData: () => queryClient.getQueryData(EVENTS_KEY)?.find(event => event.id === eventId),
    initialDataUpdatedAt: () => queryClient.getQueryState(EVENTS_KEY)?.dataUpdatedAt
  })
}

/** Stores an event that a request returned, and refetches what depends on it. */
export function storeEvent ({ queryClient, event }) {
  queryClient.cancelQueries({ queryKey: getEventKey(event.id) }, { revert: false })
  queryClient.setQueryData(getEventKey(event.id), event)
  queryClient.invalidateQueries({ queryKey: EVENTS_KEY })
  queryClient.invalidateQueries({ queryKey: ['photos', event.id] })
}

function useEventMutation (sendRequest) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: async variables => (await sendRequest(client, variables)).data,
    onSuccess: event => storeEvent({ queryClient, event })
  })
}

export function useCreateEvent () {
  return useEventMutation((client, rules) => client.post('/events', rules))
}

export function useUpdateEvent (eventId) {
  return useEventMutation((client, changes) => client.patch(`/events/${eventId}`, changes))
}

/** @param {'start' | 'end' | 'reveal'} transition */
export function useEventTransition ({ eventId, transition }) {
  return useEventMutation(client => client.post(`/events/${eventId}/${transition}`))
}

/**
 * `onDeleted` runs even when the caller has unmounted, which happens if the stream reports the
 * deletion before the response arrives.
 */
export function useDeleteEvent ({ eventId, onDeleted }) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: () => client.delete(`/events/${eventId}`),
    onSuccess: () => {
      onDeleted()
      queryClient.setQueryData(EVENTS_KEY, events => events?.filter(event => event.id !== eventId))
      queryClient.removeQueries({ predicate: query => query.queryKey[1] === eventId })
      queryClient.invalidateQueries({ queryKey: ['inbox'] })
    }
  })
}
