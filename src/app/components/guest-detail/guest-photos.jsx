import { useSession } from '#app/api/session.jsx'
import { PhotoGrid } from '#app/components/album/photo-grid.jsx'
import { EmptyState, ErrorState } from '#app/components/common/empty-state.jsx'

import { GuestSummary } from './guest-summary.jsx'

const NO_PHOTOS = []

/** The guest's summary, above the photos of `query`. */
export function GuestPhotos ({ event, guest, query, onOpenPhoto }) {
  const { headers } = useSession()
  const emptyMessage = event.state === 'live' && 'Their shots show up here as they’re taken.'

  return (
    <PhotoGrid
      photos={query.data?.photos ?? NO_PHOTOS}
      imageHeaders={headers}
      header={<GuestSummary event={event} guest={guest} />}
      empty={query.isLoadingError
        ? <ErrorState error={query.error} onRetry={() => query.refetch()} />
        : <EmptyState title='No photos' message={emptyMessage} />}
      isLoading={query.isPending}
      hasHeadings={false}
      onOpenPhoto={onOpenPhoto}
    />
  )
}
