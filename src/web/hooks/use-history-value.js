import { useCallback } from 'preact/hooks'

import { useServices } from './use-services.js'
import { useStore } from './use-store.js'

/**
 * State of a view or overlay, as `[value, open, close]`. `open(value)` adds a history entry, and
 * Back or `close()` clears the value.
 */
export function useHistoryValue (key) {
  const { navigation } = useServices()
  const value = useStore(navigation).state[key]

  const open = useCallback(nextValue => {
    if (!navigation.getSnapshot().state[key]) navigation.push({ [key]: nextValue })
  }, [navigation, key])

  const close = useCallback(() => {
    if (navigation.getSnapshot().state[key]) navigation.goBack()
  }, [navigation, key])

  return [value, open, close]
}
