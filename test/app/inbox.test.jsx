import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { createAlbum, openAlbum } from './support/album.js'
import { findButton, pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

const openInbox = host => renderApp({ host, path: '/inbox' })

const listItems = async host => (await server.request(host, 'GET', '/inbox')).body.items

test('has an empty state', async () => {
  await openInbox(await server.createHost())

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen()
})

test('shows a skeleton while loading', async () => {
  network.intercept(/GET \/inbox/, 'hang')

  await openInbox(await server.createHost())

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('offers a retry after an error', async () => {
  network.intercept(/GET \/inbox/, { status: 429, body: { error: { code: 'rate_limited' } } })

  await openInbox(await server.createHost())

  expect(await findButton('Try again')).toBeOnTheScreen()
})

test('shows a reveal live, as an unread item and a tab badge', async () => {
  const { event } = await createAlbum(server)
  await openInbox(event.host)
  await screen.findByText('Nothing yet')

  await server.revealEvent(event)

  expect(await findButton(/^Unread\. Your album is ready\. Picos weekend · 3 photos/)).toBeOnTheScreen()
  expect(screen.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen()
})

test('an item opens its album', async () => {
  const { user } = await openInbox((await createAlbum(server, { isRevealed: true })).event.host)

  await pressButton(user, /Your album is ready/)

  expect(await screen.findByText('3 photos by 1 guest')).toBeOnTheScreen()
})

test('an opened item is read after going back', async () => {
  const { user } = await openInbox((await createAlbum(server, { isRevealed: true })).event.host)

  await pressButton(user, /Your album is ready/)
  await screen.findByText('3 photos by 1 guest')
  await pressButton(user, 'Back')

  expect(await findButton(/^Your album is ready/)).toBeOnTheScreen()
})

test('opening the album directly marks its waiting item as read', async () => {
  const { event } = await createAlbum(server, { isRevealed: true })
  await waitFor(async () => expect(await listItems(event.host)).toMatchObject([{ read: false }]))

  await openAlbum(event)

  await waitFor(async () => expect(await listItems(event.host)).toMatchObject([{ read: true }]))
})

test('shows a payment with its tier', async () => {
  const event = await server.createEvent({ name: 'Picos weekend' })
  const paymentsPath = `/events/${event.id}/payments`
  const { body: payment } = await server.request(event.host, 'POST', paymentsPath, { body: { tier: 25 } })
  await server.request(event.host, 'POST', `/payments/${payment.id}/receipt`, {
    body: { store: 'app_store', receipt: `dev-receipt:${payment.id}` }
  })

  await openInbox(event.host)

  expect(await findButton(/Payment received\. Picos weekend · 25 guests/)).toBeOnTheScreen()
})

test('a report opens the reported photo', async () => {
  const { event, photos } = await createAlbum(server, { reveal_mode: 'instant' })
  await server.request(await server.joinGuest(event), 'POST', `/photos/${photos[1].id}/reports`)
  const { user } = await openInbox(event.host)

  await pressButton(user, /A guest reported a photo/)

  expect(await screen.findByText('02 / 03')).toBeOnTheScreen()
})

test('a report says when its photo has been deleted', async () => {
  const { event, photos } = await createAlbum(server, { reveal_mode: 'instant' })
  await server.request(await server.joinGuest(event), 'POST', `/photos/${photos[1].id}/reports`)
  await server.deletePhoto(event, photos[1])

  await openInbox(event.host)

  expect(await findButton(/A guest reported a photo\. Picos weekend · photo removed/)).toBeOnTheScreen()
})
