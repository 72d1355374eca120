import { useEffect, useLayoutEffect } from 'preact/hooks'

import { CameraBody } from '#web/components/camera/camera-body.jsx'
import { CameraHelp } from '#web/components/camera/camera-help.jsx'
import { Button } from '#web/components/common/button.jsx'
import { useHistoryValue } from '#web/hooks/use-history-value.js'
import { useCamera, useCameraSnapshot, useSessionSnapshot } from '#web/hooks/use-services.js'

export function CameraPage () {
  const camera = useCamera()
  const { look, shotsLeft } = useSessionSnapshot()
  const { status, errorKind } = useCameraSnapshot()
  const [, openView] = useHistoryValue('view')
  const hasShotsLeft = shotsLeft > 0
  const openPhotos = () => openView('photos')

  useLayoutEffect(() => { camera.setLook(look) }, [camera, look])

  useEffect(() => {
    if (hasShotsLeft) camera.start()
  }, [camera, hasShotsLeft])

  if (hasShotsLeft && status === 'error') {
    return (
      <CameraHelp errorKind={errorKind} onRetry={() => camera.start()}>
        <Button variant='plain' onClick={openPhotos}>See my roll</Button>
      </CameraHelp>
    )
  }
  return <CameraBody onOpenPhotos={openPhotos} />
}
