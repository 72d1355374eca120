import * as fs from '@dr.pogodin/react-native-fs'
import { expect, jest, test } from '@jest/globals'
import { launchCamera } from 'react-native-image-picker'

import { createImagePicker } from '#app/platform/image-picker.js'

jest.mock('@dr.pogodin/react-native-fs', () => ({
  unlink: require('@jest/globals').jest.fn(async () => {})
}))
jest.mock('react-native-image-picker', () => ({ launchCamera: require('@jest/globals').jest.fn() }))

const captureFrame = () => createImagePicker().captureFrame({ facing: 'back' })

test('returns the photo and deletes its temporary file', async () => {
  launchCamera.mockResolvedValue({ assets: [{ base64: 'photo-base64', uri: 'file:///tmp/photo.jpg' }] })

  expect(await captureFrame()).toEqual({ base64: 'photo-base64' })
  expect(fs.unlink).toHaveBeenCalledWith('file:///tmp/photo.jpg')
})

test('returns the photo when its temporary file cannot be deleted', async () => {
  launchCamera.mockResolvedValue({ assets: [{ base64: 'photo-base64', uri: 'file:///tmp/photo.jpg' }] })
  fs.unlink.mockRejectedValueOnce(new Error('EACCES'))

  expect(await captureFrame()).toEqual({ base64: 'photo-base64' })
})

test('returns null when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true })

  expect(await captureFrame()).toBeNull()
})

test('rejects when the picker resolves with an errorCode', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' })

  await expect(captureFrame()).rejects.toThrow('camera_unavailable')
})
