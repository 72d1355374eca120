import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'

import { createDefaultRules, moveStart, toggleLook, validateRules } from '#app/components/rules/event-rules.js'
import { LOOK_IDS } from '#shared/looks/catalog.js'
import { HOUR_MS } from '#shared/time-format.js'

const PROPERTY_OPTIONS = { seed: 1 }
const NOW = Date.parse('2027-06-19T12:00:00Z')
const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2030-01-01') })

test('the default rules lack only a name, and start at least an hour from now', () => {
  fc.assert(fc.property(times, now => {
    const rules = createDefaultRules(now)

    assert.deepEqual(Object.keys(validateRules({ rules, now })), ['name'])
    assert.ok(Date.parse(rules.starts_at) - now >= HOUR_MS)
  }), PROPERTY_OPTIONS)
})

test('default_look is allowed after any sequence of toggles that leaves a look', () => {
  fc.assert(fc.property(fc.array(fc.constantFrom(...LOOK_IDS)), looks => {
    let rules = createDefaultRules(NOW)
    for (const look of looks) rules = toggleLook({ rules, look })

    assert.ok(rules.allowed_looks.length === 0 || rules.allowed_looks.includes(rules.default_look))
  }), PROPERTY_OPTIONS)
})

test('moveStart keeps the duration', () => {
  const rules = { starts_at: '2027-06-19T18:00:00.000Z', ends_at: '2027-06-20T01:30:00.000Z' }

  assert.equal(moveStart({ rules, startsAt: '2027-07-03T15:00:00.000Z' }).ends_at, '2027-07-03T22:30:00.000Z')
})

test('moveStart leaves an end that precedes the start, so that the move can correct it', () => {
  const rules = { starts_at: '2027-06-19T18:00:00.000Z', ends_at: '2027-06-19T16:00:00.000Z' }

  assert.deepEqual(moveStart({ rules, startsAt: '2027-06-19T14:00:00.000Z' }), {
    starts_at: '2027-06-19T14:00:00.000Z'
  })
})

test('validateRules refuses an end equal to the start', () => {
  const rules = createDefaultRules(NOW)

  const errors = validateRules({ rules: { ...rules, ends_at: rules.starts_at }, now: NOW })

  assert.equal(errors.ends_at, 'The end has to come after the start.')
})
