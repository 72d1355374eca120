import { deleteExpiredSignInCodes } from '#src/auth/queries.js'
import { MINUTE_MS, SECOND_MS } from '#src/clock.js'
import { sweepPendingErasures } from '#src/erasures.js'
import { persistDueTransitions } from '#src/events/transitions.js'
import { buildQueuedExports, eraseObsoleteExports } from '#src/exports/worker.js'
import { deleteExpiredRecoveryLinks } from '#src/guests/queries.js'
import { deliverAlbumReady } from '#src/notifications/album-ready.js'
import { sweepAbandonedUploads } from '#src/photos/upload-sweep.js'
import { deleteExpiredRateLimits } from '#src/rate-limit.js'
import { deleteExpiredTelemetry } from '#src/telemetry/queries.js'

// Open screens learn of a start, an end or a reveal within this interval.
const TRANSITION_INTERVAL_MS = 250

async function deleteExpiredRows ({ database, clock }) {
  await deleteExpiredSignInCodes(database, clock.now())
  await deleteExpiredRecoveryLinks(database, clock.now())
  await deleteExpiredTelemetry(database, clock.now())
  await deleteExpiredRateLimits(database)
}

export function createWorkerTasks (services) {
  return [
    { name: 'transitions', intervalMs: TRANSITION_INTERVAL_MS, run: () => persistDueTransitions(services) },
    ...['push', 'mail'].map(channel => ({
      name: `album-ready-${channel}`,
      intervalMs: SECOND_MS,
      run: ({ signal }) => deliverAlbumReady(services, { channel, signal })
    })),
    { name: 'exports', intervalMs: SECOND_MS, run: ({ signal }) => buildQueuedExports(services, { signal }) },
    { name: 'obsolete-exports', intervalMs: MINUTE_MS, run: () => eraseObsoleteExports(services) },
    { name: 'erasures', intervalMs: MINUTE_MS, run: () => sweepPendingErasures(services) },
    { name: 'abandoned-uploads', intervalMs: MINUTE_MS, run: () => sweepAbandonedUploads(services) },
    { name: 'expired-rows', intervalMs: 10 * MINUTE_MS, run: () => deleteExpiredRows(services) }
  ]
}
