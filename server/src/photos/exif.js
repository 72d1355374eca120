// The EXIF payload of an APP1 segment: a TIFF header, then directories of 12-byte entries.

import { getLocalTime } from '#src/local-time.js'

export const EXIF_SIGNATURE = Buffer.from('Exif\0\0', 'latin1')
export const UPRIGHT_ORIENTATION = 1
const MAX_ORIENTATION = 8

// Big-endian, with the first directory directly behind it.
const TIFF_HEADER = Buffer.from([0x4d, 0x4d, 0, 42, 0, 0, 0, 8])
const ENTRY_BYTES = 12
const INLINE_VALUE_BYTES = 4
const TYPES = {
  ascii: { id: 2, bytes: 1 },
  short: { id: 3, bytes: 2 },
  long: { id: 4, bytes: 4 },
  undefined: { id: 7, bytes: 1 }
}
const TAGS = {
  orientation: 0x0112,
  exifDirectory: 0x8769,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTimeOriginal: 0x9011,
  offsetTimeDigitized: 0x9012
}

/** Returns 1 to 8. Viewers show an image upright when the tag is missing or damaged, and so do we. */
export function readOrientation (payload) {
  const tiff = payload.subarray(EXIF_SIGNATURE.length)
  if (tiff.length < TIFF_HEADER.length) return UPRIGHT_ORIENTATION

  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length)
  const isLittleEndian = tiff.toString('latin1', 0, 2) === 'II'
  const directoryOffset = view.getUint32(4, isLittleEndian)
  if (directoryOffset + 2 > tiff.length) return UPRIGHT_ORIENTATION

  const entriesOffset = directoryOffset + 2
  const entriesEnd = Math.min(
    entriesOffset + view.getUint16(directoryOffset, isLittleEndian) * ENTRY_BYTES,
    tiff.length
  )
  for (let offset = entriesOffset; offset + ENTRY_BYTES <= entriesEnd; offset += ENTRY_BYTES) {
    if (view.getUint16(offset, isLittleEndian) !== TAGS.orientation) continue
    const orientation = view.getUint16(offset + 8, isLittleEndian)
    if (orientation >= UPRIGHT_ORIENTATION && orientation <= MAX_ORIENTATION) return orientation
  }
  return UPRIGHT_ORIENTATION
}

function createIntegerEntry (tag, type, integer) {
  const value = Buffer.alloc(type.bytes)
  value.writeUIntBE(integer, 0, type.bytes)
  return { tag, type, value }
}

function createTextEntry (tag, text) {
  return { tag, type: TYPES.ascii, value: Buffer.from(`${text}\0`, 'latin1') }
}

// The entry count, the entries, and the offset of a next directory, which stays 0.
function getDirectoryBytes (entryCount) {
  return 2 + entryCount * ENTRY_BYTES + 4
}

/** A directory that starts at `directoryOffset` in the TIFF data, followed by its long values. */
function encodeDirectory (entries, directoryOffset) {
  const directory = Buffer.alloc(getDirectoryBytes(entries.length))
  const longValues = []
  let valueOffset = directoryOffset + directory.length

  directory.writeUInt16BE(entries.length)
  entries.forEach(({ tag, type, value }, index) => {
    const entry = directory.subarray(2 + index * ENTRY_BYTES)
    entry.writeUInt16BE(tag, 0)
    entry.writeUInt16BE(type.id, 2)
    entry.writeUInt32BE(value.length / type.bytes, 4)
    if (value.length <= INLINE_VALUE_BYTES) {
      value.copy(entry, 8)
    } else {
      // Values start at even offsets.
      const padded = Buffer.concat([value], value.length + value.length % 2)
      entry.writeUInt32BE(valueOffset, 8)
      longValues.push(padded)
      valueOffset += padded.length
    }
  })
  return Buffer.concat([directory, ...longValues])
}

/** Android ignores a capture date that has no offset, so both are written. */
export function encodeExif ({ takenAt, timeZone, orientation }) {
  const { year, month, day, hour, minute, second, offset } = getLocalTime(takenAt, timeZone)
  const dateTime = `${year}:${month}:${day} ${hour}:${minute}:${second}`
  const exifDirectoryOffset = TIFF_HEADER.length + getDirectoryBytes(2)

  return Buffer.concat([
    EXIF_SIGNATURE,
    TIFF_HEADER,
    encodeDirectory([
      createIntegerEntry(TAGS.orientation, TYPES.short, orientation),
      createIntegerEntry(TAGS.exifDirectory, TYPES.long, exifDirectoryOffset)
    ], TIFF_HEADER.length),
    encodeDirectory([
      { tag: TAGS.exifVersion, type: TYPES.undefined, value: Buffer.from('0231', 'latin1') },
      createTextEntry(TAGS.dateTimeOriginal, dateTime),
      createTextEntry(TAGS.dateTimeDigitized, dateTime),
      createTextEntry(TAGS.offsetTimeOriginal, offset),
      createTextEntry(TAGS.offsetTimeDigitized, offset)
    ], exifDirectoryOffset)
  ])
}
