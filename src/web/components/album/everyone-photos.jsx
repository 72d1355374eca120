import { mdiFilmstrip, mdiWifiOff } from '@mdi/js'

import { describeEmptyAlbum } from '#shared/guest/wording.js'
import { EmptyState } from '#web/components/common/empty-state.jsx'
import { RetryButton } from '#web/components/common/retry-button.jsx'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'
import { AlbumGrid } from './album-grid.jsx'
import { useReveal } from './reveal.js'

const SKELETON_TILE_COUNT = 12

function AlbumSkeleton () {
  return (
    <div class='album-skeleton' role='status' aria-label='Loading the album'>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => <div key={index} class='skeleton' />)}
    </div>
  )
}

export function EveryonePhotos ({ album, onOpenPhoto }) {
  const { session } = useServices()
  const { screen } = useSessionSnapshot()
  const { isRevealing, handleFrameSharpened } = useReveal()

  if (album.photos.length > 0) {
    return (
      <div onAnimationEnd={handleFrameSharpened}>
        <AlbumGrid photos={album.photos} isRevealing={isRevealing} onOpenPhoto={onOpenPhoto} />
      </div>
    )
  }
  if (album.status === 'loading') return <AlbumSkeleton />
  if (album.status === 'error') {
    return (
      <EmptyState icon={mdiWifiOff} title='The album didn’t load' text='Check your connection.'>
        <RetryButton variant='secondary' onRetry={() => session.wake()} />
      </EmptyState>
    )
  }
  return <EmptyState icon={mdiFilmstrip} title='No photos here' text={describeEmptyAlbum({ screen })} />
}
