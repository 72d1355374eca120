import { Banner, ReconnectingBanner } from '#app/components/layout/banner.jsx'
import { getErrorMessage } from '#shared/messages.js'

// Shots upload only while the app runs.
function getReconnectingMessage ({ pendingCount, screen, shotsLeft }) {
  if (pendingCount > 0) return 'Reconnecting… keep Unspool open'
  if (screen === 'camera' && shotsLeft > 0) return 'Reconnecting… you can keep shooting'
}

/** Warns of shots that are only in memory, or else of a lost connection. */
export function GuestBanner ({ snapshot }) {
  if (snapshot.hasUnsavedShots) {
    return <Banner icon='alert-outline' message={getErrorMessage('storage_full')} />
  }
  return snapshot.isReconnecting && <ReconnectingBanner message={getReconnectingMessage(snapshot)} />
}
