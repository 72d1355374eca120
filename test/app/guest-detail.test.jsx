import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import QRCode from 'react-native-qrcode-svg'

import { createAlbum, findTiles } from './support/album.js'
import { findButton, findHeading, pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

function openGuestDetail ({ event, guest }) {
  return renderApp({ host: event.host, path: `/events/${event.id}/guests/${guest.id}` })
}

test('shows only this guest’s photos', async () => {
  const album = await createAlbum(server, { photoCount: 2 })
  await server.addPhoto(await server.joinGuest(album.event, { displayName: 'Arjun' }))

  await openGuestDetail(album)

  expect(await findTiles()).toHaveLength(2)
})

test('counts a deleted photo as a used shot', async () => {
  const album = await createAlbum(server, { photoCount: 3, shots_per_guest: 16 })
  await server.deletePhoto(album.event, album.photos[0])

  await openGuestDetail(album)

  expect(await screen.findByText('taken, 13 left · 1 deleted')).toBeOnTheScreen()
})

test('has an empty state for a guest without photos', async () => {
  await openGuestDetail(await createAlbum(server, { photoCount: 0 }))

  expect(await screen.findByText('No photos')).toBeOnTheScreen()
})

test('names the consequence before it sends the removal', async () => {
  const { user } = await openGuestDetail(await createAlbum(server))

  await pressButton(user, 'Remove guest')

  expect(await screen.findByText(/Their 3 photos leave the album/)).toBeOnTheScreen()
  expect(network.findRequests(/DELETE/)).toEqual([])
})

test('removes the guest after confirmation', async () => {
  const album = await createAlbum(server)
  const { user } = await openGuestDetail(album)
  await pressButton(user, 'Remove guest')
  await screen.findByText('Remove Zoë?')

  await pressButton(user, 'Remove guest')

  expect(await screen.findByText('Zoë was removed')).toBeOnTheScreen()
  expect((await server.getEvent(album.event)).guest_count).toBe(0)
})

test('says when the guest was removed from another device', async () => {
  const album = await createAlbum(server)
  await openGuestDetail(album)
  await findTiles()

  await server.removeGuest(album.event, album.guest)

  expect(await screen.findByText('This guest was removed from the event.')).toBeOnTheScreen()
})

test('says that the event is gone when it is deleted', async () => {
  const album = await createAlbum(server)
  await openGuestDetail(album)
  await findTiles()

  await server.request(album.event.host, 'DELETE', `/events/${album.event.id}`)

  expect(await findHeading('This event is gone')).toBeOnTheScreen()
})

test('shows a QR code whose token returns another device to the roll', async () => {
  const album = await createAlbum(server)
  const { user } = await openGuestDetail(album)

  await pressButton(user, 'Lost roll?')

  await screen.findByLabelText('Code for Zoë')
  const [, token] = screen.UNSAFE_getByType(QRCode).props.value.split('#recover=')
  const path = `/invitations/${album.event.join_code}/recoveries`
  const response = await server.request({ deviceToken: 'A'.repeat(43) }, 'POST', path, { body: { token } })
  expect(response.body.guest.id).toBe(album.guest.id)
})

test('offers a retry when the QR code cannot be created', async () => {
  const { user } = await openGuestDetail(await createAlbum(server))
  const restore = network.intercept(/recovery-links/, 'fail')
  await pressButton(user, 'Lost roll?')
  const retryButton = await findButton('Try again')
  restore()

  await user.press(retryButton)

  expect(await screen.findByLabelText('Code for Zoë')).toBeOnTheScreen()
})
