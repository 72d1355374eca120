import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useParams } from 'react-router-native'

import { useGuests, useRemoveGuest } from '#app/api/guests.js'
import { usePhotos } from '#app/api/photos.js'
import { HostPhotoViewer } from '#app/components/album/host-photo-viewer.jsx'
import { PhotoGridSkeleton } from '#app/components/album/photo-grid-skeleton.jsx'
import { usePhotoSelection } from '#app/components/album/use-photo-selection.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { showSuccess } from '#app/components/common/flash-messages.jsx'
import { EventLoader } from '#app/components/events/event-loader.jsx'
import { GuestPhotos } from '#app/components/guest-detail/guest-photos.jsx'
import { RecoveryButton } from '#app/components/guest-detail/recovery-button.jsx'
import { RemoveGuestSheet } from '#app/components/guest-detail/remove-guest-sheet.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { PlaceholderPage } from '#app/components/layout/placeholder-page.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'
import { buildEventPath } from '#app/routes.js'
import { spacing } from '#shared/tokens.js'

export function GuestDetailPage () {
  const { eventId, guestId } = useParams()
  const guestsQuery = useGuests(eventId)
  const removal = useRemoveGuest(eventId)
  // The refetched list loses a removed guest while this screen is still sliding away.
  const [removedGuest, setRemovedGuest] = useState(null)
  const guest = guestsQuery.data?.find(({ id }) => id === guestId) ?? removedGuest
  const goBack = useGoBack(buildEventPath({ eventId }))
  const header = <Header title={guest?.display_name ?? 'Guest'} onBack={goBack} />
  const placeholderProps = { skeleton: <PhotoGridSkeleton />, isFullWidth: true }

  function removeGuest () {
    setRemovedGuest(guest)
    removal.mutate(guestId, {
      onSuccess () {
        showSuccess(`${guest.display_name} was removed`)
        goBack()
      }
    })
  }

  function renderGuest ({ data: event }) {
    if (guest) {
      return (
        <GuestDetail event={event} guest={guest} header={header} removal={removal} onRemove={removeGuest} />
      )
    }
    if (!guestsQuery.data) {
      return <PlaceholderPage header={header} query={guestsQuery} {...placeholderProps} />
    }

    return (
      <Page header={header} footer={<Button label='Go back' onPress={goBack} />}>
        <EmptyState
          icon='account-off-outline'
          title='No longer here'
          message='This guest was removed from the event.'
        />
      </Page>
    )
  }

  return <EventLoader title='Guest' {...placeholderProps}>{renderGuest}</EventLoader>
}

function GuestDetail ({ event, guest, header, removal, onRemove }) {
  const photosQuery = usePhotos({ eventId: event.id, guestId: guest.id })
  const selection = usePhotoSelection({ photosQuery })
  const { openPhoto } = selection
  const [isConfirming, setIsConfirming] = useState(false)

  const footer = (
    <View style={styles.actions}>
      <RecoveryButton event={event} guest={guest} style={styles.action} />
      <Button label='Remove guest' variant='outline' style={styles.action} onPress={() => setIsConfirming(true)} />
    </View>
  )

  return (
    <>
      <View style={styles.page} aria-hidden={Boolean(selection.photoId)}>
        <Page header={header} footer={footer} isScrollable={false}>
          <GuestPhotos event={event} guest={guest} query={photosQuery} onOpenPhoto={openPhoto} />
        </Page>
      </View>
      <RemoveGuestSheet
        isOpen={isConfirming && !removal.isSuccess}
        guest={guest}
        mutation={removal}
        onConfirm={onRemove}
        onClose={() => setIsConfirming(false)}
      />
      <HostPhotoViewer eventId={event.id} selection={selection} photos={photosQuery.data?.photos} />
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' }
})
