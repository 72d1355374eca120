import { JPEG_QUALITY } from './geometry.js'

export const PHOTO_BYTE_BUDGET = 700_000

// Grain and foliage compress badly, and Safari's encoder writes larger files at the same quality.
const REDUCED_QUALITIES = [0.7, 0.6, 0.5]

// `encode(quality)` returns the JPEG's bytes. The lowest quality is kept even above the budget.
export async function encodeWithinBudget ({ encode }) {
  let bytes = await encode(JPEG_QUALITY)
  for (const quality of REDUCED_QUALITIES) {
    if (bytes.byteLength <= PHOTO_BYTE_BUDGET) break
    bytes = await encode(quality)
  }
  return bytes
}
