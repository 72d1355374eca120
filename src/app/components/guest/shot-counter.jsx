import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated'

import { useChangeAnimation } from '#app/components/camera/use-change-animation.js'
import { Text } from '#app/components/common/text.jsx'
import { formatCount } from '#shared/count-format.js'
import { padNumber } from '#shared/time-format.js'
import { fontSizes, spacing } from '#shared/tokens.js'

const SLIDE_DISTANCE = fontSizes.numeral

/** The number of shots left. A new number slides in from above, like a camera's frame counter. */
export function ShotCounter ({ shotsLeft }) {
  const progress = useChangeAnimation(shotsLeft)
  const distance = useReducedMotion() ? 0 : SLIDE_DISTANCE
  const incomingStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (progress.value - 1) * distance }]
  }))
  const outgoingStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value,
    transform: [{ translateY: progress.value * distance }]
  }))

  return (
    <View accessible role='status' aria-live='polite' aria-label={`${formatCount(shotsLeft, 'shot')} left`}>
      <View aria-hidden style={styles.window}>
        <Animated.View style={incomingStyle}>
          <Text variant='numeral' allowFontScaling={false}>{padNumber(shotsLeft)}</Text>
        </Animated.View>
        <Animated.View style={[styles.outgoing, outgoingStyle]}>
          <Text variant='numeral' allowFontScaling={false}>{padNumber(shotsLeft + 1)}</Text>
        </Animated.View>
      </View>
      <Text aria-hidden variant='displayLabel' color='textSecondary' allowFontScaling={false}>
        {shotsLeft === 1 ? 'Shot left' : 'Shots left'}
      </Text>
    </View>
  )
}

// The padding keeps the window from clipping the numerals' glow.
const styles = StyleSheet.create({
  window: { overflow: 'hidden', marginLeft: -spacing.sm, paddingHorizontal: spacing.sm },
  outgoing: { position: 'absolute', left: spacing.sm }
})
