import { StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { describeUploads } from '#shared/guest/wording.js'
import { spacing } from '#shared/tokens.js'

const STATUS_ICONS = { pending: 'cloud-upload-outline', refused: 'alert-circle-outline', sent: 'check' }

export function UploadStatus ({ snapshot }) {
  const uploads = describeUploads(snapshot)
  if (!uploads) return null

  return (
    <View style={styles.status}>
      <Icon name={STATUS_ICONS[uploads.status]} size={16} color='textSecondary' />
      <Text variant='secondary' maxFontSizeMultiplier={1.3}>{uploads.text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md }
})
