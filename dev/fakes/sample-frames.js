// The photographs that the fake camera and the fake image picker see.
import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia'

import backPhoto from '../../server/dev/photos/dogs.jpg'
import frontPhoto from '../../server/dev/photos/portrait.jpg'

// CanvasKit runs the look shader on the CPU, so the frame is small.
const FRAME_RECT = { x: 0, y: 0, width: 600, height: 800 }

const framesByFacing = {}

/** Resolves to a 3:4 frame like a phone's, mirrored for the front camera. Once loaded, it works offline. */
export async function loadSampleFrame (facing) {
  framesByFacing[facing] ??= await createFrame(facing)
  return framesByFacing[facing]
}

async function createFrame (facing) {
  const asset = facing === 'front' ? frontPhoto : backPhoto
  const photo = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(asset.uri ?? asset))
  const scale = Math.min(photo.width() / FRAME_RECT.width, photo.height() / FRAME_RECT.height)
  const width = FRAME_RECT.width * scale
  const height = FRAME_RECT.height * scale
  const crop = { x: (photo.width() - width) / 2, y: (photo.height() - height) / 2, width, height }

  const surface = Skia.Surface.Make(FRAME_RECT.width, FRAME_RECT.height)
  const canvas = surface.getCanvas()
  if (facing === 'front') {
    canvas.translate(FRAME_RECT.width, 0)
    canvas.scale(-1, 1)
  }
  canvas.drawImageRectOptions(photo, crop, FRAME_RECT, FilterMode.Linear, MipmapMode.Linear)
  const snapshot = surface.makeImageSnapshot()
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, 92)

  for (const resource of [snapshot, surface, photo]) resource.dispose()
  return { base64 }
}
