import { StyleSheet, View } from 'react-native'

import { ExportButton } from '#app/components/export/export-button.jsx'
import { SaveAllButton } from '#app/components/export/save-all-button.jsx'
import { spacing } from '#shared/tokens.js'

/** The ways to take an unlocked album off the server. They stack when they do not fit side by side. */
export function AlbumFooter ({ event, ...saveAllProps }) {
  return (
    <View style={styles.row}>
      <SaveAllButton {...saveAllProps} style={styles.button} />
      <ExportButton event={event} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs }
})
