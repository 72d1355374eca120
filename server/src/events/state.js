// State and unlock follow from the stored times alone, so a late worker never delays them.

import { addMilliseconds, HOUR_MS } from '#src/clock.js'

export function resolveEventState (event, now) {
  if (now >= event.reveal_at) return 'revealed'
  if (now >= event.ends_at) return 'ended'
  if (now >= event.starts_at) return 'live'
  return 'draft'
}

export function isAlbumUnlocked (event, now) {
  return event.reveal_mode === 'instant' || resolveEventState(event, now) === 'revealed'
}

export function computeRevealTime (event) {
  return addMilliseconds(event.ends_at, event.reveal_delay_hours * HOUR_MS)
}
