// Turns a press of the shutter into a stored, pending shot.

import { createTimer } from '../clock.js'
import { createCodedError } from '../coded-error.js'
import { createStore } from '../store.js'
import { countShots } from './roll.js'

const DEBOUNCE_MS = 400

export function createShutter ({ shotStore, invitations, tabs, serverClock, clock, createId }) {
  const store = createStore({ isStoring: false, isDebouncing: false })
  const debounceTimer = createTimer(clock)

  // Counts again under the lock, because another tab may have taken the last shot.
  function storeShot ({ shot, image }) {
    return tabs.runExclusive('roll', async () => {
      await shotStore.load()
      const { invitation } = invitations.getSnapshot()
      if (countShots({ invitation, shots: shotStore.getSnapshot().shots }).shotsLeft === 0) {
        const message = `all ${invitation.event.shots_per_guest} shots are used or queued`
        throw createCodedError('roll_finished', message)
      }
      // Other tabs reload once the lock is free, so they see the shot even if this tab dies now.
      tabs.notifyChange()
      await shotStore.addShot({ shot, image })
    })
  }

  async function captureImage ({ capture, look }) {
    try {
      return await capture({ look })
    } catch (cause) {
      throw createCodedError('capture_failed', `capture failed: ${cause.message}`, { cause })
    }
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,

    async takeShot ({ capture, look }) {
      const takenAt = new Date(serverClock.now()).toISOString()
      const rulesFetchedAt = invitations.getSnapshot().invitation.server_time
      store.update({ isStoring: true, isDebouncing: true })
      debounceTimer.start(() => store.update({ isDebouncing: false }), DEBOUNCE_MS)

      try {
        const { image, tile, isSelfie } = await captureImage({ capture, look })
        const shot = {
          clientId: createId(),
          status: 'pending',
          refusalCode: null,
          takenAt,
          rulesFetchedAt,
          look,
          isSelfie,
          tile
        }
        await storeShot({ shot, image })
      } finally {
        store.update({ isStoring: false })
      }
    },

    stop () {
      debounceTimer.cancel()
      store.update({ isDebouncing: false })
    }
  }
}
