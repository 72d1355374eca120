// State and unlock follow from the stored times alone, so a late worker never delays them.

import { addMilliseconds, HOUR_MS } from '#src/clock.js'

/** No event is revealed before `ends_at`, also when an operator has moved it past `reveal_at`. */
export function resolveEventState (event, now) {
  if (now < event.ends_at) return now < event.starts_at ? 'draft' : 'live'
  return now < event.reveal_at ? 'ended' : 'revealed'
}

export function isAlbumUnlocked (event, now) {
  return event.reveal_mode === 'instant' || resolveEventState(event, now) === 'revealed'
}

export function computeRevealTime (event) {
  return addMilliseconds(event.ends_at, event.reveal_delay_hours * HOUR_MS)
}
