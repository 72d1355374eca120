import { encodeWithinBudget } from '#shared/looks/encoding.js'
import { TILE_EDGE } from '#shared/looks/geometry.js'

// A stopped camera delivers exact black. A dark room has sensor noise above this level.
const MAX_BLACK_LEVEL = 2
const BLACK_CHECK_EDGE = 64

export function copyToCanvas ({ source, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  const context = canvas.getContext('2d')
  context.imageSmoothingQuality = 'high'
  context.drawImage(source, 0, 0, width, height)
  return canvas
}

export function isFrameBlack (source) {
  const canvas = copyToCanvas({ source, width: BLACK_CHECK_EDGE, height: BLACK_CHECK_EDGE })
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  return data.every((level, index) => level <= MAX_BLACK_LEVEL || index % 4 === 3)
}

async function encodeJpeg ({ canvas, quality }) {
  const blob = await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', quality))
  if (!blob) throw new Error(`toBlob returned null for a ${canvas.width}×${canvas.height} canvas`)
  return blob.arrayBuffer()
}

function encodeTile (source) {
  const scale = TILE_EDGE / Math.max(source.width, source.height)
  const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale) }
  return copyToCanvas({ source, ...size }).toDataURL('image/jpeg')
}

export async function encodePhoto (canvas) {
  try {
    const image = await encodeWithinBudget({ encode: quality => encodeJpeg({ canvas, quality }) })
    return { image, tile: encodeTile(canvas) }
  } finally {
    // iOS caps the memory of all canvases, and frees a dropped one late.
    Object.assign(canvas, { width: 0, height: 0 })
  }
}
