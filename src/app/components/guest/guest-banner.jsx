import { StyleSheet } from 'react-native'

import { Notice } from '#app/components/common/notice.jsx'
import { ReconnectingBanner } from '#app/components/layout/reconnecting-banner.jsx'
import { getErrorMessage } from '#shared/messages.js'
import { spacing } from '#shared/tokens.js'

/** Warns of shots that are only in memory, or else of a lost connection. */
export function GuestBanner ({ snapshot }) {
  if (snapshot.hasUnsavedShots) {
    return <Notice icon='harddisk-remove' message={getErrorMessage('storage_full')} style={styles.notice} />
  }
  if (!snapshot.isReconnecting) return null
  const hasShotsToSend = snapshot.pendingCount > 0 || snapshot.screen === 'camera'
  return <ReconnectingBanner message={hasShotsToSend ? 'Reconnecting… your shots are safe' : undefined} />
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm }
})
