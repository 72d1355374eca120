import { describe, expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { formatDateTime, SECOND_MS } from '#shared/time-format.js'

import { findButton, pressButton } from './support/controls.js'
import { openDashboard } from './support/dashboard.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function joinGuests (event, names) {
  for (const displayName of names) await server.joinGuest(event, { displayName })
}

describe('live updates', () => {
  test('shows a guest who joins while the dashboard is open', async () => {
    const event = await server.createEvent()
    await openDashboard(event)
    await screen.findByText(/No guests yet/)

    await server.joinGuest(event, { displayName: '佐藤' })

    expect(await findButton('佐藤, 0 taken, 16 left')).toBeOnTheScreen()
    expect(await screen.findByLabelText('Guests: 1/5')).toBeOnTheScreen()
  })

  test('counts a shot for its guest and for the event', async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event, { displayName: 'Zoë' })
    await openDashboard(event)

    await server.addPhoto(guest)

    expect(await screen.findByText('1 taken · 15 left')).toBeOnTheScreen()
    expect(await screen.findByLabelText('Photos: 1')).toBeOnTheScreen()
  })

  test('refetches the event when the countdown reaches zero, without the stream', async () => {
    network.intercept(/me\/stream/, 'hang')
    const event = await server.createEvent()
    await server.clock.freeze(new Date(Date.parse(event.ends_at) - SECOND_MS))
    await openDashboard(event)

    await server.clock.set(event.ends_at)

    expect(await screen.findByText('Album ready')).toBeOnTheScreen()
  })

  test('says that the event is gone when it is deleted elsewhere', async () => {
    const event = await server.createEvent()
    await openDashboard(event)

    await server.request(event.host, 'DELETE', `/events/${event.id}`)

    expect(await screen.findByText('This event is gone')).toBeOnTheScreen()
  })
})

describe('transitions', () => {
  test('Go live starts a draft', async () => {
    const { user } = await openDashboard(await server.createEvent({ state: 'draft' }))

    await pressButton(user, 'Go live')
    await pressButton(user, 'Start the event')

    expect(await screen.findByText('Live · ends in')).toBeOnTheScreen()
  })

  test('Go live says when the draft would start by itself', async () => {
    const event = await server.createEvent({ state: 'draft' })
    const { user } = await openDashboard(event)

    await pressButton(user, 'Go live')

    const expectedText = `It starts by itself on ${formatDateTime(event.starts_at)}.`
    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen()
  })

  test('End now says that ending is the reveal in at_end mode', async () => {
    const { user } = await openDashboard(await server.createEvent({ reveal_mode: 'at_end' }))

    await pressButton(user, 'End now')

    expect(await screen.findByText(/Ending is the reveal/)).toBeOnTheScreen()
  })

  test('End now starts the reveal countdown in delayed mode', async () => {
    const { user } = await openDashboard(await server.createEvent({ reveal_mode: 'delayed' }))

    await pressButton(user, 'End now')
    await pressButton(user, 'End the event')

    expect(await screen.findByText('Developing · reveals in')).toBeOnTheScreen()
  })

  test('offers no Reveal now while a delayed event is live', async () => {
    await openDashboard(await server.createEvent({ reveal_mode: 'delayed' }))

    expect(screen.queryByRole('button', { name: 'Reveal now' })).toBeNull()
  })

  test('Reveal now unlocks an ended event', async () => {
    const event = await server.endEvent(await server.createEvent({ reveal_mode: 'delayed' }))
    const { user } = await openDashboard(event)

    await pressButton(user, 'Reveal now')
    await pressButton(user, 'Reveal the album')

    expect(await screen.findByText('Album ready')).toBeOnTheScreen()
  })

  test('shows a failed transition in its confirmation', async () => {
    const { user } = await openDashboard(await server.createEvent())
    network.intercept(/POST .*\/end/, 'fail')

    await pressButton(user, 'End now')
    await pressButton(user, 'End the event')

    expect(await screen.findByText(/We can’t reach Unspool/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'End the event' })).toBeEnabled()
  })
})

