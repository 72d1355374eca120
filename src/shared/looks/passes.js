import { FILM_STOCKS } from './film-stocks.js'
import { getCrop, getOutputSize } from './geometry.js'

// Glow and grain are measured against the photo's long edge, so every output size agrees.
const GLOW_MAP_EDGE = 128
const GRAIN_CELLS_PER_EDGE = 900

// The three draws that turn an upright frame into a photo. Each is the next one's previous pass.
// `seed`, from 0 to 1, selects the grain pattern.
export function getLookPasses ({ look, frameWidth, frameHeight, isMirrored, maxEdge, seed }) {
  'worklet'
  const crop = getCrop({ frameWidth, frameHeight })
  const glowSize = getOutputSize({ frameWidth, frameHeight, maxEdge: GLOW_MAP_EDGE })
  const outputSize = getOutputSize({ frameWidth, frameHeight, maxEdge })
  const grainScale = GRAIN_CELLS_PER_EDGE / Math.max(crop.width, crop.height)

  const uniforms = {
    ...FILM_STOCKS[look],
    crop: [
      (isMirrored ? crop.x + crop.width : crop.x) / frameWidth,
      crop.y / frameHeight,
      (isMirrored ? -crop.width : crop.width) / frameWidth,
      crop.height / frameHeight
    ],
    glowTexel: [1 / glowSize.width, 1 / glowSize.height],
    grainCells: [crop.width * grainScale, crop.height * grainScale],
    grainOffset: [Math.floor(seed * 997), Math.floor((seed * 997) % 1 * 997)]
  }

  return [
    { entryPoint: 'renderHighlights', ...glowSize, uniforms },
    { entryPoint: 'renderGlow', ...glowSize, uniforms },
    { entryPoint: 'renderLook', ...outputSize, uniforms }
  ]
}
