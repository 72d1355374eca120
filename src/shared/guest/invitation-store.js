// The server's view of this event and this guest: fetched, retried, and cached for offline use.

import { createRetryTimer } from '../retry-timer.js'
import { createStore } from '../store.js'
import { REQUEST_TIMEOUT_MS } from './api.js'
import { getAlbumAccess } from './screen.js'

const CACHE_KEY = 'invitation'
const ACCESS_ERROR_CODES = ['guest_removed', 'not_found']
const EMPTY_ROLL = { photos: [], acceptedClientIds: [] }

export function createInvitationStore ({ api, storage, serverClock, clock, random }) {
  const store = createStore({
    invitation: null,
    roll: EMPTY_ROLL,
    accessError: null,
    hasFailed: false,
    fetchCount: 0
  })
  const retryTimer = createRetryTimer({ clock, random })
  let latestRefresh = null
  let refreshPromise = null
  let isInvalidated = false
  let isStarted = false

  function updateAndCache (changes) {
    store.update(changes)
    const { invitation, roll, accessError } = store.getSnapshot()
    const cache = { invitation, roll, accessError, clockOffsetMs: serverClock.getOffsetMs() }
    storage.writeValue(CACHE_KEY, cache).catch(() => {})
  }

  // The list is read after the invitation, so an accepted shot that it lacks has been deleted.
  async function fetchRoll ({ event, guest, accepted_client_ids: acceptedClientIds }) {
    if (!guest?.shots_used || getAlbumAccess(event) === 'private') return EMPTY_ROLL
    const { photos } = await api.listPhotos({ eventId: event.id, guestId: guest.id })
    return { photos, acceptedClientIds }
  }

  // Only this request can end the guest's access, which refuses every pending shot. The photo list
  // also answers 404 to a device that has merely lost its token.
  async function fetchInvitation () {
    try {
      return { invitation: await api.getInvitation() }
    } catch (error) {
      if (!ACCESS_ERROR_CODES.includes(error.code)) throw error
      return { accessError: error.code }
    }
  }

  // A removed guest can save refused shots from reveal_at, which the host can still move.
  async function refreshCachedEvent (isCurrent) {
    const publicInvitation = await api.getPublicInvitation().catch(() => null)
    const { invitation } = store.getSnapshot()
    if (!isCurrent() || !invitation || !publicInvitation) return
    updateAndCache({ invitation: { ...invitation, event: publicInvitation.event } })
  }

  async function fetchInvitationAndRoll (isCurrent) {
    const requestTime = clock.now()
    const { invitation, accessError } = await fetchInvitation()
    if (!isCurrent()) return
    if (accessError) {
      updateAndCache({ accessError, roll: EMPTY_ROLL, hasFailed: false })
      if (accessError === 'guest_removed') await refreshCachedEvent(isCurrent)
      return
    }

    // A response that outlived its timeout waited in a suspended page, so its server_time is stale.
    if (clock.now() - requestTime <= REQUEST_TIMEOUT_MS) serverClock.synchronize(invitation.server_time)
    const fetchCount = store.getSnapshot().fetchCount + 1
    updateAndCache({ invitation, accessError: null, fetchCount })

    const roll = await fetchRoll(invitation)
    if (!isCurrent()) return
    updateAndCache({ roll, hasFailed: false })
    retryTimer.reset()
  }

  function handleFailure (error) {
    store.update({ hasFailed: true })
    retryTimer.schedule(invalidate, error)
  }

  // Supersedes a refresh in flight, whose response may be stale or may never come. Never rejects.
  // The first request is not superseded: its late response would replace the browser's device token.
  async function refresh () {
    if (!isStarted) return
    const isFirstRequestInFlight = latestRefresh !== null && !store.getSnapshot().invitation
    if (!isFirstRequestInFlight) refreshPromise = runRefresh()
    await refreshPromise
  }

  async function runRefresh () {
    const thisRefresh = {}
    const isCurrent = () => latestRefresh === thisRefresh
    latestRefresh = thisRefresh
    isInvalidated = false

    try {
      await fetchInvitationAndRoll(isCurrent)
    } catch (error) {
      if (isCurrent()) handleFailure(error)
    }
    if (!isCurrent()) return
    latestRefresh = null
    if (isInvalidated) refresh()
  }

  // Coalesces a burst of changes into one refresh after the one in flight.
  function invalidate () {
    if (latestRefresh) isInvalidated = true
    else refresh()
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,
    refresh,
    invalidate,

    async load () {
      const cache = await storage.readValue(CACHE_KEY).catch(() => null)
      if (!cache || store.getSnapshot().invitation) return
      const { clockOffsetMs, ...cachedState } = cache
      serverClock.setOffsetMs(clockOffsetMs)
      store.update(cachedState)
    },

    // Applies a join or a recovery at once, so that the camera need not wait for a refetch.
    setGuest ({ guest, acceptedClientIds }) {
      const { invitation } = store.getSnapshot()
      if (invitation && invitation.guest?.id !== guest.id) {
        const joinedInvitation = { ...invitation, guest, accepted_client_ids: acceptedClientIds }
        updateAndCache({ invitation: joinedInvitation, roll: EMPTY_ROLL })
      }
      refresh()
    },

    start () {
      isStarted = true
    },
    stop () {
      isStarted = false
      latestRefresh = null
      retryTimer.reset()
    }
  }
}
