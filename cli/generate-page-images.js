// Writes the guest page's favicon, home screen icon and link preview into src/web/public/.

import { readFile, writeFile } from 'node:fs/promises'
import sharp from 'sharp'

import { colors } from '#shared/tokens.js'
import { GRID_SIZE, LETTERS_PATH, drawIcon, drawSprockets } from './generate-icons/artwork.js'

const OUTPUT_DIRECTORY = 'src/web/public'
const DISPLAY_FONT = { family: 'Departure Mono', path: 'src/shared/fonts/departure-mono.otf' }

const PREVIEW = { width: 1200, height: 630 }
const STRIP = { top: 300, height: 330, margin: 42, holePitch: 40 }
const FRAME = { width: 184, height: 246, pitch: 198 }
const FRAME_SAMPLES = ['sunset-normal', 'dogs-retro', 'sunset-bw', 'dogs-normal', 'sunset-retro', 'dogs-bw']

function drawFavicon () {
  const { background, text, filmForeground } = colors.dark
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${GRID_SIZE} ${GRID_SIZE}">` +
    `<rect width="${GRID_SIZE}" height="${GRID_SIZE}" fill="${background}"/>` +
    `<path d="${drawSprockets(5)}" fill="${filmForeground}"/>` +
    `<path d="${LETTERS_PATH}" fill="${text}"/></svg>\n`
}

function renderText ({ text, size }) {
  const markup = `<span foreground="${colors.dark.text}">${text}</span>`
  const font = `${DISPLAY_FONT.family} ${size}`
  return sharp({ text: { text: markup, font, fontfile: DISPLAY_FONT.path, rgba: true, dpi: 72 } })
    .png()
    .toBuffer({ resolveWithObject: true })
}

// Centred, because chat apps crop the preview to a square.
async function createTextLayer ({ text, size, top }) {
  const { data, info } = await renderText({ text, size })
  return { input: data, top, left: Math.round((PREVIEW.width - info.width) / 2) }
}

function createStripLayer () {
  const drawHoles = y => `<path d="M10 ${y}H${PREVIEW.width}" stroke="${colors.dark.filmForeground}"
    stroke-width="16" stroke-dasharray="${STRIP.holePitch / 2}"/>`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW.width}" height="${STRIP.height}">
    <rect width="100%" height="100%" fill="${colors.dark.filmFrame}"/>
    ${drawHoles(STRIP.margin / 2)}${drawHoles(STRIP.height - STRIP.margin / 2)}</svg>`
  return { input: Buffer.from(svg), top: STRIP.top, left: 0 }
}

async function createFrameLayer (sampleName, index) {
  const sample = await readFile(`src/shared/looks/samples/${sampleName}.webp`)
  const input = await sharp(sample).resize(FRAME.width, FRAME.height).png().toBuffer()
  const stripWidth = (FRAME_SAMPLES.length - 1) * FRAME.pitch + FRAME.width
  const left = (PREVIEW.width - stripWidth) / 2 + index * FRAME.pitch
  return { input, top: STRIP.top + STRIP.margin, left }
}

async function writeLinkPreview () {
  const layers = await Promise.all([
    createTextLayer({ text: 'UNSPOOL', size: 110, top: 76 }),
    createTextLayer({ text: 'YOU’RE INVITED TO SHOOT', size: 33, top: 204 }),
    createStripLayer(),
    ...FRAME_SAMPLES.map(createFrameLayer)
  ])
  await sharp({ create: { ...PREVIEW, channels: 3, background: colors.dark.background } })
    .composite(layers)
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(`${OUTPUT_DIRECTORY}/link-preview.jpg`)
}

await writeFile(`${OUTPUT_DIRECTORY}/favicon.svg`, drawFavicon())
await sharp(drawIcon()).resize(180).png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/apple-touch-icon.png`)
await writeLinkPreview()
