import * as fs from '@dr.pogodin/react-native-fs'
import { beforeEach, expect, jest, test } from '@jest/globals'
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { render, screen, waitFor } from '@testing-library/react-native'
import { createRef } from 'react'
import { getDefaultCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera'

import { createCamera } from '#app/platform/camera.jsx'

jest.mock('@dr.pogodin/react-native-fs', () => {
  const { jest } = require('@jest/globals')
  return { readFile: jest.fn(async () => 'photo-base64'), unlink: jest.fn(async () => {}) }
})
jest.mock('react-native-vision-camera', () => {
  const { jest } = require('@jest/globals')
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/photo.jpg' })) }
  return {
    VisionCamera: { requestCameraPermission: jest.fn() },
    getDefaultCameraDevice: jest.fn(),
    useCameraDevice: position => ({ position }),
    usePhotoOutput: () => photoOutput
  }
})
jest.mock('react-native-vision-camera-skia', () => ({ SkiaCamera: 'SkiaCamera' }))

const camera = createCamera()

beforeEach(() => {
  jest.clearAllMocks()
  VisionCamera.cameraPermissionStatus = 'authorized'
  getDefaultCameraDevice.mockImplementation(async facing => ({ hasFlash: facing === 'back' }))
})

function renderViewfinder ({ look = 'normal' } = {}) {
  const ref = createRef()
  const onReadyChange = jest.fn()
  render(<camera.Viewfinder ref={ref} facing='back' look={look} isActive onReadyChange={onReadyChange} />)
  const skiaCamera = screen.UNSAFE_getByType('SkiaCamera').props
  skiaCamera.onConfigured()
  return { ref, onReadyChange, skiaCamera }
}

/** Sends a red 16:9 frame through the viewfinder, and returns it with the centre pixel drawn. */
function streamRedFrame (skiaCamera) {
  const frame = { width: 64, height: 36, dispose: jest.fn() }
  const [input, output] = [1, 2].map(() => Skia.Surface.Make(frame.width, frame.height))
  input.getCanvas().clear(Skia.Color('red'))
  const frameTexture = input.makeImageSnapshot()
  skiaCamera.onFrame(frame, draw => draw({ canvas: output.getCanvas(), frameTexture }))

  const pixelInfo = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  return { frame, pixel: output.makeImageSnapshot().readPixels(32, 18, pixelInfo) }
}

test('requestDevices lists the cameras that exist', async () => {
  const devices = { front: { hasFlash: false } }
  getDefaultCameraDevice.mockImplementation(async facing => devices[facing])

  expect(await camera.requestDevices()).toEqual([{ facing: 'front', hasFlash: false }])
})

test('requestDevices rejects with camera_denied when the permission is refused', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined'
  VisionCamera.requestCameraPermission.mockResolvedValue(false)

  await expect(camera.requestDevices()).rejects.toMatchObject({ code: 'camera_denied' })
})

test('requestDevices rejects with camera_missing when there is no device', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined)

  await expect(camera.requestDevices()).rejects.toMatchObject({ code: 'camera_missing' })
})

test('the viewfinder draws each frame through the look', () => {
  const { pixel: [red, green, blue, alpha] } = streamRedFrame(renderViewfinder({ look: 'bw' }).skiaCamera)

  expect(alpha).toBe(255)
  expect(Math.max(red, green, blue) - Math.min(red, green, blue)).toBeLessThanOrEqual(4)
})

test('the viewfinder releases each frame', () => {
  const { frame } = streamRedFrame(renderViewfinder().skiaCamera)

  expect(frame.dispose).toHaveBeenCalledTimes(1)
})

test('the viewfinder is ready from its first frame until an interruption', async () => {
  const { skiaCamera, onReadyChange } = renderViewfinder()

  streamRedFrame(skiaCamera)
  await waitFor(() => expect(onReadyChange).toHaveBeenCalled())
  skiaCamera.onInterruptionStarted()

  expect(onReadyChange.mock.calls).toEqual([[true], [false]])
})

test('captureFrame returns the photo with the edge ratio of the preview', async () => {
  const { ref, skiaCamera, onReadyChange } = renderViewfinder()
  streamRedFrame(skiaCamera)
  await waitFor(() => expect(onReadyChange).toHaveBeenCalled())

  const frame = await ref.current.captureFrame({ isFlashOn: false })

  expect(frame).toEqual({ base64: 'photo-base64', previewEdgeRatio: 16 / 9 })
})

test('captureFrame fires the flash when isFlashOn is true', async () => {
  await renderViewfinder().ref.current.captureFrame({ isFlashOn: true })

  expect(usePhotoOutput().capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {})
})

test('captureFrame deletes the unfiltered file', async () => {
  await renderViewfinder().ref.current.captureFrame({ isFlashOn: false })

  expect(fs.unlink).toHaveBeenCalledWith('/tmp/photo.jpg')
})
