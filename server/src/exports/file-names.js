// Names of the archive and its entries, safe on Windows and macOS.

import { getLocalTime } from '#src/local-time.js'

const NUMBER_WIDTH = 4
// File systems allow 255 bytes; the rest is for the number, the time and the extension.
const MAX_SEGMENT_BYTES = 200
const RESERVED_CHARACTERS = /[<>:"/\\|?*]/g
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Bidi_Control}]/gu

function truncateToBytes (text, maxBytes) {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes))
  return text.slice(0, read)
}

function sanitizeSegment (text) {
  const safeText = text.replace(INVISIBLE_CHARACTERS, '').replace(RESERVED_CHARACTERS, '-')
  return truncateToBytes(safeText, MAX_SEGMENT_BYTES).trim()
}

/** The prefix keeps an event named `NUL` or `.hidden` from becoming a special file name. */
export function getEventFileName ({ event, extension }) {
  return `Unspool - ${sanitizeSegment(event.name)}.${extension}`
}

/** Returns the entry's `name`, and its local capture time as a `date` with those UTC fields. */
export function describeEntry ({ photo, index, photoCount, timeZone }) {
  const { year, month, day, hour, minute, second } = getLocalTime(photo.taken_at, timeZone)
  const number = String(index + 1).padStart(Math.max(NUMBER_WIDTH, String(photoCount).length), '0')
  const localDate = `${year}-${month}-${day}`
  return {
    name: `${number} ${localDate} ${hour}.${minute}.${second} ${sanitizeSegment(photo.guest_name)}.jpg`,
    date: new Date(`${localDate}T${hour}:${minute}:${second}Z`)
  }
}
