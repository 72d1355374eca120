// Draws one card at the origin of a pdfkit document. All lengths are in points.

import QRCode from 'qrcode'

import { getFontPath } from '#src/cards/name-image.js'
import { colors } from '#src/theme.js'

// 5 × 7 inches, a standard picture frame.
export const CARD_SIZE = { width: 360, height: 504 }
export const NAME_BOX = { top: 86, maxWidth: 280, maxHeight: 66 }

const MARGIN = 22
const CONTENT_WIDTH = CARD_SIZE.width - 2 * MARGIN
const FILM_EDGE_HEIGHT = 16
const SPROCKET = { count: 21, width: 8, height: 7 }
const QR_CODE = { top: 172, size: 168 }
const GAUGE = { top: 406, height: 9, segmentPitch: 6, segmentWidth: 3 }
const TEXT_FONT = getFontPath('commit-mono-400.otf')
const DISPLAY_FONT = getFontPath('departure-mono.otf')

function drawFilmEdge (document, top) {
  document.rect(MARGIN, top, CONTENT_WIDTH, FILM_EDGE_HEIGHT).fill(colors.film)
  const pitch = CONTENT_WIDTH / SPROCKET.count
  for (let index = 0; index < SPROCKET.count; index++) {
    const left = MARGIN + pitch * index + (pitch - SPROCKET.width) / 2
    const holeTop = top + (FILM_EDGE_HEIGHT - SPROCKET.height) / 2
    document.rect(left, holeTop, SPROCKET.width, SPROCKET.height)
  }
  document.fill(colors.paper)
}

function drawFilmFrame (document) {
  document
    .lineWidth(1)
    .rect(MARGIN + 0.5, MARGIN + 0.5, CONTENT_WIDTH - 1, CARD_SIZE.height - 2 * MARGIN - 1)
    .stroke(colors.film)
  drawFilmEdge(document, MARGIN)
  drawFilmEdge(document, CARD_SIZE.height - MARGIN - FILM_EDGE_HEIGHT)
}

// Shrinks the font where the text would not fit on one line.
function drawCenteredLine (document, { text, top, fontSize, font = TEXT_FONT, color = colors.text }) {
  const naturalWidth = document.font(font).fontSize(fontSize).widthOfString(text)
  const scale = Math.min(1, NAME_BOX.maxWidth / naturalWidth)
  document
    .fontSize(fontSize * scale)
    .fillColor(color)
    .text(text, (CARD_SIZE.width - naturalWidth * scale) / 2, top, { lineBreak: false })
}

// One path for all modules, so that viewers draw no seams between them.
function drawQrCode (document, url) {
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'Q' })
  document
    .save()
    .translate((CARD_SIZE.width - QR_CODE.size) / 2, QR_CODE.top)
    .scale(QR_CODE.size / modules.size)
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) document.rect(column, row, 1, 1)
    }
  }
  document.fill(colors.film).restore()
}

function drawShotGauge (document, shotCount) {
  const width = (shotCount - 1) * GAUGE.segmentPitch + GAUGE.segmentWidth
  for (let index = 0; index < shotCount; index++) {
    const left = (CARD_SIZE.width - width) / 2 + index * GAUGE.segmentPitch
    document.rect(left, GAUGE.top, GAUGE.segmentWidth, GAUGE.height)
  }
  document.fill(colors.accent)
}

export function drawCardFace (document, { nameImage, joinUrl, shotsPerGuest, revealSentence }) {
  const { dataUrl, width, height } = nameImage
  const nameTop = NAME_BOX.top + (NAME_BOX.maxHeight - height) / 2

  drawFilmFrame(document)
  drawCenteredLine(document, {
    text: 'YOU’RE THE PHOTOGRAPHER', top: 60, fontSize: 11, font: DISPLAY_FONT, color: colors.accentText
  })
  document.image(dataUrl, (CARD_SIZE.width - width) / 2, nameTop, { width, height })
  drawQrCode(document, joinUrl)
  drawCenteredLine(document, { text: 'Scan to shoot. No app needed.', top: 361, fontSize: 13 })
  drawCenteredLine(document, {
    text: `${shotsPerGuest} shots each. ${revealSentence}`,
    top: 382,
    fontSize: 10,
    color: colors.textSecondary
  })
  drawShotGauge(document, shotsPerGuest)
  drawCenteredLine(document, { text: joinUrl.replace(/^https:\/\//, ''), top: 432, fontSize: 11 })
}
