// Turns a photograph into the video file that Chromium plays as its camera.
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

// Y4M, unlike MJPEG, states a frame rate. A low one keeps software WebGL affordable.
const FRAME_RATE = 10
const DEFAULT_SIZE = { width: 768, height: 1024 }

function loadPhoto ({ photo, size }) {
  if (Buffer.isBuffer(photo)) return size ? sharp(photo).resize(size) : sharp(photo)

  const path = fileURLToPath(new URL(`../../../server/dev/photos/${photo}.jpg`, import.meta.url))
  return sharp(path).resize(size ?? DEFAULT_SIZE)
}

// BT.601 with limited range: one luma sample a pixel, one chroma pair for each 2 × 2 block.
function convertToI420 ({ pixels, width, height }) {
  const luma = []
  const blueChroma = []
  const redChroma = []
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = (row * width + column) * 3
      const [red, green, blue] = [pixels[offset], pixels[offset + 1], pixels[offset + 2]]
      luma.push(Math.round(16 + 0.2568 * red + 0.5041 * green + 0.0979 * blue))
      if (row % 2 === 1 || column % 2 === 1) continue
      blueChroma.push(Math.round(128 - 0.1482 * red - 0.291 * green + 0.4392 * blue))
      redChroma.push(Math.round(128 + 0.4392 * red - 0.3678 * green - 0.0714 * blue))
    }
  }
  return Buffer.concat([luma, blueChroma, redChroma].map(plane => Buffer.from(plane)))
}

/** `photo` is a JPEG or the name of a sample photograph; `size` is `{ width, height }`. */
export async function createCameraFeed ({ photo, size }) {
  const { data: pixels, info: { width, height } } = await loadPhoto({ photo, size })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const header = `YUV4MPEG2 W${width} H${height} F${FRAME_RATE}:1 Ip A1:1 C420jpeg\nFRAME\n`
  return Buffer.concat([Buffer.from(header), convertToI420({ pixels, width, height })])
}
