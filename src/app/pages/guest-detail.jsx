import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useParams } from 'react-router-native'

import { useEvent } from '#app/api/events.js'
import { useGuests, useRemoveGuest } from '#app/api/guests.js'
import { usePhotos } from '#app/api/photos.js'
import { useSession } from '#app/api/session.jsx'
import { HostPhotoViewer } from '#app/components/album/host-photo-viewer.jsx'
import { PhotoGridSkeleton } from '#app/components/album/photo-grid-skeleton.jsx'
import { PhotoGrid } from '#app/components/album/photo-grid.jsx'
import { usePhotoSelection } from '#app/components/album/use-photo-selection.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState, ErrorState } from '#app/components/common/empty-state.jsx'
import { showSuccess } from '#app/components/common/flash-messages.jsx'
import { GuestSummary } from '#app/components/guest-detail/guest-summary.jsx'
import { RecoveryButton } from '#app/components/guest-detail/recovery-button.jsx'
import { RemoveGuestSheet } from '#app/components/guest-detail/remove-guest-sheet.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'
import { buildEventPath } from '#app/routes.js'
import { spacing } from '#shared/tokens.js'

const NO_PHOTOS = []

export function GuestDetailPage () {
  const { eventId, guestId } = useParams()
  const eventQuery = useEvent(eventId)
  const guestsQuery = useGuests(eventId)
  const removal = useRemoveGuest(eventId)
  // The refetched list loses a removed guest while this screen is still sliding away.
  const [removedGuest, setRemovedGuest] = useState(null)
  const guest = guestsQuery.data?.find(({ id }) => id === guestId) ?? removedGuest
  const error = eventQuery.error ?? guestsQuery.error
  const fallbackPath = buildEventPath({ eventId })
  const goBack = useGoBack(fallbackPath)
  const header = <Header title={guest?.display_name ?? 'Guest'} fallbackPath={fallbackPath} />

  function removeGuest () {
    setRemovedGuest(guest)
    removal.mutate(guestId, {
      onSuccess () {
        showSuccess(`${guest.display_name} was removed`)
        goBack()
      }
    })
  }

  if (eventQuery.data && guest) {
    return (
      <GuestDetail
        event={eventQuery.data}
        guest={guest}
        header={header}
        removal={removal}
        onRemove={removeGuest}
      />
    )
  }
  if (error) {
    const refetch = () => Promise.all([eventQuery.refetch(), guestsQuery.refetch()])
    return <Page header={header}><ErrorState error={error} onRetry={refetch} /></Page>
  }
  if (guestsQuery.data && !guest) {
    return (
      <Page header={header}>
        <EmptyState
          icon='account-off-outline'
          title='No longer here'
          message='This guest was removed from the event.'
        />
      </Page>
    )
  }
  return <Page header={header} isScrollable={false}><PhotoGridSkeleton /></Page>
}

function GuestDetail ({ event, guest, header, removal, onRemove }) {
  const photosQuery = usePhotos({ eventId: event.id, guestId: guest.id })
  const selection = usePhotoSelection({ photosQuery })
  const { openPhoto } = selection
  const [isConfirming, setIsConfirming] = useState(false)

  function openConfirmation () {
    removal.reset()
    setIsConfirming(true)
  }

  const footer = (
    <View style={styles.actions}>
      <RecoveryButton event={event} guest={guest} style={styles.action} />
      <Button label='Remove guest' variant='outline' style={styles.action} onPress={openConfirmation} />
    </View>
  )

  return (
    <>
      <View style={styles.page} aria-hidden={Boolean(selection.photoId)}>
        <Page header={header} footer={footer} isScrollable={false}>
          <GuestPhotos event={event} guest={guest} photosQuery={photosQuery} onOpenPhoto={openPhoto} />
        </Page>
      </View>
      <RemoveGuestSheet
        isOpen={isConfirming && !removal.isSuccess}
        guest={guest}
        removal={removal}
        onConfirm={onRemove}
        onClose={() => setIsConfirming(false)}
      />
      <HostPhotoViewer eventId={event.id} selection={selection} photos={photosQuery.data?.photos} />
    </>
  )
}

function GuestPhotos ({ event, guest, photosQuery, onOpenPhoto }) {
  const { headers } = useSession()
  const { data: album, error, refetch } = photosQuery

  function renderEmpty () {
    if (album) {
      const message = event.state === 'live' ? 'Their shots show up here as they’re taken.' : null
      return <EmptyState title='No photos' message={message} style={styles.state} />
    }
    return error ? <ErrorState error={error} onRetry={refetch} style={styles.state} /> : <PhotoGridSkeleton />
  }

  return (
    <PhotoGrid
      photos={album?.photos ?? NO_PHOTOS}
      imageHeaders={headers}
      header={<GuestSummary event={event} guest={guest} />}
      empty={renderEmpty()}
      hasHeadings={false}
      onOpenPhoto={onOpenPhoto}
    />
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  state: { paddingHorizontal: spacing.page, paddingTop: spacing.xl }
})
