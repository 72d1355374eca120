import sharp from 'sharp'

import { readSamplePhoto } from '#dev/sample-photos.js'

const LOCATION_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"><!-- 12 Secret Street --></x:xmpmeta>'

/** A 451 × 300 photograph as a phone writes it: with a location, a device name, XMP and a profile. */
export async function createPhoneJpeg ({ orientation = 1, progressive = false } = {}) {
  return sharp(await readSamplePhoto('cat'))
    .withMetadata({ orientation })
    .withIccProfile('p3')
    .withExif({
      IFD0: { Make: 'Secret Phones' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '0/1 7/1 0/1' }
    })
    .withXmp(LOCATION_XMP)
    .jpeg({ progressive })
    .toBuffer()
}

export function createSolidJpeg ({ width, height }) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } }).jpeg().toBuffer()
}

export function decodePixels (jpeg) {
  return sharp(jpeg, { autoOrient: true }).raw().toBuffer()
}
