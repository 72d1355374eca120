import { createValidationError } from '#src/errors.js'

// Date cannot read an offset such as `+02`.
const HOUR_ONLY_OFFSET = /[+-]\d\d$/

// Date reads February 30 as a day in March.
function isCalendarDate (date) {
  return new Date(date).toJSON()?.startsWith(date)
}

/** The validator has checked the format, which still admits leap seconds and impossible dates. */
export function parseTime (field, value) {
  const time = new Date(value.replace(HOUR_ONLY_OFFSET, '$&:00'))
  if (Number.isNaN(time.getTime()) || !isCalendarDate(value.slice(0, 'YYYY-MM-DD'.length))) {
    throw createValidationError(`${field} ${value} is not a valid date and time`)
  }
  return time
}
