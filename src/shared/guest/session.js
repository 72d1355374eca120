// One guest's session at one event. The page and the app render its snapshot and hand in:
//   storage     readValue, writeValue, listShots, writeShot, readImage, writeImage, deleteImage
//   transport   request({ method, path, json, image, timeoutMs, isAnonymous })
//               → { status, body, retryAfterSeconds }
//   openStream  ({ path, onEvent, onError }) → close
//   tabs        runExclusive(name, task), notifyChange, subscribe; only where tabs share the storage

import { createServerClock, createTimer, systemClock } from '../clock.js'
import { createCodedError } from '../coded-error.js'
import { MAX_GUEST_NAME_LENGTH, normalizeName, validateName } from '../names.js'
import { createStore } from '../store.js'
import { HOUR_MS } from '../time-format.js'
import { createUpdateStream } from '../update-stream.js'
import { createGuestApi } from './api.js'
import { createInvitationStore } from './invitation-store.js'
import { createPreferences } from './preferences.js'
import { getNextTransitionTime } from './screen.js'
import { createShotStore } from './shot-store.js'
import { createShutter } from './shutter.js'
import { buildSnapshot } from './snapshot.js'
import { createUploadQueue } from './upload-queue.js'

const SINGLE_TAB = { runExclusive: (name, task) => task(), notifyChange () {}, subscribe () {} }

