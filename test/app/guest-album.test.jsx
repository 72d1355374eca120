import { describe, expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createGuestStorage } from '#app/guest/guest-storage.js'
import { createFakeFiles } from '#dev/fakes/files.js'
import { HOUR_MS } from '#shared/time-format.js'

import { findButton, findHeading, pressButton } from './support/controls.js'
import { findShutter, openAsGuest, openInvitation, takeShot } from './support/guest.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { getImageSources } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

const findTab = name => screen.findByRole('tab', { name })

const isThumbnail = ({ uri }) => uri.endsWith('/thumbnail')

async function addOtherGuestsPhoto (event) {
  await server.addPhoto(await server.joinGuest(event, { displayName: 'Arjun' }), { image: 'cat' })
}

async function openRevealedAlbum () {
  async function prepare (event) {
    await addOtherGuestsPhoto(event)
    await server.revealEvent(event)
  }
  const app = await openAsGuest(server, { shotCount: 2, prepare })
  await findTab('Everyone 3')
  return app
}

async function openWithRefusedShot () {
  const app = await openAsGuest(server)
  await findShutter()
  await phone.setOnline(false)
  await takeShot({ user: app.user, expectedShotsLeft: 15 })
  await server.removeGuest(app.event, app.guest)
  await phone.setOnline(true)
  await screen.findByText('The host removed you before it was sent.')
  return app
}

async function storeRefusedShots ({ joinCode, shotCount, refusalCode }) {
  const storage = createGuestStorage({ joinCode, files: createFakeFiles() })
  for (let index = 0; index < shotCount; index++) {
    await storage.writeShot({
      clientId: `shot-${index}`,
      status: 'refused',
      refusalCode,
      takenAt: '2027-06-19T18:00:00.000Z',
      tile: 'data:image/jpeg;base64,AAAA'
    })
  }
}

