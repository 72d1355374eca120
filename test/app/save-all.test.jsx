import { expect, jest, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createAlbum, findTiles, openAlbum } from './support/album.js'
import { findButton, pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openSaveAllSheet () {
  const album = await createAlbum(server, { isRevealed: true })
  const app = await openAlbum(album.event)
  await pressButton(app.user, 'Save all')
  return { ...album, ...app }
}

test('saves every photo', async () => {
  const { user, services } = await openSaveAllSheet()

  await pressButton(user, 'Save to Photos')

  expect(await screen.findByText('All saved')).toBeOnTheScreen()
  expect(services.photoLibrary.savedUris).toHaveLength(3)
})

test('continues after a cancel and a restart without duplicates', async () => {
  const { user, services, photos, restart } = await openSaveAllSheet()
  const restore = network.intercept(new RegExp(`${photos[2].id}/original`), 'hang')
  await pressButton(user, 'Save to Photos')
  await screen.findByText('2 / 3')
  await pressButton(user, 'Cancel')
  restore()
  await restart()

  await pressButton(user, 'Save all')
  await pressButton(user, 'Save the other 1')

  await screen.findByText('All saved')
  expect(services.photoLibrary.savedUris).toHaveLength(3)
})

test('keeps its button, disabled, while it saves', async () => {
  const { user } = await openSaveAllSheet()
  network.intercept(/original/, 'hang')

  await pressButton(user, 'Save to Photos')

  expect(await findButton('Saving')).toBeDisabled()
})

test('saves a second copy only on request', async () => {
  const { user, services } = await openSaveAllSheet()
  await pressButton(user, 'Save to Photos')

  await pressButton(user, 'Save a second copy')

  await waitFor(() => expect(services.photoLibrary.savedUris).toHaveLength(6))
})

test('leads to Settings when the permission is denied', async () => {
  Linking.openSettings = jest.fn()
  const { user, services } = await openSaveAllSheet()
  services.photoLibrary.setPermitted(false)

  await pressButton(user, 'Save to Photos')
  await pressButton(user, 'Open Settings')

  expect(Linking.openSettings).toHaveBeenCalled()
})

test('explains a full phone', async () => {
  const { user, services } = await openSaveAllSheet()
  services.files.setFreeBytes(0)

  await pressButton(user, 'Save to Photos')

  expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen()
})

test('counts a photo that was saved from the viewer', async () => {
  const { event } = await createAlbum(server, { isRevealed: true })
  const { user } = await openAlbum(event)
  await user.press((await findTiles())[0])
  await pressButton(user, 'Save to Photos')
  await findButton('Saved')
  await pressButton(user, 'Close')

  await pressButton(user, 'Save all')

  expect(await screen.findByText('Partly saved')).toBeOnTheScreen()
})
