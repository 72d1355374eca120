import { StyleSheet, View } from 'react-native'

import { spacing } from '#shared/tokens.js'

import { Button } from './button.jsx'

/**
 * The primary action, beside a ghost button when `onBack` is given. `isLocked` disables
 * both without dimming them.
 */
export function StepButtons ({ backLabel = 'Back', nextLabel, isBusy, isLocked, onBack, onNext }) {
  const lockProps = isLocked && { disabled: true, isDimmed: false }

  return (
    <View style={styles.row}>
      {onBack && (
        <Button label={backLabel} variant='ghost' disabled={isBusy} onPress={() => onBack()} {...lockProps} />
      )}
      <Button label={nextLabel} isBusy={isBusy} onPress={() => onNext()} style={styles.next} {...lockProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  next: { flex: 1 }
})