describe('My roll', () => {
  test('names the upload deadline while a shot is pending after the end', async () => {
    const { event, user } = await openAsGuest(server, { reveal_mode: 'delayed', reveal_delay_hours: 5 })
    network.intercept(/PUT /, 'fail')
    await takeShot({ user, expectedShotsLeft: 15 })

    await server.endEvent(event)

    expect(await screen.findByText(/Get online by .* to send 1 shot/)).toBeOnTheScreen()
  })

  test('marks each shot as sent or pending', async () => {
    const { user } = await openAsGuest(server, { shotCount: 2 })
    network.intercept(/PUT /, 'fail')
    await takeShot({ user, expectedShotsLeft: 13 })

    await pressButton(user, 'My roll')

    await waitFor(() => expect(screen.getAllByLabelText(/, sent$/)).toHaveLength(2))
    expect(screen.getAllByLabelText(/, pending$/)).toHaveLength(1)
  })

  test('requests only the blurred copies, with the device token', async () => {
    const { user, guest, photos } = await openAsGuest(server, { shotCount: 1 })

    await pressButton(user, 'My roll')

    await screen.findByLabelText(/, sent$/)
    expect(getImageSources()).toEqual([
      { uri: server.url + photos[0].blurred_url, headers: { 'X-Device-Token': guest.deviceToken } }
    ])
  })

  test('drops a deleted photo without refunding its shot', async () => {
    const { event, user, photos } = await openAsGuest(server, { shotCount: 2 })
    await pressButton(user, 'My roll')
    await waitFor(() => expect(screen.getAllByLabelText(/, sent$/)).toHaveLength(2))

    await server.deletePhoto(event, photos[0])

    await waitFor(() => expect(screen.getAllByLabelText(/, sent$/)).toHaveLength(1))
    expect(screen.getByText('2 of 16')).toBeOnTheScreen()
  })

  test('returns to the camera on the Android back button', async () => {
    phone.runAndroid()
    const { user } = await openAsGuest(server)
    await pressButton(user, 'My roll')

    await phone.pressBack()

    expect(await findShutter()).toBeOnTheScreen()
  })

  test('opens the calendar entry of the reveal', async () => {
    const { event, user } = await openAsGuest(server)
    await pressButton(user, 'My roll')

    await pressButton(user, 'Add to calendar')

    expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/invitations/${event.join_code}/reveal.ics`)
  })
})

describe('the reveal', () => {
  test('replaces the blurred roll with everyone’s sharp photos', async () => {
    const { event, user } = await openAsGuest(server, { shotCount: 1, prepare: addOtherGuestsPhoto })
    await pressButton(user, 'My roll')

    await server.revealEvent(event)

    await findTab('Everyone 2')
    await waitFor(() => expect(getImageSources().filter(isThumbnail)).toHaveLength(2))
  })

  test('shows only the private message for a host_only album', async () => {
    const { event } = await openAsGuest(server, { shotCount: 1, visibility: 'host_only' })
    await findShutter()

    await server.revealEvent(event)

    await findHeading('The host is keeping this album private')
    expect(getImageSources()).toEqual([])
  })

  test('an instant album opens from the camera with the new shot', async () => {
    const { user } = await openAsGuest(server, { reveal_mode: 'instant' })
    await takeShot({ user, expectedShotsLeft: 15 })

    await pressButton(user, 'Album')

    expect(await findTab('Everyone 1')).toBeOnTheScreen()
  })
})

describe('the album', () => {
  test('My roll leaves out the photos of other guests', async () => {
    const { user } = await openRevealedAlbum()

    await user.press(await findTab('My roll 2'))

    expect(screen.getAllByRole('button', { name: /Zoë/ })).toHaveLength(2)
    expect(screen.queryByRole('button', { name: /Arjun/ })).toBeNull()
  })

  test('saves a photo to the library', async () => {
    const { user, services } = await openRevealedAlbum()
    await pressButton(user, /Arjun/)

    await pressButton(user, 'Save to Photos')

    await findButton('Saved')
    expect(services.photoLibrary.savedUris).toHaveLength(1)
  })

  test('a report reaches the inbox of the host', async () => {
    const { event, user } = await openRevealedAlbum()
    await pressButton(user, /Arjun/)
    await pressButton(user, 'Report')

    await pressButton(user, 'Tell the host')

    await findButton('Reported')
    const { body } = await server.request(event.host, 'GET', '/inbox')
    expect(body.items.map(item => item.kind)).toContain('photo_reported')
  })

  test('a report’s error is gone when its confirmation opens again', async () => {
    const { user } = await openRevealedAlbum()
    network.intercept(/reports/, 'fail')
    await pressButton(user, /Arjun/)
    await pressButton(user, 'Report')
    await pressButton(user, 'Tell the host')
    await screen.findByText(/We can’t reach Unspool/)

    await pressButton(user, 'Cancel')
    await pressButton(user, 'Report')

    await findButton('Tell the host')
    await waitFor(() => expect(screen.queryByText(/We can’t reach Unspool/)).toBeNull())
  })

  test('shows cached photos under the banner after an offline restart', async () => {
    const { restart } = await openRevealedAlbum()
    network.setReachable(false)

    await restart()

    await screen.findByText(/Reconnecting/)
    expect(await findButton(/Arjun/)).toBeOnTheScreen()
  })
})

describe('a refused shot', () => {
  test('cannot be saved before reveal_at', async () => {
    await openWithRefusedShot()

    expect(screen.queryByRole('button', { name: 'Save to Photos' })).toBeNull()
  })

  test('is listed without a date for saving when its deleted event is not cached', async () => {
    const joinCode = '7KQ2MXD94R'
    await storeRefusedShots({ joinCode, shotCount: 1, refusalCode: 'not_found' })

    await openInvitation({ join_code: joinCode })

    expect(await screen.findByText('Kept on this phone.')).toBeOnTheScreen()
  })

  test('is listed on request when three others come before it', async () => {
    const refusalMessage = 'It reached us after the event closed.'
    async function prepare (event) {
      await storeRefusedShots({ joinCode: event.join_code, shotCount: 4, refusalCode: 'event_ended' })
      await server.revealEvent(event)
    }
    const { user } = await openAsGuest(server, { prepare })
    await findTab('Everyone 0')
    expect(screen.getAllByText(refusalMessage)).toHaveLength(3)

    await pressButton(user, 'Show all 4')

    expect(screen.getAllByText(refusalMessage)).toHaveLength(4)
  })

  test('can be saved by a removed guest once the host has revealed early', async () => {
    const { event } = await openWithRefusedShot()

    await server.revealEvent(event)
    await phone.setAppState('background')
    await phone.setAppState('active')

    expect(await findButton('Save to Photos')).toBeOnTheScreen()
  })

  test('can be saved once reveal_at has passed', async () => {
    const { user, services } = await openAsGuest(server)
    await findShutter()
    await phone.setOnline(false)
    await takeShot({ user, expectedShotsLeft: 15 })
    await server.clock.advance(8 * HOUR_MS)
    await phone.setOnline(true)

    await pressButton(user, 'Save to Photos')

    await findButton('Saved')
    expect(services.photoLibrary.savedUris).toHaveLength(1)
  })
})
