// The camera fakes for Jest, which cannot load the preview's photographs.
import { ImageFormat, Skia } from '@shopify/react-native-skia'

import { createFakeCamera } from '#dev/fakes/camera.jsx'
import { createFakeImagePicker } from '#dev/fakes/image-picker.js'

// The looks render on the CPU here, so the frame is tiny.
async function loadFrame () {
  const surface = Skia.Surface.Make(36, 48)
  surface.getCanvas().clear(Skia.Color('tomato'))
  return { base64: surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, 90) }
}

export function createCameraFakes () {
  return { camera: createFakeCamera({ loadFrame }), imagePicker: createFakeImagePicker({ loadFrame }) }
}
