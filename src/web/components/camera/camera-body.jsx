import './camera-body.css'
import { mdiCameraFlipOutline } from '@mdi/js'

import { IconButton } from '#web/components/common/button.jsx'
import { useDarkBrowserBars } from '#web/hooks/use-dark-browser-bars.js'
import { usePageFocus } from '#web/hooks/use-page-focus.js'
import { useCamera, useCameraSnapshot, useSessionSnapshot } from '#web/hooks/use-services.js'
import { useShutter } from '#web/hooks/use-shutter.js'
import { CameraNotices } from './camera-notices.jsx'
import { FinishedRoll } from './finished-roll.jsx'
import { LookSwitcher } from './look-switcher.jsx'
import { RollButton } from './roll-button.jsx'
import { ShotCounter, ShotGauge } from './shot-counter.jsx'
import { UploadStatus } from './upload-status.jsx'
import { Viewfinder } from './viewfinder.jsx'

/** The viewfinder and its controls, which fill the screen and never scroll. */
export function CameraBody ({ onOpenPhotos }) {
  const camera = useCamera()
  const { event, shotsLeft, rollTiles } = useSessionSnapshot()
  const { status, isScreenFlashing } = useCameraSnapshot()
  const { isEnabled, exposureCount, errorCode, releaseShutter } = useShutter()
  const pageRef = usePageFocus()
  useDarkBrowserBars()
  const isFinished = shotsLeft === 0

  return (
    <main ref={pageRef} class='dark camera' tabindex='-1'>
      <div class='camera-header'>
        <h1 class='truncate'><bdi>{event.name}</bdi></h1>
        <UploadStatus />
      </div>
      <div class='camera-stage'>
        {isFinished
          ? <FinishedRoll onOpenPhotos={onOpenPhotos} />
          : <Viewfinder exposureCount={exposureCount} />}
        <CameraNotices shotErrorCode={errorCode} />
      </div>
      <div class='camera-controls'>
        <ShotGauge shotsLeft={shotsLeft} shotsPerGuest={event.shots_per_guest} />
        <LookSwitcher isDisabled={isFinished} />
        <ShotCounter shotsLeft={shotsLeft} />
        <button
          type='button'
          class={`shutter ${!isFinished && status === 'ready' ? 'shutter-ready' : ''}`}
          aria-label='Take photo'
          aria-disabled={!isEnabled}
          disabled={isFinished}
          onClick={releaseShutter}
        />
        <div class='camera-buttons'>
          {!isFinished && (
            <IconButton icon={mdiCameraFlipOutline} label='Switch camera' onClick={() => camera.switchFacing()} />
          )}
          <RollButton lastTile={rollTiles.at(-1)} onClick={onOpenPhotos} />
        </div>
      </div>
      {isScreenFlashing && <div class='camera-screen-flash' />}
    </main>
  )
}
