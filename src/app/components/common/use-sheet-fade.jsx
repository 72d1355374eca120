import { useCallback, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming
} from 'react-native-reanimated'

import { durationsMs } from '#shared/tokens.js'

const TIMING = { duration: durationsMs.geometry, reduceMotion: ReduceMotion.Never }

/**
 * Under reduced motion the library shows and hides a sheet at once. `FadeContainer` then fades the
 * sheet and its backdrop, and the dismissal has to wait for `fadeOutMs`.
 */
export function useSheetFade (isOpen) {
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(0)
  const FadeContainer = useCallback(props => <OpacityLayer opacity={opacity} {...props} />, [opacity])

  useEffect(() => {
    if (isMotionReduced) opacity.set(withTiming(isOpen ? 1 : 0, TIMING))
  }, [isMotionReduced, isOpen, opacity])

  return isMotionReduced ? { FadeContainer, fadeOutMs: TIMING.duration } : { fadeOutMs: 0 }
}

function OpacityLayer ({ opacity, children }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>
}
