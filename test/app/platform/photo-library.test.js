import { afterEach, expect, jest, test } from '@jest/globals'
import { CameraRoll, iosRequestAddOnlyGalleryPermission } from '@react-native-camera-roll/camera-roll'
import { PermissionsAndroid, Platform } from 'react-native'

import { saveAllPhotos } from '#app/album/save-photos.js'
import { createPhotoLibrary } from '#app/platform/photo-library.js'
import { createFakeFiles } from '#dev/fakes/files.js'

jest.mock('@react-native-camera-roll/camera-roll', () => {
  const { jest } = require('@jest/globals')
  return { CameraRoll: { saveAsset: jest.fn() }, iosRequestAddOnlyGalleryPermission: jest.fn() }
})

const photoLibrary = createPhotoLibrary()

function createSaveError (domain) {
  return Object.assign(new Error('Unable to save'), { code: 'E_UNABLE_TO_SAVE', domain })
}

function mockAndroid (apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied')
}

afterEach(() => {
  jest.restoreAllMocks()
  CameraRoll.saveAsset.mockReset()
})

test('Save all, run twice with add-only access, adds each original once and unchanged', async () => {
  iosRequestAddOnlyGalleryPermission.mockResolvedValue('granted')
  CameraRoll.saveAsset.mockRejectedValue(createSaveError('RCTErrorDomain'))
  const originals = ['exif 2027:06:19 18:42:00', 'exif 2027:06:19 23:05:00']
  const photos = originals.map((_, index) => ({ id: `${index}`, original_url: `${index}`, taken_at: 0 }))
  const fetch = async url => new Response(originals[url], { headers: { 'Content-Type': 'image/jpeg' } })
  const services = { serverUrl: '', files: createFakeFiles({ fetch }), photoLibrary }
  const options = { services, photos, signal: new AbortController().signal, onProgress () {} }

  await saveAllPhotos(options)
  await saveAllPhotos(options)

  expect(CameraRoll.saveAsset.mock.calls.map(([uri]) => atob(uri.split(',')[1])).sort()).toEqual(originals)
})

test('savePhoto rejects when the Photos framework fails', async () => {
  CameraRoll.saveAsset.mockRejectedValue(createSaveError('PHPhotosErrorDomain'))

  await expect(photoLibrary.savePhoto('file:///photo.jpg')).rejects.toThrow('Unable to save')
})

test('requestPermission is false when iOS denies access', async () => {
  iosRequestAddOnlyGalleryPermission.mockResolvedValue('denied')

  expect(await photoLibrary.requestPermission()).toBe(false)
})

test('requestPermission needs no prompt from Android API level 29', async () => {
  mockAndroid(29)

  expect(await photoLibrary.requestPermission()).toBe(true)
})

test('requestPermission asks for WRITE_EXTERNAL_STORAGE on Android API level 28', async () => {
  const request = mockAndroid(28)

  expect(await photoLibrary.requestPermission()).toBe(false)
  expect(request).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE')
})
