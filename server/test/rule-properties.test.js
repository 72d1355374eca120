import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '#src/clock.js'
import { ApiError } from '#src/errors.js'
import { applyEdit, applyEnd, applyReveal, applyStart, buildEvent } from '#src/events/rules.js'
import { resolveEventState } from '#src/events/state.js'
import { parseName } from '#src/names.js'
import { HOST_VIEWER, resolveAlbumAccess } from '#src/photos/access.js'
import { resolveCaptureTime } from '#src/photos/shot-rules.js'
import { buildEventRules } from '#test/support/fixtures.js'

const OPTIONS = { seed: 20270111, numRuns: 1000 }
const ORIGIN = new Date('2031-06-14T12:00:00Z')
const STATES = ['draft', 'live', 'ended', 'revealed']
const LOOKS = ['normal', 'retro', 'bw']

const time = fc.integer({ min: -4, max: 40 }).map(hours => addMilliseconds(ORIGIN, hours * HOUR_MS))
const changes = fc.record({
  starts_at: time,
  ends_at: time,
  shots_per_guest: fc.constantFrom(16, 24, 32),
  reveal_mode: fc.constantFrom('instant', 'at_end', 'delayed'),
  reveal_delay_hours: fc.constantFrom(0, 1, 48),
  visibility: fc.constantFrom('guests', 'host_only'),
  allowed_looks: fc.subarray(LOOKS, { minLength: 1 }),
  default_look: fc.constantFrom(...LOOKS)
}, { requiredKeys: [] })
const action = fc.oneof(
  changes.map(values => (event, now) => applyEdit(event, values, now)),
  fc.constantFrom(applyStart, applyEnd, applyReveal)
)
const initialEvent = fc
  .record({ state: fc.constantFrom('draft', 'live'), reveal_mode: fc.constantFrom('instant', 'at_end', 'delayed') })
  .map(rules => buildEvent(buildEventRules({ now: ORIGIN, ...rules }), ORIGIN))

function runUnlessRefused (run) {
  try {
    return run()
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
  }
}

/** The event and the time after each of a host's actions, refused ones included. */
const history = fc
  .tuple(initialEvent, fc.array(fc.record({ action, elapsedMinutes: fc.nat(180) }), { maxLength: 20 }))
  .map(([event, steps]) => {
    const snapshots = [{ event, now: ORIGIN }]
    for (const step of steps) {
      const previous = snapshots.at(-1)
      const now = addMilliseconds(previous.now, step.elapsedMinutes * MINUTE_MS)
      const changed = runUnlessRefused(() => step.action(previous.event, now))
      snapshots.push({ event: changed ?? previous.event, now })
    }
    return snapshots
  })

const isAscending = values => values.every((value, index) => index === 0 || values[index - 1] <= value)

test('no sequence of actions moves the state backwards', () => {
  fc.assert(fc.property(history, snapshots =>
    isAscending(snapshots.map(({ event, now }) => STATES.indexOf(resolveEventState(event, now))))), OPTIONS)
})

test('no sequence of actions lowers shots_per_guest after the start', () => {
  fc.assert(fc.property(history, snapshots => {
    const started = snapshots.filter(({ event, now }) => resolveEventState(event, now) !== 'draft')
    return isAscending(started.map(({ event }) => event.shots_per_guest))
  }), OPTIONS)
})

test('no sequence of actions makes the rules inconsistent', () => {
  fc.assert(fc.property(history, snapshots => {
    for (const { event } of snapshots) {
      assert.ok(isAscending([event.starts_at, event.ends_at, event.reveal_at]))
      assert.equal(event.reveal_mode === 'delayed', event.reveal_delay_hours > 0)
      assert.ok(event.allowed_looks.includes(event.default_look))
    }
  }), OPTIONS)
})

test('nobody sees a sharp photo before reveal_at, except in instant mode', () => {
  const viewer = fc.constantFrom(HOST_VIEWER, { guestId: 'guest' })

  fc.assert(fc.property(history, viewer, (snapshots, viewer) => snapshots
    .filter(({ event, now }) => resolveAlbumAccess({ event, viewer, now }).isSharp)
    .every(({ event, now }) => event.reveal_mode === 'instant' || now >= event.reveal_at)), OPTIONS)
})

test('a capture time lies between 10 minutes before the start and 10 minutes after receipt', () => {
  const shot = fc.record({
    takenAt: fc.date({ noInvalidDate: true }),
    queuedSeconds: fc.double({ min: 0, noNaN: true })
  })

  fc.assert(fc.property(shot, fc.nat(48 * HOUR_MS), (shot, elapsedMs) => {
    const receivedAt = addMilliseconds(ORIGIN, elapsedMs)
    const takenAt = resolveCaptureTime({ event: { starts_at: ORIGIN }, shot, receivedAt })
    return takenAt - ORIGIN >= -10 * MINUTE_MS && takenAt - receivedAt <= 10 * MINUTE_MS
  }), OPTIONS)
})

test('a shot from a correct clock keeps its time, however long it was queued', () => {
  fc.assert(fc.property(fc.nat(48 * HOUR_MS), fc.nat(48 * 3600), (elapsedMs, queuedSeconds) => {
    const takenAt = addMilliseconds(ORIGIN, elapsedMs)
    const receivedAt = addMilliseconds(takenAt, queuedSeconds * 1000)
    const shot = { takenAt, queuedSeconds }
    assert.deepEqual(resolveCaptureTime({ event: { starts_at: ORIGIN }, shot, receivedAt }), takenAt)
  }), OPTIONS)
})

test('a name gives the same result in decomposed form and with surrounding spaces', () => {
  const parseUnlessRefused = value => runUnlessRefused(() => parseName({ field: 'name', value, maxLength: 30 }))

  fc.assert(fc.property(fc.string({ unit: 'grapheme', maxLength: 35 }), name => {
    assert.equal(parseUnlessRefused(` ${name.normalize('NFD')}\n`), parseUnlessRefused(name))
  }), OPTIONS)
})
