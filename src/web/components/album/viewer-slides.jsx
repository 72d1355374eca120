import { useLayoutEffect, useRef } from 'preact/hooks'

import { useElementWidth } from '#web/hooks/use-element-width.js'

const NEIGHBOR_COUNT = 2

// The browser revalidates a thumbnail on every use. The grid's copy shows without that round trip.
function copyTileImage (canvas) {
  const image = canvas && document.querySelector(`.photo-tile-loaded img[src="${canvas.dataset.url}"]`)
  if (!image) return
  canvas.width = image.naturalWidth
  canvas.height = image.naturalHeight
  canvas.getContext('2d').drawImage(image, 0, 0)
}

function getScrolledIndex (strip) {
  return Math.round(strip.scrollLeft / strip.getBoundingClientRect().width)
}

/**
 * A scroll-snapping strip as long as the album, of which only the slides around `index` exist.
 * The browser supplies the swipe, its momentum and pinch zoom.
 */
export function ViewerSlides ({ photos, index, originalUrl, onIndexChange }) {
  const stripRef = useRef(null)
  const slideWidth = useElementWidth(stripRef)
  const firstIndex = Math.max(0, index - NEIGHBOR_COUNT)

  // A swipe is already at `index`. A key, a rotation or a change of the list has to scroll there.
  useLayoutEffect(() => {
    const strip = stripRef.current
    if (slideWidth > 0 && getScrolledIndex(strip) !== index) strip.scrollLeft = index * slideWidth
  }, [index, slideWidth])

  return (
    <div
      ref={stripRef}
      class='viewer-slides'
      role='group'
      aria-label='Photos'
      tabindex='0'
      onScroll={event => onIndexChange(getScrolledIndex(event.currentTarget))}
    >
      <div class='viewer-slides-extent' style={{ width: `${photos.length * 100}%` }} />
      {photos.slice(firstIndex, index + NEIGHBOR_COUNT + 1).map((photo, offset) => {
        const slideIndex = firstIndex + offset
        const isCurrent = slideIndex === index
        return (
          <div
            key={photo.id}
            class='viewer-slide'
            style={{ left: `${slideIndex * 100}%`, backgroundImage: `url("${photo.thumbnail_url}")` }}
            role='img'
            aria-label={`Photo by ${photo.guest_name}`}
            aria-hidden={!isCurrent}
          >
            <canvas ref={copyTileImage} data-url={photo.thumbnail_url} />
            {isCurrent && originalUrl && <img src={originalUrl} alt='' decoding='async' />}
          </div>
        )
      })}
    </div>
  )
}
