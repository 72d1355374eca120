import { describe, expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFakeCamera } from '#dev/fakes/camera.jsx'

import { createCameraFakes, loadTestFrame } from './support/camera.js'
import { findButton, findHeading, pressButton, selectOption } from './support/controls.js'
import { findShotsLeft, findShutter, listHostPhotos, openAsGuest, takeShot } from './support/guest.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

const listShotFiles = services => services.files.listAllPaths().filter(path => path.includes('/shots/'))

async function takeTwoShotsOffline () {
  const app = await openAsGuest(server)
  await findShutter()
  await phone.setOnline(false)
  await takeShot({ user: app.user, expectedShotsLeft: 15 })
  await takeShot({ user: app.user, expectedShotsLeft: 14 })
  return app
}

describe('the shutter', () => {
  test('uploads a shot in the selected look', async () => {
    const { event, user } = await openAsGuest(server)
    await selectOption(user, 'Retro')

    await takeShot({ user, expectedShotsLeft: 15 })

    await screen.findByText('All sent')
    expect(await listHostPhotos(server, event)).toMatchObject([{ look: 'retro', is_selfie: false }])
  })

  test('ignores the second tap of a double tap that is delivered after the shot', async () => {
    await openAsGuest(server)
    fireEvent.press(await findShutter(), { nativeEvent: { timestamp: 1000 } })
    await findShotsLeft(15)
    const shutter = await findShutter()

    fireEvent.press(shutter, { nativeEvent: { timestamp: 1120 } })

    // A capture disables the shutter at once.
    expect(shutter).toBeEnabled()
  })

  test('marks a shot of the front camera as a selfie', async () => {
    const { event, user } = await openAsGuest(server)
    await pressButton(user, 'Switch camera')

    await takeShot({ user, expectedShotsLeft: 15 })

    await screen.findByText('All sent')
    expect(await listHostPhotos(server, event)).toMatchObject([{ is_selfie: true }])
  })

  test('plays the shutter haptic', async () => {
    const { user, services } = await openAsGuest(server)

    await takeShot({ user, expectedShotsLeft: 15 })

    expect(services.haptics.calls).toEqual(['shutter'])
  })

  test('fires the flash when it is switched on', async () => {
    const { user, services } = await openAsGuest(server)
    await user.press(await screen.findByRole('switch', { name: 'Flash' }))

    await takeShot({ user, expectedShotsLeft: 15 })

    expect(services.camera.captures).toEqual([{ facing: 'back', isFlashOn: true }])
  })

  test('lights the screen during a selfie when the front camera has no flash', async () => {
    const loadFrame = jest.fn(loadTestFrame)
    const camera = createFakeCamera({ loadFrame })
    const { user } = await openAsGuest(server, { services: { camera } })
    await pressButton(user, 'Switch camera')
    await user.press(await screen.findByRole('switch', { name: 'Flash' }))
    await findShutter()
    loadFrame.mockReturnValue(new Promise(() => {}))

    await pressButton(user, 'Take photo')

    await waitFor(() => expect(camera.captures).toEqual([{ facing: 'front', isFlashOn: false }]))
    expect(screen.getByTestId('screen-flash')).toBeOnTheScreen()
  })

  test('spends no shot when the capture fails', async () => {
    const { user, services } = await openAsGuest(server)
    services.camera.setCaptureFailing(true)

    await pressButton(user, 'Take photo')

    await screen.findByText(/no shot was used/)
    expect(await findShotsLeft(16)).toBeOnTheScreen()
  })
})

