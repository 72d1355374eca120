import { useCallback, useEffect, useState } from 'react'

import { showInfo } from '#app/components/common/flash-messages.jsx'

/**
 * The photo that is open in the viewer. `linkedPhotoId` opens as soon as its page of `photosQuery`
 * has loaded.
 */
export function usePhotoSelection ({ photosQuery, linkedPhotoId }) {
  const [photoId, setPhotoId] = useState(null)
  const [awaitedPhotoId, setAwaitedPhotoId] = useState(linkedPhotoId)
  const { data: album, isFetching } = photosQuery

  useEffect(() => {
    if (!awaitedPhotoId || !album) return

    if (album.photos.some(photo => photo.id === awaitedPhotoId)) {
      setPhotoId(awaitedPhotoId)
      setAwaitedPhotoId(null)
    } else if (album.isComplete && !isFetching) {
      showInfo('That photo is no longer in the album.')
      setAwaitedPhotoId(null)
    }
  }, [awaitedPhotoId, album, isFetching])

  return {
    photoId,
    setPhotoId,
    openPhoto: useCallback(photo => setPhotoId(photo.id), []),
    closePhoto: useCallback(() => setPhotoId(null), [])
  }
}
