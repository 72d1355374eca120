import { StyleSheet } from 'react-native'

import { useIsReconnecting } from '#app/api/stream.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { spacing } from '#shared/tokens.js'

export function ReconnectingBanner ({ message = 'Reconnecting… showing what we last saw' }) {
  return <Notice icon='wifi-off' message={message} style={styles.banner} />
}

export function HostConnectionBanner () {
  return useIsReconnecting() && <ReconnectingBanner />
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm, marginBottom: spacing.xs }
})
