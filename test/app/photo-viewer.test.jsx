import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { formatDateTime } from '#shared/time-format.js'

import { createAlbum, findTiles, openAlbum } from './support/album.js'
import { findButton, pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openFirstPhoto (options) {
  const album = await createAlbum(server, options)
  const app = await openAlbum(album.event)
  await app.user.press((await findTiles())[0])
  await screen.findByLabelText('Photo viewer')
  return { ...album, ...app }
}

async function deleteCurrentPhoto (user) {
  await pressButton(user, 'Delete')
  await pressButton(user, 'Delete photo')
}

test('shows the taker, time and look', async () => {
  const { photos: [photo] } = await openFirstPhoto()

  expect(screen.getByText('Zoë')).toBeOnTheScreen()
  expect(screen.getByText(formatDateTime(photo.taken_at))).toBeOnTheScreen()
  expect(screen.getByText('NORMAL')).toBeOnTheScreen()
})

test('offers neither Save nor Share before unlock', async () => {
  await openFirstPhoto()

  expect(screen.queryByRole('button', { name: /Save to Photos|Share/ })).toBeNull()
})

test('moves to the next photo', async () => {
  const { user } = await openFirstPhoto()

  await pressButton(user, 'Next photo')

  expect(await screen.findByText('02 / 03')).toBeOnTheScreen()
})

test('saves the original to the photo library', async () => {
  const { user, services, photos } = await openFirstPhoto({ isRevealed: true })

  await pressButton(user, 'Save to Photos')

  expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen()
  expect(network.findRequests(/original/)).toMatchObject([{ path: `/photos/${photos[0].id}/original` }])
  expect(services.photoLibrary.savedUris).toHaveLength(1)
})

test('explains a denied photo library permission', async () => {
  const { user, services } = await openFirstPhoto({ isRevealed: true })
  services.photoLibrary.setPermitted(false)

  await pressButton(user, 'Save to Photos')

  expect(await screen.findByText(/isn’t allowed to add to your photos/)).toBeOnTheScreen()
})

test('shares the original as a JPEG file', async () => {
  const { user, services } = await openFirstPhoto({ isRevealed: true })

  await pressButton(user, 'Share')

  await waitFor(() => expect(services.sharing.sharedItems).toEqual([
    { path: expect.stringMatching(/^\/cache\/.*\.jpg$/), type: 'image/jpeg' }
  ]))
})

test('shows the next photo after a deletion', async () => {
  const { user } = await openFirstPhoto()

  await deleteCurrentPhoto(user)

  expect(await screen.findByText('01 / 02')).toBeOnTheScreen()
})

test('closes when the only photo is deleted', async () => {
  const { user } = await openFirstPhoto({ photoCount: 1 })

  await deleteCurrentPhoto(user)

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen()
})

test('keeps the confirmation open with the error when the deletion fails', async () => {
  const { user } = await openFirstPhoto()
  network.intercept(/DELETE/, 'fail')

  await deleteCurrentPhoto(user)

  expect(await screen.findByText(/We can’t reach Unspool/)).toBeOnTheScreen()
  expect(await findButton('Delete photo')).toBeEnabled()
})

test('Android back closes the viewer and stays on the album', async () => {
  phone.runAndroid()
  await openFirstPhoto()

  await phone.pressBack()

  expect(await findTiles()).toHaveLength(3)
})

test('opens the photo that the link names', async () => {
  const { event, photos } = await createAlbum(server)

  await openAlbum(event, `?photo=${photos[2].id}`)

  expect(await screen.findByText('03 / 03')).toBeOnTheScreen()
})

test('says when the linked photo was deleted', async () => {
  const { event, photos } = await createAlbum(server)
  await server.deletePhoto(event, photos[2])

  await openAlbum(event, `?photo=${photos[2].id}`)

  expect(await screen.findByText('That photo is no longer in the album.')).toBeOnTheScreen()
})
