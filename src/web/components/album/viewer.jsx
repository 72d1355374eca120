import './viewer.css'
import { mdiChevronLeft, mdiChevronRight, mdiClose } from '@mdi/js'
import { useLayoutEffect, useState } from 'preact/hooks'

import { LOOKS } from '#shared/looks/catalog.js'
import { formatDateTime, padNumber } from '#shared/time-format.js'
import { IconButton } from '#web/components/common/button.jsx'
import { Modal } from '#web/components/common/modal.jsx'
import { useDarkBrowserBars } from '#web/hooks/use-dark-browser-bars.js'
import { useOriginal } from '#web/hooks/use-original.js'
import { ViewerActions } from './viewer-actions.jsx'
import { ViewerSlides } from './viewer-slides.jsx'

const INDEX_STEPS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 }

// Follows one photo while the list changes around it. When it is deleted, its neighbour shows.
function useCurrentIndex ({ photos, initialPhotoId }) {
  const [current, setCurrent] = useState({ id: initialPhotoId, index: 0 })
  const foundIndex = photos.findIndex(photo => photo.id === current.id)
  const index = foundIndex >= 0 ? foundIndex : Math.min(current.index, photos.length - 1)
  const { id } = photos[index]

  useLayoutEffect(() => setCurrent({ id, index }), [id, index])

  function showIndex (nextIndex) {
    if (nextIndex !== index && photos[nextIndex]) setCurrent({ id: photos[nextIndex].id, index: nextIndex })
  }

  return [index, showIndex]
}

/** One photo at a time, full screen. `photos` must not be empty. */
export function Viewer ({ photos, totalCount, initialPhotoId, onReport, onClose }) {
  const [index, showIndex] = useCurrentIndex({ photos, initialPhotoId })
  const photo = photos[index]
  const original = useOriginal(photo)
  useDarkBrowserBars()

  function handleKeyDown (event) {
    const step = INDEX_STEPS_BY_KEY[event.key]
    if (!step) return
    event.preventDefault()
    showIndex(index + step)
  }

  return (
    <Modal class='dark viewer' aria-label='Photo viewer' onClose={onClose} onKeyDown={handleKeyDown}>
      <div class='viewer-header' tabindex='-1' autofocus>
        <IconButton icon={mdiClose} label='Close' onClick={onClose} />
        <p class='viewer-position display-label' role='status' aria-label='Position'>
          {padNumber(index + 1, String(totalCount).length)} / {totalCount}
        </p>
        <IconButton
          icon={mdiChevronLeft}
          label='Previous photo'
          aria-disabled={index === 0}
          onClick={() => showIndex(index - 1)}
        />
        <IconButton
          icon={mdiChevronRight}
          label='Next photo'
          aria-disabled={index === photos.length - 1}
          onClick={() => showIndex(index + 1)}
        />
      </div>
      <ViewerSlides
        photos={photos}
        index={index}
        originalUrl={original.objectUrl}
        onIndexChange={showIndex}
      />
      <div class='viewer-footer'>
        <div class='viewer-caption'>
          <div>
            <p><bdi>{photo.guest_name}</bdi></p>
            <p class='hint'>{formatDateTime(photo.taken_at)}</p>
          </div>
          <p class='viewer-look label'>{LOOKS[photo.look].label}</p>
        </div>
        <ViewerActions photo={photo} original={original} onReport={onReport} />
      </div>
    </Modal>
  )
}
