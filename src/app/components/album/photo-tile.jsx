import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion, useAnimatedStyle, useReducedMotion, useSharedValue, withDelay, withTiming
} from 'react-native-reanimated'

import { PhotoImage } from '#app/components/common/photo-image.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { colors } from '#shared/tokens.js'

import { describePhoto } from './describe-photo.js'

const REVEAL_LEAD_MS = 500
const REVEAL_STAGGER_MS = 110
const REVEAL_FADE_MS = 700
// More than a screenful, so that a tile scrolled into view never waits for long.
const MAX_STAGGERED_TILE_COUNT = 18

export const PhotoTile = memo(function PhotoTile ({ photo, index, size, reveal, imageHeaders, onPress }) {
  const imageProps = { headers: imageHeaders, recyclingKey: photo.id, style: StyleSheet.absoluteFill }
  const basePath = reveal.mode === 'none' ? photo.thumbnail_url ?? photo.blurred_url : photo.blurred_url

  return (
    <Touchable aria-label={describePhoto(photo)} style={[styles.tile, size]} onPress={() => onPress(photo)}>
      {reveal.mode !== 'unknown' && <PhotoImage path={basePath} {...imageProps} />}
      {reveal.mode === 'playing' && photo.thumbnail_url && (
        <SharpeningImage
          key={photo.id}
          path={photo.thumbnail_url}
          index={index}
          reveal={reveal}
          {...imageProps}
        />
      )}
    </Touchable>
  )
})

// Fades in over the blurred image once it has loaded and its turn has come. With reduced motion
// all tiles fade together.
function SharpeningImage ({ index, reveal, ...imageProps }) {
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  function startFade () {
    const order = Math.min(Math.max(index - reveal.firstPhotoIndex, 0), MAX_STAGGERED_TILE_COUNT)
    const startAt = reveal.startedAt + REVEAL_LEAD_MS + (isMotionReduced ? 0 : order * REVEAL_STAGGER_MS)
    const fade = withTiming(1, { duration: REVEAL_FADE_MS, reduceMotion: ReduceMotion.Never })
    opacity.set(withDelay(Math.max(startAt - Date.now(), 0), fade, ReduceMotion.Never))
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <PhotoImage {...imageProps} transition={0} onLoad={startFade} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.light.divider }
})
