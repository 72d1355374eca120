// The one decision on who sees what: lists, derivatives, originals, covers and exports.

import { ApiError, createNotFoundError } from '#src/errors.js'
import { isAlbumUnlocked } from '#src/events/state.js'

export const HOST_VIEWER = { isHost: true }

/**
 * `viewer` is HOST_VIEWER or `{ guestId }`. In the result, `scope` is whose photos the viewer may
 * see (`all`, `own` or `none`), and `isSharp` whether they may see more than the blurred derivative.
 */
export function resolveAlbumAccess ({ event, viewer, now }) {
  const isUnlocked = isAlbumUnlocked(event, now)
  if (viewer.isHost) return { scope: 'all', isSharp: isUnlocked }

  const { guestId } = viewer
  if (!isUnlocked) return { scope: 'own', isSharp: false, guestId }
  if (event.visibility === 'host_only') return { scope: 'none', isSharp: false, guestId }
  return { scope: 'all', isSharp: true, guestId }
}

export function createPhotoNotFoundError () {
  return createNotFoundError('the photo does not exist')
}

export function assertAlbumVisible (access) {
  if (access.scope === 'none') {
    throw new ApiError({ status: 403, code: 'album_private', message: 'visibility is host_only' })
  }
}

export function assertPhotoVisible (access, photo) {
  assertAlbumVisible(access)
  if (access.scope === 'own' && photo.guest_id !== access.guestId) throw createPhotoNotFoundError()
}

export function assertUnlocked (access) {
  if (!access.isSharp) {
    throw new ApiError({ status: 403, code: 'album_locked', message: 'reveal_at has not passed' })
  }
}
