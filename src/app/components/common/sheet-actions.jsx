import { StyleSheet, View } from 'react-native'

import { spacing } from '#shared/tokens.js'

import { Button } from './button.jsx'

/** A sheet's buttons, above a last, quiet one. */
export function SheetActions ({ quietLabel = 'Close', onQuietPress, children }) {
  return (
    <View style={styles.actions}>
      {children}
      <Button label={quietLabel} variant='ghost' onPress={() => onQuietPress()} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm }
})
