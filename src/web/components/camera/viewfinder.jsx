import './viewfinder.css'
import { mdiFlash, mdiFlashOff } from '@mdi/js'
import { useLayoutEffect, useRef } from 'preact/hooks'

import { IconButton } from '#web/components/common/button.jsx'
import { useCamera, useCameraSnapshot } from '#web/hooks/use-services.js'

/** The whole live frame, as large as fits. It blinks each time `exposureCount` increases. */
export function Viewfinder ({ exposureCount }) {
  const camera = useCamera()
  const { status, hasFlash, isFlashOn, isLandscape } = useCameraSnapshot()
  const canvasBoxRef = useRef(null)

  useLayoutEffect(() => camera.attach(canvasBoxRef.current), [camera])

  return (
    <div class={`viewfinder ${isLandscape ? 'viewfinder-landscape' : ''}`}>
      <div ref={canvasBoxRef} class='viewfinder-layer' role='img' aria-label='Viewfinder' />
      {status !== 'ready' && (
        <p class='viewfinder-layer viewfinder-status display-label' role='status'>Starting the camera…</p>
      )}
      {exposureCount > 0 && <div key={exposureCount} class='viewfinder-layer viewfinder-blink' />}
      {hasFlash && (
        <IconButton
          icon={isFlashOn ? mdiFlash : mdiFlashOff}
          label='Flash'
          aria-pressed={isFlashOn}
          onClick={() => camera.toggleFlash()}
        />
      )}
    </div>
  )
}
