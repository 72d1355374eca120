// Pure functions from an event and a host's request to the event that results, or a refusal.

import { isDeepStrictEqual } from 'node:util'

import { createInvalidStateError, createValidationError } from '#src/errors.js'
import { computeRevealTime, resolveEventState } from '#src/events/state.js'
import { parseTime } from '#src/http/times.js'
import { isTimeZone } from '#src/local-time.js'
import { parseName } from '#src/names.js'

const MAX_NAME_LENGTH = 60
// Every time of an event, `reveal_at` included, must have a four-digit year in a response.
const MIN_YEAR = 1
const MAX_YEAR = 9998

function parseEventTime (field, value) {
  const time = parseTime(field, value)
  if (time.getUTCFullYear() < MIN_YEAR || time.getUTCFullYear() > MAX_YEAR) {
    throw createValidationError(`${field} ${value} is not in the years ${MIN_YEAR} to ${MAX_YEAR}`)
  }
  return time
}

/** Converts the fields of a request body that the OpenAPI schema cannot fully check. */
export function parseEventRules (body) {
  const rules = { ...body }
  if ('name' in body) rules.name = parseName({ field: 'name', value: body.name, maxLength: MAX_NAME_LENGTH })
  if ('starts_at' in body) rules.starts_at = parseEventTime('starts_at', body.starts_at)
  if ('ends_at' in body) rules.ends_at = parseEventTime('ends_at', body.ends_at)
  if ('time_zone' in body && !isTimeZone(body.time_zone)) {
    throw createValidationError(`time_zone ${body.time_zone} is not an IANA time zone`)
  }
  return rules
}

function assertConsistent (event, now) {
  const endsAt = event.ends_at.toISOString()
  if (event.ends_at <= event.starts_at) {
    throw createValidationError(`ends_at ${endsAt} must be after starts_at ${event.starts_at.toISOString()}`)
  }
  if (event.ends_at <= now) throw createValidationError(`ends_at ${endsAt} must be in the future`)

  const isDelayed = event.reveal_mode === 'delayed'
  if (isDelayed !== (event.reveal_delay_hours > 0)) {
    throw createValidationError(
      `reveal_delay_hours must be ${isDelayed ? '1 to 48' : '0'} when reveal_mode is ${event.reveal_mode}`
    )
  }
  if (!event.allowed_looks.includes(event.default_look)) {
    throw createValidationError(
      `default_look ${event.default_look} must be one of allowed_looks ${event.allowed_looks.join(', ')}`
    )
  }
}

function assertState ({ event, now, expectedStates, action }) {
  const state = resolveEventState(event, now)
  if (!expectedStates.includes(state)) {
    throw createInvalidStateError(`${action} requires state ${expectedStates.join(' or ')}, not ${state}`)
  }
}

function assertAllowedWhileLive (event, edited) {
  if (!isDeepStrictEqual(edited.starts_at, event.starts_at)) {
    throw createInvalidStateError('starts_at cannot change while the event is live')
  }
  if (edited.shots_per_guest < event.shots_per_guest) {
    throw createInvalidStateError(
      `shots_per_guest cannot decrease from ${event.shots_per_guest} to ${edited.shots_per_guest}`
    )
  }
}

function recordLookRemovals (event, edited, now) {
  const removedLooks = event.allowed_looks.filter(look => !edited.allowed_looks.includes(look))
  const removalTimes = Object.fromEntries(removedLooks.map(look => [look, now.toISOString()]))
  return { ...event.look_removal_times, ...removalTimes }
}

function withRevealTime (event) {
  return { ...event, reveal_at: computeRevealTime(event) }
}

export function buildEvent (rules, now) {
  const event = { reveal_delay_hours: 0, ...rules }
  assertConsistent(event, now)
  return withRevealTime(event)
}

export function applyEdit (event, changes, now) {
  assertState({ event, now, expectedStates: ['draft', 'live'], action: 'an edit' })
  const staysDelayed = (changes.reveal_mode ?? event.reveal_mode) === 'delayed'
  const edited = { ...event, reveal_delay_hours: staysDelayed ? event.reveal_delay_hours : 0, ...changes }

  if (resolveEventState(event, now) === 'live') assertAllowedWhileLive(event, edited)
  assertConsistent(edited, now)
  return withRevealTime({ ...edited, look_removal_times: recordLookRemovals(event, edited, now) })
}

export function applyStart (event, now) {
  assertState({ event, now, expectedStates: ['draft'], action: 'start' })
  return { ...event, starts_at: now }
}

export function applyEnd (event, now) {
  assertState({ event, now, expectedStates: ['live'], action: 'end' })
  return withRevealTime({ ...event, ends_at: now })
}

// Only a delayed event is ever in the ended state: in the other modes, ending is the reveal.
export function applyReveal (event, now) {
  assertState({ event, now, expectedStates: ['ended'], action: 'reveal' })
  return { ...event, reveal_at: now }
}
