import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const getIsOnline = () => onlineManager.isOnline()

/** True while the phone has a network. React Query's online manager follows NetInfo. */
export function useIsOnline () {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline)
}
