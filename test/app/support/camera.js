// The camera fakes for Jest, which cannot load the preview's photographs.
import { ImageFormat, Skia } from '@shopify/react-native-skia'

import { createFakeCamera } from '#dev/fakes/camera.jsx'
import { createFakeImagePicker } from '#dev/fakes/image-picker.js'

// The looks render on the CPU here, so the frame is tiny.
export async function loadTestFrame () {
  const surface = Skia.Surface.Make(36, 48)
  surface.getCanvas().clear(Skia.Color('tomato'))
  return { base64: surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, 90) }
}

export function createCameraFakes () {
  const options = { loadFrame: loadTestFrame }
  return { camera: createFakeCamera(options), imagePicker: createFakeImagePicker(options) }
}
