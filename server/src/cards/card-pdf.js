// The printable card: one page at full size, then a sheet of four with cut marks.

import { buffer } from 'node:stream/consumers'

import PDFDocument from 'pdfkit'

import { CARD_SIZE, drawCardFace, NAME_BOX } from '#src/cards/card-face.js'
import { renderNameImage } from '#src/cards/name-image.js'
import { colors } from '#src/theme.js'

// The width of A4 and the height of US Letter, so that the sheet prints unscaled on both.
const SHEET_SIZE = { width: 595, height: 792 }
const SHEET_CARD_SCALE = 0.7
const CUT_MARK = { gap: 5, length: 16 }

function formatRevealTime (event) {
  const format = options =>
    event.reveal_at.toLocaleString('en-GB', { timeZone: event.time_zone, ...options })
  const day = `${format({ weekday: 'short' })} ${format({ day: 'numeric', month: 'short' })}`
  return `${day}, ${format({ timeStyle: 'short' })}`
}

function getRevealSentence (event) {
  if (event.visibility === 'host_only') return 'They go to your host.'
  if (event.reveal_mode === 'instant') return 'See them as they come.'
  return `Reveal: ${formatRevealTime(event)}.`
}

function drawCutMarks (document, { columnEdges, rowEdges }) {
  const { gap, length } = CUT_MARK
  for (const x of columnEdges) {
    document.moveTo(x, rowEdges[0] - gap).lineTo(x, rowEdges[0] - gap - length)
    document.moveTo(x, rowEdges.at(-1) + gap).lineTo(x, rowEdges.at(-1) + gap + length)
  }
  for (const y of rowEdges) {
    document.moveTo(columnEdges[0] - gap, y).lineTo(columnEdges[0] - gap - length, y)
    document.moveTo(columnEdges.at(-1) + gap, y).lineTo(columnEdges.at(-1) + gap + length, y)
  }
  document.lineWidth(0.4).stroke(colors.textSecondary)
}

function getCardEdges (dimension) {
  const center = SHEET_SIZE[dimension] / 2
  const cardLength = CARD_SIZE[dimension] * SHEET_CARD_SCALE
  return [center - cardLength, center, center + cardLength]
}

function drawSheet (document, face) {
  const columnEdges = getCardEdges('width')
  const rowEdges = getCardEdges('height')
  for (const top of rowEdges.slice(0, -1)) {
    for (const left of columnEdges.slice(0, -1)) {
      document.save().translate(left, top).scale(SHEET_CARD_SCALE)
      drawCardFace(document, face)
      document.restore()
    }
  }
  drawCutMarks(document, { columnEdges, rowEdges })
}

export async function renderCardPdf ({ event, joinUrl }) {
  const face = {
    nameImage: await renderNameImage({ name: event.name, ...NAME_BOX }),
    joinUrl,
    shotsPerGuest: event.shots_per_guest,
    revealSentence: getRevealSentence(event)
  }
  const document = new PDFDocument({
    autoFirstPage: false,
    info: { Title: event.name, Creator: 'Unspool' }
  })
  drawCardFace(document.addPage({ size: [CARD_SIZE.width, CARD_SIZE.height], margin: 0 }), face)
  drawSheet(document.addPage({ size: [SHEET_SIZE.width, SHEET_SIZE.height], margin: 0 }), face)
  document.end()
  return buffer(document)
}
