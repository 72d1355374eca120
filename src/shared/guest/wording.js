// The sentences that the guest page and the app's guest screens share.

import { getErrorMessage } from '../messages.js'
import { MAX_GUEST_NAME_LENGTH } from '../names.js'
import { formatDateTimePhrase, formatShortDateTime } from '../time-format.js'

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

export function describeRefusedShots ({ canSaveRefused, event }, now) {
  if (canSaveRefused) return 'Kept on this phone, ready to save.'
  if (!event) return 'Kept on this phone.'
  return `Kept on this phone, ready to save ${formatDateTimePhrase(event.reveal_at, now)}.`
}
