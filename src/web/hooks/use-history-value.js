import { useServices } from './use-services.js'
import { useStore } from './use-store.js'

/**
 * State of a view or overlay, as `[value, open, close]`. `open(value)` adds a history entry, and
 * Back or `close()` clears the value.
 */
export function useHistoryValue (key) {
  const { navigation } = useServices()
  const value = useStore(navigation).state[key]

  function open (nextValue) {
    if (!value) navigation.push({ [key]: nextValue })
  }

  function close () {
    if (value) navigation.goBack()
  }

  return [value, open, close]
}
