import { describe, expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { Linking } from 'react-native'

import { findButton, pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'
import { readPersistedText, waitForPersistedText } from './support/storage.js'

const server = setUpServer()

async function openAccount () {
  const event = await server.createEvent()
  const { user } = await renderApp({ host: event.host })
  await waitForPersistedText(event.name)
  await user.press(screen.getByRole('tab', { name: 'Account' }))
  return { event, user }
}

async function signOut ({ user }) {
  await pressButton(user, 'Sign out')
  await pressButton(user, 'Sign me out')
}

async function deleteAccount ({ user }) {
  await pressButton(user, 'Delete account')
  await pressButton(user, 'Delete everything')
}

async function revokeSession ({ event }) {
  await server.request(event.host, 'DELETE', '/auth/session')
  await phone.setAppState('background')
  await phone.setAppState('active')
}

const findSignIn = () => findButton('Email me a code')

test('shows the host’s address', async () => {
  const { event } = await openAccount()

  expect(screen.getByText(event.host.email)).toBeOnTheScreen()
})

test('opens the privacy policy on the server', async () => {
  const { user } = await openAccount()

  await user.press(screen.getByRole('link', { name: 'Privacy policy' }))

  expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/privacy`)
})

describe.each([
  ['a sign-out', signOut],
  ['an account deletion', deleteAccount],
  ['a 401', revokeSession]
])('%s', (_, endSession) => {
  test('clears the session, the cached queries and the cached photos', async () => {
    const { event, user } = await openAccount()

    await endSession({ event, user })

    await findSignIn()
    await waitFor(async () => expect(await readPersistedText()).not.toContain(event.name))
    await waitFor(async () => expect(await readPersistedText()).not.toContain(event.host.token))
    expect(Image.clearMemoryCache).toHaveBeenCalled()
    expect(Image.clearDiskCache).toHaveBeenCalled()
  })
})

test('a sign-out revokes the token', async () => {
  const { event, user } = await openAccount()

  await signOut({ user })

  await waitFor(async () => expect((await server.request(event.host, 'GET', '/me')).status).toBe(401))
})

test('signs out while the server is unreachable', async () => {
  const { user } = await openAccount()
  network.setReachable(false)

  await signOut({ user })

  expect(await findSignIn()).toBeOnTheScreen()
})

test('an account deletion erases the host’s events', async () => {
  const { event, user } = await openAccount()

  await deleteAccount({ user })

  await findSignIn()
  expect((await server.request(null, 'GET', `/invitations/${event.join_code}`)).status).toBe(404)
})

test('stays signed in when the deletion fails', async () => {
  const { event, user } = await openAccount()
  network.intercept(/DELETE \/me/, 'fail')

  await deleteAccount({ user })

  expect(await screen.findByText(/We can’t reach Unspool/)).toBeOnTheScreen()
  expect(await readPersistedText()).toContain(event.host.token)
})
