import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatCount } from '#shared/count-format.js'
import {
  DAY_MS, HOUR_MS, MINUTE_MS, formatCountdown, formatDateTime, formatDateTimePhrase, formatDuration,
  formatShortDateTime, formatTimeAgo
} from '#shared/time-format.js'

// Saturday 19 June, 18:42 in the local time zone.
const NOW = new Date(2027, 5, 19, 18, 42).getTime()

const CASES = [
  [formatDateTime, [NOW], 'Sat 19 Jun, 18:42'],
  [formatShortDateTime, [NOW + DAY_MS, NOW], 'Sun 18:42'],
  [formatShortDateTime, [NOW + 7 * DAY_MS, NOW], 'Sat 26 Jun, 18:42'],
  [formatDateTimePhrase, [NOW + HOUR_MS, NOW], 'today at 19:42'],
  [formatDateTimePhrase, [NOW + 6 * HOUR_MS, NOW], 'on Sunday at 00:42'],
  [formatDateTimePhrase, [NOW + 14 * DAY_MS, NOW], 'on Sat 3 Jul at 18:42'],
  [formatCountdown, [-5000], '00:00:00'],
  [formatCountdown, [1], '00:00:01'],
  [formatCountdown, [48 * HOUR_MS + 61_000], '48:01:01'],
  [formatCountdown, [100 * HOUR_MS], '4D 04:00'],
  [formatDuration, [1], '1 min'],
  [formatDuration, [5 * HOUR_MS], '5 h'],
  [formatDuration, [5 * HOUR_MS + 12 * MINUTE_MS], '5 h 12 min'],
  [formatDuration, [3 * DAY_MS], '3 days'],
  [formatTimeAgo, [NOW + 1000, NOW], 'Just now'],
  [formatTimeAgo, [NOW - 12 * MINUTE_MS, NOW], '12 min ago'],
  [formatTimeAgo, [NOW - 7 * DAY_MS, NOW], '12 Jun'],
  [formatCount, [1, 'photo'], '1 photo'],
  [formatCount, [9600, 'photo'], '9,600 photos']
]

for (const [format, parameters, expected] of CASES) {
  test(`${format.name} gives "${expected}"`, () => {
    assert.equal(format(...parameters), expected)
  })
}
