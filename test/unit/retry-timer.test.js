import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getRetryDelayMs } from '#shared/retry-timer.js'

test('getRetryDelayMs doubles from 1 s and is capped at 30 s', () => {
  const delaysMs = [1, 2, 3, 6, 2000].map(failureCount => getRetryDelayMs({ failureCount, random: () => 1 }))

  assert.deepEqual(delaysMs, [1000, 2000, 4000, 30_000, 30_000])
})

test('getRetryDelayMs jitters down to half of the delay', () => {
  assert.equal(getRetryDelayMs({ failureCount: 3, random: () => 0 }), 2000)
})
