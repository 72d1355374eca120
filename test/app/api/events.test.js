import { expect, jest, test } from '@jest/globals'

import { useCreateEvent, useDeleteEvent } from '#app/api/events.js'

import { network } from '../support/network.js'
import { renderApiHook } from '../support/render-api-hook.jsx'
import { setUpServer } from '../support/server.js'

const server = setUpServer()

const RULES = {
  name: 'Picos weekend',
  starts_at: '2099-06-19T18:00:00Z',
  ends_at: '2099-06-19T23:00:00Z',
  time_zone: 'UTC',
  shots_per_guest: 24,
  reveal_mode: 'at_end',
  reveal_delay_hours: 0,
  visibility: 'guests',
  allowed_looks: ['normal'],
  default_look: 'normal'
}

async function mutateWithLostResponse ({ mutation, variables }) {
  const restoreNetwork = network.intercept(/(POST|DELETE) \/events/, 'loseResponse')
  await expect(mutation.current.mutateAsync(variables)).rejects.toThrow('Network Error')
  restoreNetwork()
}

async function listEvents (host) {
  return (await server.request(host, 'GET', '/events')).body.events
}

test('useCreateEvent creates one event when a lost response is retried', async () => {
  const host = await server.createHost()
  const mutation = await renderApiHook(useCreateEvent, { host })
  await mutateWithLostResponse({ mutation, variables: RULES })

  const event = await mutation.current.mutateAsync(RULES)

  expect(await listEvents(host)).toMatchObject([{ id: event.id }])
})

test('useCreateEvent applies rules that changed between a lost response and the retry', async () => {
  const host = await server.createHost()
  const mutation = await renderApiHook(useCreateEvent, { host })
  await mutateWithLostResponse({ mutation, variables: RULES })

  await mutation.current.mutateAsync({ ...RULES, name: 'Picos week' })

  expect(await listEvents(host)).toMatchObject([{ name: 'Picos week' }])
})

test('useDeleteEvent succeeds when a lost response is retried', async () => {
  const { id: eventId, host } = await server.createEvent()
  const onDeleted = jest.fn()
  const mutation = await renderApiHook(() => useDeleteEvent({ eventId, onDeleted }), { host })
  await mutateWithLostResponse({ mutation })

  await mutation.current.mutateAsync()

  expect(onDeleted).toHaveBeenCalledTimes(1)
})
