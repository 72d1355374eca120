import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

import { useColors } from '#app/styles/theme.jsx'

const PULSE_DURATION_MS = 900

/** Wraps the blocks of one loading layout, pulses them together and announces "Loading". */
export function SkeletonGroup ({ style, children }) {
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }))

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)
  }, [opacity])

  return (
    <Animated.View accessible role='progressbar' aria-label='Loading' style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  )
}

export function Skeleton ({ width, height, style }) {
  const colors = useColors()
  return <View style={[{ width, height, backgroundColor: colors.divider }, style]} />
}
