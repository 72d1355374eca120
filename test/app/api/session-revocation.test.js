import { expect, test } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'

import { useSignOut } from '#app/api/account.js'
import { connectQueryManagers } from '#app/api/query-client.js'
import { useSessionRevocation } from '#app/api/session-revocation.js'

import { network } from '../support/network.js'
import { phone } from '../support/phone.js'
import { renderApiHook } from '../support/render-api-hook.jsx'
import { setUpServer } from '../support/server.js'
import { readPersistedText } from '../support/storage.js'

const server = setUpServer()

function useSignOutWithRevocation () {
  useSessionRevocation()
  return useSignOut()
}

async function signOutOffline () {
  const host = await server.createHost()
  connectQueryManagers()
  const signOut = await renderApiHook(useSignOutWithRevocation, { host })
  await phone.setOnline(false)
  await signOut.current.mutateAsync()
  return host
}

const getSessionStatus = async host => (await server.request(host, 'GET', '/me')).status

test('an offline sign-out revokes the session once the phone is online', async () => {
  const host = await signOutOffline()

  await phone.setOnline(true)

  await waitFor(async () => expect(await getSessionStatus(host)).toBe(401))
})

test('a failed revocation is repeated on the return to the foreground', async () => {
  const host = await signOutOffline()
  const restoreNetwork = network.intercept(/DELETE \/auth\/session/, 'fail')
  await phone.setOnline(true)
  await waitFor(() => expect(network.findRequests(/DELETE \/auth\/session/)).toHaveLength(1))
  restoreNetwork()

  await phone.setAppState('background')
  await phone.setAppState('active')

  await waitFor(async () => expect(await getSessionStatus(host)).toBe(401))
})

test('a token that the server has already revoked leaves storage', async () => {
  const host = await signOutOffline()
  await server.request(host, 'DELETE', '/auth/session')

  await phone.setOnline(true)

  await waitFor(async () => expect(await readPersistedText()).not.toContain(host.token))
})
