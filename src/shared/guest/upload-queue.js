// Uploads pending shots one at a time until the server has accepted or refused each of them.

import { createRetryTimer } from '../retry-timer.js'
import { createStore } from '../store.js'

// The timeout adapts to the link: 45 s carries 700 KB at 125 kbit/s, 6 min at 16 kbit/s.
const MIN_UPLOAD_TIMEOUT_MS = 45_000
const MAX_UPLOAD_TIMEOUT_MS = 360_000
const TIMEOUT_TO_DURATION_RATIO = 2

// 401 and 404 are absent: a device that lost its token keeps its shots until it has a guest again.
const REFUSAL_STATUSES = [400, 403, 409, 413, 415, 422]

export function createUploadQueue ({ api, shotStore, invitations, tabs, serverClock, clock, random }) {
  const store = createStore({ hasFailed: false })
  const retryTimer = createRetryTimer({ clock, random })
  const failureCountsById = new Map()
  let uploadTimeoutMs = MIN_UPLOAD_TIMEOUT_MS
  let isStarted = false
  let isDraining = false
  let isDrainRequested = false
  let isRetryRequested = false

  // Applies what the invitation already says, which saves repeating an upload whose response was lost.
  async function settleShotsFromInvitation () {
    const { invitation, accessError } = invitations.getSnapshot()
    for (const shot of shotStore.getSnapshot().shots) {
      if (invitation?.accepted_client_ids.includes(shot.clientId)) {
        await shotStore.markSent({ shot, guestId: invitation.guest.id })
      } else if (accessError) {
        await shotStore.markRefused({ shot, refusalCode: accessError })
      }
    }
  }

  // The oldest of the shots that failed least, so that one failing shot cannot block the rest.
  function selectNextShot () {
    const getFailureCount = shot => failureCountsById.get(shot.clientId) ?? 0
    const pendingShots = shotStore.getSnapshot().shots.filter(shot => shot.status === 'pending')
    const minFailureCount = Math.min(...pendingShots.map(getFailureCount))
    return pendingShots.find(shot => getFailureCount(shot) === minFailureCount)
  }

  function getTimeoutAfter (durationMs) {
    const timeoutMs = Math.max(MIN_UPLOAD_TIMEOUT_MS, durationMs * TIMEOUT_TO_DURATION_RATIO)
    return Math.min(MAX_UPLOAD_TIMEOUT_MS, timeoutMs)
  }

  async function uploadShot ({ shot, invitation }) {
    const image = await shotStore.readImage(shot.clientId)
    if (!image) return shotStore.markRefused({ shot, refusalCode: 'image_missing' })

    const startTime = clock.now()
    const queuedSeconds = Math.max(0, Math.round((serverClock.now() - Date.parse(shot.takenAt)) / 1000))
    try {
      const eventId = invitation.event.id
      await api.uploadShot({ eventId, shot, image, queuedSeconds, timeoutMs: uploadTimeoutMs })
    } catch (error) {
      uploadTimeoutMs = Math.max(uploadTimeoutMs, getTimeoutAfter(clock.now() - startTime))
      if (!REFUSAL_STATUSES.includes(error.status)) throw error
      return shotStore.markRefused({ shot, refusalCode: error.code })
    }
    uploadTimeoutMs = getTimeoutAfter(clock.now() - startTime)
    return shotStore.markSent({ shot, guestId: invitation.guest.id })
  }

  // Returns false when there is nothing to upload.
  async function uploadNextShot () {
    await shotStore.load()
    await settleShotsFromInvitation()
    await shotStore.saveUnsavedShots()

    const { invitation } = invitations.getSnapshot()
    const shot = selectNextShot()
    if (!isStarted || !shot || !invitation?.guest) return false

    try {
      await uploadShot({ shot, invitation })
    } catch (error) {
      failureCountsById.set(shot.clientId, (failureCountsById.get(shot.clientId) ?? 0) + 1)
      throw error
    }
    return true
  }

  async function uploadPendingShots () {
    let settledCount = 0
    try {
      while (await tabs.runExclusive('upload', uploadNextShot)) {
        settledCount += 1
        retryTimer.reset()
        store.update({ hasFailed: false })
      }
      store.update({ hasFailed: false })
    } catch (error) {
      store.update({ hasFailed: true })
      if (isStarted) retryTimer.schedule(drain, error)
      if (error.status === 401 || error.status === 404) invitations.invalidate()
    }
    if (settledCount > 0) invitations.invalidate()
  }

  async function drain () {
    isDrainRequested = true
    if (isDraining || !isStarted) return
    isDraining = true
    isDrainRequested = false
    isRetryRequested = false
    await uploadPendingShots()
    isDraining = false
    if (isRetryRequested) drain()
    else if (isDrainRequested) drainUnlessBackingOff()
  }

  function drainUnlessBackingOff () {
    if (!store.getSnapshot().hasFailed) drain()
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,
    drain: drainUnlessBackingOff,

    // Skips the backoff, also that of an upload still in flight: the network has probably changed.
    retryNow () {
      isRetryRequested = true
      failureCountsById.clear()
      retryTimer.reset()
      drain()
    },
    start () {
      isStarted = true
      drain()
    },
    stop () {
      isStarted = false
      retryTimer.reset()
    }
  }
}
