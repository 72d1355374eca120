/* global ErrorUtils */
import { afterEach, expect, jest, test } from '@jest/globals'

import { createUncaughtErrors } from '#app/platform/uncaught-errors.js'

const ERROR = new Error('Timer failed')

afterEach(() => { jest.useRealTimers() })

function raiseFatalError (listener) {
  jest.useFakeTimers()
  const defaultHandler = jest.fn()
  ErrorUtils.setGlobalHandler(defaultHandler)
  createUncaughtErrors().subscribe(listener)
  ErrorUtils.getGlobalHandler()(ERROR, true)
  return defaultHandler
}

test('passes the error to the default handler once it is reported', async () => {
  const listener = jest.fn(async () => {})

  const defaultHandler = raiseFatalError(listener)
  await jest.advanceTimersByTimeAsync(0)

  expect(listener).toHaveBeenCalledWith(ERROR)
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true)
})

test('waits one second for a report that hangs', async () => {
  const defaultHandler = raiseFatalError(() => new Promise(() => {}))

  await jest.advanceTimersByTimeAsync(999)
  expect(defaultHandler).not.toHaveBeenCalled()

  await jest.advanceTimersByTimeAsync(1)
  expect(defaultHandler).toHaveBeenCalledTimes(1)
})
