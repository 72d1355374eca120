import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { createAlbum, openAlbum } from './support/album.js'
import { findButton, pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openExportSheet () {
  const album = await createAlbum(server, { isRevealed: true })
  const app = await openAlbum(album.event)
  await pressButton(app.user, 'Download as one file')
  return { ...album, ...app }
}

const createErrorResponse = (status, code) => ({ status, body: { error: { code } } })

test('shares the downloaded ZIP under the event name', async () => {
  const { user, services } = await openExportSheet()

  await pressButton(user, 'Download')
  await pressButton(user, 'Save or share file')

  expect(services.sharing.sharedItems).toEqual([
    { path: expect.stringMatching(/Picos.weekend.*\.zip$/), type: 'application/zip' }
  ])
})

test('shares the link', async () => {
  const { user, services } = await openExportSheet()
  await screen.findByText('Ready')

  await pressButton(user, 'Share link instead')

  expect(services.sharing.sharedItems).toMatchObject([{ url: expect.stringContaining('/exports/') }])
})

test('shows how many photos the server has packed', async () => {
  const body = { status: 'building', url: '', photo_count: 318, built_photo_count: 120 }
  network.intercept(/\/export$/, { status: 202, body })

  await openExportSheet()

  expect(await screen.findByText('120 / 318')).toBeOnTheScreen()
})

test('continues after a lost connection', async () => {
  const { user } = await openExportSheet()
  const restore = network.intercept(/GET \/exports/, 'fail')
  await pressButton(user, 'Download')
  await screen.findByText('Paused')
  restore()

  await pressButton(user, 'Continue')

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen()
})

test('downloads an archive that was rebuilt after a deletion', async () => {
  const { user, event, photos } = await openExportSheet()
  await screen.findByText('Ready')
  await server.deletePhoto(event, photos[0])
  await screen.findByText(/^2 photos in the order/)

  await pressButton(user, 'Download')

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen()
})

test('keeps the photo count of the downloaded file after a deletion', async () => {
  const { user, event, photos } = await openExportSheet()
  await pressButton(user, 'Download')
  await screen.findByText('Downloaded')
  const body = { status: 'building', photo_count: 2, expires_at: '2031-06-19T12:00:00.000Z' }
  network.intercept(/GET .*\/export$/, { status: 200, body })

  await server.deletePhoto(event, photos[0])

  expect(await screen.findByText(/until .* Jun/)).toHaveTextContent(/^3 photos/)
})

test('replaces an expired link', async () => {
  const { user } = await openExportSheet()
  const restore = network.intercept(/GET \/exports/, createErrorResponse(410, 'export_expired'))
  await pressButton(user, 'Download')
  await screen.findByText('Link expired')
  restore()

  await pressButton(user, 'Make a new link')

  expect(await screen.findByText('Ready')).toBeOnTheScreen()
})

test('retries a failed build', async () => {
  const restore = network.intercept(/\/export$/, { status: 202, body: { status: 'failed' } })
  const { user } = await openExportSheet()
  await screen.findByText(/We couldn’t make the file/)
  restore()

  await pressButton(user, 'Try again')

  expect(await screen.findByText('Ready')).toBeOnTheScreen()
})

test('says when the album is empty', async () => {
  network.intercept(/POST .*\/export$/, createErrorResponse(409, 'album_empty'))

  await openExportSheet()

  expect(await screen.findByText('There are no photos in this album yet.')).toBeOnTheScreen()
})

test('keeps the link on offer when the phone is full', async () => {
  const { user, services } = await openExportSheet()
  services.files.setFreeBytes(1000)

  await pressButton(user, 'Download')

  expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen()
  expect(await findButton('Share link instead')).toBeEnabled()
})
