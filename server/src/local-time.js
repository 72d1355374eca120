// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map()

function getFormatter (timeZone) {
  const key = timeZone.toLowerCase()
  if (!formattersByTimeZone.has(key)) {
    formattersByTimeZone.set(key, new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
      timeZoneName: 'longOffset'
    }))
  }
  return formattersByTimeZone.get(key)
}

export function isTimeZone (timeZone) {
  try {
    getFormatter(timeZone)
    return true
  } catch {
    return false
  }
}

/** The wall-clock fields of `date` in `timeZone`, zero-padded, and its offset, such as `+02:00`. */
export function getLocalTime (date, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(date)
  const { year, month, day, hour, minute, second, timeZoneName } =
    Object.fromEntries(parts.map(part => [part.type, part.value]))
  const offset = timeZoneName.slice('GMT'.length) || '+00:00'
  return { year, month, day, hour, minute, second, offset }
}
