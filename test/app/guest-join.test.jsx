import { describe, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createCameraFakes } from './support/camera.js'
import {
  findButton, findHeading, findShotsLeft, joinAs, openAsGuest, openInvitation
} from './support/guest.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function submitCode (text) {
  const { user } = await renderApp({ path: '/join' })
  await user.paste(await screen.findByLabelText('Code or link'), text)
  await user.press(screen.getByRole('button', { name: 'Find my event' }))
}

async function listGuests (event) {
  return (await server.request(event.host, 'GET', `/events/${event.id}/guests`)).body.guests
}

async function createRecoveryLink ({ shotCount }) {
  const event = await server.createEvent()
  const guest = await server.joinGuest(event)
  await server.addPhotos(guest, shotCount, { image: 'cat' })
  const { body } = await server.request(guest, 'POST', `/invitations/${event.join_code}/recovery-links`)
  return { event, url: body.url, path: body.url.slice(body.url.indexOf('/j/')) }
}

async function openWithDeniedCamera () {
  const event = await server.createEvent()
  const services = createCameraFakes()
  services.camera.setAccessError('camera_denied')
  const { user } = await openInvitation(event, { services })
  await joinAs({ user, name: 'Zoë' })
  await findHeading('We can’t reach your camera')
  return { event, user, camera: services.camera }
}

describe('entering a code', () => {
  test('opens the event for a code typed in lower case with a space', async () => {
    const { join_code: code } = await server.createEvent({ name: 'Picos weekend' })

    await submitCode(`${code.slice(0, 5)} ${code.slice(5)}`.toLowerCase())

    expect(await findHeading('Picos weekend')).toBeOnTheScreen()
  })

  test('opens the event for a pasted message that contains the link', async () => {
    const event = await server.createEvent({ name: 'Picos weekend' })

    await submitCode(`Come and shoot! ${event.join_url}`)

    expect(await findHeading('Picos weekend')).toBeOnTheScreen()
  })

  test('shows an error beside a code of the wrong length', async () => {
    await submitCode('7KQ2MX')

    expect(screen.getByRole('alert')).toHaveTextContent(/A code is 10 letters and numbers/)
  })

  test('says that an unknown code has no event', async () => {
    await submitCode('7KQ2MXD94R')

    expect(await findHeading('We can’t find that event')).toBeOnTheScreen()
  })
})

describe('joining', () => {
  test('opens the camera with a full roll, without a sign-in', async () => {
    const event = await server.createEvent({ shots_per_guest: 24 })
    const { user } = await openInvitation(event)

    await joinAs({ user, name: '👩🏾‍🌾 Gran' })

    await findShotsLeft(24)
    expect(await listGuests(event)).toMatchObject([{ display_name: '👩🏾‍🌾 Gran' }])
  })

  test('sends the device token and not the session when a signed-in host shoots', async () => {
    const event = await server.createEvent()
    const { user } = await openInvitation(event, { host: event.host })

    await joinAs({ user, name: 'Maya' })

    await findShotsLeft(16)
    const [{ headers }] = network.findRequests(/POST \/invitations/)
    expect(headers['X-Device-Token']).toMatch(/^[\w-]{43}$/)
    expect(headers).not.toHaveProperty('Authorization')
  })

  test('starts the camera on the look chosen on Join', async () => {
    const { user } = await openInvitation(await server.createEvent())
    await user.press(await screen.findByRole('radio', { name: 'Black and white' }))

    await joinAs({ user, name: 'Zoë' })

    await findShotsLeft(16)
    expect(screen.getByRole('radio', { name: 'Black and white' })).toBeChecked()
  })

  test('shows an error beside a blank name', async () => {
    const { user } = await openInvitation(await server.createEvent())

    await joinAs({ user, name: '  ' })

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.')
  })

  test('keeps the name when the request fails', async () => {
    const { user } = await openInvitation(await server.createEvent())
    network.intercept(/POST \/invitations/, 'fail')

    await joinAs({ user, name: 'Zoë' })

    await screen.findByText(/We can’t reach Unspool/)
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Zoë')
  })

  test('says beforehand that a host_only album is private', async () => {
    await openInvitation(await server.createEvent({ visibility: 'host_only' }))

    expect(await screen.findByText(/Only the host will see this album/)).toBeOnTheScreen()
  })

  test('links to the privacy policy', async () => {
    const { user } = await openInvitation(await server.createEvent())

    await user.press(await screen.findByRole('link', { name: 'Privacy' }))

    expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/privacy`)
  })

  test('takes no guest slot when the camera is denied', async () => {
    const { event } = await openWithDeniedCamera()

    expect(await listGuests(event)).toEqual([])
  })

  test('joins with the typed name on a retry after the camera is allowed', async () => {
    const { event, user, camera } = await openWithDeniedCamera()
    camera.setAccessError(null)

    await user.press(await findButton('Try again'))

    await findShotsLeft(16)
    expect(await listGuests(event)).toMatchObject([{ display_name: 'Zoë' }])
  })
})

describe('an event that cannot be joined', () => {
  test('shows "This event is full" at the guest cap', async () => {
    const event = await server.createEvent()
    await Promise.all(Array.from({ length: 5 }, () => server.joinGuest(event)))

    await openInvitation(event)

    expect(await findHeading('This event is full')).toBeOnTheScreen()
  })

  test('shows "This event has ended" after the end', async () => {
    await openInvitation(await server.endEvent(await server.createEvent()))

    expect(await findHeading('This event has ended')).toBeOnTheScreen()
  })

  test('moves from the countdown to Join when the host goes live', async () => {
    const event = await server.createEvent({ state: 'draft' })
    await openInvitation(event)
    await findHeading(/^Starts at/)

    await server.request(event.host, 'POST', `/events/${event.id}/start`)

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
  })

  test('loads the invitation when the connection returns', async () => {
    const event = await server.createEvent()
    network.setReachable(false)
    await openInvitation(event)
    await findHeading('No connection')

    await phone.setOnline(true)

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
  })
})

describe('back to your roll', () => {
  test('a link restores the roll with 11 shots left and takes no second slot', async () => {
    const { event, path } = await createRecoveryLink({ shotCount: 5 })

    await renderApp({ path })

    await findShotsLeft(11)
    expect(await listGuests(event)).toHaveLength(1)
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
    await user.press(await findButton('My roll'))
    await user.press(await findButton('Open my roll elsewhere'))

    await user.press(await screen.findByRole('button', { name: 'Share link', disabled: false }))

    expect(services.sharing.sharedItems).toMatchObject([
      { url: expect.stringContaining(`${event.join_url}#recover=`) }
    ])
  })
})

describe('joined events', () => {
  test('are on the first screen after an offline restart, and open the camera', async () => {
    const { restart } = await openAsGuest(server, { name: 'Picos weekend', shotCount: 2 })
    await findShotsLeft(14)
    network.setReachable(false)

    const { user } = await restart({ path: undefined })
    await user.press(await findButton('Picos weekend, 14 shots left'))

    expect(await findButton('Take photo')).toBeOnTheScreen()
  })

  test('leave out an invitation that was only viewed', async () => {
    const { user } = await openInvitation(await server.createEvent())
    await screen.findByLabelText('Your name')

    await user.press(await findButton('Back'))

    await screen.findByLabelText('Email')
    expect(screen.queryByText('Your rolls')).toBeNull()
  })
})
