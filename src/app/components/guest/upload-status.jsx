import { StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#shared/tokens.js'

function describeUploads ({ pendingCount, sentCount, refusedTiles }) {
  if (pendingCount > 0) return { icon: 'cloud-upload-outline', label: `${pendingCount} pending` }
  if (refusedTiles.length > 0) return { icon: 'alert-circle-outline', label: `${refusedTiles.length} not sent` }
  return sentCount > 0 ? { icon: 'check', label: 'All sent' } : null
}

export function UploadStatus ({ snapshot }) {
  const status = describeUploads(snapshot)
  if (!status) return null

  return (
    <View style={styles.status}>
      <Icon name={status.icon} size={16} color='textSecondary' />
      <Text variant='secondary' maxFontSizeMultiplier={1.3}>{status.label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md }
})
