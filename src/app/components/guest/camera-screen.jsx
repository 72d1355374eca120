import { ScrollView, StyleSheet, View } from 'react-native'

import { CameraLayout } from '#app/components/camera/camera-layout.jsx'
import { CameraUnavailable } from '#app/components/camera/camera-unavailable.jsx'
import { LookSwitcher } from '#app/components/camera/look-switcher.jsx'
import { LastShotButton, ShutterRow } from '#app/components/camera/shutter-row.jsx'
import { useCamera } from '#app/components/camera/use-camera.js'
import { Button, IconButton } from '#app/components/common/button.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { useTelemetry } from '#app/hooks/use-telemetry.js'
import { formatCount } from '#shared/count-format.js'
import { getLookRemovedMessage } from '#shared/looks/catalog.js'
import { getErrorMessage } from '#shared/messages.js'
import { colors, spacing } from '#shared/tokens.js'

import { getRollFinishedMessage } from './describe-reveal.js'
import { GuestBanner } from './guest-banner.jsx'
import { ShotCounter } from './shot-counter.jsx'
import { ShotPicture } from './shot-picture.jsx'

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
        lead={`You have ${formatCount(shotsLeft, 'shot')} waiting.`}
        onRetry={() => camera.retry()}
      >
        <Button label={photosLabel} variant='secondary' onPress={onOpenPhotos} />
      </CameraUnavailable>
    )
  }

  const overlay = (
    <>
      {isRollFinished && (
        <RollFinished message={getRollFinishedMessage({ snapshot, now: session.now() })} lastShot={lastShot}>
          {albumAccess !== 'private' && (
            <Button label={photosLabel} variant='outline' onPress={onOpenPhotos} />
          )}
        </RollFinished>
      )}
      <View style={styles.notices}>
        {snapshot.removedLook && !isRollFinished && (
          <Notice icon='filmstrip-off' message={getLookRemovedMessage(snapshot)} style={styles.lookNotice}>
            <IconButton icon='close' label='Dismiss' onPress={() => session.dismissLookNotice()} />
          </Notice>
        )}
        <GuestBanner snapshot={snapshot} />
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

function getUploadStatus ({ pendingCount, sentCount, refusedTiles, albumAccess }) {
  if (pendingCount > 0) return { icon: 'cloud-upload-outline', label: `${pendingCount} pending` }
  if (refusedTiles.length > 0) return { icon: 'alert-outline', label: `${refusedTiles.length} not sent` }
  if (sentCount === 0) return null
  return { icon: 'check', label: albumAccess === 'private' ? `${sentCount} sent` : 'All sent' }
}

function UploadStatus ({ snapshot }) {
  const status = getUploadStatus(snapshot)
  if (!status) return null

  return (
    <View style={styles.status}>
      <Icon name={status.icon} size={16} color='textSecondary' />
      <Text variant='secondary' maxFontSizeMultiplier={1.3}>{status.label}</Text>
    </View>
  )
}

function RollFinished ({ message, lastShot, children }) {
  return (
    <View style={styles.finished}>
      {lastShot && <View style={styles.finishedPicture}><ShotPicture shot={lastShot} /></View>}
      <ScrollView contentContainerStyle={styles.finishedContent}>
        <Text variant='headline' align='center'>{getErrorMessage('roll_finished')}</Text>
        <Text align='center'>{message}</Text>
        {children}
      </ScrollView>
    </View>
  )
}

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  notices: { position: 'absolute', right: spacing.md, bottom: spacing.sm, left: spacing.md, gap: spacing.xs },
  lookNotice: { paddingVertical: spacing.xs, paddingLeft: spacing.page, paddingRight: 0 },
  finished: { ...FILL, backgroundColor: colors.dark.background },
  finishedPicture: { ...FILL, opacity: 0.14 },
  finishedContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl }
})
