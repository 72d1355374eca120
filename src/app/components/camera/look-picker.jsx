import { Image } from 'expo-image'
import { View } from 'react-native'

import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { LOOKS } from '#shared/looks/catalog.js'
import { spacing } from '#shared/tokens.js'

// Three 3:4 pictures; fewer grow wider, so that the row keeps its height.
const ROW_ASPECT_RATIO = 9 / 4
const RING_WIDTH = 2
const RING_OFFSET = 4

/** One picture in each of `looks`, side by side. `sources` maps a look to its image source. */
export function LookPicker ({ looks, sources, value, onChange, style }) {
  const styles = useStyles()

  return (
    <View role='radiogroup' aria-label='Look' style={[styles.row, style]}>
      {looks.map(look => (
        <Touchable
          key={look}
          role='radio'
          aria-label={LOOKS[look].name}
          aria-checked={look === value}
          style={styles.option}
          onPress={() => onChange(look)}
        >
          <View style={{ aspectRatio: ROW_ASPECT_RATIO / looks.length }}>
            <Image source={sources[look]} cachePolicy='memory' accessibilityLabel='' style={styles.picture} />
            {look === value && <View style={styles.ring} />}
          </View>
          <Text variant='label' color={look === value ? 'accentText' : undefined} maxFontSizeMultiplier={1.5}>
            {LOOKS[look].label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.sm },
  picture: { flex: 1, backgroundColor: colors.divider },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: RING_WIDTH,
    borderColor: colors.accent,
    pointerEvents: 'none'
  }
}))
