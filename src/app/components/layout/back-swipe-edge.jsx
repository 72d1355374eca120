import { useMemo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useGoBack } from '#app/hooks/use-screen.js'
import { spacing } from '#shared/tokens.js'

// A release goes back when the finger, continuing for this long, would pass the screen's middle.
const PROJECTION_SECONDS = 0.2

/** A strip inside the left page margin that drags the screen's `progress` from 1 towards 0. */
export function BackSwipeEdge ({ progress }) {
  const { width } = useWindowDimensions()
  const goBack = useGoBack()

  const gesture = useMemo(() => Gesture.Pan()
    .activeOffsetX(spacing.sm)
    .onUpdate(({ translationX }) => {
      progress.value = 1 - Math.max(0, translationX) / width
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && translationX + velocityX * PROJECTION_SECONDS > width / 2) scheduleOnRN(goBack)
      else progress.value = withTiming(1)
    }), [progress, width, goBack])

  return <GestureDetector gesture={gesture}><View collapsable={false} style={styles.edge} /></GestureDetector>
}

const styles = StyleSheet.create({
  // It starts below the header, whose back button reaches into the margin.
  edge: { position: 'absolute', top: 110, bottom: 0, left: 0, width: spacing.lg }
})
