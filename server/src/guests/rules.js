import { ApiError } from '#src/errors.js'
import { resolveEventState } from '#src/events/state.js'
import { parseName } from '#src/names.js'

const MAX_DISPLAY_NAME_LENGTH = 30

export function parseDisplayName (value) {
  return parseName({ field: 'display_name', value, maxLength: MAX_DISPLAY_NAME_LENGTH })
}

/** Passes for a device that has not joined. */
export function assertNotRemoved (guest) {
  if (guest?.removed) {
    throw new ApiError({ status: 403, code: 'guest_removed', message: 'the host removed this guest' })
  }
}

export function isEventFull ({ event, guestCount }) {
  return guestCount >= event.tier
}

export function assertJoinAllowed ({ event, guestCount, now }) {
  const state = resolveEventState(event, now)
  if (state === 'draft') {
    const message = `the event starts at ${event.starts_at.toISOString()}`
    throw new ApiError({ status: 409, code: 'event_not_started', message })
  }
  if (state !== 'live') {
    const message = `the event ended at ${event.ends_at.toISOString()}`
    throw new ApiError({ status: 409, code: 'event_ended', message })
  }
  if (isEventFull({ event, guestCount })) {
    const message = `guest_count ${guestCount} has reached tier ${event.tier}`
    throw new ApiError({ status: 409, code: 'event_full', message })
  }
}
