import { useEffect, useState } from 'react'
import { AccessibilityInfo, TextInput, View } from 'react-native'

import { createThemedStyles, useColors } from '#app/styles/theme.jsx'
import { fontFamilies, fontSizes, sizes, spacing } from '#shared/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

export function FieldError ({ message }) {
  const styles = useStyles()

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message) return null

  return (
    <View style={styles.error}>
      <Icon name='alert-circle-outline' size={18} color='error' />
      <Text role='alert' variant='secondary' color='error' style={styles.errorText}>{message}</Text>
    </View>
  )
}

/** A label above any control, with the control's error or hint below it. */
export function Field ({ label, error, hint, style, children }) {
  const styles = useStyles()

  return (
    <View style={[styles.field, style]}>
      {label && <Text variant='label'>{label}</Text>}
      {children}
      <FieldError message={error} />
      {hint && !error && <Text variant='secondary'>{hint}</Text>}
    </View>
  )
}

export function TextField ({ label, error, hint, style, inputStyle, onFocus, ...props }) {
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputStyle, isFocused && styles.focused, error && styles.invalid]}
        {...props}
      />
    </Field>
  )
}

/** A compact field that filters a list. Its `label` is the placeholder. */
export function SearchField ({ label, ...props }) {
  const styles = useStyles()

  return (
    <TextField
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint='search'
      maxFontSizeMultiplier={1.5}
      inputStyle={styles.search}
      {...props}
    />
  )
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 54,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.text,
    backgroundColor: colors.backgroundElevated,
    color: colors.text,
    fontFamily: fontFamilies.text,
    fontSize: fontSizes.title
  },
  search: { minHeight: sizes.touchTarget, borderColor: colors.border },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: sizes.border
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  error: { flexDirection: 'row', gap: spacing.sm },
  errorText: { flex: 1 }
}))
