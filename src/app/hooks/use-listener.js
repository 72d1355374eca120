import { useEffect, useEffectEvent } from 'react'

/** Keeps the latest `listener` in the Set `listeners` while the component is mounted. */
export function useListener (listeners, listener) {
  const callListener = useEffectEvent(listener)

  useEffect(() => {
    const notify = value => callListener(value)
    listeners.add(notify)
    return () => listeners.delete(notify)
  }, [listeners])
}
