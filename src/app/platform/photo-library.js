// Adds photos to the phone's library. The app never reads the library.

import { CameraRoll, iosRequestAddOnlyGalleryPermission } from '@react-native-camera-roll/camera-roll'
import { PermissionsAndroid, Platform } from 'react-native'

const FIRST_SCOPED_STORAGE_API_LEVEL = 29

export function createPhotoLibrary () {
  return { requestPermission, savePhoto }
}

async function requestPermission () {
  if (Platform.OS === 'ios') {
    return ['granted', 'limited'].includes(await iosRequestAddOnlyGalleryPermission())
  }
  if (Platform.Version >= FIRST_SCOPED_STORAGE_API_LEVEL) return true

  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE)
  return result === PermissionsAndroid.RESULTS.GRANTED
}

// The library dates a photo by its EXIF, which `saveAsset` passes through unchanged.
async function savePhoto (uri) {
  try {
    await CameraRoll.saveAsset(uri, { type: 'photo' })
  } catch (error) {
    if (!isReadBackFailure(error)) throw error
  }
}

// On iOS `saveAsset` reads the new asset back, which add-only access forbids. That rejection has
// no NSError, so React Native gives it its own domain; a failed save has the Photos domain.
function isReadBackFailure (error) {
  return error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain'
}
