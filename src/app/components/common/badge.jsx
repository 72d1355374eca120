import { View } from 'react-native'

import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

export function Badge ({ label, icon, isAccent }) {
  const styles = useStyles()
  const color = isAccent ? 'accentText' : 'textSecondary'

  return (
    <View style={[styles.badge, isAccent && styles.accent]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant='label' color={color} maxFontSizeMultiplier={1.5}>{label}</Text>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: sizes.border,
    borderColor: colors.border
  },
  accent: { borderColor: colors.accent, backgroundColor: colors.accentBackground }
}))
