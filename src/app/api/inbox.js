import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { INBOX_KEY } from './query-keys.js'
import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['InboxItem']} InboxItem */

/** @returns {import('@tanstack/react-query').UseQueryResult<InboxItem[]>} */
export function useInbox () {
  const client = useApiClient()

  return useQuery({
    queryKey: INBOX_KEY,
    queryFn: async ({ signal }) => (await client.get('/inbox', { signal })).data.items
  })
}

export function useUnreadCount () {
  const { data: items = [] } = useInbox()
  return items.filter(item => !item.read).length
}

/** The mutation takes an item id. The mark clears at once, and returns if the request fails. */
export function useMarkRead () {
  const client = useApiClient()
  const queryClient = useQueryClient()

  function storeRead ({ itemId, read }) {
    queryClient.setQueryData(INBOX_KEY, items => (
      items?.map(item => (item.id === itemId ? { ...item, read } : item))
    ))
  }

  return useMutation({
    mutationFn: itemId => client.post(`/inbox/${itemId}/read`),
    async onMutate (itemId) {
      await queryClient.cancelQueries({ queryKey: INBOX_KEY })
      storeRead({ itemId, read: true })
    },
    onError: (_error, itemId) => storeRead({ itemId, read: false }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_KEY })
  })
}
