import { describe, expect, jest, test } from '@jest/globals'
import NetInfo from '@react-native-community/netinfo'
import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createFakeDatePicker } from '#dev/fakes/date-picker.jsx'

import { findButton, pressButton } from './support/controls.js'
import { openDashboard } from './support/dashboard.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

test('sends a signed-out visitor of a host route to sign-in', async () => {
  await renderApp({ path: '/account' })

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen()
})

test('disables NetInfo’s reachability requests to a third party', async () => {
  await renderApp()
  await screen.findByLabelText('Email')

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall
  expect(reachabilityShouldRun()).toBe(false)
})

test('an open sheet hides its screen from screen readers', async () => {
  const { user } = await openDashboard(await server.createEvent())

  await pressButton(user, 'End now')

  expect(await findButton('Cancel')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Rules' })).toBeNull()
})

describe('links', () => {
  test('opens the join link that launched the app, without a session', async () => {
    const event = await server.createEvent()
    Linking.getInitialURL.mockResolvedValue(event.join_url)

    await renderApp()

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
  })

  test('opens a join link that arrives while the app runs', async () => {
    const event = await server.createEvent()
    await renderApp({ host: await server.createHost() })

    await phone.openUrl(event.join_url)

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
  })

  test('opens the album link of the album-ready email', async () => {
    const event = await server.createEvent()
    await server.addPhoto(await server.joinGuest(event))
    await renderApp({ host: event.host })

    await phone.openUrl(`${server.url}/events/${event.id}/album`)

    expect(await findButton(/photo by Priya/i)).toBeOnTheScreen()
  })
})

describe('Android’s back button', () => {
  test('returns to the previous screen', async () => {
    phone.runAndroid()
    const { user } = await openDashboard(await server.createEvent())
    await pressButton(user, 'Share')

    await phone.pressBack()

    expect(screen.getByRole('button', { name: 'End now' })).toBeOnTheScreen()
  })

  test('closes a sheet before it leaves the screen', async () => {
    phone.runAndroid()
    const { user } = await openDashboard(await server.createEvent())
    await pressButton(user, 'End now')
    await screen.findByText('End the event?')

    await phone.pressBack()

    await waitFor(() => expect(screen.queryByText('End the event?')).toBeNull())
    expect(screen.getByRole('button', { name: 'End now' })).toBeOnTheScreen()
  })

  test('returns from another tab to My Events', async () => {
    phone.runAndroid()
    await renderApp({ host: await server.createHost(), path: '/account' })

    await phone.pressBack()

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  })

  test('leaves the app from My Events', async () => {
    phone.runAndroid()
    await renderApp({ host: await server.createHost() })

    expect(await phone.pressBack()).toBe(false)
  })
})

describe('errors', () => {
  test('the error boundary replaces a failed screen and can start again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
    const datePicker = { ...createFakeDatePicker(), Picker: () => { throw new Error('Render failed') } }
    const { user } = await renderApp({ host: await server.createHost(), services: { datePicker } })

    await pressButton(user, 'Create')
    await pressButton(user, 'Start again')

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
    consoleError.mockRestore()
  })

  test('reports an uncaught error without the session header', async () => {
    const { services } = await renderApp({ host: await server.createHost() })

    await services.uncaughtErrors.emit(new Error('Timer failed'))

    const [request] = network.findRequests(/POST \/telemetry/)
    expect(JSON.parse(request.body).records).toMatchObject([{ name: 'uncaught_error', message: 'Timer failed' }])
    expect(request.headers).not.toHaveProperty('Authorization')
  })
})
