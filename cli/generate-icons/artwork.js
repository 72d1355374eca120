// The app icon: the two Os of the wordmark, lit like a date stamp, in one frame of film.
// Everything is drawn on a square grid of GRID_SIZE cells.

import { colors } from '#shared/tokens.js'

export const GRID_SIZE = 17

const LETTER_O = ['.###.', '#...#', '#...#', '#...#', '#...#', '#...#', '.###.']
const LETTER_ORIGINS = [{ x: 3, y: 5 }, { x: 9, y: 5 }]
const SPROCKET_SIZE = 1.5
const SPROCKET_PITCH = 3.1
const SPROCKET_ROW_OFFSET = 6.25

const drawSquare = ({ x, y, size }) => `M${x.toFixed(2)},${y.toFixed(2)}h${size}v${size}h-${size}z`

export const LETTERS_PATH = LETTER_ORIGINS
  .flatMap(origin => LETTER_O.flatMap((row, rowIndex) => [...row].map((cell, columnIndex) =>
    cell === '#' ? drawSquare({ x: origin.x + columnIndex, y: origin.y + rowIndex, size: 1 }) : ''
  )))
  .join('')

/** Two rows of `holeCount` sprocket holes, centred on the grid. */
export function drawSprockets (holeCount) {
  const start = (GRID_SIZE - SPROCKET_SIZE) / 2
  return [start - SPROCKET_ROW_OFFSET, start + SPROCKET_ROW_OFFSET]
    .flatMap(y => Array.from({ length: holeCount }, (_, index) =>
      drawSquare({ x: start + (index - (holeCount - 1) / 2) * SPROCKET_PITCH, y, size: SPROCKET_SIZE })
    ))
    .join('')
}

/** An SVG of the icon with `margin` more cells of film on each side, for a launcher to mask. */
export function drawIcon ({ margin = 0 } = {}) {
  const { background, backgroundCenter, accent, text, filmForeground } = colors.dark
  const size = GRID_SIZE + 2 * margin
  const bounds = `x="${-margin}" y="${-margin}" width="${size}" height="${size}"`
  const holeCount = 5 + 2 * Math.ceil(margin / SPROCKET_PITCH)

  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
      viewBox="${-margin} ${-margin} ${size} ${size}">
      <radialGradient id="ground">
        <stop offset="0.3" stop-color="${backgroundCenter}"/>
        <stop offset="1" stop-color="${background}"/>
      </radialGradient>
      <filter id="glow" filterUnits="userSpaceOnUse" ${bounds}>
        <feGaussianBlur stdDeviation="0.7"/>
      </filter>
      <rect ${bounds} fill="url(#ground)"/>
      <path d="${drawSprockets(holeCount)}" fill="${filmForeground}"/>
      <path d="${LETTERS_PATH}" fill="${accent}" filter="url(#glow)" opacity="0.85"/>
      <path d="${LETTERS_PATH}" fill="${text}"/>
    </svg>`)
}
