import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { createUpdateStream } from '#shared/update-stream.js'

import { createFakeClock } from './support/fake-clock.js'

function openTestStream (options) {
  const clock = createFakeClock('2027-06-19T18:00:00Z')
  const connections = []
  const handlers = { onConnect: mock.fn(), onEvent: mock.fn(), onError: mock.fn() }

  function openStream (connection) {
    connections.push(connection)
    return () => {}
  }

  const stream = createUpdateStream({ path: '/stream', openStream, clock, random: () => 1, ...handlers, ...options })
  stream.open()
  return { clock, connections, stream, ...handlers }
}

test('calls onConnect at the first event of each connection only', async () => {
  const { clock, connections, onConnect } = openTestStream()

  connections[0].onEvent('ping')
  connections[0].onEvent('ping')
  connections[0].onError()
  await clock.advance(1000)
  connections[1].onEvent('ping')

  assert.equal(onConnect.mock.callCount(), 2)
})

test('calls onError when no event arrives within connectTimeoutMs', async () => {
  const { clock, onError } = openTestStream({ connectTimeoutMs: 10_000 })

  await clock.advance(10_000)

  assert.equal(onError.mock.callCount(), 1)
})

test('keeps a connection that pings every 20 s', async () => {
  const { clock, connections } = openTestStream({ connectTimeoutMs: 10_000 })

  for (let pingCount = 0; pingCount < 5; pingCount++) {
    connections[0].onEvent('ping')
    await clock.advance(20_000)
  }

  assert.equal(connections.length, 1)
})

test('doubles the delay after each failure', async () => {
  const { clock, connections } = openTestStream()
  connections[0].onError()
  await clock.advance(1000)
  connections[1].onError()

  await clock.advance(1999)
  assert.equal(connections.length, 2)

  await clock.advance(1)
  assert.equal(connections.length, 3)
})

test('stops retrying once closed', async () => {
  const { clock, connections, stream } = openTestStream()
  connections[0].onError()

  stream.close()
  await clock.advance(60_000)

  assert.equal(connections.length, 1)
})
