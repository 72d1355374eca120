import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { findButton, pressButton } from './support/controls.js'
import { findShotsLeft, findShutter, openAsGuest, openInvitation, takeShot } from './support/guest.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

/** Returns to the first screen from the album of a revealed event. */
async function openListWithPastEvent () {
  const app = await openAsGuest(server, { name: 'Picos weekend', shotCount: 1, prepare: server.revealEvent })
  await screen.findByRole('tab', { name: 'Everyone 1' })
  await pressButton(app.user, 'Back')
  return app
}

async function removeEvent (user) {
  await pressButton(user, 'Remove Picos weekend')
  await pressButton(user, 'Remove from list')
  await waitFor(() => expect(screen.queryByText('Remove this roll?')).toBeNull())
}

test('a joined event opens from the first screen after an offline restart', async () => {
  const { restart } = await openAsGuest(server, { name: 'Picos weekend', shotCount: 2 })
  await findShotsLeft(14)
  network.setReachable(false)

  const { user } = await restart({ path: undefined })
  await pressButton(user, 'Picos weekend, 14 shots left')

  expect(await findButton('Take photo')).toBeOnTheScreen()
})

test('leaves out an invitation that was only viewed', async () => {
  const { user } = await openInvitation(await server.createEvent())
  await screen.findByLabelText('Your name')

  await pressButton(user, 'Back')

  await screen.findByLabelText('Email')
  expect(screen.queryByText('Your rolls')).toBeNull()
})

test('a past event leaves the list after a confirmation', async () => {
  const { user } = await openListWithPastEvent()

  await removeEvent(user)

  await screen.findByLabelText('Email')
  expect(screen.queryByText('Your rolls')).toBeNull()
})

test('the link of a removed event brings the roll back', async () => {
  const { event, user } = await openListWithPastEvent()
  await removeEvent(user)

  await phone.openUrl(event.join_url)

  expect(await screen.findByRole('tab', { name: 'My roll 1' })).toBeOnTheScreen()
})

test('offers no removal while the event is live', async () => {
  const { user } = await openAsGuest(server, { name: 'Picos weekend' })
  await findShutter()

  await pressButton(user, 'Back')

  await findButton('Picos weekend, 16 shots left')
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull()
})

test('offers no removal of a past event while a shot is unsent', async () => {
  const { event, user } = await openAsGuest(server, { name: 'Picos weekend' })
  network.intercept(/PUT /, 'fail')
  await takeShot({ user, expectedShotsLeft: 15 })
  await pressButton(user, 'Back')

  await server.revealEvent(event)
  await phone.setAppState('background')
  await phone.setAppState('active')

  await findButton('Picos weekend, The album is ready · 1 pending')
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull()
})

test('a roll with a refused shot leaves the list after a warning that the shot is deleted', async () => {
  const { event, user } = await openAsGuest(server, { name: 'Picos weekend' })
  network.intercept(/PUT /, { status: 409, body: { error: { code: 'event_ended' } } })
  await pressButton(user, 'Take photo')
  await screen.findByText('1 not sent')
  await server.revealEvent(event)
  await findButton('Save to Photos')
  await pressButton(user, 'Back')
  await pressButton(user, 'Remove Picos weekend')
  await screen.findByText(/deletes 1 shot that never reached the album/)

  await pressButton(user, 'Remove and delete')

  await waitFor(() => expect(screen.queryByText('Your rolls')).toBeNull())
})
