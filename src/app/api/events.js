import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

import { ignoreNotFound } from './errors.js'
import { EVENTS_KEY, getEventKey, getPhotosKey, INBOX_KEY, isEventQuery } from './query-keys.js'
import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['Event']} Event */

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

/** Stores an event that a request returned. The refetch replaces any older request still in flight. */
export function storeEvent ({ queryClient, event }) {
  queryClient.setQueryData(getEventKey(event.id), event)
  for (const queryKey of [getEventKey(event.id), EVENTS_KEY, getPhotosKey(event.id)]) {
    queryClient.invalidateQueries({ queryKey })
  }
}

function useEventMutation (sendRequest) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: async variables => (await sendRequest(client, variables)).data,
    onSuccess: event => storeEvent({ queryClient, event })
  })
}

/** Creates at most one event for the calling component, however often a lost response is retried. */
export function useCreateEvent () {
  const [clientId] = useState(() => randomUUID())

  return useEventMutation(async (client, rules) => {
    const response = await client.post('/events', { ...rules, client_id: clientId })
    // 200 is the event of an earlier attempt, and the host may have changed the rules since.
    return response.status === 200 ? client.patch(`/events/${response.data.id}`, rules) : response
  })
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
    mutationFn: () => client.delete(`/events/${eventId}`).catch(ignoreNotFound),
    onSuccess: () => {
      onDeleted()
      queryClient.setQueryData(EVENTS_KEY, events => events?.filter(event => event.id !== eventId))
      queryClient.removeQueries({ predicate: query => isEventQuery({ query, eventId }) })
      queryClient.invalidateQueries({ queryKey: INBOX_KEY })
    }
  })
}
