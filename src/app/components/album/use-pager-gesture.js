// The viewer's gestures: swipe between photos, pinch or double-tap to zoom, drag a zoomed photo,
// and drag down to close.

import { useLayoutEffect, useMemo, useRef } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { durationsMs } from '#shared/tokens.js'

const MIN_PINCH_SCALE = 0.7
const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const MIN_PAN_DISTANCE = 8
const MAX_TAP_DISTANCE = 12
const CLOSE_DISTANCE = 140
const MIN_PAGE_FRACTION = 0.3
const EDGE_OVERSCROLL = 0.12
// A release counts as if the finger had travelled on for this long.
const PROJECTION_SECONDS = 0.15
const TIMING = { duration: durationsMs.geometry }

/**
 * `position` is the fractional index in view. `scale`, `offsetX` and `offsetY` transform the current
 * photo. `viewportSize` and `imageSize` are `{ width, height }` at scale 1.
 */
export function usePagerGesture ({ photoId, index, count, viewportSize, imageSize, onStep, onClose }) {
  const position = useSharedValue(index)
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)
  const panMode = useSharedValue('none')
  const shownPhotoIdRef = useRef(photoId)

  useLayoutEffect(() => {
    // A late shot or a deletion shifts the index of the same photo, which must not move on screen.
    if (shownPhotoIdRef.current === photoId) {
      position.set(index)
      return
    }
    shownPhotoIdRef.current = photoId
    position.set(withTiming(index, TIMING))
    scale.set(1)
    offsetX.set(0)
    offsetY.set(0)
  }, [photoId, index, position, scale, offsetX, offsetY])

  const gesture = useMemo(() => {
    // Animates to a zoom whose offsets leave no gap at the viewport's edges.
    function settleZoom (nextScale, x, y) {
      'worklet'
      const maxX = Math.max(0, (imageSize.width * nextScale - viewportSize.width) / 2)
      const maxY = Math.max(0, (imageSize.height * nextScale - viewportSize.height) / 2)
      scale.set(withTiming(nextScale, TIMING))
      offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING))
      offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING))
    }

    function endPaging (event) {
      'worklet'
      const projectedX = event.translationX + event.velocityX * PROJECTION_SECONDS
      const pageFraction = -projectedX / viewportSize.width
      const step = Math.abs(pageFraction) > MIN_PAGE_FRACTION ? Math.sign(pageFraction) : 0
      const nextIndex = clamp(index + step, 0, count - 1)
      position.set(withTiming(nextIndex, TIMING))
      if (nextIndex !== index) scheduleOnRN(onStep, step)
    }

    const pan = Gesture.Pan()
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .onStart(() => panMode.set('none'))
      .onChange(event => {
        if (scale.get() > 1 || event.numberOfPointers > 1) {
          panMode.set('zoomed')
        } else if (panMode.get() === 'none' && (event.translationX !== 0 || event.translationY !== 0)) {
          panMode.set(Math.abs(event.translationX) >= Math.abs(event.translationY) ? 'paging' : 'closing')
        }

        if (panMode.get() === 'paging') {
          const nextPosition = index - event.translationX / viewportSize.width
          position.set(clamp(nextPosition, -EDGE_OVERSCROLL, count - 1 + EDGE_OVERSCROLL))
        } else {
          offsetX.set(offsetX.get() + event.changeX)
          offsetY.set(offsetY.get() + event.changeY)
        }
      })
      .onEnd(event => {
        const x = offsetX.get() + event.velocityX * PROJECTION_SECONDS
        const y = offsetY.get() + event.velocityY * PROJECTION_SECONDS
        if (panMode.get() === 'paging') {
          endPaging(event)
        } else if (panMode.get() === 'closing' && y > CLOSE_DISTANCE) {
          scheduleOnRN(onClose)
        } else {
          position.set(withTiming(index, TIMING))
          settleZoom(clamp(scale.get(), 1, MAX_SCALE), x, y)
        }
      })

    const pinch = Gesture.Pinch()
      .onChange(event => {
        // Keeps the point between the fingers in place.
        const focalX = event.focalX - viewportSize.width / 2
        const focalY = event.focalY - viewportSize.height / 2
        const ratio = clamp(scale.get() * event.scaleChange, MIN_PINCH_SCALE, MAX_SCALE) / scale.get()
        scale.set(scale.get() * ratio)
        offsetX.set(focalX + (offsetX.get() - focalX) * ratio)
        offsetY.set(focalY + (offsetY.get() - focalY) * ratio)
      })
      .onEnd(() => settleZoom(Math.max(scale.get(), 1), offsetX.get(), offsetY.get()))

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(event => {
        const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE
        const x = (viewportSize.width / 2 - event.x) * (nextScale - 1)
        const y = (viewportSize.height / 2 - event.y) * (nextScale - 1)
        settleZoom(nextScale, x, y)
      })

    return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch))
  }, [index, count, viewportSize, imageSize, onStep, onClose, position, scale, offsetX, offsetY, panMode])

  return { gesture, position, scale, offsetX, offsetY }
}
