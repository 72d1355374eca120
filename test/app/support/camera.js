// The camera fakes for Jest, which cannot load the preview's assets and renders looks on the CPU.
import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { createFakeCamera } from '#dev/fakes/camera.jsx'
import { createFakeImagePicker } from '#dev/fakes/image-picker.js'

const SMALL_PHOTO_PATH = path.join(__dirname, '../../../src/shared/looks/samples/sunset-normal.webp')

const loadFrame = async () => ({ base64: await readFile(SMALL_PHOTO_PATH, 'base64') })

export function createCameraFakes () {
  return { camera: createFakeCamera({ loadFrame }), imagePicker: createFakeImagePicker({ loadFrame }) }
}
