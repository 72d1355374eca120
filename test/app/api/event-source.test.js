import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'

import { createStreamOpener } from '#app/api/event-source.js'

import { network } from '../support/network.js'

const PING = 'event: ping\ndata: {}\n\n'

beforeEach(() => { jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }) })
afterEach(() => { jest.useRealTimers() })

// Closes the connection in onError, as createUpdateStream does.
function openConnection (outcome) {
  network.intercept(/stream/, outcome)
  const openStream = createStreamOpener({ serverUrl: 'http://127.0.0.1', headers: {} })
  const handlers = { onEvent: jest.fn(), onError: jest.fn(() => close()) }
  const close = openStream({ path: '/stream', ...handlers })
  return handlers
}

test('passes each event’s name and parsed data', async () => {
  const { onEvent } = openConnection({ status: 200, body: 'event: push\ndata: {"title":"Ready"}\n\n' })

  await jest.advanceTimersByTimeAsync(100)

  expect(onEvent.mock.calls).toEqual([['push', { title: 'Ready' }]])
})

test('reports no event for a captive portal’s 200', async () => {
  const { onEvent } = openConnection({ status: 200, body: '<html>\n\nVenue Wi-Fi</html>' })

  await jest.advanceTimersByTimeAsync(10_000)

  expect(onEvent).not.toHaveBeenCalled()
})

test('reports an error after the server ends the stream', async () => {
  const { onError } = openConnection({ status: 200, body: PING })

  await jest.advanceTimersByTimeAsync(1500)

  expect(onError).toHaveBeenCalledTimes(1)
})

test.each(['fail', { status: 502 }])('makes no request of its own after the outcome %j', async outcome => {
  const { onError } = openConnection(outcome)

  await jest.advanceTimersByTimeAsync(60_000)

  expect(onError).toHaveBeenCalledTimes(1)
  expect(network.requests).toHaveLength(1)
})
