import { StyleSheet } from 'react-native'

import { useIsReconnecting } from '#app/api/stream.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { spacing } from '#shared/tokens.js'

/** A notice that spans the page, below its header. */
export function Banner (props) {
  return <Notice style={styles.banner} {...props} />
}

export function ReconnectingBanner ({ message = 'Reconnecting… showing what we last saw' }) {
  return <Banner icon='wifi-off' message={message} />
}

export function HostConnectionBanner () {
  return useIsReconnecting() && <ReconnectingBanner />
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm, marginBottom: spacing.xs }
})
