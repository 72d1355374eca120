import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { durationsMs } from '#shared/tokens.js'

/** Collapses its children when `isOpen` turns false, so that what follows slides instead of jumping. */
export function Collapsible ({ isOpen, children }) {
  const [isMounted, setIsMounted] = useState(isOpen)
  const [contentHeight, setContentHeight] = useState(0)
  if (isOpen && !isMounted) setIsMounted(true)
  if (!isMounted) return null

  return isOpen
    ? <View onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>{children}</View>
    : <CollapseAnimation height={contentHeight} setIsMounted={setIsMounted}>{children}</CollapseAnimation>
}

function CollapseAnimation ({ height, setIsMounted, children }) {
  const progress = useSharedValue(1)
  const collapseStyle = useAnimatedStyle(() => ({ height: height * progress.get(), opacity: progress.get() }))

  useEffect(() => {
    progress.set(withTiming(0, { duration: durationsMs.geometry }, () => {
      'worklet'
      scheduleOnRN(setIsMounted, false)
    }))
  }, [progress, setIsMounted])

  return <Animated.View aria-hidden style={[styles.clip, collapseStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' }
})
