import { expect, jest, test } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { useSession } from '#app/api/session.jsx'

import { network } from '../support/network.js'
import { renderApiHook } from '../support/render-api-hook.jsx'
import { setUpServer } from '../support/server.js'

const server = setUpServer()

test('a 401 during an account deletion leaves only the deletion’s message', async () => {
  const session = await renderApiHook(useSession, { host: await server.createHost() })
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear()
  network.intercept(/GET \/events/, { status: 401, body: { error: { code: 'unauthorized' } } })

  await Promise.allSettled([session.current.deleteAccount(), session.current.client.get('/events')])

  expect(announce.mock.calls).toEqual([['Your account and everything in it is deleted.']])
})

test('a 401 for the account deletion itself ends the session', async () => {
  const host = await server.createHost()
  const session = await renderApiHook(useSession, { host })
  await server.request(host, 'DELETE', '/auth/session')

  await expect(session.current.deleteAccount()).rejects.toThrow('401')

  await waitFor(() => expect(session.current.token).toBeUndefined())
})
