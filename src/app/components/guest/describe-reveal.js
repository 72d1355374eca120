// What a guest is told about when, and whether, they see the photos.
import { formatDateTimePhrase, formatShortDateTime } from '#shared/time-format.js'

export function getRevealLabel ({ event, now }) {
  if (event.visibility === 'host_only') return 'Album: host only'
  if (event.reveal_mode === 'instant') return 'Reveal: instant'
  return `Reveal: ${formatShortDateTime(event.reveal_at, now)}`
}

export function getRollFinishedMessage ({ snapshot: { event, pendingCount }, now }) {
  const progress = `All ${event.shots_per_guest} shots are ${pendingCount > 0 ? 'taken' : 'in'}.`
  if (event.visibility === 'host_only') return `${progress} They go to the host.`
  if (event.is_unlocked) return `${progress} See them in the album.`
  return `${progress} They develop ${formatDateTimePhrase(event.reveal_at, now)}.`
}
