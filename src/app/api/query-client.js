import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { isTransientError } from './errors.js'

const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000
const MAX_RETRY_COUNT = 2

export function createQueryClient () {
  return new QueryClient({
    defaultOptions: {
      // 'always' makes a request fail visibly while offline instead of pausing without feedback.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error)
      },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  })
}

export function createPersistOptions () {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'query-cache' }),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstPage }
  }
}

// Data whose last refetch failed is kept too: it is what an offline start shows. Each launch
// restarts gcTime, so old data is dropped here.
function shouldPersistQuery ({ state, meta }) {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS
  return state.data !== undefined && isRecent && meta?.persist !== false
}

// Android cannot read back an AsyncStorage value above 2 MB, and a large album exceeds that.
function keepFirstPage (data) {
  if (!data?.pages) return data
  return { ...data, pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) }
}

/** React Query listens to browser events by default; a phone has AppState and NetInfo. */
export function connectQueryManagers () {
  // By default NetInfo polls a third party's server on iOS. Only `isConnected` is read here.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'))
    return () => subscription.remove()
  })
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false))
  )
}

/**
 * Refetches after any request in flight, which may predate the change. Cancelling that request
 * instead would starve the query at an event whose changes arrive faster than its responses.
 */
export async function refreshQueries ({ queryClient, queryKey }) {
  const options = { cancelRefetch: false }
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options)
  await queryClient.invalidateQueries({ queryKey }, options)
}
