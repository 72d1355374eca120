// Mounts only the current photo and its two neighbours, whatever the album's size.

import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Icon } from '#app/components/common/icon.jsx'
import { PhotoImage } from '#app/components/common/photo-image.jsx'
import { Text } from '#app/components/common/text.jsx'
import { MAX_PHOTO_EDGE } from '#shared/looks/geometry.js'
import { colors, spacing } from '#shared/tokens.js'

import { describePhoto } from './describe-photo.js'
import { usePagerGesture } from './use-pager-gesture.js'

export function PhotoPager ({ photos, index, imageHeaders, onStep, onClose }) {
  const { width } = useWindowDimensions()
  const [height, setHeight] = useState(0)
  const photo = photos[index]
  const viewportSize = useMemo(() => ({ width, height }), [width, height])
  const imageSize = useMemo(() => fitInside({ photo, viewportSize }), [photo, viewportSize])
  const { gesture, ...motion } = usePagerGesture({
    photoId: photo.id, index, count: photos.length, viewportSize, imageSize, onStep, onClose
  })

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='img'
        aria-label={describePhoto(photo)}
        collapsable={false}
        style={styles.viewport}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      >
        {[index - 1, index, index + 1].filter(slideIndex => photos[slideIndex]).map(slideIndex => (
          <Slide
            key={photos[slideIndex].id}
            photo={photos[slideIndex]}
            index={slideIndex}
            isCurrent={slideIndex === index}
            viewportSize={viewportSize}
            imageHeaders={imageHeaders}
            {...motion}
          />
        ))}
      </View>
    </GestureDetector>
  )
}

function Slide ({ photo, index, isCurrent, viewportSize, imageHeaders, position, scale, offsetX, offsetY }) {
  const slideWidth = viewportSize.width + spacing.lg
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * slideWidth + (isCurrent ? offsetX.get() : 0) },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 }
    ]
  }))
  // Zooming needs every pixel, but three uploads at the server's size limit would exhaust memory.
  const isOversized = Math.max(photo.width, photo.height) > MAX_PHOTO_EDGE
  const imageProps = { headers: imageHeaders, style: StyleSheet.absoluteFill }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.slide, motionStyle]}>
      <View style={[styles.frame, fitInside({ photo, viewportSize })]}>
        <PhotoImage path={photo.thumbnail_url ?? photo.blurred_url} {...imageProps} />
        {photo.original_url
          ? <PhotoImage path={photo.original_url} allowDownscaling={isOversized} {...imageProps} />
          : (
            <View style={styles.lock}>
              <Icon name='lock-outline' size={16} />
              <Text variant='displayLabel'>Developing</Text>
            </View>
            )}
      </View>
    </Animated.View>
  )
}

function fitInside ({ photo, viewportSize }) {
  const ratio = Math.min(viewportSize.width / photo.width, viewportSize.height / photo.height)
  return { width: photo.width * ratio, height: photo.height * ratio }
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  slide: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.dark.filmFrame },
  lock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.dark.background
  }
})
