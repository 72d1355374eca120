import { ActivityIndicator, View } from 'react-native'

import { createThemedStyles, useColors } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const FOREGROUND_ROLES = {
  primary: 'accentForeground',
  secondary: 'text',
  outline: 'text',
  danger: 'errorForeground',
  ghost: 'textSecondary'
}

export function Button ({ label, variant = 'primary', icon, isBusy, isCompact, disabled, style, ...props }) {
  const styles = useStyles()
  const colors = useColors()
  const foreground = FOREGROUND_ROLES[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={Boolean(disabled) && !isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size='small' color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant='button' color={foreground} align='center' style={styles.label}>{label}</Text>
    </Touchable>
  )
}

export function IconButton ({ icon, label, color, style, ...props }) {
  const styles = useStyles()

  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  )
}

/** An icon above a label, for a row of equal actions. */
export function TileButton ({ icon, label, isBusy, isSizedByLabel, disabled, style, ...props }) {
  const styles = useStyles()
  const colors = useColors()

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={Boolean(disabled) && !isBusy}
      style={[styles.tile, isSizedByLabel ? styles.labelWidth : styles.equalWidth, style]}
      {...props}
    >
      <View style={styles.tileIcon}>
        {isBusy ? <ActivityIndicator aria-hidden size='small' color={colors.text} /> : <Icon name={icon} />}
      </View>
      <Text variant='label' color='text' align='center' maxFontSizeMultiplier={1.5} style={styles.tileLabel}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: sizes.border, borderColor: colors.border },
  outline: { borderWidth: sizes.border, borderColor: colors.text },
  danger: { backgroundColor: colors.error },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center'
  },
  tileIcon: { height: 22, justifyContent: 'center' },
  tileLabel: { minWidth: 56 },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border
  }
}))
