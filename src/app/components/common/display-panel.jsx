import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

import { ThemeRegion } from '#app/styles/theme.jsx'
import { colors, spacing } from '#shared/tokens.js'

/** Fills its parent with the dark background, which lifts towards the centre. */
export function DisplayBackground () {
  const gradientId = useId()

  return (
    <View aria-hidden style={styles.background}>
      <Svg width='100%' height='100%'>
        <Defs>
          <RadialGradient id={gradientId} cx='50%' cy='50%' r='60%'>
            <Stop offset='0' stopColor={colors.dark.backgroundCenter} />
            <Stop offset='1' stopColor={colors.dark.background} />
          </RadialGradient>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

/** A dark region for whatever is live. */
export function DisplayPanel ({ style, children, ...props }) {
  return (
    <ThemeRegion theme='dark'>
      <View style={[styles.panel, style]} {...props}>
        <DisplayBackground />
        {children}
      </View>
    </ThemeRegion>
  )
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  panel: { gap: spacing.sm, padding: spacing.lg, backgroundColor: colors.dark.background }
})
