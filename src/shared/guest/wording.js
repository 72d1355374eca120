// The sentences that the guest page and the app's guest screens share.

import { formatCount } from '../count-format.js'
import { getErrorMessage } from '../messages.js'
import { MAX_GUEST_NAME_LENGTH } from '../names.js'
import { formatDateTimePhrase, formatShortDateTime, HOUR_MS } from '../time-format.js'

// How long after ends_at the server accepts shots.
const LATE_WINDOW_MS = 2 * HOUR_MS

export const HOST_ONLY_NOTICE = 'Only the host will see the photos, including yours.'

// The explanation below the title of each error that keeps someone from joining.
export const CLOSED_EVENT_TEXTS = {
  event_full: 'Every camera is taken. Ask the host to make room, and you can join right here.',
  event_ended: 'The cameras are put away. The album is for the guests who joined.',
  guest_removed: 'Your photos are no longer in the album. If that’s a mistake, talk to the host.'
}

export function describeNameError (code) {
  const advice = code === 'name_too_long' ? ` Use up to ${MAX_GUEST_NAME_LENGTH} characters.` : ''
  return getErrorMessage(code) + advice
}

export function describeReveal (event, now) {
  if (event.visibility === 'host_only') return 'For the host’s eyes'
  if (event.reveal_mode === 'instant') return 'Reveal: instant'
  return `Reveal: ${formatShortDateTime(event.reveal_at, now)}`
}

export function describeFinishedRoll ({ event, pendingCount, albumAccess }, now) {
  const progress = `All ${event.shots_per_guest} shots are ${pendingCount > 0 ? 'taken' : 'in'}.`
  if (event.visibility === 'host_only') return `${progress} They go to the host.`
  if (albumAccess === 'open') return `${progress} Go and see how they came out.`
  return `${progress} They develop ${formatDateTimePhrase(event.reveal_at, now)}.`
}

/** Returns `{status, text}`, or null before the first shot. */
export function describeUploads ({ pendingCount, sentCount, refusedTiles }) {
  if (pendingCount > 0) return { status: 'pending', text: `${pendingCount} pending` }
  if (refusedTiles.length > 0) return { status: 'refused', text: `${refusedTiles.length} not sent` }
  return sentCount > 0 ? { status: 'sent', text: 'All sent' } : null
}

export function describeRefusedShots ({ canSaveRefused, event }, now) {
  if (canSaveRefused) return 'Kept on this phone, ready to save.'
  if (!event) return 'Kept on this phone.'
  return `Kept on this phone, ready to save ${formatDateTimePhrase(event.reveal_at, now)}.`
}

export function describeEmptyAlbum ({ screen }) {
  return screen === 'camera' ? 'Be the first to take one.' : 'No shots made it into this album.'
}

// `clientName` names what must stay open for shots to upload: "this page" or "Unspool".
export function describeReconnecting ({ screen, event, pendingCount, shotsLeft }, { now, clientName }) {
  const isLive = screen === 'camera'
  if (pendingCount === 0) {
    return `Reconnecting… ${isLive && shotsLeft > 0 ? 'you can keep shooting' : 'showing what we last saw'}`
  }

  const advice = `Reconnecting… keep ${clientName} open`
  const deadline = Date.parse(event.ends_at) + LATE_WINDOW_MS
  if (isLive || now > deadline) return advice
  return `${advice}. Get online by ${formatShortDateTime(deadline, now)} to send ${formatCount(pendingCount, 'shot')}.`
}
