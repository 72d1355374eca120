import { describe, expect, jest, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createAlbum, findButton, renderAlbum } from './support/album.js'
import { network } from './support/network.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openSheet (buttonName) {
  const album = await createAlbum(server, { isRevealed: true })
  const app = await renderAlbum(album.event)
  async function press (name) {
    await app.user.press(await screen.findByRole('button', { name, disabled: false }))
  }
  await press(buttonName)
  return { ...album, ...app, press }
}

const createErrorResponse = (status, code) => ({ status, body: { error: { code } } })

describe('Save all', () => {
  test('saves every photo', async () => {
    const { press, services } = await openSheet('Save all')

    await press('Save to Photos')

    expect(await screen.findByText('All saved')).toBeOnTheScreen()
    expect(services.photoLibrary.savedUris).toHaveLength(3)
  })

  test('continues after a cancel and a restart without duplicates', async () => {
    const { press, services, photos, restart } = await openSheet('Save all')
    const restore = network.intercept(new RegExp(`${photos[2].id}/original`), 'hang')
    await press('Save to Photos')
    await screen.findByText('2 / 3')
    await press('Cancel')
    restore()
    await restart()

    await press('Save all')
    await press('Save the other 1')

    await screen.findByText('All saved')
    expect(services.photoLibrary.savedUris).toHaveLength(3)
  })

  test('saves a second copy only on request', async () => {
    const { press, services } = await openSheet('Save all')
    await press('Save to Photos')

    await press('Save a second copy')

    await waitFor(() => expect(services.photoLibrary.savedUris).toHaveLength(6))
  })

  test('leads to Settings when the permission is denied', async () => {
    Linking.openSettings = jest.fn()
    const { press, services } = await openSheet('Save all')
    services.photoLibrary.setPermitted(false)

    await press('Save to Photos')
    await press('Open Settings')

    expect(Linking.openSettings).toHaveBeenCalled()
  })

  test('explains a full phone', async () => {
    const { press, services } = await openSheet('Save all')
    services.files.setFreeBytes(0)

    await press('Save to Photos')

    expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen()
  })
})

describe('Download as one file', () => {
  test('shares the downloaded ZIP under the event name', async () => {
    const { press, services } = await openSheet('Download as one file')

    await press('Download')
    await press('Save or share file')

    expect(services.sharing.sharedItems).toEqual([
      { path: expect.stringMatching(/Picos.weekend.*\.zip$/), type: 'application/zip' }
    ])
  })

  test('shares the link', async () => {
    const { press, services } = await openSheet('Download as one file')
    await screen.findByText('Ready')

    await press('Share link instead')

    expect(services.sharing.sharedItems).toMatchObject([{ url: expect.stringContaining('/exports/') }])
  })

  test('shows how many photos the server has packed', async () => {
    const body = { status: 'building', url: '', photo_count: 318, built_photo_count: 120 }
    network.intercept(/\/export$/, { status: 202, body })

    await openSheet('Download as one file')

    expect(await screen.findByText('120 / 318')).toBeOnTheScreen()
  })

  test('continues after a lost connection', async () => {
    const { press } = await openSheet('Download as one file')
    const restore = network.intercept(/GET \/exports/, 'fail')
    await press('Download')
    await screen.findByText('Paused')
    restore()

    await press('Continue')

    expect(await screen.findByText('Downloaded')).toBeOnTheScreen()
  })

  test('downloads an archive that was rebuilt after a deletion', async () => {
    const { press, event, photos } = await openSheet('Download as one file')
    await screen.findByText('Ready')
    await server.deletePhoto(event, photos[0])
    await screen.findByText(/^2 photos in the order/)

    await press('Download')

    expect(await screen.findByText('Downloaded')).toBeOnTheScreen()
  })

  test('replaces an expired link', async () => {
    const { press } = await openSheet('Download as one file')
    const restore = network.intercept(/GET \/exports/, createErrorResponse(410, 'export_expired'))
    await press('Download')
    await screen.findByText('Link expired')
    restore()

    await press('Make a new link')

    expect(await screen.findByText('Ready')).toBeOnTheScreen()
  })

  test('retries a failed build', async () => {
    const restore = network.intercept(/\/export$/, { status: 202, body: { status: 'failed' } })
    const { press } = await openSheet('Download as one file')
    await screen.findByText(/We couldn’t make the file/)
    restore()

    await press('Try again')

    expect(await screen.findByText('Ready')).toBeOnTheScreen()
  })

  test('says when the album is empty', async () => {
    network.intercept(/POST .*\/export$/, createErrorResponse(409, 'album_empty'))

    await openSheet('Download as one file')

    expect(await screen.findByText('There are no photos in this album yet.')).toBeOnTheScreen()
  })

  test('keeps the link on offer when the phone is full', async () => {
    const { press, services } = await openSheet('Download as one file')
    services.files.setFreeBytes(1000)

    await press('Download')

    expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen()
    expect(await findButton('Share link instead')).toBeEnabled()
  })
})
