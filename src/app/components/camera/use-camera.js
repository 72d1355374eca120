// The state of a viewfinder and its capture, for the guest's camera and the test camera.
import { useEffect, useRef, useState } from 'react'

import { useIsAppActive } from '#app/hooks/use-is-app-active.js'
import { useIsScreenActive } from '#app/hooks/use-screen.js'
import { useServices } from '#app/hooks/use-services.js'

import { useCameraDevices } from './use-camera-devices.js'

// The time that auto-exposure needs to settle on a face lit by the screen.
const SCREEN_FLASH_LEAD_MS = 300

/** With `isEnabled` false no camera is opened; with `isPaused` the open one stops streaming. */
export function useCamera ({ isEnabled = true, isPaused = false } = {}) {
  const { haptics } = useServices()
  const { devices, errorCode, requestDevices, reportFailure } = useCameraDevices()
  const isAppActive = useIsAppActive()
  const isScreenActive = useIsScreenActive()
  const viewfinderRef = useRef(null)
  const [deviceIndex, setDeviceIndex] = useState(0)
  const [isStreaming, setIsStreaming] = useState(false)
  const [isFlashSelected, setIsFlashSelected] = useState(false)
  const [isCapturing, setIsCapturing] = useState(false)
  const [captureCount, setCaptureCount] = useState(0)

  useEffect(() => {
    if (isEnabled) requestDevices()
  }, [isEnabled, requestDevices])

  const device = isEnabled && !errorCode ? devices[deviceIndex] : undefined
  const isActive = isAppActive && isScreenActive && !isPaused
  const isSelfie = device?.facing === 'front'
  const canFlash = Boolean(device?.hasFlash) || isSelfie
  const isFlashOn = canFlash && isFlashSelected
  const usesScreenFlash = isFlashOn && !device.hasFlash

  async function captureFrame () {
    haptics.playShutter()
    setCaptureCount(count => count + 1)
    setIsCapturing(true)
    try {
      if (usesScreenFlash) await new Promise(resolve => setTimeout(resolve, SCREEN_FLASH_LEAD_MS))
      return await viewfinderRef.current.captureFrame({ isFlashOn: isFlashOn && !usesScreenFlash })
    } finally {
      setIsCapturing(false)
    }
  }

  return {
    errorCode: isEnabled ? errorCode : null,
    retry: requestDevices,
    facing: device?.facing,
    isSelfie,
    isReady: Boolean(device) && isActive && isStreaming,
    canSwitch: Boolean(device) && devices.length > 1,
    canFlash,
    isFlashOn,
    isScreenFlashing: isCapturing && usesScreenFlash,
    isCapturing,
    captureCount,
    captureFrame,
    viewfinderProps: device && {
      ref: viewfinderRef,
      facing: device.facing,
      isActive,
      onReadyChange: setIsStreaming,
      onError: reportFailure
    },

    switchFacing () {
      haptics.playSelection()
      setIsStreaming(false)
      setDeviceIndex((deviceIndex + 1) % devices.length)
    },

    toggleFlash () {
      haptics.playSelection()
      setIsFlashSelected(!isFlashSelected)
    }
  }
}
