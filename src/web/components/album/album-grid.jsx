import './album-grid.css'
import { useMemo, useRef } from 'preact/hooks'

import { groupAlbumRows } from '#shared/album-rows.js'
import { useElementWidth } from '#web/hooks/use-element-width.js'
import { HourPicker } from './hour-picker.jsx'
import { PhotoTile } from './photo-tile.jsx'
import { getColumnCount, getRowOffsets, TILE_GAP } from './row-layout.js'
import { useVisibleRows } from './use-visible-rows.js'

const HEADING_HEIGHT_REM = 2.25
const MIN_PHOTO_COUNT_FOR_HOUR_PICKER = 60

function getHeadingHeight () {
  return HEADING_HEIGHT_REM * parseFloat(window.getComputedStyle(document.documentElement).fontSize)
}

function AlbumRow ({ row, top, height, isRevealing, onOpenPhoto }) {
  const style = { top: `${top}px`, height: `${height}px` }
  if (row.type === 'heading') return <h2 class='album-heading label' style={style}>{row.title}</h2>

  return (
    <div class='album-row' style={style}>
      {row.photos.map((photo, column) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          index={row.startIndex + column}
          isRevealing={isRevealing}
          onOpen={onOpenPhoto}
        />
      ))}
    </div>
  )
}

/** Photos grouped by hour. It scrolls with the document, and renders only the rows nearby. */
export function AlbumGrid ({ photos, isRevealing, onOpenPhoto }) {
  const gridRef = useRef(null)
  const gridWidth = useElementWidth(gridRef)
  const columnCount = getColumnCount(gridWidth)
  const rows = useMemo(() => groupAlbumRows({ photos, columnCount }), [photos, columnCount])
  const offsets = useMemo(
    () => getRowOffsets({ rows, gridWidth, columnCount, headingHeight: getHeadingHeight() }),
    [rows, gridWidth, columnCount]
  )
  const { firstIndex, topIndex, lastIndex, scrollToRow } =
    useVisibleRows({ gridRef, gridWidth, rows, offsets })
  const visibleRows = gridWidth > 0 ? rows.slice(firstIndex, lastIndex + 1) : []
  const style = {
    height: `${offsets.at(-1)}px`,
    '--column-count': columnCount,
    '--tile-gap': `${TILE_GAP}px`
  }

  return (
    <div ref={gridRef} class='album-grid' style={style}>
      {photos.length >= MIN_PHOTO_COUNT_FOR_HOUR_PICKER && (
        <HourPicker rows={rows} topIndex={topIndex} onSelectRow={scrollToRow} />
      )}
      {visibleRows.map((row, index) => (
        <AlbumRow
          key={row.key}
          row={row}
          top={offsets[firstIndex + index]}
          height={offsets[firstIndex + index + 1] - offsets[firstIndex + index]}
          isRevealing={isRevealing}
          onOpenPhoto={onOpenPhoto}
        />
      ))}
    </div>
  )
}
