import { useLayoutEffect, useRef } from 'react'
import { ReduceMotion, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'

import { durationsMs } from '#shared/tokens.js'

/**
 * Returns a shared value that rests at 1 and runs from 0 whenever `value` changes. It runs under
 * reduced motion too, where callers use it to fade instead of to move.
 */
export function useChangeAnimation (value) {
  const progress = useSharedValue(1)
  const previousValue = useRef(value)

  useLayoutEffect(() => {
    if (previousValue.current === value) return
    previousValue.current = value
    progress.value = withSequence(
      ReduceMotion.Never,
      withTiming(0, { duration: 0 }),
      withTiming(1, { duration: durationsMs.geometry })
    )
  }, [progress, value])

  return progress
}
