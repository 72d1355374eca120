import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'

import { ApiError } from '#src/errors.js'
import { hashToken } from '#src/tokens.js'

// Keys are hashed, so that no email or IP address is stored.
function wrapLimiter (name, limiter) {
  return {
    async consume (key) {
      try {
        await limiter.consume(hashToken(key))
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error
        throw new ApiError({
          status: 429,
          code: 'rate_limited',
          message: `the ${name} limit of ${limiter.points} per ${limiter.duration} s is exceeded`,
          retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000))
        })
      }
    },

    async refund (key) {
      await limiter.reward(hashToken(key))
    }
  }
}

/** Counts across all processes, at the cost of one query. */
export function createSharedRateLimit ({ database, name, points, durationSeconds }) {
  return wrapLimiter(name, new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds
  }))
}

/** Counts in this process only. */
export function createLocalRateLimit ({ name, points, durationSeconds }) {
  return wrapLimiter(name, new RateLimiterMemory({ points, duration: durationSeconds }))
}

// The library stamps its rows with the system time, not with the handed-in clock.
export async function deleteExpiredRateLimits (database) {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()])
}
