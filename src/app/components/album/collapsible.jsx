import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { durationsMs } from '#shared/tokens.js'

/** Folds its children away when `isOpen` turns false, so that what follows slides instead of jumping. */
export function Collapsible ({ isOpen, children }) {
  const [isMounted, setIsMounted] = useState(isOpen)
  const [contentHeight, setContentHeight] = useState(0)
  if (isOpen && !isMounted) setIsMounted(true)
  if (!isMounted) return null

  return isOpen
    ? <View onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>{children}</View>
    : <Folding height={contentHeight} setIsMounted={setIsMounted}>{children}</Folding>
}

function Folding ({ height, setIsMounted, children }) {
  const progress = useSharedValue(1)
  const foldStyle = useAnimatedStyle(() => ({ height: height * progress.get(), opacity: progress.get() }))

  useEffect(() => {
    progress.set(withTiming(0, { duration: durationsMs.geometry }, () => {
      'worklet'
      scheduleOnRN(setIsMounted, false)
    }))
  }, [progress, setIsMounted])

  return <Animated.View aria-hidden style={[styles.folding, foldStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  folding: { overflow: 'hidden' }
})
