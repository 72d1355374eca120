import assert from 'node:assert/strict'
import { test } from 'node:test'

import { persistDueTransitions } from '#src/events/transitions.js'
import { createLogger } from '#src/logger.js'
import { createWorker } from '#src/worker/worker.js'
import { shareTestServer, startServerForTest } from '#test/support/test-server.js'
import { waitUntil } from '#test/support/wait-until.js'

const server = shareTestServer({ runsWorker: false })

async function readStoredState (event) {
  const { rows } = await server.database.query('SELECT state FROM events WHERE id = $1', [event.id])
  return rows[0].state
}

test('persists each transition at its time', async () => {
  const event = await server.createEvent({ state: 'draft', reveal_mode: 'delayed' })
  const states = []

  for (const time of [event.created_at, event.starts_at, event.ends_at, event.reveal_at]) {
    server.clock.freeze(time)
    await persistDueTransitions(server.services)
    states.push(await readStoredState(event))
  }

  assert.deepEqual(states, ['draft', 'live', 'ended', 'revealed'])
})

test('catches up from draft to revealed after downtime', async () => {
  const event = await server.createEvent({ state: 'draft', reveal_mode: 'delayed' })
  server.clock.freeze(event.reveal_at)

  await persistDueTransitions(server.services)

  assert.equal(await readStoredState(event), 'revealed')
})

test('announces a reveal that only the clock caused to the host and to guests', async t => {
  const runningServer = await startServerForTest(t)
  const event = await runningServer.createEvent()
  const guest = await runningServer.joinGuest(event)
  const streams = [
    await runningServer.openStream(event.host, '/me/stream'),
    await runningServer.openStream(guest, `/invitations/${event.join_code}/stream`)
  ]

  runningServer.clock.set(event.reveal_at)

  for (const stream of streams) {
    const message = await stream.waitForMessage(({ data }) => data.resources?.includes('photos'))
    assert.equal(message.data.event_id, event.id)
  }
})

test('keeps running the other tasks while one never finishes', async () => {
  let runCount = 0
  const worker = createWorker({
    logger: createLogger({ level: 'silent' }),
    tasks: [
      { name: 'slow', intervalMs: 1, run: ({ signal }) => waitUntil(() => signal.aborted) },
      { name: 'quick', intervalMs: 1, run: () => { runCount += 1 } }
    ]
  })

  worker.start()

  assert.ok(await waitUntil(() => runCount >= 3))
  await worker.stop()
})
