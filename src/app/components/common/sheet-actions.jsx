import { StyleSheet, View } from 'react-native'

import { spacing } from '#shared/tokens.js'

import { Button } from './button.jsx'

/** A sheet's buttons, above the one that closes it. */
export function SheetActions ({ closeLabel = 'Close', onClose, children }) {
  return (
    <View style={styles.actions}>
      {children}
      <Button label={closeLabel} variant='ghost' onPress={() => onClose()} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm }
})
