import { useCallback, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { Badge } from '#app/components/common/badge.jsx'
import { IconButton } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { LOOKS } from '#shared/looks/catalog.js'
import { formatDateTime, padNumber } from '#shared/time-format.js'
import { durationsMs, spacing } from '#shared/tokens.js'

import { PhotoPager } from './photo-pager.jsx'

const MIN_COUNTER_DIGITS = 2
// The caption does not scroll, so larger text would leave a small phone no room for the photo.
const CAPTION_PROPS = { maxFontSizeMultiplier: 1.3 }

/**
 * Covers the screen with one photo. Render it as the page's last sibling, so that the grid below
 * keeps its position. When the photo leaves `photos`, the viewer moves to the next one.
 */
export function PhotoViewer ({
  photos, totalCount = photos.length, photoId, imageHeaders, renderActions, onChangePhoto, onClose
}) {
  const index = useCurrentIndex({ photos, photoId })
  const photo = photos[index]
  const fadeStyle = useFadeInStyle()
  useBackHandler(onClose)

  useEffect(() => {
    if (!photo) onClose()
    else if (photo.id !== photoId) onChangePhoto(photo.id)
  }, [photo, photoId, onChangePhoto, onClose])

  const step = useCallback(offset => onChangePhoto(photos[index + offset].id), [photos, index, onChangePhoto])
  if (!photo) return null

  const digitCount = Math.max(String(totalCount).length, MIN_COUNTER_DIGITS)
  const header = (
    <View style={styles.header}>
      <IconButton icon='close' label='Close' onPress={() => onClose()} />
      <Text variant='displayLabel' style={styles.fill}>
        {`${padNumber(index + 1, digitCount)} / ${padNumber(totalCount, digitCount)}`}
      </Text>
      <IconButton
        icon='chevron-left'
        label='Previous photo'
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        icon='chevron-right'
        label='Next photo'
        disabled={!photos[index + 1]}
        onPress={() => step(1)}
      />
    </View>
  )
  const footer = (
    <>
      <View style={styles.caption}>
        <View style={styles.fill}>
          <Text variant='title' numberOfLines={1} {...CAPTION_PROPS}>{photo.guest_name}</Text>
          <Text variant='secondary' {...CAPTION_PROPS}>{formatDateTime(photo.taken_at)}</Text>
        </View>
        <Badge label={LOOKS[photo.look].label} />
      </View>
      <View key={photo.id} style={styles.actions}>{renderActions(photo)}</View>
    </>
  )

  return (
    <Animated.View
      role='dialog'
      aria-label='Photo viewer'
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Page theme='dark' header={header} banner={null} footer={footer} isScrollable={false}>
        <PhotoPager
          photos={photos}
          index={index}
          imageHeaders={imageHeaders}
          onStep={step}
          onClose={onClose}
        />
      </Page>
    </Animated.View>
  )
}

function useCurrentIndex ({ photos, photoId }) {
  const foundIndex = photos.findIndex(photo => photo.id === photoId)
  const [lastIndex, setLastIndex] = useState(foundIndex)
  if (foundIndex !== -1 && foundIndex !== lastIndex) setLastIndex(foundIndex)

  return foundIndex === -1 ? Math.min(lastIndex, photos.length - 1) : foundIndex
}

function useFadeInStyle () {
  const opacity = useSharedValue(0)
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.color, reduceMotion: ReduceMotion.Never }))
  }, [opacity])
  return useAnimatedStyle(() => ({ opacity: opacity.get() }))
}

const styles = StyleSheet.create({
  header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.xs }
})
