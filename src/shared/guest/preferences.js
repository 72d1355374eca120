// What this device remembers of the guest's choices.

import { createStore } from '../store.js'

const STORAGE_KEY = 'preferences'

export function createPreferences ({ storage }) {
  const store = createStore({ look: null, removedLook: null, hasSeenReveal: false })

  function update (changes) {
    const previous = store.getSnapshot()
    store.update(changes)
    if (store.getSnapshot() !== previous) storage.writeValue(STORAGE_KEY, store.getSnapshot()).catch(() => {})
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,
    update,

    async load () {
      store.update(await storage.readValue(STORAGE_KEY).catch(() => null) ?? {})
    },

    applyInvitation ({ event, guest }) {
      const { look } = store.getSnapshot()
      if (look && !event.allowed_looks.includes(look)) {
        update({ look: event.default_look, removedLook: look })
      } else if (!look && guest) {
        // From here on, a change of the default look does not move the guest.
        update({ look: event.default_look })
      }
      if (!event.is_unlocked) update({ hasSeenReveal: false })
    }
  }
}