export function createGuestSession ({
  joinCode, storage, transport, openStream, createId, telemetry,
  tabs = SINGLE_TAB, clock = systemClock, random = Math.random
}) {
  const api = createGuestApi({ joinCode, transport })
  const serverClock = createServerClock(clock)
  const invitations = createInvitationStore({ api, storage, serverClock, clock, random })
  const preferences = createPreferences({ storage })
  const shotStore = createShotStore({ storage, tabs })
  const shutter = createShutter({ shotStore, invitations, tabs, serverClock, clock, createId })
  const uploadQueue = createUploadQueue({ api, shotStore, invitations, tabs, serverClock, clock, random })
  const stream = createUpdateStream({
    path: api.streamPath,
    openStream,
    onConnect: invitations.invalidate,
    onError: invitations.invalidate,
    onEvent (name) {
      if (name === 'invalidate') invitations.invalidate()
    },
    clock,
    random
  })
  const transitionTimer = createTimer(clock)
  const store = createStore(deriveSnapshot())
  let cacheLoad = null
  let firstRefresh = null
  let isStarted = false
  let isVisible = true
  let wasOffline = false

  function deriveSnapshot (previous) {
    const { isStoring, isDebouncing } = shutter.getSnapshot()
    const state = {
      ...invitations.getSnapshot(),
      ...preferences.getSnapshot(),
      ...shotStore.getSnapshot(),
      hasUploadFailed: uploadQueue.getSnapshot().hasFailed,
      isShutterBusy: isStoring || isDebouncing
    }
    return buildSnapshot({ state, previous, now: serverClock.now() })
  }

  function publish () {
    store.update(deriveSnapshot(store.getSnapshot()))
  }

  // The stream needs the device token, which a browser gets with its first invitation.
  function updateStreamConnection () {
    const { invitation, accessError } = invitations.getSnapshot()
    if (isStarted && isVisible && invitation && !accessError) stream.open()
    else stream.close()
  }

  function reconnectStream () {
    stream.close()
    updateStreamConnection()
  }

  function scheduleTransition () {
    const { invitation } = invitations.getSnapshot()
    if (!isStarted || !invitation) return
    const now = serverClock.now()
    const transitionTime = getNextTransitionTime({ event: invitation.event, now })
    if (transitionTime === Infinity) return transitionTimer.cancel()

    // The cap keeps the delay inside the 32-bit range of setTimeout.
    transitionTimer.start(() => {
      scheduleTransition()
      publish()
      invitations.invalidate()
    }, Math.min(HOUR_MS, transitionTime - now))
  }

  function handleInvitationChange () {
    const { invitation, accessError, hasFailed } = invitations.getSnapshot()
    const isBackOnline = wasOffline && !hasFailed
    wasOffline = hasFailed
    if (invitation) preferences.applyInvitation(invitation)
    publish()
    scheduleTransition()
    updateStreamConnection()
    if (isBackOnline || accessError) uploadQueue.retryNow()
    else uploadQueue.drain()
  }

  async function loadCache () {
    // The invitation comes last: with it the camera opens, and the count must be right by then.
    await Promise.all([preferences.load(), shotStore.load()])
    await invitations.load()
  }

  async function loadAndRefresh () {
    cacheLoad ??= loadCache()
    await cacheLoad
    if (!isStarted) return
    invitations.start()
    uploadQueue.start()
    scheduleTransition()
    updateStreamConnection()
    await invitations.refresh()
  }

  // Resolves when the invitation has been refetched, or that has failed.
  function wake () {
    publish()
    scheduleTransition()
    uploadQueue.retryNow()
    reconnectStream()
    return invitations.refresh()
  }

  async function attachGuest (request) {
    try {
      const { guest } = await request
      const sentShots = shotStore.getSnapshot().shots.filter(shot => shot.guestId === guest.id)
      invitations.setGuest({ guest, acceptedClientIds: sentShots.map(shot => shot.clientId) })
    } catch (error) {
      // A refusal means that the invitation is stale, and a lost response that it may be.
      invitations.invalidate()
      throw error
    }
    // The server chose what to announce on the open stream before this device had a guest.
    reconnectStream()
  }

  invitations.subscribe(handleInvitationChange)
  for (const source of [preferences, shotStore, shutter, uploadQueue]) source.subscribe(publish)
  tabs.subscribe(() => tabs.runExclusive('roll', shotStore.load).then(uploadQueue.drain))

  return {
    api,
    storage,
    telemetry,
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,
    now: serverClock.now,
    wake,

    start () {
      isStarted = true
      firstRefresh = loadAndRefresh()
      return firstRefresh
    },

    stop () {
      isStarted = false
      transitionTimer.cancel()
      stream.close()
      for (const part of [invitations, uploadQueue, shutter]) part.stop()
    },

    setVisible (nextIsVisible) {
      if (nextIsVisible === isVisible) return
      isVisible = nextIsVisible
      if (isVisible) wake()
      else stream.close()
    },

    async join (displayName) {
      const errorCode = validateName(displayName, MAX_GUEST_NAME_LENGTH)
      if (errorCode) throw createCodedError(errorCode, `display_name is invalid: ${errorCode}`)
      await attachGuest(api.joinEvent(normalizeName(displayName)))
      telemetry.report('guest_joined')
    },

    async recover (token) {
      await firstRefresh
      if (invitations.getSnapshot().hasFailed) await invitations.refresh()
      await attachGuest(api.recoverGuest(token))
    },

    // Resolves true once the shot is stored, and false when the press is ignored.
    async takeShot (capture) {
      publish()
      const { canShoot, look } = store.getSnapshot()
      if (!canShoot) return false
      await shutter.takeShot({ capture, look })
      telemetry.report('shot_taken')
      uploadQueue.drain()
      return true
    },

    async readRefusedImage (clientId) {
      const { canSaveRefused, refusedTiles } = store.getSnapshot()
      if (!canSaveRefused) throw createCodedError('album_locked', 'reveal_at has not passed')
      const isRefused = refusedTiles.some(tile => tile.clientId === clientId)
      const image = isRefused && await shotStore.readImage(clientId)
      if (!image) throw createCodedError('not_found', `no refused image has client_id ${clientId}`)
      return image
    },

    selectLook (look) {
      if (store.getSnapshot().allowedLooks.includes(look)) preferences.update({ look, removedLook: null })
    },
    dismissLookNotice: () => preferences.update({ removedLook: null }),
    markRevealSeen: () => preferences.update({ hasSeenReveal: true }),
    createRecoveryLink: api.createRecoveryLink,
    reportPhoto: api.reportPhoto
  }
}
