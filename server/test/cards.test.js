import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PDFiumLibrary } from '@hyzyla/pdfium'
import decodeQrCode from 'jsqr'
import sharp from 'sharp'

import { NAME_BOX } from '#src/cards/card-face.js'
import { renderNameImage } from '#src/cards/name-image.js'
import { shareTestServer } from '#test/support/test-server.js'

const A4 = { width: 595.28, height: 841.89 }
const LETTER = { width: 612, height: 792 }

const pdfium = await PDFiumLibrary.init()
const server = shareTestServer()

const requestCard = (caller, event) => server.request(caller, 'GET', `/events/${event.id}/card.pdf`)

async function loadCardPages (event) {
  const { body } = await requestCard(event.host, event)
  return [...(await pdfium.loadDocument(body)).pages()]
}

/** Decodes the QR code in one cell of a grid over the rendered page. */
async function scanPage (page, { gridSize = 1, column = 0, row = 0 } = {}) {
  const bitmap = await page.render({ scale: 2, render: 'bitmap' })
  const width = Math.floor(bitmap.width / gridSize)
  const height = Math.floor(bitmap.height / gridSize)
  const raw = { width: bitmap.width, height: bitmap.height, channels: 4 }
  const pixels = await sharp(bitmap.data, { raw })
    .extract({ left: column * width, top: row * height, width, height })
    .toBuffer()
  return decodeQrCode(new Uint8ClampedArray(pixels), width, height)?.data
}

const renderName = name => renderNameImage({ name, ...NAME_BOX })

test('the QR code on the rendered card decodes to join_url', async () => {
  const event = await server.createEvent({ name: 'Noël & Žofia 7/3 🥂' })
  const [card] = await loadCardPages(event)
  assert.equal(await scanPage(card), event.join_url)
})

test('each of the four QR codes on the sheet decodes to join_url', async () => {
  const event = await server.createEvent()
  const results = []
  for (const [column, row] of [[0, 0], [1, 0], [0, 1], [1, 1]]) {
    const [, sheet] = await loadCardPages(event)
    results.push(await scanPage(sheet, { gridSize: 2, column, row }))
  }
  assert.deepEqual(results, Array(4).fill(event.join_url))
})

test('the sheet fits both A4 and Letter', async () => {
  const [, sheet] = await loadCardPages(await server.createEvent())
  const { originalWidth, originalHeight } = sheet.getOriginalSize()
  assert.ok(originalWidth <= Math.min(A4.width, LETTER.width))
  assert.ok(originalHeight <= Math.min(A4.height, LETTER.height))
})

test('the card prints the address to type', async () => {
  const event = await server.createEvent()
  const [card] = await loadCardPages(event)
  assert.ok(card.getText().includes(event.join_url))
})

const SENTENCES = [
  [{ reveal_mode: 'delayed', reveal_delay_hours: 10 }, '16 shots each. Reveal: Sun 22 Jun, 10:00.'],
  [{ reveal_mode: 'instant', shots_per_guest: 24 }, '24 shots each. See them as they come.'],
  [{ visibility: 'host_only' }, '16 shots each. They go to your host.']
]

for (const [rules, sentence] of SENTENCES) {
  test(`the card says "${sentence}"`, async () => {
    server.clock.freeze(new Date('2031-06-21T18:00:00Z'))
    const [card] = await loadCardPages(await server.createEvent({ time_zone: 'Europe/Madrid', ...rules }))
    const text = card.getText()
    assert.ok(text.includes(sentence), text)
  })
}

test('returns 404 to another host', async () => {
  const response = await requestCard(await server.createHost(), await server.createEvent())
  assert.equal(response.status, 404)
})

const NAMES = [
  'A', 'W'.repeat(60), '<b>Al</b> & "Bo"', 'حفل زفاف ليلى وعمر', '佐藤さんと김민준の結婚式',
  'प्रिया और अर्जुन की शादी', '👩🏾‍🌾'.repeat(15), '﷽'.repeat(60)
]

for (const name of NAMES) {
  test(`the name ${name.slice(0, 18)} fits its box`, async () => {
    const { width, height } = await renderName(name)
    assert.ok(width > 0 && width <= NAME_BOX.maxWidth + 0.01, `width is ${width}`)
    assert.ok(height > 0 && height <= NAME_BOX.maxHeight + 0.01, `height is ${height}`)
  })
}

test('Arabic letters are joined', async () => {
  const joined = await renderName('بببب')
  const isolated = await renderName([...'بببب'].join('\u200c'))
  assert.ok(joined.width < 0.7 * isolated.width)
})

test('an emoji sequence is one glyph', async () => {
  const sequence = await renderName('👩🏾‍🌾')
  const single = await renderName('👩')
  assert.ok(sequence.width < 1.5 * single.width)
})
