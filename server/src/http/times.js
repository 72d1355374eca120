import { createValidationError } from '#src/errors.js'

const MIN_YEAR = 1
const MAX_YEAR = 9998

/** The validator has checked the format, which still admits leap seconds and the year 0. */
export function parseTime (field, value) {
  const time = new Date(value)
  const year = time.getUTCFullYear()
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) {
    throw createValidationError(`${field} ${value} is not a time in the years ${MIN_YEAR} to ${MAX_YEAR}`)
  }
  return time
}
