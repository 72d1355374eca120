// Derives everything that the guest's screens show from the session's state.

import { sortLooks } from '../looks/catalog.js'
import { buildRollTiles, countShots } from './roll.js'
import { getAlbumAccess, selectScreen } from './screen.js'

// Keeps the previous object while its content is the same, so that views can memoise on it.
function reuseIfEqual (previous, next) {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next
}

export function buildSnapshot ({ state, previous = {}, now }) {
  const { invitation, roll, accessError, hasFailed, shots } = state
  const event = invitation?.event ?? null
  const guest = invitation?.guest ?? null
  const screen = selectScreen({ invitation, accessError, hasFailed, now })
  const albumAccess = guest && !accessError ? getAlbumAccess(event) : 'locked'
  const counts = countShots({ invitation, shots })
  const canSeeSentShots = !accessError && albumAccess !== 'private'
  const rollTiles = buildRollTiles({ invitation, roll, shots, canSeeSentShots })

  return {
    screen,
    albumAccess,
    event: reuseIfEqual(previous.event, event),
    guest: reuseIfEqual(previous.guest, guest),
    fetchCount: state.fetchCount,
    isReconnecting: event !== null && (hasFailed || (state.hasUploadFailed && counts.pendingCount > 0)),
    look: state.look ?? event?.default_look ?? null,
    allowedLooks: reuseIfEqual(previous.allowedLooks, sortLooks(event?.allowed_looks ?? [])),
    removedLook: state.removedLook,
    ...counts,
    canShoot: screen === 'camera' && counts.shotsLeft > 0 && !state.isShutterBusy,
    hasUnsavedShots: state.hasUnsavedShots,
    rollTiles: reuseIfEqual(previous.rollTiles, rollTiles),
    refusedTiles: reuseIfEqual(previous.refusedTiles, rollTiles.filter(tile => tile.status === 'refused')),
    canSaveRefused: event !== null && now >= Date.parse(event.reveal_at),
    shouldPlayReveal: albumAccess === 'open' && !state.hasSeenReveal
  }
}
