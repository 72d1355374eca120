import { View } from 'react-native'

import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { LOOKS } from '#shared/looks/catalog.js'
import { sizes, spacing } from '#shared/tokens.js'

export function LookSwitcher ({ looks, value, disabled, onChange }) {
  const styles = useStyles()
  const { haptics } = useServices()

  function selectLook (look) {
    haptics.playSelection()
    onChange(look)
  }

  return (
    <View role='radiogroup' aria-label='Look' style={styles.row}>
      {looks.map(look => (
        <Touchable
          key={look}
          role='radio'
          aria-label={LOOKS[look].name}
          aria-checked={look === value}
          disabled={disabled}
          style={styles.target}
          onPress={() => selectLook(look)}
        >
          <View style={[styles.option, look === value && styles.selected]}>
            <Text variant='displayLabel' color={look === value ? 'text' : 'textSecondary'}>
              {LOOKS[look].label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: 'transparent'
  },
  selected: { borderColor: colors.text, backgroundColor: colors.accentBackground }
}))
