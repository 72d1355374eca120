// Whether a shot is accepted, and when it counts as taken.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#src/clock.js'
import { ApiError } from '#src/errors.js'

const LATE_WINDOW_MS = 2 * HOUR_MS
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS

function assertWithinWindow ({ event, shot, receivedAt }) {
  if (receivedAt < event.ends_at) return
  if (shot.takenAt <= event.ends_at && receivedAt - event.ends_at <= LATE_WINDOW_MS) return
  throw new ApiError({
    status: 409,
    code: 'event_ended',
    message: `taken_at must be at most ends_at ${event.ends_at.toISOString()}, and arrive within 2 hours of it`
  })
}

function assertShotsLeft ({ event, guest }) {
  if (guest.shots_used < event.shots_per_guest) return
  throw new ApiError({
    status: 409,
    code: 'roll_finished',
    message: `shots_used has reached shots_per_guest ${event.shots_per_guest}`
  })
}

// A shot that was queued under the earlier rules must not be lost to a later change.
function assertLookAllowed ({ event, shot }) {
  if (event.allowed_looks.includes(shot.look)) return
  const removalTime = event.look_removal_times[shot.look]
  if (removalTime && shot.rulesFetchedAt && new Date(removalTime) > shot.rulesFetchedAt) return
  throw new ApiError({
    status: 422,
    code: 'look_not_allowed',
    message: `look ${shot.look} is not in allowed_looks ${event.allowed_looks.join(', ')}`
  })
}

// No rule for a draft is needed: a guest can only join a live event, and it never goes back.
export function assertShotAllowed ({ event, guest, shot, receivedAt }) {
  assertWithinWindow({ event, shot, receivedAt })
  assertShotsLeft({ event, guest })
  assertLookAllowed({ event, shot })
}

/** The clamp corrects the device's clock, not the time that the shot spent in its queue. */
export function resolveCaptureTime ({ event, shot, receivedAt }) {
  const queuedAtMs = receivedAt.getTime() - shot.queuedSeconds * SECOND_MS
  const referenceMs = Math.max(queuedAtMs, event.starts_at.getTime())
  const earliestMs = referenceMs - CLOCK_TOLERANCE_MS
  const latestMs = referenceMs + CLOCK_TOLERANCE_MS
  return new Date(Math.min(Math.max(shot.takenAt.getTime(), earliestMs), latestMs))
}
