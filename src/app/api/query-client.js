import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { DAY_MS } from '#shared/time-format.js'

import { isTransientError } from './errors.js'

export const CACHE_MAX_AGE_MS = 14 * DAY_MS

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
