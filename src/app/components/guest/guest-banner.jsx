import { StyleSheet } from 'react-native'

import { Notice } from '#app/components/common/notice.jsx'
import { ReconnectingBanner } from '#app/components/layout/reconnecting-banner.jsx'
import { getErrorMessage } from '#shared/messages.js'
import { spacing } from '#shared/tokens.js'

// Shots upload only while the app runs.
function getReconnectingMessage ({ pendingCount, screen, shotsLeft }) {
  if (pendingCount > 0) return 'Reconnecting… keep Unspool open'
  if (screen === 'camera' && shotsLeft > 0) return 'Reconnecting… you can keep shooting'
}

/** Warns of shots that are only in memory, or else of a lost connection. */
export function GuestBanner ({ snapshot }) {
  if (snapshot.hasUnsavedShots) {
    return <Notice icon='harddisk-remove' message={getErrorMessage('storage_full')} style={styles.notice} />
  }
  return snapshot.isReconnecting && <ReconnectingBanner message={getReconnectingMessage(snapshot)} />
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm }
})
