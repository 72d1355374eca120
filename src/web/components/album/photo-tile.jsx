import './photo-tile.css'
import { useState } from 'preact/hooks'

import { formatTime } from '#shared/time-format.js'
import { BlurredImage } from '#web/components/roll/blurred-image.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'
import { getRevealDelayMs } from './reveal.js'

// Removing `src` cancels the request of a tile that scrolls away before it has loaded.
function cancelLoadOnUnmount (image) {
  return () => image.removeAttribute('src')
}

/** A thumbnail that opens the viewer. While `isRevealing`, it starts blurred and sharpens in turn. */
export function PhotoTile ({ photo, index, isRevealing = false, onOpen }) {
  const { fetchCount } = useSessionSnapshot()
  const [isLoaded, setIsLoaded] = useState(false)
  const [failedFetchCount, setFailedFetchCount] = useState(null)
  // A thumbnail that failed mounts again after the session's next successful fetch.
  const hasFailed = failedFetchCount === fetchCount

  return (
    <button
      type='button'
      class={`photo-tile ${isLoaded ? 'photo-tile-loaded' : ''}`}
      aria-label={`Photo ${index + 1} by ${photo.guest_name}, ${formatTime(photo.taken_at)}`}
      onClick={() => onOpen(photo.id)}
    >
      {!hasFailed && (
        <img
          ref={cancelLoadOnUnmount}
          src={photo.thumbnail_url}
          alt=''
          decoding='async'
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailedFetchCount(fetchCount)}
        />
      )}
      {isRevealing && (
        <span class='photo-tile-cover' style={{ animationDelay: `${getRevealDelayMs(index)}ms` }}>
          <BlurredImage url={photo.blurred_url} />
        </span>
      )}
    </button>
  )
}
