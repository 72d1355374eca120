import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useChangeAnimation } from '#app/components/camera/use-change-animation.js'
import { colors } from '#shared/tokens.js'

/** Fades its children in over the background of `theme` whenever `screenName` changes. */
export function ScreenFade ({ screenName, theme, children }) {
  const progress = useChangeAnimation(screenName)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }))

  return (
    <View style={[styles.fill, { backgroundColor: colors[theme].background }]}>
      <Animated.View style={[styles.fill, fadeStyle]}>{children}</Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
