import { useLayoutEffect, useRef, useState } from 'preact/hooks'

import { findRowIndex } from '#shared/album-rows.js'
import { findRowAt } from './row-layout.js'

const OVERSCAN_PX = 600

/**
 * Follows the document's scroll position over the grid. Returns the range of rows to render,
 * the row at the top of the viewport, and `scrollToRow`.
 */
export function useVisibleRows ({ gridRef, gridWidth, rows, offsets }) {
  const [firstIndex, setFirstIndex] = useState(0)
  const [topIndex, setTopIndex] = useState(0)
  const [lastIndex, setLastIndex] = useState(0)
  const anchorRef = useRef(null)

  useLayoutEffect(() => {
    const getViewportTop = () => -gridRef.current.getBoundingClientRect().top

    function updateRange () {
      const viewportTop = getViewportTop()
      const rowIndex = findRowAt({ offsets, position: viewportTop + 1 })
      // A heading has no startIndex, and is always followed by a row of photos.
      const photoIndex = rows[rowIndex].startIndex ?? rows[rowIndex + 1].startIndex
      anchorRef.current = viewportTop > 0 ? { gridWidth, photoIndex } : null
      setTopIndex(rowIndex)
      setFirstIndex(findRowAt({ offsets, position: viewportTop - OVERSCAN_PX }))
      setLastIndex(findRowAt({ offsets, position: viewportTop + window.innerHeight + OVERSCAN_PX }))
    }

    // Rotating the phone changes every offset. The photo that was at the top stays there.
    const anchor = anchorRef.current
    if (anchor && anchor.gridWidth !== gridWidth) {
      window.scrollBy(0, offsets[findRowIndex({ rows, photoIndex: anchor.photoIndex })] - getViewportTop())
    }

    updateRange()
    window.addEventListener('scroll', updateRange, { passive: true })
    return () => window.removeEventListener('scroll', updateRange)
  }, [gridRef, gridWidth, rows, offsets])

  function scrollToRow (rowIndex) {
    window.scrollBy(0, gridRef.current.getBoundingClientRect().top + offsets[rowIndex])
  }

  return { firstIndex, topIndex, lastIndex, scrollToRow }
}
