import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import FlashMessage, { showMessage } from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { describeError } from '#app/api/errors.js'
import { colors, sizes, spacing } from '#shared/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

const APPEARANCES = {
  success: { icon: 'check', color: 'success', duration: 2500 },
  info: { icon: 'information-outline', color: 'text', duration: 4000 },
  danger: { icon: 'alert-circle-outline', color: 'error', duration: 5000 }
}

function showFlashMessage ({ type, message }) {
  AccessibilityInfo.announceForAccessibility(message)
  showMessage({ type, message, duration: APPEARANCES[type].duration })
}

export const showSuccess = message => showFlashMessage({ type: 'success', message })

export const showInfo = message => showFlashMessage({ type: 'info', message })

/** @param {Error | string} error A request's error, or the sentence to show. */
export function showError (error) {
  showFlashMessage({ type: 'danger', message: typeof error === 'string' ? error : describeError(error) })
}

function FlashCard ({ message }) {
  const insets = useSafeAreaInsets()
  const { icon, color } = APPEARANCES[message.type]

  return (
    <View style={[styles.card, { marginTop: insets.top + spacing.sm }]}>
      <Icon name={icon} size={20} color={color} />
      <Text style={styles.message}>{message.message}</Text>
    </View>
  )
}

export function FlashMessages () {
  return <FlashMessage position='top' MessageComponent={FlashCard} />
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.light.text,
    backgroundColor: colors.light.backgroundElevated,
    boxShadow: `0 6px 20px -8px ${colors.light.backdrop}`
  },
  message: { flex: 1 }
})
