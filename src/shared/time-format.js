// Local-time formats without Intl, which Hermes implements only in part.
// A `time` is an ISO 8601 string, epoch milliseconds or a Date.

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

// A weekday alone identifies a date only within this distance from now.
const WEEKDAY_RANGE_MS = 6 * DAY_MS

export function padNumber (number, digitCount = 2) {
  return String(number).padStart(digitCount, '0')
}

// "18:42"
export function formatTime (time) {
  const date = new Date(time)
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`
}

// "Saturday"
export function formatWeekday (time) {
  return WEEKDAYS[new Date(time).getDay()]
}

// "19 Jun"
export function formatDayMonth (time) {
  const date = new Date(time)
  return `${date.getDate()} ${MONTHS[date.getMonth()]}`
}

// "Sat 19 Jun"
export function formatDate (time) {
  return `${formatWeekday(time).slice(0, 3)} ${formatDayMonth(time)}`
}

// "Sat 19 Jun, 18:42"
export function formatDateTime (time) {
  return `${formatDate(time)}, ${formatTime(time)}`
}

function isWithinWeekdayRange (time, now) {
  return Math.abs(new Date(time) - now) < WEEKDAY_RANGE_MS
}

// "Sun 10:00", or "Sun 20 Jun, 10:00" when `time` is six days or more from `now`.
export function formatShortDateTime (time, now) {
  if (!isWithinWeekdayRange(time, now)) return formatDateTime(time)
  return `${formatWeekday(time).slice(0, 3)} ${formatTime(time)}`
}

// For the end of a sentence: "today at 22:00", "on Sunday at 10:00" or "on Sun 20 Jun at 10:00".
export function formatDateTimePhrase (time, now) {
  const isToday = new Date(time).toDateString() === new Date(now).toDateString()
  const day = isWithinWeekdayRange(time, now) ? formatWeekday(time) : formatDate(time)
  return `${isToday ? 'today' : `on ${day}`} at ${formatTime(time)}`
}

// "05:12:40", or "12D 05:12" from 100 hours. Rounds up, so zero shows only when the time is up.
export function formatCountdown (remainingMs) {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS))
  const hours = Math.floor(seconds / 3600)
  const minutes = padNumber(Math.floor(seconds / 60) % 60)
  if (hours >= 100) return `${Math.floor(hours / 24)}D ${padNumber(hours % 24)}:${minutes}`
  return `${padNumber(hours)}:${minutes}:${padNumber(seconds % 60)}`
}

// "12 min", "5 h 12 min", "5 h" or "3 days"
export function formatDuration (durationMs) {
  const minutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS))
  const hours = Math.floor(minutes / 60)
  if (hours >= 48) return `${Math.floor(hours / 24)} days`
  if (hours === 0) return `${minutes} min`
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`
}

// "Just now", "12 min ago", "5 h ago" or "12 Jun"
export function formatTimeAgo (time, now) {
  const elapsedMs = now - new Date(time)
  if (elapsedMs < MINUTE_MS) return 'Just now'
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`
  return formatDayMonth(time)
}
