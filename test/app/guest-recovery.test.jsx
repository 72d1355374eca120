import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { findButton, pressButton } from './support/controls.js'
import { findShotsLeft, listGuests, openAsGuest, openInvitation, submitCode } from './support/guest.js'
import { network } from './support/network.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function createRecoveryLink ({ shotCount }) {
  const event = await server.createEvent()
  const guest = await server.joinGuest(event)
  await server.addPhotos(guest, shotCount, { image: 'cat' })
  const { body } = await server.request(guest, 'POST', `/invitations/${event.join_code}/recovery-links`)
  return { event, url: body.url, path: body.url.slice(body.url.indexOf('/j/')) }
}

test('a link restores the roll with 11 shots left and takes no second slot', async () => {
  const { event, path } = await createRecoveryLink({ shotCount: 5 })

  await renderApp({ path })

  await findShotsLeft(11)
  expect(await listGuests(server, event)).toHaveLength(1)
})

test('a link pasted into the code field restores the roll', async () => {
  const { url } = await createRecoveryLink({ shotCount: 1 })

  await submitCode(url)

  expect(await findShotsLeft(15)).toBeOnTheScreen()
})

test('a link can be retried after a network failure', async () => {
  const { path } = await createRecoveryLink({ shotCount: 1 })
  const restoreNetwork = network.intercept(/POST .*recoveries/, 'fail')
  const { user } = await renderApp({ path })
  const retryButton = await findButton('Try again')
  restoreNetwork()

  await user.press(retryButton)

  expect(await findShotsLeft(15)).toBeOnTheScreen()
})

test('an expired link is explained instead of showing Join', async () => {
  const event = await server.createEvent()

  await renderApp({ path: `/j/${event.join_code}#recover=${'a'.repeat(43)}` })

  expect(await screen.findByText(/already used or has run out/)).toBeOnTheScreen()
})

test('My roll shares a new link', async () => {
  const { event, user, services } = await openAsGuest(server)
  await pressButton(user, 'My roll')
  await pressButton(user, 'Open my roll elsewhere')

  await pressButton(user, 'Share link')

  expect(services.sharing.sharedItems).toMatchObject([
    { url: expect.stringContaining(`${event.join_url}#recover=`) }
  ])
})

test('"Already have a roll?" on Join leads to a field that takes the link', async () => {
  const { event, url } = await createRecoveryLink({ shotCount: 1 })
  const { user } = await openInvitation(event)
  await pressButton(user, 'Already have a roll?')
  await pressButton(user, 'I have the link')

  await user.paste(await screen.findByLabelText('Code or link'), url)
  await pressButton(user, 'Find my event')

  expect(await findShotsLeft(15)).toBeOnTheScreen()
})
