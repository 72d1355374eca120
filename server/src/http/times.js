import { createValidationError } from '#src/errors.js'

const MIN_YEAR = 1
const MAX_YEAR = 9998

// Date reads February 30 as a day in March.
function isCalendarDate (date) {
  return new Date(date).toJSON()?.startsWith(date)
}

/** The validator has checked the format, which still admits leap seconds and impossible dates. */
export function parseTime (field, value) {
  const time = new Date(value)
  const year = time.getUTCFullYear()
  if (!(year >= MIN_YEAR && year <= MAX_YEAR && isCalendarDate(value.slice(0, 'YYYY-MM-DD'.length)))) {
    throw createValidationError(`${field} ${value} is not a time in the years ${MIN_YEAR} to ${MAX_YEAR}`)
  }
  return time
}
