import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useParams, useSearchParams } from 'react-router-native'

import { usePhotos } from '#app/api/photos.js'
import { useSession } from '#app/api/session.jsx'
import { AlbumFooter } from '#app/components/album/album-footer.jsx'
import { AlbumSummary } from '#app/components/album/album-summary.jsx'
import { EmptyAlbum } from '#app/components/album/empty-album.jsx'
import { GuestFilterSheet } from '#app/components/album/guest-filter-sheet.jsx'
import { HostPhotoViewer } from '#app/components/album/host-photo-viewer.jsx'
import { PhotoGridSkeleton } from '#app/components/album/photo-grid-skeleton.jsx'
import { PhotoGrid } from '#app/components/album/photo-grid.jsx'
import { useAlbumOpened } from '#app/components/album/use-album-opened.js'
import { usePhotoSelection } from '#app/components/album/use-photo-selection.js'
import { IconButton } from '#app/components/common/button.jsx'
import { RevealNowButton } from '#app/components/dashboard/transition-button.jsx'
import { EventLoader } from '#app/components/events/event-loader.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { PlaceholderPage } from '#app/components/layout/placeholder-page.jsx'

export function AlbumPage () {
  const { eventId } = useParams()
  const photosQuery = usePhotos({ eventId })
  const placeholderProps = { skeleton: <PhotoGridSkeleton />, isFullWidth: true }
  useAlbumOpened(eventId)

  function renderAlbum ({ data: event, refetch: refetchEvent }) {
    if (!photosQuery.data) {
      const header = <Header title={event.name} />
      return <PlaceholderPage header={header} query={photosQuery} {...placeholderProps} />
    }
    const refetch = () => Promise.all([refetchEvent(), photosQuery.refetch()])
    return <Album event={event} photosQuery={photosQuery} onRefetch={refetch} />
  }

  return <EventLoader title='Album' {...placeholderProps}>{renderAlbum}</EventLoader>
}

function Album ({ event, photosQuery, onRefetch }) {
  const { headers } = useSession()
  const insets = useSafeAreaInsets()
  const [searchParams] = useSearchParams()
  const [guestId, setGuestId] = useState(searchParams.get('guest'))
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const selection = usePhotoSelection({ photosQuery, linkedPhotoId: searchParams.get('photo') })
  const { openPhoto } = selection
  const view = useMemo(() => filterAlbum({ album: photosQuery.data, guestId }), [photosQuery.data, guestId])
  const footer = renderFooter({ event, view })

  function selectGuest (id) {
    setGuestId(id)
    setIsFilterOpen(false)
  }

  const header = (
    <Header title={event.name}>
      {view.totalCount > 0 && (
        <IconButton
          icon='filter-variant'
          label='Filter by guest'
          color={view.guestName ? 'accentText' : 'text'}
          onPress={() => setIsFilterOpen(true)}
        />
      )}
    </Header>
  )
  const summary = (
    <AlbumSummary event={event} {...view} onZero={onRefetch} onClearFilter={() => setGuestId(null)} />
  )

  return (
    <>
      <View style={styles.page} aria-hidden={Boolean(selection.photoId)}>
        <Page header={header} footer={footer} isScrollable={false}>
          <PhotoGrid
            key={view.guestName ? guestId : 'everyone'}
            photos={view.photos}
            imageHeaders={headers}
            revealKey={`host:${event.id}`}
            header={summary}
            empty={<EmptyAlbum event={event} />}
            bottomInset={footer ? 0 : insets.bottom}
            onOpenPhoto={openPhoto}
          />
        </Page>
      </View>
      <GuestFilterSheet
        isOpen={isFilterOpen}
        event={event}
        guestId={view.guestName ? guestId : null}
        onSelect={selectGuest}
        onClose={() => setIsFilterOpen(false)}
      />
      <HostPhotoViewer
        eventId={event.id}
        selection={selection}
        photos={view.photos}
        totalCount={view.totalCount}
      />
    </>
  )
}

// A guest who has no photos left, or was removed, filters nothing.
function filterAlbum ({ album, guestId }) {
  const photos = album.photos.filter(photo => photo.guest_id === guestId)
  if (photos.length === 0) return album
  return { ...album, photos, totalCount: photos.length, guestName: photos[0].guest_name }
}

function renderFooter ({ event, view }) {
  if (event.is_unlocked) return view.totalCount > 0 && <AlbumFooter event={event} {...view} />
  return event.state === 'ended' && <RevealNowButton event={event} />
}

const styles = StyleSheet.create({
  page: { flex: 1 }
})
