import { describe, expect, test } from '@jest/globals'
import { act, screen, waitFor } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { getImageSources, renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'
import { waitForPersistedText } from './support/storage.js'

const server = setUpServer()

async function openEvents (event) {
  const app = await renderApp({ host: event.host })
  await screen.findByText(event.name)
  return app
}

test('shows an event’s name, state, guest count and tier', async () => {
  const event = await server.createEvent({ tier: 25 })
  await server.joinGuest(event)

  await openEvents(event)

  const row = screen.getByRole('button', { name: /Maya & Theo/ })
  expect(row).toHaveTextContent(/Live.*Ends in 4 h.*1 of 25 guests/)
})

test('shows the year of an event in another year', async () => {
  const schedule = { starts_at: '2099-06-20T12:00:00Z', ends_at: '2099-06-20T18:00:00Z' }

  await openEvents(await server.createEvent(schedule))

  expect(screen.getByText(/^Starts .* Jun 2099, /)).toBeOnTheScreen()
})

test('lists live, developing, upcoming and revealed events in that order', async () => {
  const host = await server.createHost()
  const createEvent = (name, rules) => server.createEvent({ host, name, ...rules })
  const live = await createEvent('Event 1')
  await server.endEvent(await createEvent('Event 2', { reveal_mode: 'delayed' }))
  await createEvent('Event 3', { state: 'draft' })
  await createEvent('Event 4', { starts_at: '2099-06-19T18:00:00Z', ends_at: '2099-06-19T23:00:00Z' })
  await server.revealEvent(await createEvent('Event 6', { starts_at: '2020-01-01T18:00:00Z' }))
  await server.revealEvent(await createEvent('Event 5'))

  await openEvents(live)

  const names = screen.getAllByText(/^Event \d$/).map(text => text.props.children)
  expect(names).toEqual(['Event 1', 'Event 2', 'Event 3', 'Event 4', 'Event 5', 'Event 6'])
})

test('requests the blurred cover photos with the session header', async () => {
  const event = await server.createEvent()
  const photo = await server.addPhoto(await server.joinGuest(event))

  await openEvents(event)

  expect(getImageSources()).toEqual([{
    uri: `${server.url}/photos/${photo.id}/blurred`,
    headers: { Authorization: `Bearer ${event.host.token}` }
  }])
})

test('shows a skeleton while loading', async () => {
  network.intercept(/GET \/events/, 'hang')

  await renderApp({ host: await server.createHost() })

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('loads on retry after an error', async () => {
  const event = await server.createEvent()
  const restoreNetwork = network.intercept(/GET \/events/, 'fail')
  const { user } = await renderApp({ host: event.host })
  await screen.findByText('That didn’t load')

  restoreNetwork()
  await pressButton(user, 'Try again')

  expect(await screen.findByText(event.name)).toBeOnTheScreen()
})

describe('without the stream, refetches', () => {
  async function renameWithoutStream () {
    network.intercept(/me\/stream/, 'hang')
    const event = await server.createEvent()
    await openEvents(event)
    await server.updateEvent(event, { name: 'Renamed' })
  }

  test('on a pull', async () => {
    await renameWithoutStream()

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

    expect(await screen.findByText('Renamed')).toBeOnTheScreen()
  })

  test('on a return to the foreground', async () => {
    await renameWithoutStream()

    await phone.setAppState('background')
    await phone.setAppState('active')

    expect(await screen.findByText('Renamed')).toBeOnTheScreen()
  })

  test('on coming back online', async () => {
    await renameWithoutStream()

    await phone.setOnline(false)
    await phone.setOnline(true)

    expect(await screen.findByText('Renamed')).toBeOnTheScreen()
  })
})

describe('while the server is unreachable', () => {
  test('shows the cached events under the banner after a cold start', async () => {
    const event = await server.createEvent()
    const { restart } = await openEvents(event)
    await waitForPersistedText(event.name)

    network.setReachable(false)
    await restart()

    expect(await screen.findByText(/^Reconnecting…/)).toBeOnTheScreen()
    expect(await screen.findByText(event.name)).toBeOnTheScreen()
  })

  test('catches up and hides the banner once the stream reconnects', async () => {
    const event = await server.createEvent()
    await openEvents(event)
    network.setReachable(false)
    await screen.findByText(/^Reconnecting…/)
    await server.updateEvent(event, { name: 'Renamed' })

    network.setReachable(true)

    expect(await screen.findByText('Renamed')).toBeOnTheScreen()
    await waitFor(() => expect(screen.queryByText(/^Reconnecting…/)).toBeNull())
  })
})
