import { describe, expect, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createCameraFakes } from './support/camera.js'
import { findHeading, pressButton, selectOption } from './support/controls.js'
import { findShotsLeft, joinAs, listGuests, openInvitation, submitCode } from './support/guest.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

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

    expect(await findHeading('We can’t find this event')).toBeOnTheScreen()
  })
})

describe('joining', () => {
  test('opens the camera with a full roll, without a sign-in', async () => {
    const event = await server.createEvent({ shots_per_guest: 24 })
    const { user } = await openInvitation(event)

    await joinAs({ user, name: '👩🏾‍🌾 Gran' })

    await findShotsLeft(24)
    expect(await listGuests(server, event)).toMatchObject([{ display_name: '👩🏾‍🌾 Gran' }])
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
    await selectOption(user, 'Black and white')

    await joinAs({ user, name: 'Zoë' })

    await findShotsLeft(16)
    expect(screen.getByRole('radio', { name: 'Black and white' })).toBeChecked()
  })

  test('shows an error beside a blank name', async () => {
    const { user } = await openInvitation(await server.createEvent())

    await joinAs({ user, name: '  ' })

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.')
  })

  test('states the limit beside a name of 31 characters', async () => {
    const { user } = await openInvitation(await server.createEvent())

    await joinAs({ user, name: 'a'.repeat(31) })

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 30 characters/)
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

    expect(await screen.findByText(/Only the host will see the photos/)).toBeOnTheScreen()
  })

  test('links to the privacy policy', async () => {
    const { user } = await openInvitation(await server.createEvent())

    await user.press(await screen.findByRole('link', { name: 'Privacy' }))

    expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/privacy`)
  })

  test('takes no guest slot when the camera is denied', async () => {
    const { event } = await openWithDeniedCamera()

    expect(await listGuests(server, event)).toEqual([])
  })

  test('joins with the typed name on a retry after the camera is allowed', async () => {
    const { event, user, camera } = await openWithDeniedCamera()
    camera.setAccessError(null)

    await pressButton(user, 'Try again')

    await findShotsLeft(16)
    expect(await listGuests(server, event)).toMatchObject([{ display_name: 'Zoë' }])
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
    await findHeading('We can’t reach Unspool')

    await phone.setOnline(true)

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
  })
})

describe('a device token that cannot be stored', () => {
  // The storage mock's methods are Jest mocks.
  async function openWithFailingStorage () {
    const event = await server.createEvent()
    const setItem = AsyncStorage.setItem.getMockImplementation()
    const restoreStorage = () => AsyncStorage.setItem.mockImplementation(setItem)
    AsyncStorage.setItem.mockImplementation(async (key, value) => {
      if (key === 'device-token') throw new Error('The disk is full')
      return setItem(key, value)
    })
    try {
      const app = await openInvitation(event)
      await findHeading('We can’t keep your roll')
      return app
    } finally {
      restoreStorage()
    }
  }

  test('is never sent to the server', async () => {
    await openWithFailingStorage()

    expect(network.findRequests(/invitations/)).toEqual([])
  })

  test('leads to Join on a retry once storage works', async () => {
    const { user } = await openWithFailingStorage()

    await pressButton(user, 'Try again')

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
  })
})
