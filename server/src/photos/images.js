// Turns an uploaded JPEG into the three stored images.

import os from 'node:os'

import pLimit from 'p-limit'
import sharp from 'sharp'

import { createPayloadTooLargeError } from '#src/errors.js'
import { createInvalidImageError, replaceJpegMetadata } from '#src/photos/jpeg.js'

const MAX_PIXEL_COUNT = 25_000_000
const THUMBNAIL_SIZE = 512
const THUMBNAIL_QUALITY = 78
const BLURRED_SIZE = 32
const BLUR_SIGMA = 1.5
// sharp runs in libuv's pool of four threads. One stays free for file access and compression.
export const DECODE_CONCURRENCY = Math.min(3, os.availableParallelism())

// No image is decoded twice, and uploads run in parallel with each other instead.
sharp.cache(false)
sharp.concurrency(1)

const limitDecode = pLimit(DECODE_CONCURRENCY)

function fitInside (size) {
  return { width: size, height: size, fit: 'inside', withoutEnlargement: true }
}

/**
 * One shrink-on-load decode, which also proves that the image data is intact. The blurred image is
 * made from the thumbnail, as a buffer of raw pixels would make V8 collect garbage more often.
 */
export async function createDerivatives (jpeg) {
  const thumbnail = await sharp(jpeg, { autoOrient: true })
    .resize(fitInside(THUMBNAIL_SIZE))
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer()
    .catch(error => { throw createInvalidImageError(error.message.split('\n')[0]) })
  const blurred = await sharp(thumbnail).resize(fitInside(BLURRED_SIZE)).blur(BLUR_SIGMA).jpeg().toBuffer()
  return { thumbnail, blurred }
}

/** Resolves to `{ images, width, height }`, where `images` has one buffer for each image size. */
export async function processImage (jpeg, { takenAt, timeZone }) {
  // Only bytes that were rebuilt as a JPEG reach sharp, so none of its other loaders can run.
  const { data: original, width, height } = replaceJpegMetadata(jpeg, { takenAt, timeZone })
  if (width * height > MAX_PIXEL_COUNT) {
    throw createPayloadTooLargeError(`the image is ${width} × ${height}; the maximum is ${MAX_PIXEL_COUNT} pixels`)
  }
  const derivatives = await limitDecode(() => createDerivatives(original))
  return { images: { original, ...derivatives }, width, height }
}
