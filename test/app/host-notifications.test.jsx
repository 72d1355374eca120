import { expect, test } from '@jest/globals'
import { act, screen, waitFor } from '@testing-library/react-native'

import { createFakeNotifications } from '#dev/fakes/notifications.js'
import { HOUR_MS } from '#shared/time-format.js'

import { createAlbum } from './support/album.js'
import { network } from './support/network.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

// The server clock estimate is off by one response's latency.
const expectTimeNear = time => expect.closeTo(Date.parse(time), -4)

async function renderWithScheduledReveal () {
  const { event } = await createAlbum(server)
  const app = await renderApp({ host: event.host })
  const { notifications } = app.services
  await waitFor(() => expect(notifications.getScheduled()).toHaveLength(1))
  return { ...app, event, notifications }
}

test('registers a push token', async () => {
  await renderApp({ host: await server.createHost() })

  await waitFor(() => expect(network.findRequests(/PUT \/me\/push-token/)).toHaveLength(1))
})

test('does not ask for permission on My Events', async () => {
  const { notifications } = await renderWithScheduledReveal()

  expect(notifications.getPermissionRequestCount()).toBe(0)
})

test('asks for permission on the dashboard of an event that is not revealed', async () => {
  const event = await server.createEvent()

  const { services } = await renderApp({ host: event.host, path: `/events/${event.id}` })

  await waitFor(() => expect(services.notifications.getPermissionRequestCount()).toBe(1))
})

test('schedules a notification for reveal_at', async () => {
  const { event, notifications } = await renderWithScheduledReveal()

  expect(notifications.getScheduled()).toMatchObject([
    { eventId: event.id, timestamp: expectTimeNear(event.reveal_at) }
  ])
})

test('moves the notification when reveal_at changes', async () => {
  const { event, notifications } = await renderWithScheduledReveal()
  const endsAt = new Date(Date.parse(event.ends_at) + HOUR_MS).toISOString()

  await server.updateEvent(event, { ends_at: endsAt })

  await waitFor(() => expect(notifications.getScheduled()[0].timestamp).toEqual(expectTimeNear(endsAt)))
})

test('cancels the notification when the event is deleted', async () => {
  const { event, notifications } = await renderWithScheduledReveal()

  await server.request(event.host, 'DELETE', `/events/${event.id}`)

  await waitFor(() => expect(notifications.getScheduled()).toEqual([]))
})

test('shows the push of an early reveal instead of the scheduled notification', async () => {
  const { event, notifications } = await renderWithScheduledReveal()

  await server.revealEvent(event)

  await waitFor(() => expect(notifications.getDisplayed()).toEqual([
    { eventId: event.id, title: 'Your album is ready', body: 'Picos weekend · 3 photos' }
  ]))
  expect(notifications.getScheduled()).toEqual([])
})

test('a press opens the album', async () => {
  const { event, notifications } = await renderWithScheduledReveal()

  await act(async () => notifications.press(event.id))

  expect(await screen.findByText('3 photos by 1 guest')).toBeOnTheScreen()
})

test('a press that launched the app opens the album', async () => {
  const { event } = await createAlbum(server)
  const notifications = createFakeNotifications()
  notifications.press(event.id)

  await renderApp({ host: event.host, services: { notifications } })

  expect(await screen.findByText('3 photos by 1 guest')).toBeOnTheScreen()
})

test('the end of the session clears notifications and downloads', async () => {
  const { event, notifications, services } = await renderWithScheduledReveal()
  await services.files.writeBase64({ path: '/cache/host/export/album.zip', base64: 'AA==' })
  network.intercept(/GET \/events/, { status: 401, body: { error: { code: 'unauthorized' } } })

  await server.joinGuest(event)

  await waitFor(() => expect(notifications.getScheduled()).toEqual([]))
  expect(services.files.listAllPaths()).toEqual([])
})