describe('a finished roll', () => {
  test('shows 0 and disables the shutter after the last shot', async () => {
    const { user } = await openAsGuest(server, { shotCount: 15 })

    await takeShot({ user, expectedShotsLeft: 0 })

    expect(await findHeading('Your roll is finished')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled()
  })

  test('reopens when the host raises shots_per_guest', async () => {
    const { event } = await openAsGuest(server, { shotCount: 16 })
    await findHeading('Your roll is finished')

    await server.updateEvent(event, { shots_per_guest: 24 })

    await findShotsLeft(8)
    expect(await findShutter()).toBeOnTheScreen()
  })
})

describe('the offline queue', () => {
  test('counts shots as pending', async () => {
    await takeTwoShotsOffline()

    expect(screen.getByText('2 pending')).toBeOnTheScreen()
  })

  test('keeps the count and the pending shots across an offline restart', async () => {
    const { restart } = await takeTwoShotsOffline()

    await restart()

    await findShotsLeft(14)
    expect(screen.getByText('2 pending')).toBeOnTheScreen()
  })

  test('uploads each shot once after a restart, on another screen', async () => {
    const { event, restart } = await takeTwoShotsOffline()
    await restart({ path: '/join' })
    await findButton(/14 shots left · 2 pending/)

    await phone.setOnline(true)

    await screen.findByLabelText(/14 shots left$/)
    expect(await listHostPhotos(server, event)).toHaveLength(2)
  })

  test('deletes the file of a shot once it is sent', async () => {
    const { services } = await takeTwoShotsOffline()
    expect(listShotFiles(services)).toHaveLength(2)

    await phone.setOnline(true)

    await waitFor(() => expect(listShotFiles(services)).toEqual([]))
  })

  test('keeps a shot pending when a captive portal answers 200', async () => {
    const { user } = await openAsGuest(server)
    network.intercept(/PUT /, { status: 200, body: '<html>Log in to Wi-Fi</html>' })

    await takeShot({ user, expectedShotsLeft: 15 })

    await screen.findByText(/Reconnecting/)
    expect(screen.getByText('1 pending')).toBeOnTheScreen()
  })

  test('warns of full storage, and sends the shot from memory', async () => {
    const { event, user, services } = await openAsGuest(server)
    await findShutter()
    services.files.setFreeBytes(0)
    await phone.setOnline(false)
    await takeShot({ user, expectedShotsLeft: 15 })
    await screen.findByText(/out of space/)

    await phone.setOnline(true)

    await screen.findByText('All sent')
    expect(await listHostPhotos(server, event)).toHaveLength(1)
  })
})

describe('changes by the host', () => {
  test('a removed look switches to the default look, with a notice', async () => {
    const { event, services } = await openAsGuest(server, { default_look: 'retro' })
    await findShutter()

    await server.updateEvent(event, { allowed_looks: ['normal', 'bw'], default_look: 'bw' })

    await screen.findByText('The host took RETRO away. You’re on B&W now.')
    await waitFor(() => expect(services.camera.getOpenViewfinder().look).toBe('bw'))
  })

  test('removal replaces the camera with the explanation', async () => {
    const { event, guest } = await openAsGuest(server)
    await findShutter()

    await server.removeGuest(event, guest)

    await findHeading('The host removed you from this event')
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull()
  })

  test('an end while the app was in the background shows on its return', async () => {
    const { event } = await openAsGuest(server, { reveal_mode: 'delayed' })
    await findShutter()
    await phone.setAppState('background')
    await server.endEvent(event)

    await phone.setAppState('active')

    expect(await screen.findByText(/has ended/)).toBeOnTheScreen()
  })
})

describe('the viewfinder', () => {
  test('stops in the background', async () => {
    const { services } = await openAsGuest(server)
    await findShutter()

    await phone.setAppState('background')

    expect(services.camera.getOpenViewfinder()).toBeNull()
  })

  test('restarts on a retry after a camera error', async () => {
    const { user, services } = await openAsGuest(server)
    await findShutter()
    await act(async () => services.camera.failViewfinder())

    await pressButton(user, 'Try again')

    expect(await findShutter()).toBeOnTheScreen()
  })

  test('opens on the return from Settings with the permission granted', async () => {
    const services = createCameraFakes()
    services.camera.setAccessError('camera_denied')
    await openAsGuest(server, { services })
    await findButton('Open Settings')
    await phone.setAppState('background')
    services.camera.setAccessError(null)

    await phone.setAppState('active')

    expect(await findShutter()).toBeOnTheScreen()
  })
})
