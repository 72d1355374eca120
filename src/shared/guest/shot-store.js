// This device's shots: in storage, mirrored in memory so that they outlast a storage failure.
// A shot is `pending`, then `sent` or `refused`. Only a sent shot gives up its image; its record
// stays, so that the count is right against an invitation that was cached before the upload.

import { createStore } from '../store.js'

// A status never moves back, whichever tab wrote last.
const STATUS_RANKS = { pending: 0, refused: 1, sent: 2 }

export function createShotStore ({ storage, tabs }) {
  const store = createStore({ shots: [], hasUnsavedShots: false })
  const shotsById = new Map()
  const imagesById = new Map()
  const unsavedIds = new Set()

  function publish () {
    const shots = [...shotsById.values()].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
    store.update({ shots, hasUnsavedShots: unsavedIds.size > 0 })
  }

  // Returns whether `shot` is newer than the record in memory.
  function mergeShot (shot) {
    const current = shotsById.get(shot.clientId)
    if (current && STATUS_RANKS[current.status] >= STATUS_RANKS[shot.status]) return false
    shotsById.set(shot.clientId, shot)
    if (shot.status === 'sent') {
      imagesById.delete(shot.clientId)
      unsavedIds.delete(shot.clientId)
    }
    return true
  }

  async function saveNewShot (shot) {
    try {
      await storage.writeImage(shot.clientId, imagesById.get(shot.clientId))
      await storage.writeShot(shot)
      unsavedIds.delete(shot.clientId)
      tabs.notifyChange()
    } catch {
      unsavedIds.add(shot.clientId)
    }
  }

  // Full storage rejects even the record, until deleting the image has made room for it.
  async function saveSentShot (shot) {
    const isWritten = await storage.writeShot(shot).then(() => true, () => false)
    await storage.deleteImage(shot.clientId)
    if (!isWritten) await storage.writeShot(shot)
  }

  async function saveStatus (shot) {
    if (unsavedIds.has(shot.clientId)) return
    try {
      if (shot.status === 'sent') await saveSentShot(shot)
      else await storage.writeShot(shot)
      tabs.notifyChange()
    } catch {
      // The stored record stays pending, and the server gives the same answer after a reload.
    }
  }

  async function updateShot (shot) {
    if (!mergeShot(shot)) return
    publish()
    await saveStatus(shot)
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,

    // Takes in what earlier launches and other tabs stored.
    async load () {
      const storedShots = await storage.listShots().catch(() => [])
      if (storedShots.filter(mergeShot).length > 0) publish()
    },

    async addShot ({ shot, image }) {
      imagesById.set(shot.clientId, image)
      await saveNewShot(shot)
      mergeShot(shot)
      publish()
    },

    async saveUnsavedShots () {
      if (unsavedIds.size === 0) return
      for (const clientId of [...unsavedIds]) await saveNewShot(shotsById.get(clientId))
      publish()
    },

    readImage: async clientId => imagesById.get(clientId) ?? storage.readImage(clientId),
    markSent: ({ shot, guestId }) => updateShot({ ...shot, status: 'sent', guestId, refusalCode: null }),
    markRefused: ({ shot, refusalCode }) => updateShot({ ...shot, status: 'refused', refusalCode })
  }
}
