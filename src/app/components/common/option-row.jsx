import { View } from 'react-native'

import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function OptionGroup ({ label, children }) {
  const styles = useStyles()
  return <View role='radiogroup' aria-label={label} style={styles.group}>{children}</View>
}

/** The frame of one radio option, for options with their own content. */
export function OptionFrame ({ isSelected, style, ...props }) {
  const styles = useStyles()

  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      style={[styles.frame, isSelected && styles.selected, style]}
      {...props}
    />
  )
}

export function OptionRow ({ title, description, trailing, isSelected, ...props }) {
  const styles = useStyles()

  return (
    <OptionFrame isSelected={isSelected} {...props}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant='bodyBold'>{title}</Text>
          {description && <Text variant='secondary'>{description}</Text>}
        </View>
        {trailing}
      </View>
    </OptionFrame>
  )
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.sm },
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.border
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  // `trailing` wraps below the text when they do not fit side by side.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1, maxWidth: '100%' }
}))
