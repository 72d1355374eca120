import assert from 'node:assert/strict'
import { test } from 'node:test'

import exifr from 'exifr'
import fc from 'fast-check'
import sharp from 'sharp'

import { ApiError } from '#src/errors.js'
import { EXIF_SIGNATURE, readOrientation } from '#src/photos/exif.js'
import { processImage } from '#src/photos/images.js'
import { replaceJpegMetadata } from '#src/photos/jpeg.js'
import { createPhoneJpeg } from '#test/support/images.js'

const SEED = 20270111
const CAPTURE_TIME = { takenAt: new Date('2031-06-14T22:30:05Z'), timeZone: 'UTC' }
// The metadata and the tables of the samples lie within these first bytes.
const HEADER_BYTE_COUNT = 2000

const samples = [await createPhoneJpeg({ orientation: 6 }), await createPhoneJpeg({ progressive: true })]

const byte = fc.oneof(fc.constantFrom(0x00, 0xff, 0xd8, 0xd9, 0xda, 0xe1, 0xc0), fc.nat(255))
const mutation = fc.record({
  offset: fc.oneof(fc.nat(HEADER_BYTE_COUNT), fc.nat(samples[0].length)),
  removedByteCount: fc.oneof({ arbitrary: fc.nat(4), weight: 9 }, fc.constant(Infinity)),
  inserted: fc.array(byte, { maxLength: 4 })
})
const mutatedJpeg = fc
  .tuple(fc.constantFrom(...samples), fc.array(mutation, { minLength: 1, maxLength: 3 }))
  .map(([sample, mutations]) => mutations.reduce(applyMutation, sample))

function applyMutation (jpeg, { offset, removedByteCount, inserted }) {
  const rest = jpeg.subarray(offset + removedByteCount)
  return Buffer.concat([jpeg.subarray(0, offset), Buffer.from(inserted), rest])
}

/** Resolves to the result, or to undefined for a refusal. Any other error fails the test. */
async function runUnlessRefused (run) {
  try {
    return await run()
  } catch (error) {
    if (!(error instanceof ApiError && [413, 422].includes(error.status))) throw error
  }
}

test('a mutated JPEG is refused, or rewritten to a file that a second rewrite leaves unchanged', async () => {
  let acceptedCount = 0

  await fc.assert(fc.asyncProperty(mutatedJpeg, async jpeg => {
    const result = await runUnlessRefused(() => replaceJpegMetadata(jpeg, CAPTURE_TIME))
    if (!result) return
    acceptedCount += 1
    assert.ok(replaceJpegMetadata(result.data, CAPTURE_TIME).data.equals(result.data))
  }), { seed: SEED, numRuns: 5000 })

  assert.ok(acceptedCount > 500 && acceptedCount < 4500, `${acceptedCount} of 5000 were accepted`)
})

test('a mutated JPEG that is accepted has the reported size and the capture time', async () => {
  let acceptedCount = 0

  await fc.assert(fc.asyncProperty(mutatedJpeg, async jpeg => {
    const result = await runUnlessRefused(() => processImage(jpeg, CAPTURE_TIME))
    if (!result) return
    acceptedCount += 1
    const { autoOrient } = await sharp(result.images.original).metadata()
    assert.deepEqual(autoOrient, { width: result.width, height: result.height })
    const exif = await exifr.parse(result.images.original, { reviveValues: false })
    assert.equal(exif.DateTimeOriginal, '2031:06:14 22:30:05')
  }), { seed: SEED, numRuns: 400 })

  assert.ok(acceptedCount > 20, `${acceptedCount} of 400 were accepted`)
})

test('any EXIF payload yields an orientation from 1 to 8', () => {
  const header = fc.constantFrom('II*\0\x08\0\0\0', 'MM\0*\0\0\0\x08', '')

  fc.assert(fc.property(header, fc.uint8Array({ maxLength: 64 }), (tiffHeader, bytes) => {
    const orientation = readOrientation(Buffer.concat([EXIF_SIGNATURE, Buffer.from(tiffHeader, 'latin1'), bytes]))
    return orientation >= 1 && orientation <= 8
  }), { seed: SEED, numRuns: 2000 })
})

test('a file of empty segments is refused at the segment limit', () => {
  const jpeg = Buffer.concat([Buffer.from('ffd8', 'hex'), Buffer.alloc(4_000_000, 'fffe0002', 'hex')])

  assert.throws(() => replaceJpegMetadata(jpeg, CAPTURE_TIME), /more than 1000 segments/)
})
