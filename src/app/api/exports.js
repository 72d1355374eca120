import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { getExportKey } from './query-keys.js'
import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['Export']} Export */

const BUILD_POLL_INTERVAL_MS = 1000

export function isExportBuilding (albumExport) {
  return albumExport?.status === 'queued' || albumExport?.status === 'building'
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Export>} */
export function useExport ({ eventId, enabled }) {
  const client = useApiClient()

  return useQuery({
    queryKey: getExportKey(eventId),
    queryFn: async ({ signal }) => (await client.get(`/events/${eventId}/export`, { signal })).data,
    enabled,
    refetchInterval: query => isExportBuilding(query.state.data) && BUILD_POLL_INTERVAL_MS,
    // The link opens the album without a session, so it is not written to storage.
    meta: { persist: false }
  })
}

/** Reuses the current export, or replaces an expired, stale or failed one. */
export function useRequestExport (eventId) {
  const client = useApiClient()
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: async () => (await client.post(`/events/${eventId}/export`)).data,
    onSuccess: albumExport => queryClient.setQueryData(getExportKey(eventId), albumExport)
  })
}
