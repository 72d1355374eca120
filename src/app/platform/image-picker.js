// Takes a photo with the phone's own camera app.
import { launchCamera } from 'react-native-image-picker'

import { MAX_PHOTO_EDGE } from '#shared/looks/geometry.js'

import { deleteCaptureFile } from './capture-file.js'

export function createImagePicker () {
  return { captureFrame }
}

/**
 * The camera permission must already be granted: on Android the picker does not ask for it.
 * @returns {Promise<{ base64: string } | null>} A JPEG, or null when the user cancels.
 */
async function captureFrame ({ facing }) {
  const response = await launchCamera({
    mediaType: 'photo',
    cameraType: facing,
    maxWidth: MAX_PHOTO_EDGE,
    maxHeight: MAX_PHOTO_EDGE,
    quality: 0.9,
    includeBase64: true,
    presentationStyle: 'fullScreen'
  })
  if (response.didCancel) return null
  if (response.errorCode) throw new Error(`launchCamera: ${response.errorCode}, ${response.errorMessage}`)

  const [{ base64, uri }] = response.assets
  await deleteCaptureFile(uri)
  return { base64 }
}
