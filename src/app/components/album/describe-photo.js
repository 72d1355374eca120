import { formatDateTime } from '#shared/time-format.js'

/** The accessible name of a photo. */
export function describePhoto (photo) {
  const noun = photo.thumbnail_url ? 'Photo' : 'Blurred photo'
  return `${noun} by ${photo.guest_name}, ${formatDateTime(photo.taken_at)}`
}
