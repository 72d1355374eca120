// An event's rules as the wizard and the rule sheets edit them, with the API's field names.
import dayjs from 'dayjs'
import { array, date, object, string } from 'yup'

import { formatCount } from '#shared/count-format.js'
import { LOOK_IDS, LOOKS, sortLooks } from '#shared/looks/catalog.js'
import { getErrorMessage } from '#shared/messages.js'
import { MAX_EVENT_NAME_LENGTH, validateName } from '#shared/names.js'
import { formatDate, formatDateTime, formatTime } from '#shared/time-format.js'

export const MAX_DELAY_HOURS = 48
export const DEFAULT_DELAY_HOURS = 10

const DEFAULT_START_HOUR = 18
const DEFAULT_DURATION_HOURS = 5

const NAME_MESSAGES = {
  name_empty: 'Give your event a name.',
  name_too_long: `Keep the name to ${MAX_EVENT_NAME_LENGTH} characters.`
}

const rulesSchema = object({
  name: string().test((name, context) => {
    const code = validateName(name, MAX_EVENT_NAME_LENGTH)
    return !code || context.createError({ message: NAME_MESSAGES[code] ?? getErrorMessage(code) })
  }),
  starts_at: date(),
  ends_at: date()
    .test('after-start', 'The end has to come after the start.', (end, { parent }) => end > parent.starts_at)
    .test('in-future', 'That time has already passed.', (end, { options }) => end > options.context.now),
  allowed_looks: array().min(1, 'Pick at least one film.')
})

/** Returns the first error message of each invalid field, by field name. */
export function validateRules ({ rules, now }) {
  try {
    rulesSchema.validateSync(rules, { abortEarly: false, context: { now } })
    return {}
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]).reverse())
  }
}

/** The next evening that is at least an hour away. */
export function createDefaultRules (now) {
  const tonight = dayjs(now).hour(DEFAULT_START_HOUR).startOf('hour')
  const start = tonight.diff(now, 'hour') >= 1 ? tonight : tonight.add(1, 'day')

  return {
    name: '',
    starts_at: start.toISOString(),
    ends_at: start.add(DEFAULT_DURATION_HOURS, 'hour').toISOString(),
    shots_per_guest: 24,
    reveal_mode: 'at_end',
    reveal_delay_hours: 0,
    visibility: 'guests',
    allowed_looks: LOOK_IDS,
    default_look: 'retro'
  }
}

/** Moves the end along with the start, as a calendar does. */
export function moveStart ({ rules, startsAt }) {
  const durationMs = dayjs(rules.ends_at).diff(rules.starts_at)
  if (durationMs <= 0) return { starts_at: startsAt }
  return { starts_at: startsAt, ends_at: dayjs(startsAt).add(durationMs, 'millisecond').toISOString() }
}

/** An end time that is not after the start means that time on the day after the start. */
export function setEndTime ({ rules, endsAt }) {
  const end = dayjs(endsAt)
  const isOvernight = end.isSame(rules.starts_at, 'day') && !end.isAfter(rules.starts_at)
  return { ends_at: isOvernight ? end.add(1, 'day').toISOString() : endsAt }
}

export function toggleLook ({ rules, look }) {
  const looks = rules.allowed_looks.includes(look)
    ? rules.allowed_looks.filter(other => other !== look)
    : sortLooks([...rules.allowed_looks, look])
  const keepsDefault = looks.length === 0 || looks.includes(rules.default_look)
  return { allowed_looks: looks, default_look: keepsDefault ? rules.default_look : looks[0] }
}

export function getRevealTime (rules) {
  return dayjs(rules.ends_at).add(rules.reveal_delay_hours, 'hour').toISOString()
}

export function formatDateWithYear (time) {
  return dayjs().isSame(time, 'year') ? formatDate(time) : `${formatDate(time)} ${dayjs(time).year()}`
}

export function describeSchedule (rules) {
  const start = `${formatDateWithYear(rules.starts_at)}, ${formatTime(rules.starts_at)}`
  const formatEnd = dayjs(rules.ends_at).isSame(rules.starts_at, 'day') ? formatTime : formatDateTime
  return `${start} to ${formatEnd(rules.ends_at)}`
}

/** A saved event has `reveal_at`, which Reveal now can bring forward. */
export function describeReveal (rules) {
  const audience = rules.visibility === 'guests' ? 'for guests and you' : 'only for you'
  const revealAt = rules.reveal_at ?? getRevealTime(rules)
  const time = rules.reveal_mode === 'instant' ? 'Instantly' : formatDateTime(revealAt)
  return `${time}, ${audience}`
}

export function describeShots (rules) {
  return `${formatCount(rules.shots_per_guest, 'shot')} each`
}

export function describeLooks (rules) {
  const labels = sortLooks(rules.allowed_looks).map(look => LOOKS[look].label)
  if (labels.length === 1) return `${labels[0]} only`
  return `${labels.join(', ')}. Starts on ${LOOKS[rules.default_look].label}`
}
