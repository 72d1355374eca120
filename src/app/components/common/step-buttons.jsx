import { StyleSheet, View } from 'react-native'

import { spacing } from '#shared/tokens.js'

import { Button } from './button.jsx'

/** The primary action, beside a quiet way back when `onBack` is given. */
export function StepButtons ({ backLabel = 'Back', nextLabel, isBusy, onBack, onNext }) {
  return (
    <View style={styles.row}>
      {onBack && <Button label={backLabel} variant='ghost' disabled={isBusy} onPress={() => onBack()} />}
      <Button label={nextLabel} isBusy={isBusy} onPress={() => onNext()} style={styles.next} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  next: { flex: 1 }
})
