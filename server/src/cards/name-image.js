// Renders an event name as a PNG. pdfkit neither shapes complex scripts nor draws emoji; Pango,
// inside sharp, does both.

import { fileURLToPath } from 'node:url'

import escapeHtml from 'escape-html'
import sharp from 'sharp'

import { colors } from '#src/theme.js'

const DOTS_PER_INCH = 432
const PIXELS_PER_POINT = DOTS_PER_INCH / 72

// A text image is at most this many font sizes tall when it has one line, in any script.
const MAX_LINE_HEIGHT = 1.7

// In order of preference.
const LAYOUTS = [
  { fontSize: 33, maxLineCount: 1 },
  { fontSize: 27.5, maxLineCount: 1 },
  { fontSize: 22, maxLineCount: 2 },
  { fontSize: 16.5, maxLineCount: 3 }
]

const NOTO_SCRIPTS = [
  'Arabic', 'Armenian', 'Bengali', 'Devanagari', 'Ethiopic', 'Georgian', 'Gujarati', 'Gurmukhi',
  'Hebrew', 'Kannada', 'Khmer', 'Lao', 'Malayalam', 'Myanmar', 'Oriya', 'Sinhala', 'Tamil',
  'Telugu', 'Thai'
]

// In fallback order. The system's fonts cover any character that these lack.
const FONTS = [
  { family: 'Departure Mono', fileName: 'departure-mono.otf' },
  { family: 'Noto Sans', fileName: 'noto-sans.ttf' },
  ...NOTO_SCRIPTS.map(script => ({
    family: `Noto Sans ${script}`,
    fileName: `noto-sans-${script.toLowerCase()}.ttf`
  })),
  { family: 'Noto Sans CJK JP', fileName: 'noto-sans-cjk-jp.otf' },
  { family: 'Noto Emoji', fileName: 'noto-emoji.ttf' }
]
const FONT_FAMILIES = FONTS.map(font => font.family).join(',')

export function getFontPath (fileName) {
  return fileURLToPath(new URL(`../../assets/fonts/${fileName}`, import.meta.url))
}

// sharp accepts one font file for each rendering, and keeps it for the life of the process.
async function registerFonts () {
  for (const { fileName } of FONTS) {
    await sharp({ text: { text: 'A', fontfile: getFontPath(fileName) } }).raw().toBuffer()
  }
}

let fontRegistration

async function renderText ({ text, fontSize, maxWidth }) {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${colors.text}">${escapeHtml(text)}</span>`,
      font: `${FONT_FAMILIES}, ${fontSize}`,
      width: maxWidth * PIXELS_PER_POINT,
      dpi: DOTS_PER_INCH,
      align: 'centre',
      rgba: true,
      wrap: 'word-char'
    }
  }).flatten({ background: colors.paper }).png().toBuffer({ resolveWithObject: true })

  return {
    // pdfkit embeds a URL's image once, but a buffer at every use.
    dataUrl: `data:image/png;base64,${data.toString('base64')}`,
    width: info.width / PIXELS_PER_POINT,
    height: info.height / PIXELS_PER_POINT
  }
}

/** Returns `{dataUrl, width, height}` in the first layout that fits. Sizes are in points. */
export async function renderNameImage ({ name, maxWidth, maxHeight }) {
  fontRegistration ??= registerFonts()
  await fontRegistration

  let image
  for (const { fontSize, maxLineCount } of LAYOUTS) {
    image = await renderText({ text: name.toUpperCase(), fontSize, maxWidth })
    if (image.height <= Math.min(maxHeight, fontSize * MAX_LINE_HEIGHT * maxLineCount)) break
  }
  const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height)
  return { ...image, width: image.width * scale, height: image.height * scale }
}
