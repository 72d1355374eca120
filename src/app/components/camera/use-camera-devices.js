import { useCallback, useEffect, useState } from 'react'

import { useIsAppActive } from '#app/hooks/use-is-app-active.js'
import { useServices } from '#app/hooks/use-services.js'
import { useTelemetry } from '#app/hooks/use-telemetry.js'

const ACCESS_ERROR_CODES = ['camera_denied', 'camera_missing']

/** The phone's cameras, or the `errorCode` that keeps the app from them. */
export function useCameraDevices () {
  const { camera } = useServices()
  const telemetry = useTelemetry()
  const isAppActive = useIsAppActive()
  const [devices, setDevices] = useState([])
  const [errorCode, setErrorCode] = useState(null)

  const reportFailure = useCallback(error => {
    telemetry.reportError('camera_failed', error)
    setErrorCode(ACCESS_ERROR_CODES.includes(error.code) ? error.code : 'camera_failed')
  }, [telemetry])

  /** Asks for the permission if it is needed, and resolves to whether a camera is available. */
  const requestDevices = useCallback(async () => {
    try {
      setDevices(await camera.requestDevices())
      setErrorCode(null)
      return true
    } catch (error) {
      reportFailure(error)
      return false
    }
  }, [camera, reportFailure])

  // Picks up a permission that was granted in Settings, without prompting again.
  useEffect(() => {
    if (isAppActive && errorCode === 'camera_denied' && camera.hasPermission()) requestDevices()
  }, [camera, errorCode, isAppActive, requestDevices])

  return { devices, errorCode, requestDevices, reportFailure }
}
