import { StyleSheet, View } from 'react-native'

import { CameraLayout } from '#app/components/camera/camera-layout.jsx'
import { CameraUnavailable } from '#app/components/camera/camera-unavailable.jsx'
import { LookSwitcher } from '#app/components/camera/look-switcher.jsx'
import { LastShotButton, ShutterRow } from '#app/components/camera/shutter-row.jsx'
import { useCamera } from '#app/components/camera/use-camera.js'
import { Button, IconButton } from '#app/components/common/button.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { useTelemetry } from '#app/hooks/use-telemetry.js'
import { describeFinishedRoll } from '#shared/guest/wording.js'
import { getLookRemovedMessage } from '#shared/looks/catalog.js'
import { spacing } from '#shared/tokens.js'

import { FinishedRoll } from './finished-roll.jsx'
import { GuestBanner } from './guest-banner.jsx'
import { ShotCounter } from './shot-counter.jsx'
import { ShotPicture } from './shot-picture.jsx'
import { UploadStatus } from './upload-status.jsx'

export function CameraScreen ({ session, snapshot, onOpenPhotos }) {
  const services = useServices()
  const telemetry = useTelemetry()
  const { event, shotsLeft, albumAccess } = snapshot
  const isRollFinished = shotsLeft === 0
  const camera = useCamera({ isEnabled: !isRollFinished })
  const lastShot = snapshot.rollTiles.at(-1)
  const photosLabel = albumAccess === 'open' ? 'See the album' : 'See my roll'

  async function capturePhoto ({ look }) {
    const frame = await camera.captureFrame()
    const { base64, tile } = await services.camera.renderPhoto({ frame, look })
    return { image: base64, tile, isSelfie: camera.isSelfie }
  }

  async function takeShot () {
    try {
      await session.takeShot(capturePhoto)
    } catch (error) {
      telemetry.reportError('camera_failed', error)
      services.haptics.playError()
      showError(error)
    }
  }

  if (camera.errorCode) {
    return (
      <CameraUnavailable
        errorCode={camera.errorCode}
        header={<Header title={event.name} />}
        shotsLeft={shotsLeft}
        onRetry={() => camera.retry()}
      >
        <Button label={photosLabel} variant='secondary' onPress={onOpenPhotos} />
      </CameraUnavailable>
    )
  }

  const overlay = (
    <>
      {isRollFinished && (
        <FinishedRoll message={describeFinishedRoll(snapshot, session.now())} lastShot={lastShot}>
          {albumAccess !== 'private' && (
            <Button label={photosLabel} variant='outline' onPress={onOpenPhotos} />
          )}
        </FinishedRoll>
      )}
      <View style={styles.notices}>
        {snapshot.removedLook && !isRollFinished && (
          <Notice icon='filmstrip-off' message={getLookRemovedMessage(snapshot)} style={styles.lookNotice}>
            <IconButton icon='close' label='Dismiss' onPress={() => session.dismissLookNotice()} />
          </Notice>
        )}
        <GuestBanner session={session} snapshot={snapshot} />
      </View>
    </>
  )

  return (
    <CameraLayout
      camera={camera}
      look={snapshot.look}
      header={<Header title={event.name}><UploadStatus snapshot={snapshot} /></Header>}
      overlay={overlay}
    >
      <SegmentGauge value={shotsLeft} total={event.shots_per_guest} />
      <LookSwitcher
        looks={snapshot.allowedLooks}
        value={snapshot.look}
        disabled={isRollFinished}
        onChange={look => session.selectLook(look)}
      />
      <ShutterRow
        camera={camera}
        canShoot={snapshot.canShoot}
        isEmpty={isRollFinished}
        onShoot={takeShot}
        leading={<ShotCounter shotsLeft={shotsLeft} />}
        trailing={(
          <LastShotButton
            label={albumAccess === 'open' ? 'Album' : 'My roll'}
            shotId={lastShot?.clientId}
            onPress={onOpenPhotos}
          >
            {lastShot && <ShotPicture shot={lastShot} />}
          </LastShotButton>
        )}
      />
    </CameraLayout>
  )
}

const styles = StyleSheet.create({
  notices: { position: 'absolute', right: spacing.page, bottom: spacing.sm, left: spacing.page, gap: spacing.xs },
  lookNotice: { paddingVertical: spacing.xs, paddingLeft: spacing.page, paddingRight: 0 }
})
