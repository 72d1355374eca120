import { useLayoutEffect, useState } from 'preact/hooks'

/** Returns the current snapshot of a `{ subscribe, getSnapshot }` store, and renders on change. */
export function useStore (store) {
  const [, setSnapshot] = useState(store.getSnapshot)

  useLayoutEffect(() => {
    const handleChange = () => setSnapshot(store.getSnapshot())
    handleChange()
    return store.subscribe(handleChange)
  }, [store])

  return store.getSnapshot()
}
