// Replaces a JPEG's metadata without re-encoding it. A JPEG is a list of segments: 0xFF, a marker,
// a 16-bit length and a payload. Compressed data follows each start-of-scan segment.

import { ApiError } from '#src/errors.js'
import { encodeExif, EXIF_SIGNATURE, readOrientation, UPRIGHT_ORIENTATION } from '#src/photos/exif.js'

const MARKER_PREFIX = 0xff
const MARKERS = {
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app14: 0xee
}
const PROGRESSIVE_FRAME_MARKER = 0xc2
// Baseline, extended and progressive: the frame types that browsers and phones display.
const FRAME_MARKERS = [0xc0, 0xc1, PROGRESSIVE_FRAME_MARKER]
// Lossless, hierarchical and arithmetic-coded frames.
const UNSUPPORTED_FRAME_MARKERS = [0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf]
const FRAME_HEADER_BYTES = 6
const SEGMENT_HEADER_BYTES = 4
// The last bytes of a scan header, which have this one valid value unless the frame is progressive.
const SEQUENTIAL_SCAN_PARAMETERS = Buffer.from([0, 63, 0])
const ICC_SIGNATURE = Buffer.from('ICC_PROFILE\0', 'latin1')
const ADOBE_SIGNATURE = Buffer.from('Adobe', 'latin1')
// Orientations from this one up turn the image by 90 degrees.
const FIRST_TRANSPOSED_ORIENTATION = 5
// Cameras write a few dozen segments and at most about ten scans. Each scan costs a pass over the image.
const MAX_SEGMENT_COUNT = 1000
const MAX_SCAN_COUNT = 64

export function createInvalidImageError (reason) {
  return new ApiError({ status: 422, code: 'invalid_image', message: `the body is not a valid JPEG: ${reason}` })
}

/** In compressed data, 0xFF is followed by 0x00 or a restart marker. Any other marker ends it. */
function findScanEnd (jpeg, scanOffset) {
  for (let offset = scanOffset; offset < jpeg.length; offset++) {
    if (jpeg[offset] !== MARKER_PREFIX) continue
    const marker = jpeg[offset + 1]
    const isData = marker === 0 || (marker >= MARKERS.firstRestart && marker <= MARKERS.lastRestart)
    if (!isData) return offset
  }
  throw createInvalidImageError('the image data is truncated')
}

/** Stops at the end-of-image marker, so appended images and videos are left out. */
function readSegments (jpeg) {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== MARKERS.startOfImage) {
    throw createInvalidImageError(jpeg.length === 0 ? 'it is empty' : 'the start-of-image marker is missing')
  }
  const segments = []
  let offset = 2
  while (segments.length < MAX_SEGMENT_COUNT) {
    // Like any decoder, this skips padding between segments and fill bytes before a marker.
    offset = jpeg.indexOf(MARKER_PREFIX, offset)
    if (offset === -1) throw createInvalidImageError('the end-of-image marker is missing')
    while (jpeg[offset + 1] === MARKER_PREFIX) offset += 1
    const marker = jpeg[offset + 1]
    if (marker === MARKERS.endOfImage) return segments

    const payloadOffset = offset + SEGMENT_HEADER_BYTES
    const payloadEnd = payloadOffset <= jpeg.length ? offset + 2 + jpeg.readUInt16BE(offset + 2) : Infinity
    if (payloadEnd < payloadOffset || payloadEnd > jpeg.length) {
      throw createInvalidImageError(`the segment at offset ${offset} is truncated`)
    }
    const end = marker === MARKERS.startOfScan ? findScanEnd(jpeg, payloadEnd) : payloadEnd
    const payload = jpeg.subarray(payloadOffset, payloadEnd)
    segments.push({ marker, payload, bytes: jpeg.subarray(offset, end) })
    offset = end
  }
  throw createInvalidImageError(`it has more than ${MAX_SEGMENT_COUNT} segments`)
}

function hasSignature (segment, marker, signature) {
  return segment.marker === marker && signature.equals(segment.payload.subarray(0, signature.length))
}

/** Tables, frames and scans, and the two application segments that decide the colours. */
function isImageSegment (segment) {
  return segment.marker < MARKERS.app0 ||
    hasSignature(segment, MARKERS.app2, ICC_SIGNATURE) ||
    hasSignature(segment, MARKERS.app14, ADOBE_SIGNATURE)
}

function readFrameSize (segments) {
  // sharp would decode such a frame, whose size the pixel limit has not checked.
  if (segments.some(segment => UNSUPPORTED_FRAME_MARKERS.includes(segment.marker))) {
    throw createInvalidImageError('it has a lossless, hierarchical or arithmetic-coded frame')
  }
  const frame = segments.find(segment => FRAME_MARKERS.includes(segment.marker))
  if (!frame || frame.payload.length < FRAME_HEADER_BYTES) {
    throw createInvalidImageError('it has no baseline or progressive frame')
  }
  const scanCount = segments.filter(segment => segment.marker === MARKERS.startOfScan).length
  if (scanCount === 0 || scanCount > MAX_SCAN_COUNT) {
    throw createInvalidImageError(`it has ${scanCount} scans; expected 1 to ${MAX_SCAN_COUNT}`)
  }
  return { height: frame.payload.readUInt16BE(1), width: frame.payload.readUInt16BE(3) }
}

// Samsung cameras write zeros for the parameters. Viewers ignore them, but sharp refuses the image.
function repairSequentialScan ({ marker, payload, bytes }) {
  if (marker !== MARKERS.startOfScan || payload.length < SEQUENTIAL_SCAN_PARAMETERS.length) return [bytes]
  const headerEnd = SEGMENT_HEADER_BYTES + payload.length
  return [
    bytes.subarray(0, headerEnd - SEQUENTIAL_SCAN_PARAMETERS.length),
    SEQUENTIAL_SCAN_PARAMETERS,
    bytes.subarray(headerEnd)
  ]
}

function listImageChunks (segments) {
  const isProgressive = segments.some(segment => segment.marker === PROGRESSIVE_FRAME_MARKER)
  return segments
    .filter(isImageSegment)
    .flatMap(segment => isProgressive ? [segment.bytes] : repairSequentialScan(segment))
}

function encodeSegment (marker, payload) {
  const header = Buffer.from([MARKER_PREFIX, marker, 0, 0])
  header.writeUInt16BE(payload.length + 2, 2)
  return Buffer.concat([header, payload])
}

/**
 * Keeps the image, its colour profile and its orientation, and adds the capture time. Returns
 * `{ data, width, height }` with the size as displayed, or throws 422 `invalid_image`.
 */
export function replaceJpegMetadata (jpeg, { takenAt, timeZone }) {
  const segments = readSegments(jpeg)
  const { width, height } = readFrameSize(segments)
  const exifSegment = segments.find(segment => hasSignature(segment, MARKERS.app1, EXIF_SIGNATURE))
  const orientation = exifSegment ? readOrientation(exifSegment.payload) : UPRIGHT_ORIENTATION

  const data = Buffer.concat([
    Buffer.from([MARKER_PREFIX, MARKERS.startOfImage]),
    encodeSegment(MARKERS.app1, encodeExif({ takenAt, timeZone, orientation })),
    ...listImageChunks(segments),
    Buffer.from([MARKER_PREFIX, MARKERS.endOfImage])
  ])
  const isTransposed = orientation >= FIRST_TRANSPOSED_ORIENTATION
  return isTransposed ? { data, width: height, height: width } : { data, width, height }
}