describe('capacity', () => {
  test('shows no warning with 3 of 5 guests', async () => {
    const event = await server.createEvent()
    await joinGuests(event, ['A', 'B', 'C'])

    await openDashboard(event)

    expect(screen.queryByText(/full/i)).toBeNull()
  })

  test.each([
    [['A', 'B', 'C', 'D'], /^Nearly full: room for 1 more guest\./],
    [['A', 'B', 'C', 'D', 'E'], /^Full: nobody else can join\./]
  ])('warns a free event with guests %j', async (names, expectedText) => {
    const event = await server.createEvent()
    await joinGuests(event, names)

    await openDashboard(event)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

describe('guest list', () => {
  async function openFullEvent () {
    const event = await server.createEvent({ tier: 300 })
    await server.insertPhotos(event, { guestCount: 299, shotsPerGuest: 1 })
    await server.joinGuest(event, { displayName: 'Zoë' })
    const app = await openDashboard(event)
    await screen.findByText('Guest 1')
    return app
  }

  test('mounts fewer than 30 rows for 300 guests', async () => {
    await openFullEvent()

    expect(screen.getAllByText(/taken · /).length).toBeLessThan(30)
  })

  test('finds a guest by a name typed without its accent', async () => {
    const { user } = await openFullEvent()

    await user.type(screen.getByLabelText('Search guests'), 'zoe')

    expect(await screen.findByText('Zoë')).toBeOnTheScreen()
    expect(screen.queryByText('Guest 1')).toBeNull()
  })

  test('hides End now during a search', async () => {
    const { user } = await openFullEvent()

    await user.type(screen.getByLabelText('Search guests'), 'zoe')

    expect(screen.queryByRole('button', { name: 'End now' })).toBeNull()
  })

  test('Android’s back button ends a search', async () => {
    phone.runAndroid()
    const { user } = await openFullEvent()
    await user.type(screen.getByLabelText('Search guests'), 'zoe')

    await phone.pressBack()

    expect(await findButton('End now')).toBeOnTheScreen()
  })

  test('takes a guest’s initial from the first letter after an emoji', async () => {
    const event = await server.createEvent()
    await server.joinGuest(event, { displayName: '👩🏾‍🌾 Gran' })

    await openDashboard(event)

    expect(await screen.findByText('G')).toBeOnTheScreen()
  })

  test('a countdown tick does not re-render the list or its rows', async () => {
    network.intercept(/me\/stream/, 'hang')
    const event = await server.createEvent()
    await server.joinGuest(event)
    await openDashboard(event)
    await screen.findByText('Priya')
    // An element's props object is replaced whenever its parent renders.
    const readProps = () => [screen.getByTestId('guest-list').props, screen.getByText('Priya').props]
    const [listProps, rowProps] = readProps()

    const countdownText = screen.getByText(/^\d\d:\d\d:\d\d$/).props.children
    await waitFor(() => expect(screen.queryByText(countdownText)).toBeNull())

    expect(readProps()[0]).toBe(listProps)
    expect(readProps()[1]).toBe(rowProps)
  })

  test('offers a retry when only the guests fail to load', async () => {
    const event = await server.createEvent()
    await server.joinGuest(event)
    const restoreGuests = network.intercept(/GET .*\/guests/, 'fail')
    const { user } = await openDashboard(event)
    const retryButton = await findButton('Try again')

    restoreGuests()
    await user.press(retryButton)

    expect(await screen.findByText('Priya')).toBeOnTheScreen()
  })
})

test('Shoot opens the event as a guest', async () => {
  const { user } = await openDashboard(await server.createEvent())

  await pressButton(user, 'Shoot')

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
})

test('Delete event removes it and returns to My Events', async () => {
  const event = await server.createEvent()
  const { user } = await renderApp({ host: event.host })
  await pressButton(user, /Maya & Theo/)

  await pressButton(user, 'More')
  await pressButton(user, 'Delete event')
  await pressButton(user, 'Delete for good')

  expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  expect((await server.request(event.host, 'GET', `/events/${event.id}`)).status).toBe(404)
})
