import assert from 'node:assert/strict'
import { test } from 'node:test'

import exifr from 'exifr'
import sharp from 'sharp'

import { readSamplePhoto } from '#dev/sample-photos.js'
import { assertError } from '#test/support/assertions.js'
import { createPhoneJpeg, createSolidJpeg, decodePixels } from '#test/support/images.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

async function uploadAndDownload (image, rules) {
  const event = await server.createEvent({ reveal_mode: 'instant', ...rules })
  const photo = await server.addPhoto(await server.joinGuest(event), { image })
  const download = async url => (await server.request(event.host, 'GET', url)).body
  return {
    photo,
    blurred: await download(photo.blurred_url),
    thumbnail: await download(photo.thumbnail_url),
    original: await download(photo.original_url)
  }
}

async function readSize (jpeg) {
  const { width, height } = await sharp(jpeg).metadata()
  return [width, height]
}

const readExif = jpeg => exifr.parse(jpeg, { reviveValues: false, translateValues: false })

test('makes a 512 px thumbnail and a 32 px blurred derivative', async () => {
  const { thumbnail, blurred } = await uploadAndDownload('mountains')

  assert.deepEqual([await readSize(thumbnail), await readSize(blurred)], [[512, 384], [32, 24]])
})

test('blurs the blurred derivative beyond its small size', async () => {
  const { blurred } = await uploadAndDownload('dogs')
  const onlyResized = await sharp(await readSamplePhoto('dogs')).resize({ height: 32 }).jpeg().toBuffer()

  const [actual, unblurred] = await Promise.all([blurred, onlyResized].map(jpeg => sharp(jpeg).stats()))

  assert.ok(actual.sharpness < unblurred.sharpness / 2, `sharpness ${actual.sharpness} of ${unblurred.sharpness}`)
})

test('gives the derivatives no metadata', async () => {
  const { thumbnail, blurred } = await uploadAndDownload(await createPhoneJpeg())

  for (const jpeg of [thumbnail, blurred]) {
    const { exif, xmp, icc } = await sharp(jpeg).metadata()
    assert.deepEqual([exif, xmp, icc], [undefined, undefined, undefined])
  }
})

for (const progressive of [false, true]) {
  test(`keeps the pixels and the colour profile of a ${progressive ? 'progressive' : 'baseline'} original`, async () => {
    const image = await createPhoneJpeg({ progressive })

    const { original } = await uploadAndDownload(image)

    assert.ok((await decodePixels(original)).equals(await decodePixels(image)))
    assert.deepEqual((await sharp(original).metadata()).icc, (await sharp(image).metadata()).icc)
  })
}

const localTimes = [
  ['Europe/Madrid', '2031:06:15 00:30:05', '+02:00'],
  ['America/St_Johns', '2031:06:14 20:00:05', '-02:30'],
  ['UTC', '2031:06:14 22:30:05', '+00:00']
]
for (const [timeZone, dateTime, offset] of localTimes) {
  test(`writes the capture time and offset of ${timeZone} into the original`, async () => {
    server.clock.freeze('2031-06-14T22:30:05Z')

    const { original } = await uploadAndDownload('cat', { time_zone: timeZone })

    const exif = await readExif(original)
    assert.deepEqual([exif.DateTimeOriginal, exif.OffsetTimeOriginal], [dateTime, offset])
  })
}

test('removes the location, the device name and XMP', async () => {
  const image = await createPhoneJpeg()
  assert.equal((await exifr.gps(image)).latitude, 51.5)

  const { original } = await uploadAndDownload(image)

  assert.equal(await exifr.gps(original), undefined)
  assert.equal(original.includes('Secret'), false)
})

test('removes a second image that is appended with its own location', async () => {
  const image = Buffer.concat([await readSamplePhoto('cat'), await createPhoneJpeg()])

  const { original } = await uploadAndDownload(image)

  assert.equal(original.includes('Secret'), false)
})

test('keeps a quarter-turn orientation, and reports the size as displayed', async () => {
  const { photo, original, thumbnail } = await uploadAndDownload(await createPhoneJpeg({ orientation: 6 }))

  assert.equal((await readExif(original)).Orientation, 6)
  assert.deepEqual([[photo.width, photo.height], await readSize(thumbnail)], [[300, 451], [300, 451]])
})

for (const colourspace of ['b-w', 'cmyk']) {
  test(`accepts a JPEG in the ${colourspace} colour space`, async () => {
    const image = await sharp(await readSamplePhoto('cat')).toColourspace(colourspace).jpeg().toBuffer()

    const { original, blurred } = await uploadAndDownload(image)

    assert.ok((await decodePixels(original)).equals(await decodePixels(image)))
    assert.deepEqual(await readSize(blurred), [32, 21])
  })
}

for (const [width, height] of [[1, 1], [4000, 2]]) {
  test(`accepts a JPEG of ${width} × ${height}`, async () => {
    const { photo } = await uploadAndDownload(await createSolidJpeg({ width, height }))

    assert.deepEqual([photo.width, photo.height], [width, height])
  })
}

test('accepts the zeroed scan parameters that Samsung cameras write', async () => {
  const image = await sharp(await readSamplePhoto('cat')).jpeg().toBuffer()
  const scanOffset = image.indexOf('ffda', 'hex')
  const headerEnd = scanOffset + 2 + image.readUInt16BE(scanOffset + 2)

  const { original } = await uploadAndDownload(Buffer.from(image).fill(0, headerEnd - 3, headerEnd))

  assert.ok((await decodePixels(original)).equals(await decodePixels(image)))
})

test('accepts padding between two segments', async () => {
  const image = await readSamplePhoto('cat')
  const tableOffset = image.indexOf('ffdb', 'hex')
  const parts = [image.subarray(0, tableOffset), Buffer.alloc(3), image.subarray(tableOffset)]

  const { original } = await uploadAndDownload(Buffer.concat(parts))

  assert.ok((await decodePixels(original)).equals(await decodePixels(image)))
})

test('returns 422 for an oversized arithmetic-coded frame that a small baseline header follows', async () => {
  const jpeg = await sharp(await readSamplePhoto('cat')).jpeg().toBuffer()
  const frameOffset = jpeg.indexOf('ffc0', 'hex')
  const smallHeader = jpeg.subarray(frameOffset, frameOffset + 2 + jpeg.readUInt16BE(frameOffset + 2))
  const image = Buffer.concat([jpeg.subarray(0, -2), smallHeader, jpeg.subarray(-2)])
  // The first header becomes that of an arithmetic-coded frame of 8192 × 8192.
  image.write('c900110820002000', frameOffset + 1, 'hex')
  const guest = await server.joinGuest(await server.createEvent())

  const response = await server.uploadPhoto(guest, { image })

  assertError(response, 422, 'invalid_image')
})
