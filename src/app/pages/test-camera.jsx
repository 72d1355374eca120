import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSearchParams } from 'react-router-native'

import { CameraLayout } from '#app/components/camera/camera-layout.jsx'
import { CameraUnavailable } from '#app/components/camera/camera-unavailable.jsx'
import { LookSwitcher } from '#app/components/camera/look-switcher.jsx'
import { LastShotButton, ShutterRow } from '#app/components/camera/shutter-row.jsx'
import { TestShotGallery } from '#app/components/camera/test-shot-gallery.jsx'
import { TestShotPicture } from '#app/components/camera/test-shot-picture.jsx'
import { useCamera } from '#app/components/camera/use-camera.js'
import { useAddTestShot, useTestShots } from '#app/components/camera/use-test-shots.js'
import { Button, TileButton } from '#app/components/common/button.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import { useServices } from '#app/hooks/use-services.js'
import { LOOK_IDS, LOOKS } from '#shared/looks/catalog.js'
import { spacing } from '#shared/tokens.js'

export function TestCameraPage () {
  const requestedLook = useSearchParams()[0].get('look')
  const [look, setLook] = useState(LOOK_IDS.includes(requestedLook) ? requestedLook : LOOK_IDS[0])
  const [isGalleryOpen, setIsGalleryOpen] = useState(false)
  const shots = useTestShots()
  const openGallery = () => setIsGalleryOpen(true)

  if (isGalleryOpen) return <TestShotGallery shots={shots} onClose={() => setIsGalleryOpen(false)} />
  return <TestCamera look={look} lastShot={shots[0]} onChangeLook={setLook} onOpenGallery={openGallery} />
}

function TestCamera ({ look, lastShot, onChangeLook, onOpenGallery }) {
  const { imagePicker } = useServices()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const camera = useCamera({ isPaused: isPickerOpen })
  const addShot = useAddTestShot()
  const isLargeText = useIsLargeText()
  const header = <Header title='Test camera' caption={!isLargeText && 'Never uploaded'} />

  function takeShot (captureFrame) {
    const onError = () => showError('That test shot didn’t save. Try again.')
    addShot.mutate({ captureFrame, look }, { onError })
  }

  // The viewfinder pauses meanwhile, because two sessions cannot share one camera.
  async function captureWithPicker () {
    setIsPickerOpen(true)
    try {
      return await imagePicker.captureFrame({ facing: camera.facing })
    } finally {
      setIsPickerOpen(false)
    }
  }

  if (camera.errorCode) {
    return (
      <CameraUnavailable
        errorCode={camera.errorCode}
        header={header}
        onRetry={() => camera.retry()}
      >
        {lastShot && <Button label='See my test shots' variant='secondary' onPress={onOpenGallery} />}
      </CameraUnavailable>
    )
  }

  return (
    <CameraLayout camera={camera} look={look} header={header}>
      <Text variant='secondary' align='center' maxFontSizeMultiplier={1.3}>{LOOKS[look].description}</Text>
      <LookSwitcher looks={LOOK_IDS} value={look} onChange={onChangeLook} />
      <ShutterRow
        camera={camera}
        canShoot={!addShot.isPending}
        onShoot={() => takeShot(camera.captureFrame)}
        leading={(
          <TileButton
            icon='cellphone-screenshot'
            label='Phone camera'
            disabled={!camera.facing}
            isBusy={addShot.isPending}
            style={styles.pickerButton}
            onPress={() => takeShot(captureWithPicker)}
          />
        )}
        trailing={(
          <LastShotButton label='Test shots' shotId={lastShot?.id} onPress={onOpenGallery}>
            {lastShot && <TestShotPicture shot={lastShot} />}
          </LastShotButton>
        )}
      />
    </CameraLayout>
  )
}

const styles = StyleSheet.create({
  pickerButton: { maxWidth: 80, marginRight: spacing.sm, borderWidth: 0, paddingVertical: 0 }
})
