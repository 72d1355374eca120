import { useLayoutEffect, useRef } from 'preact/hooks'

import { useElementWidth } from '#web/hooks/use-element-width.js'

const NEIGHBOR_COUNT = 2

/**
 * A scroll-snapping strip as long as the album, of which only the slides around `index` exist.
 * The browser supplies the swipe, its momentum and pinch zoom.
 */
export function ViewerSlides ({ photos, index, originalUrl, onIndexChange }) {
  const stripRef = useRef(null)
  const slideWidth = useElementWidth(stripRef)
  const firstIndex = Math.max(0, index - NEIGHBOR_COUNT)
  const getScrolledIndex = () => Math.round(stripRef.current.scrollLeft / slideWidth)

  useLayoutEffect(() => {
    if (slideWidth > 0 && getScrolledIndex() !== index) stripRef.current.scrollLeft = index * slideWidth
  })

  return (
    <div
      ref={stripRef}
      class='viewer-slides'
      role='group'
      aria-label='Photos'
      tabindex='0'
      onScroll={() => onIndexChange(getScrolledIndex())}
    >
      <div class='viewer-slides-extent' style={{ width: `${photos.length * 100}%` }} />
      {photos.slice(firstIndex, index + NEIGHBOR_COUNT + 1).map((photo, offset) => {
        const isCurrent = firstIndex + offset === index
        return (
          <div
            key={photo.id}
            class='viewer-slide'
            style={{ left: `${(firstIndex + offset) * 100}%`, backgroundImage: `url("${photo.thumbnail_url}")` }}
            role='img'
            aria-label={`Photo by ${photo.guest_name}`}
            aria-hidden={!isCurrent}
          >
            {isCurrent && originalUrl && <img src={originalUrl} alt='' decoding='async' />}
          </div>
        )
      })}
    </div>
  )
}
