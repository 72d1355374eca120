// Positions the album's rows, so that only those near the viewport have to be rendered.

export const TILE_GAP = 2

const MIN_COLUMN_COUNT = 3
const PREFERRED_TILE_WIDTH = 160
const TILE_HEIGHT_RATIO = 4 / 3

export function getColumnCount (gridWidth) {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_TILE_WIDTH))
}

/** Returns the top of each row in pixels, followed by the total height. */
export function getRowOffsets ({ rows, gridWidth, columnCount, headingHeight }) {
  const tileWidth = (gridWidth - TILE_GAP * (columnCount - 1)) / columnCount
  const photoRowHeight = Math.round(tileWidth * TILE_HEIGHT_RATIO) + TILE_GAP
  const offsets = [0]
  for (const row of rows) {
    offsets.push(offsets.at(-1) + (row.type === 'heading' ? headingHeight : photoRowHeight))
  }
  return offsets
}

/** Returns the index of the row that contains `position`, clamped to the first and last row. */
export function findRowAt ({ offsets, position }) {
  let low = 0
  let high = offsets.length - 2
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (offsets[middle] <= position) low = middle
    else high = middle - 1
  }
  return low
}
