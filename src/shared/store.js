// An immutable snapshot with listeners, in the shape that useSyncExternalStore expects.
export function createStore (initialSnapshot) {
  const listeners = new Set()
  let snapshot = initialSnapshot

  return {
    getSnapshot: () => snapshot,
    subscribe (listener) {
      listeners.add(listener)
      return () => { listeners.delete(listener) }
    },
    update (changes) {
      if (Object.keys(changes).every(key => changes[key] === snapshot[key])) return
      snapshot = { ...snapshot, ...changes }
      listeners.forEach(listener => listener())
    }
  }
}
