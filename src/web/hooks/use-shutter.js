import { useState } from 'preact/hooks'

import { createDoubleTapFilter } from '#shared/double-tap.js'
import { useCamera, useCameraSnapshot, useServices, useSessionSnapshot } from './use-services.js'

const VIBRATION_MS = 15

/** `exposureCount` increases at the tap, before the shot is encoded, to give feedback at once. */
export function useShutter () {
  const { session } = useServices()
  const camera = useCamera()
  const { canShoot } = useSessionSnapshot()
  const { status } = useCameraSnapshot()
  const [exposureCount, setExposureCount] = useState(0)
  const [errorCode, setErrorCode] = useState(null)
  const [acceptTap] = useState(createDoubleTapFilter)
  const isEnabled = canShoot && status === 'ready'

  async function releaseShutter (event) {
    if (!isEnabled || !acceptTap(event.timeStamp)) return
    setExposureCount(exposureCount + 1)
    setErrorCode(null)
    navigator.vibrate?.(VIBRATION_MS)
    try {
      await session.takeShot(() => camera.capture())
    } catch (error) {
      // A roll that another tab finished has its own screen.
      if (error.code !== 'roll_finished') setErrorCode('capture_failed')
    }
  }

  return { isEnabled, exposureCount, errorCode, releaseShutter }
}
