import { expect, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { listTestShots } from '#app/components/camera/test-shot-storage.js'

import { createCameraFakes } from './support/camera.js'
import { findButton, findHeading, pressButton, selectOption } from './support/controls.js'
import { findShutter } from './support/guest.js'
import { network } from './support/network.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openTestCamera ({ accessError = null } = {}) {
  const services = createCameraFakes()
  services.camera.setAccessError(accessError)
  return renderApp({ host: await server.createHost(), path: '/test-camera?look=retro', services })
}

const waitForStoredShot = () => waitFor(async () => expect(await listTestShots()).toHaveLength(1))

async function openGalleryWithShot () {
  const app = await openTestCamera()
  await pressButton(app.user, 'Take photo')
  await waitForStoredShot()
  await pressButton(app.user, 'Test shots')
  return { ...app, shotButton: await findButton(/^Test shot, Retro/) }
}

const getComparedUri = () => screen.getByLabelText(/^Test shot in/).props.source[0].uri

test('opens the viewfinder on the look in the address', async () => {
  const { services } = await openTestCamera()

  await findShutter()

  expect(services.camera.getOpenViewfinder()).toEqual({ facing: 'back', look: 'retro' })
})

test('applies the selected look to the viewfinder', async () => {
  const { user, services } = await openTestCamera()
  await findShutter()

  await selectOption(user, 'Black and white')

  expect(services.camera.getOpenViewfinder().look).toBe('bw')
})

test('switches to the front camera', async () => {
  const { user, services } = await openTestCamera()

  await pressButton(user, 'Switch camera')

  expect(services.camera.getOpenViewfinder().facing).toBe('front')
})

test('never uploads a test shot', async () => {
  await openGalleryWithShot()

  expect(network.findRequests(/photos/)).toEqual([])
})

test('a double tap takes one shot', async () => {
  const { user } = await openTestCamera()
  const shutter = await findShutter()

  fireEvent.press(shutter, { nativeEvent: { timestamp: 1000 } })
  fireEvent.press(shutter, { nativeEvent: { timestamp: 1120 } })

  // Shots are stored in order, so a later one shows that both taps have been handled.
  await selectOption(user, 'Black and white')
  await user.press(await findShutter())
  await waitFor(async () => expect((await listTestShots())[0].look).toBe('bw'))
  expect(await listTestShots()).toHaveLength(2)
})

test('lists a test shot after a restart', async () => {
  const { restart } = await openGalleryWithShot()

  const { user } = await restart()
  await pressButton(user, 'Test shots')

  expect(await findButton(/^Test shot, Retro/)).toBeOnTheScreen()
})

test('gives a photo from the phone’s own camera the chosen look', async () => {
  const { user } = await openTestCamera()
  await findShutter()

  await pressButton(user, 'Phone camera')
  await pressButton(user, 'Test shots')

  expect(await findButton(/^Test shot, Retro/)).toBeOnTheScreen()
})

test('adds nothing when the phone’s own camera is cancelled', async () => {
  const { user, services } = await openTestCamera()
  services.imagePicker.setCancelling(true)
  await findShutter()

  await pressButton(user, 'Phone camera')

  await findShutter()
  expect(services.files.listAllPaths()).toEqual([])
})

test('shows one shot in another look', async () => {
  const { user, shotButton } = await openGalleryWithShot()
  await user.press(shotButton)
  const retroUri = getComparedUri()

  await selectOption(user, 'Black and white')

  expect(getComparedUri()).not.toBe(retroUri)
})

test('deletes a test shot with its files', async () => {
  const { user, services, shotButton } = await openGalleryWithShot()
  await user.press(shotButton)
  await pressButton(user, 'Delete')

  await pressButton(user, 'Delete shot')

  await findHeading('No test shots yet')
  expect(services.files.listAllPaths()).toEqual([])
})

test('reports a shot that does not fit in storage', async () => {
  const { user, services } = await openTestCamera()
  services.files.setFreeBytes(0)

  await pressButton(user, 'Take photo')

  expect(await screen.findByText(/didn’t save/)).toBeOnTheScreen()
})

test('deletes the test shots at sign-out', async () => {
  const { restart, services } = await openGalleryWithShot()
  network.intercept(/GET \/events/, { status: 401, body: { error: { code: 'unauthorized' } } })

  await restart({ path: '/events' })

  await waitFor(() => expect(services.files.listAllPaths()).toEqual([]))
  expect(await listTestShots()).toEqual([])
})

test('opens Settings when the camera is denied', async () => {
  const { user, services } = await openTestCamera({ accessError: 'camera_denied' })

  await pressButton(user, 'Open Settings')

  expect(services.camera.settingsOpenCount).toBe(1)
})

test('says so when the device has no camera', async () => {
  await openTestCamera({ accessError: 'camera_missing' })

  expect(await findHeading('No camera found')).toBeOnTheScreen()
})
