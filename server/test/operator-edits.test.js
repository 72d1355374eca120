// An operator may change `tier`, `ends_at` and `reveal_at` in the events table directly.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addMilliseconds, HOUR_MS } from '#src/clock.js'
import { assertError } from '#test/support/assertions.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

const addHours = (time, hours) => addMilliseconds(new Date(time), hours * HOUR_MS)

async function updateTimes (event, changes) {
  const { ends_at: endsAt, reveal_at: revealAt } = { ...event, ...changes }
  await server.database.query(
    'UPDATE events SET ends_at = $2, reveal_at = $3 WHERE id = $1', [event.id, endsAt, revealAt])
}

test('an earlier reveal_at unlocks an ended event at the next request', async () => {
  const event = await server.endEvent(await server.createEvent({ reveal_mode: 'delayed' }))

  await updateTimes(event, { reveal_at: addHours(event.ends_at, -1) })

  assert.equal((await server.getEvent(event)).is_unlocked, true)
})

test('a later ends_at keeps the event live and locked past its old reveal_at', async () => {
  const event = await server.createEvent()
  await updateTimes(event, { ends_at: addHours(event.ends_at, 1) })

  server.clock.freeze(event.reveal_at)

  const current = await server.getEvent(event)
  assert.deepEqual([current.state, current.is_unlocked], ['live', false])
})

test('an ends_at three hours ago, before starts_at, refuses a queued shot', async () => {
  const event = await server.createEvent()
  const guest = await server.joinGuest(event)
  const endsAt = addHours(server.clock.now(), -3)

  await updateTimes(event, { ends_at: endsAt })

  assertError(await server.uploadPhoto(guest, { taken_at: endsAt }), 409, 'event_ended')
})

test('the worker announces a draft whose ends_at and reveal_at moved into the past', async () => {
  const event = await server.createEvent({ state: 'draft' })
  const time = addHours(server.clock.now(), -1)
  await updateTimes(event, { ends_at: time, reveal_at: time })

  await server.worker.runOnce()

  const { body } = await server.request(event.host, 'GET', '/inbox')
  assert.deepEqual(body.items.map(item => item.kind), ['album_ready'])
})
