import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'

import { openEventStream } from '#app/api/event-stream.js'

import { network } from './support/network.js'

const PING = 'event: ping\ndata: {}\n\n'

beforeEach(() => { jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }) })
afterEach(() => { jest.useRealTimers() })

function openStream (outcome) {
  network.intercept(/stream/, outcome)
  const handlers = { onOpen: jest.fn(), onError: jest.fn() }
  const close = openEventStream({ url: 'http://127.0.0.1/stream', listeners: {}, ...handlers })
  return { ...handlers, close }
}

test('reports a connection that never answers after 10 s', async () => {
  const { onError } = openStream('hang')

  await jest.advanceTimersByTimeAsync(10000)

  expect(onError).toHaveBeenCalledTimes(1)
})

test('does not count a captive portal’s 200 as a connection', async () => {
  const { onOpen, onError } = openStream({ status: 200, body: '<html>\n\nVenue Wi-Fi</html>' })

  await jest.advanceTimersByTimeAsync(10000)

  expect(onOpen).not.toHaveBeenCalled()
  expect(onError).toHaveBeenCalled()
})

test('reconnects after the server ends the stream', async () => {
  const { onOpen } = openStream({ status: 200, body: PING })

  await jest.advanceTimersByTimeAsync(1500)

  expect(onOpen).toHaveBeenCalledTimes(2)
})

test.each(['fail', { status: 502 }])('doubles the delay after each outcome %j', async outcome => {
  openStream(outcome)

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 500)

  expect(network.requests).toHaveLength(4)
})

test('stops retrying once closed', async () => {
  const { close } = openStream('fail')
  await jest.advanceTimersByTimeAsync(500)

  close()
  await jest.advanceTimersByTimeAsync(60000)

  expect(network.requests).toHaveLength(1)
})
