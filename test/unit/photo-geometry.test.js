import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PHOTO_BYTE_BUDGET, encodeWithinBudget } from '#shared/looks/encoding.js'
import { MAX_PHOTO_EDGE, getCrop, getOutputSize } from '#shared/looks/geometry.js'

const SIZE_CASES = [
  { frame: [3024, 4032], expected: [1536, 2048] },
  { frame: [4032, 3024], expected: [2048, 1536] },
  { frame: [1080, 1920], expected: [1080, 1440] },
  { frame: [640, 480], expected: [640, 480] },
  { frame: [1000, 1000], expected: [750, 1000] }
]

for (const { frame: [frameWidth, frameHeight], expected: [width, height] } of SIZE_CASES) {
  test(`a ${frameWidth}×${frameHeight} frame gives a ${width}×${height} photo`, () => {
    assert.deepEqual(getOutputSize({ frameWidth, frameHeight, maxEdge: MAX_PHOTO_EDGE }), { width, height })
  })
}

test('getCrop centres the 4:3 crop of a 16:9 frame', () => {
  const crop = getCrop({ frameWidth: 1920, frameHeight: 1080 })

  assert.deepEqual(crop, { x: 240, y: 0, width: 1440, height: 1080 })
})

const QUALITY_CASES = [
  { description: 'a photo within the budget', bytesAtFullQuality: PHOTO_BYTE_BUDGET, expected: 0.8 },
  { description: 'a photo above the budget', bytesAtFullQuality: 1_100_000, expected: 0.6 },
  { description: 'a photo that never fits', bytesAtFullQuality: 9_000_000, expected: 0.5 }
]

for (const { description, bytesAtFullQuality, expected } of QUALITY_CASES) {
  test(`encodeWithinBudget uses quality ${expected} for ${description}`, async () => {
    const encode = quality => ({ quality, byteLength: bytesAtFullQuality * quality })

    assert.equal((await encodeWithinBudget({ encode })).quality, expected)
  })
}
