import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SavePhotoAction, SharePhotoAction } from '#app/components/album/photo-actions.jsx'
import { PhotoGrid } from '#app/components/album/photo-grid.jsx'
import { PhotoViewer } from '#app/components/album/photo-viewer.jsx'
import { BackToCameraButton } from '#app/components/camera/back-to-camera-button.jsx'
import { EmptyState, ErrorState } from '#app/components/common/empty-state.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useDeviceHeaders } from '#app/guest/guest-sessions-provider.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { formatCount } from '#shared/count-format.js'
import { createGuestAlbum } from '#shared/guest/album.js'
import { describeEmptyAlbum } from '#shared/guest/wording.js'
import { spacing } from '#shared/tokens.js'

import { AlbumTabs } from './album-tabs.jsx'
import { getEventNameVariant } from './event-name-variant.js'
import { GuestBanner } from './guest-banner.jsx'
import { RecoveryLinkButton } from './recovery-link-button.jsx'
import { RefusedShots } from './refused-shots.jsx'
import { ReportPhotoAction } from './report-photo-action.jsx'

function useAlbum (session) {
  const [album] = useState(() => createGuestAlbum({ session }))
  useEffect(() => {
    album.start()
    return album.stop
  }, [album])
  return useSyncExternalStore(album.subscribe, album.getSnapshot)
}

function useRevealFeedback ({ session, shouldPlay }) {
  const { haptics } = useServices()
  useEffect(() => {
    if (!shouldPlay) return
    haptics.playSuccess()
    session.markRevealSeen()
  }, [haptics, session, shouldPlay])
}

/** The unlocked album: everyone's photos, or the guest's own. */
export function AlbumScreen ({ session, snapshot, onBackToCamera }) {
  const { event, guest, rollTiles, pendingCount } = snapshot
  const isLive = snapshot.screen === 'camera'
  const imageHeaders = useDeviceHeaders()
  const insets = useSafeAreaInsets()
  const album = useAlbum(session)
  const [tabId, setTabId] = useState('everyone')
  const [photoId, setPhotoId] = useState(null)
  const ownPhotos = useMemo(() => rollTiles.flatMap(shot => shot.photo ?? []), [rollTiles])
  const openPhoto = useCallback(photo => setPhotoId(photo.id), [])
  const closePhoto = useCallback(() => setPhotoId(null), [])
  useRevealFeedback({ session, shouldPlay: snapshot.shouldPlayReveal && album.photos.length > 0 })

  const { status, photos, totalCount } = tabId === 'everyone'
    ? album
    : { status: 'ready', photos: ownPhotos, totalCount: ownPhotos.length }
  const tabs = [
    { id: 'everyone', label: 'Everyone', count: album.status === 'ready' ? album.totalCount : undefined },
    { id: 'own', label: 'My roll', count: ownPhotos.length }
  ]

  const heading = (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text variant='label'>{isLive ? 'Developing as you shoot' : 'Fresh from the lab'}</Text>
        <Text variant={getEventNameVariant(event.name)}>{event.name}</Text>
      </View>
      <AlbumTabs tabs={tabs} value={tabId} onChange={setTabId} />
      {pendingCount > 0 && (
        <Notice icon='cloud-upload-outline' message={`Still sending ${formatCount(pendingCount, 'shot')}.`} />
      )}
      <RefusedShots session={session} snapshot={snapshot} />
    </View>
  )

  const emptyState = (
    <EmptyAlbum status={status} isOwn={tabId === 'own'} snapshot={snapshot} onRetry={() => session.wake()} />
  )

  const renderActions = photo => (
    <>
      <SavePhotoAction photo={photo} imageHeaders={imageHeaders} />
      <SharePhotoAction photo={photo} imageHeaders={imageHeaders} />
      {photo.guest_id !== guest.id && <ReportPhotoAction session={session} photo={photo} />}
    </>
  )

  return (
    <>
      <View aria-hidden={photoId !== null} style={styles.screen}>
        <Page
          header={<Header onBack={onBackToCamera}><RecoveryLinkButton session={session} /></Header>}
          banner={<GuestBanner session={session} snapshot={snapshot} />}
          footer={isLive && <BackToCameraButton onPress={onBackToCamera} />}
          isScrollable={false}
        >
          <PhotoGrid
            photos={photos}
            imageHeaders={imageHeaders}
            revealKey={`guest:${event.id}`}
            header={heading}
            empty={emptyState}
            isLoading={status === 'loading'}
            bottomInset={isLive ? 0 : insets.bottom}
            onOpenPhoto={openPhoto}
          />
        </Page>
      </View>
      {photoId && (
        <PhotoViewer
          photos={photos}
          totalCount={totalCount}
          photoId={photoId}
          imageHeaders={imageHeaders}
          renderActions={renderActions}
          onChangePhoto={setPhotoId}
          onClose={closePhoto}
        />
      )}
    </>
  )
}

function EmptyAlbum ({ status, isOwn, snapshot, onRetry }) {
  if (status === 'error') return <ErrorState error={{ code: 'network_error' }} onRetry={onRetry} />
  if (isOwn) return <EmptyState title='Nothing on this roll' message='You have no shots in the album.' />
  return <EmptyState title='No photos here' message={describeEmptyAlbum(snapshot)} />
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  heading: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs
  },
  title: { gap: spacing.xs }
})
