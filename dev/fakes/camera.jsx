// A camera that sees one still photograph on each side, through the real look renderer.
import { Skia } from '@shopify/react-native-skia'
import { Image } from 'expo-image'
import { useEffect, useImperativeHandle, useState } from 'react'

import { createLookRenderer } from '#app/looks/look-renderer.js'
import { createCodedError } from '#shared/coded-error.js'

import { loadSampleFrame } from './sample-frames.js'

const DEVICES = [{ facing: 'back', hasFlash: true }, { facing: 'front', hasFlash: false }]

const createSurface = (width, height) => Skia.Surface.Make(width, height)

export function createFakeCamera ({ loadFrame = loadSampleFrame } = {}) {
  const { renderPhoto } = createLookRenderer({ createSurface })
  const captures = []
  let accessErrorCode = null
  let isCaptureFailing = false
  let openViewfinder = null

  function Viewfinder ({ ref, facing, look, isActive, onReadyChange, onError, style }) {
    const [source, setSource] = useState(null)

    useImperativeHandle(ref, () => ({
      async captureFrame ({ isFlashOn }) {
        if (isCaptureFailing) throw new Error('The fake capture failed')
        captures.push({ facing, isFlashOn })
        return loadFrame(facing)
      }
    }), [facing])

    useEffect(() => {
      if (!isActive) return
      const viewfinder = { facing, look, onError }
      openViewfinder = viewfinder
      loadFrame(facing).then(frame => renderPhoto({ frame, look })).then(({ base64 }) => {
        if (openViewfinder !== viewfinder) return
        setSource({ uri: `data:image/jpeg;base64,${base64}` })
        onReadyChange(true)
      }, onError)
      return () => {
        if (openViewfinder === viewfinder) openViewfinder = null
      }
    }, [facing, look, isActive, onReadyChange, onError])

    return source && <Image source={source} contentFit='cover' accessibilityLabel='' style={style} />
  }

  const camera = {
    Viewfinder,
    renderPhoto,
    hasPermission: () => accessErrorCode !== 'camera_denied',
    async requestDevices () {
      if (!accessErrorCode) return DEVICES
      throw createCodedError(accessErrorCode, `Fake ${accessErrorCode}`)
    },
    async openSettings () { camera.settingsOpenCount++ },

    captures,
    settingsOpenCount: 0,
    /** `{ facing, look }` while a viewfinder streams, otherwise null. */
    getOpenViewfinder: () => openViewfinder && { facing: openViewfinder.facing, look: openViewfinder.look },
    /** @param {'camera_denied' | 'camera_missing' | null} code */
    setAccessError (code) { accessErrorCode = code },
    setCaptureFailing (isFailing) { isCaptureFailing = isFailing },
    failViewfinder: () => openViewfinder.onError(new Error('The fake camera is in use'))
  }
  return camera
}
