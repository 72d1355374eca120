// Every guest session of this phone. A joined event's session runs for as long as the app does, so
// its queue drains on any screen; any other session runs only while its page is open.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

import { createGuestSession } from '#shared/guest/session.js'
import { createStore } from '#shared/store.js'

import { loadDeviceToken } from './device-token.js'
import { createGuestStorage } from './guest-storage.js'
import { createGuestTransport } from './guest-transport.js'

const JOIN_CODES_KEY = 'joined-event-codes'

const CLOSED_SCREENS = ['removed', 'not_found']
const PAST_EVENT_SCREENS = ['roll', 'album', 'private', ...CLOSED_SCREENS]

function hasUnsentShots ({ pendingCount, refusedTiles }) {
  return pendingCount > 0 || refusedTiles.length > 0
}

function isSessionRetained (session) {
  const snapshot = session.getSnapshot()
  return hasUnsentShots(snapshot) || (snapshot.guest !== null && !CLOSED_SCREENS.includes(snapshot.screen))
}

// Removal deletes the refused shots, so it waits until the guest can save them.
function isRemovable ({ screen, pendingCount, refusedTiles, canSaveRefused }) {
  return PAST_EVENT_SCREENS.includes(screen) && pendingCount === 0 &&
    (refusedTiles.length === 0 || canSaveRefused)
}

/**
 * The snapshot has `status` ('loading', 'ready' or 'error'), the device's request `headers`, and
 * `joinedEvents`: `{ joinCode, snapshot, canRemove }` for each, the last one opened first.
 */
export function createGuestSessions ({ serverUrl, files, telemetry }) {
  const store = createStore({ status: 'loading', headers: null, joinedEvents: [] })
  const sessions = new Map()
  const openPageCodes = []
  let joinCodes = []
  let transport
  let isAppActive = true
  let currentLoad = null

  function getJoinedEvent (joinCode) {
    const snapshot = sessions.get(joinCode).getSnapshot()
    return { joinCode, snapshot, canRemove: isRemovable(snapshot) }
  }

  function publish () {
    store.update({ joinedEvents: joinCodes.map(getJoinedEvent) })
  }

  function saveJoinCodes (nextJoinCodes) {
    joinCodes = nextJoinCodes
    // After a failed write the event is missing from the list, and its link still opens the roll.
    AsyncStorage.setItem(JOIN_CODES_KEY, JSON.stringify(joinCodes)).catch(() => {})
    publish()
  }

  const getOtherJoinCodes = joinCode => joinCodes.filter(code => code !== joinCode)

  function startSession (joinCode) {
    const storage = createGuestStorage({ joinCode, files })
    const session = createGuestSession({
      joinCode, storage, transport, openStream: transport.openStream, createId: randomUUID, telemetry
    })
    sessions.set(joinCode, session)
    session.subscribe(() => {
      if (joinCodes.includes(joinCode)) {
        publish()
      } else if (sessions.get(joinCode) === session && isSessionRetained(session)) {
        saveJoinCodes([joinCode, ...joinCodes])
      }
    })
    updateVisibility()
    session.start()
  }

  function discardSession (joinCode) {
    sessions.get(joinCode)?.stop()
    sessions.delete(joinCode)
    if (joinCodes.includes(joinCode)) saveJoinCodes(getOtherJoinCodes(joinCode))
  }

  function updateVisibility () {
    for (const [joinCode, session] of sessions) {
      session.setVisible(isAppActive && openPageCodes.includes(joinCode))
    }
  }

  async function loadStoredState () {
    store.update({ status: 'loading' })
    try {
      const headers = { 'X-Device-Token': await loadDeviceToken() }
      const storedJoinCodes = JSON.parse(await AsyncStorage.getItem(JOIN_CODES_KEY)) ?? []
      return { headers, storedJoinCodes }
    } catch (error) {
      telemetry.reportError('uncaught_error', error)
      return null
    }
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,

    async start () {
      const thisLoad = loadStoredState()
      currentLoad = thisLoad
      const loaded = await thisLoad
      if (currentLoad !== thisLoad) return
      if (!loaded) return store.update({ status: 'error' })

      transport = createGuestTransport({ serverUrl, headers: loaded.headers })
      loaded.storedJoinCodes.forEach(startSession)
      joinCodes = loaded.storedJoinCodes
      publish()
      store.update({ status: 'ready', headers: loaded.headers })
    },

    stop () {
      currentLoad = null
      for (const session of sessions.values()) session.stop()
      sessions.clear()
      joinCodes = []
      store.update({ status: 'loading' })
    },

    wake () {
      for (const session of sessions.values()) session.wake()
    },

    setAppActive (isActive) {
      if (isActive === isAppActive) return
      isAppActive = isActive
      updateVisibility()
      // A session with an open page has just woken by becoming visible.
      for (const [joinCode, session] of sessions) {
        if (isActive && !openPageCodes.includes(joinCode)) session.wake()
      }
    },

    /** Returns the event's session and `close`, for when its page is left. Requires status 'ready'. */
    open (joinCode) {
      openPageCodes.push(joinCode)
      if (sessions.has(joinCode)) updateVisibility()
      else startSession(joinCode)
      if (joinCodes.includes(joinCode)) saveJoinCodes([joinCode, ...getOtherJoinCodes(joinCode)])
      const session = sessions.get(joinCode)

      function close () {
        openPageCodes.splice(openPageCodes.indexOf(joinCode), 1)
        updateVisibility()
        const isLoadingCache = joinCodes.includes(joinCode) && !session.getSnapshot().event
        if (openPageCodes.includes(joinCode) || isLoadingCache || isSessionRetained(session)) return
        discardSession(joinCode)
      }

      return { session, close }
    },

    /**
     * Forgets a past event on this phone, and deletes its refused shots. The device token stays, so
     * the event's link restores the roll.
     */
    async remove (joinCode) {
      const { canRemove, snapshot } = getJoinedEvent(joinCode)
      if (!canRemove) throw new Error('the event is live or has unsent shots')
      const refusedClientIds = snapshot.refusedTiles.map(tile => tile.clientId)
      await createGuestStorage({ joinCode, files }).clear({ refusedClientIds })
      discardSession(joinCode)
    }
  }
}
