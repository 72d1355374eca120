import { describe, expect, test } from '@jest/globals'
import { FlashList } from '@shopify/flash-list'
import { screen, waitFor } from '@testing-library/react-native'

import { createAlbum, findTiles, openAlbum, queryTiles } from './support/album.js'
import { findButton, pressButton, selectOption } from './support/controls.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { getImageSources } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

const getImageSizes = () => new Set(getImageSources().map(({ uri }) => uri.split('/').at(-1)))

async function waitForTick () {
  const readCountdown = () => screen.getByText(/^\d\d:\d\d:\d\d$/).props.children
  const initialText = readCountdown()
  await waitFor(() => expect(readCountdown()).not.toBe(initialText))
}

describe('before unlock', () => {
  test('shows only blurred images, under the countdown', async () => {
    await openAlbum((await createAlbum(server)).event)

    await waitFor(() => expect(getImageSizes()).toEqual(new Set(['blurred'])))
    expect(screen.getByRole('timer')).toBeOnTheScreen()
  })

  test('offers neither Save all nor the download', async () => {
    await openAlbum((await createAlbum(server)).event)
    await findTiles()

    expect(screen.queryByRole('button', { name: /Save all|Download as one file/ })).toBeNull()
  })

  test('Reveal now sharpens the grid', async () => {
    const { event } = await createAlbum(server, { reveal_mode: 'delayed', reveal_delay_hours: 2 })
    await server.endEvent(event)
    const { user } = await openAlbum(event)

    await pressButton(user, 'Reveal now')
    await pressButton(user, 'Reveal the album')

    await waitFor(() => expect(getImageSizes()).toContain('thumbnail'))
  })

  test('a countdown tick does not re-render the grid', async () => {
    network.intercept(/me\/stream/, 'hang')
    await openAlbum((await createAlbum(server)).event)
    await waitFor(() => expect(getImageSources()).toHaveLength(3))
    await waitForTick()
    const listProps = screen.UNSAFE_getByType(FlashList).props

    await waitForTick()

    expect(screen.UNSAFE_getByType(FlashList).props).toBe(listProps)
  })
})

describe('reveal', () => {
  test('plays over the blurred images for a late opener', async () => {
    await openAlbum((await createAlbum(server, { isRevealed: true })).event)

    await waitFor(() => expect(getImageSizes()).toEqual(new Set(['blurred', 'thumbnail'])))
  })

  test('does not play on the second visit', async () => {
    const { restart } = await openAlbum((await createAlbum(server, { isRevealed: true })).event)
    await waitFor(() => expect(getImageSizes()).toContain('thumbnail'))

    await restart()

    await waitFor(() => expect(getImageSizes()).toEqual(new Set(['thumbnail'])))
  })

  test('blurs again when the host changes the mode from instant', async () => {
    const { event } = await createAlbum(server, { reveal_mode: 'instant' })
    await openAlbum(event)
    await waitFor(() => expect(getImageSizes()).toContain('thumbnail'))

    await server.updateEvent(event, { reveal_mode: 'at_end' })

    await waitFor(() => expect(getImageSizes()).toEqual(new Set(['blurred'])))
  })
})

describe('grid', () => {
  test('requests images with the session header', async () => {
    const { event } = await createAlbum(server)
    await openAlbum(event)

    await waitFor(() => expect(getImageSources()).toHaveLength(3))
    expect(getImageSources()[0].headers).toEqual({ Authorization: `Bearer ${event.host.token}` })
  })

  test('adds a new shot live', async () => {
    const { event, guest } = await createAlbum(server)
    await openAlbum(event)
    await findTiles()

    await server.addPhoto(guest)

    expect(await screen.findByText('4 photos by 1 guest')).toBeOnTheScreen()
  })

  test('filters by guest', async () => {
    const { event } = await createAlbum(server)
    await server.addPhoto(await server.joinGuest(event, { displayName: 'Arjun' }))
    const { user } = await openAlbum(event)

    await pressButton(user, 'Filter by guest')
    await selectOption(user, /Arjun/)

    expect(await screen.findByText('1 photo by Arjun')).toBeOnTheScreen()
    await waitFor(() => expect(queryTiles()).toHaveLength(1))
  })

  test('mounts about one screen of 9,600 photos', async () => {
    const event = await server.createEvent({ tier: 300, shots_per_guest: 32 })
    await server.insertPhotos(event, { guestCount: 300, shotsPerGuest: 32 })

    await openAlbum(event)

    expect(await screen.findByText('9,600 photos by 300 guests')).toBeOnTheScreen()
    expect(queryTiles().length).toBeLessThan(60)
  })
})

describe('states', () => {
  test('shows a skeleton while the photos load', async () => {
    network.intercept(/GET .*photos/, 'hang')

    await openAlbum((await createAlbum(server)).event)

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  test('offers the invitation when a live album is empty', async () => {
    await openAlbum(await server.createEvent())

    expect(await findButton('Invite guests')).toBeOnTheScreen()
  })

  test('says that a revealed album is empty, and offers no download', async () => {
    await openAlbum((await createAlbum(server, { photoCount: 0, isRevealed: true })).event)

    expect(await screen.findByText('An empty roll')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Download as one file' })).toBeNull()
  })

  test('loads after Try again', async () => {
    const restore = network.intercept(/GET .*photos/, 'fail')
    const { user } = await openAlbum((await createAlbum(server)).event)
    const retryButton = await findButton('Try again')
    restore()

    await user.press(retryButton)

    expect(await findTiles()).toHaveLength(3)
  })

  test('keeps the photos under the reconnecting banner while offline', async () => {
    await openAlbum((await createAlbum(server)).event)
    await findTiles()

    await phone.setOnline(false)

    expect(await screen.findByText(/Reconnecting/)).toBeOnTheScreen()
    expect(queryTiles()).toHaveLength(3)
  })

  test('says that the event is gone when it is deleted', async () => {
    const { event } = await createAlbum(server)
    await openAlbum(event)
    await findTiles()

    await server.request(event.host, 'DELETE', `/events/${event.id}`)

    expect(await screen.findByText('This event is gone')).toBeOnTheScreen()
  })
})
