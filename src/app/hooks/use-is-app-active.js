import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const getIsFocused = () => focusManager.isFocused()

/** True in the foreground. React Query's focus manager follows AppState. */
export function useIsAppActive () {
  return useSyncExternalStore(focusManager.subscribe, getIsFocused)
}
