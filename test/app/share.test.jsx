import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'
import { Buffer } from 'node:buffer'

import { pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openShare (rules = {}) {
  const event = await server.createEvent(rules)
  return { event, ...await renderApp({ host: event.host, path: `/events/${event.id}/share` }) }
}

test('shows the address to type', async () => {
  const { event } = await openShare()

  expect(await screen.findByText(event.join_url.replace('http://', ''))).toBeOnTheScreen()
})

test('Share link passes join_url to the share sheet', async () => {
  const { event, user, services } = await openShare()

  await pressButton(user, 'Share link')

  expect(services.sharing.sharedItems).toEqual([
    { url: event.join_url, message: expect.stringContaining(event.name) }
  ])
})

test('Print card shares a PDF that is named after the event', async () => {
  const { user, services } = await openShare({ name: 'Noël & Žofia 7/3 🥂' })

  await pressButton(user, 'Print card')

  await waitFor(() => expect(services.sharing.sharedItems).toHaveLength(1))
  const [{ path }] = services.sharing.sharedItems
  expect(path.split('/').at(-1)).toBe('Noël & Žofia 7-3 🥂 card.pdf')
  expect(Buffer.from(await services.files.readBytes(path)).toString('latin1', 0, 5)).toBe('%PDF-')
})

test('shows an error when the card cannot be downloaded', async () => {
  const { user, services } = await openShare()
  network.intercept(/card\.pdf/, 'fail')

  await pressButton(user, 'Print card')

  expect(await screen.findByText(/We can’t reach Unspool/)).toBeOnTheScreen()
  expect(services.sharing.sharedItems).toEqual([])
})
