export const MAX_PHOTO_EDGE = 2048
export const JPEG_QUALITY = 0.8
export const TILE_EDGE = 32

// The centred 3:4 crop of an upright frame (4:3 when it is wider than tall), in frame pixels.
export function getCrop ({ frameWidth, frameHeight }) {
  'worklet'
  const aspectRatio = frameWidth > frameHeight ? 4 / 3 : 3 / 4
  const width = Math.min(frameWidth, frameHeight * aspectRatio)
  const height = width / aspectRatio
  return { x: (frameWidth - width) / 2, y: (frameHeight - height) / 2, width, height }
}

// The crop's size, reduced to `maxEdge` on its long edge and never enlarged.
export function getOutputSize ({ frameWidth, frameHeight, maxEdge }) {
  'worklet'
  const crop = getCrop({ frameWidth, frameHeight })
  const scale = Math.min(1, maxEdge / Math.max(crop.width, crop.height))
  return { width: Math.round(crop.width * scale), height: Math.round(crop.height * scale) }
}
