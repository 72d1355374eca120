import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeError } from '#app/api/errors.js'
import { spacing } from '#shared/tokens.js'

import { Button } from './button.jsx'
import { FieldError } from './field.jsx'
import { Sheet } from './sheet.jsx'
import { Text } from './text.jsx'

/**
 * Confirms an irreversible action; `message` names the consequence. The sheet shows the progress
 * and the error of `mutation`, and resets it on each opening.
 */
export function ConfirmSheet ({
  isOpen, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, mutation, onConfirm, onClose
}) {
  const { isPending: isBusy, error, reset } = mutation ?? {}

  useEffect(() => {
    if (isOpen) reset?.()
  }, [isOpen, reset])

  return (
    <Sheet isOpen={isOpen} title={title} isDismissible={!isBusy} onClose={onClose}>
      <Text color='textSecondary'>{message}</Text>
      <FieldError message={error && describeError(error)} />
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant='secondary' disabled={isBusy} onPress={() => onClose()} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm }
})
