import { mdiAlertOutline, mdiCloudUploadOutline, mdiWifiOff } from '@mdi/js'

import { formatCount } from '#shared/count-format.js'
import { getErrorMessage } from '#shared/messages.js'
import { Notice } from '#web/components/common/notice.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

function getReconnectingAdvice ({ pendingCount, screen, shotsLeft }) {
  if (pendingCount > 0) return 'keep this page open'
  return screen === 'camera' && shotsLeft > 0 ? 'you can keep shooting' : 'showing what we last saw'
}

/** Says when the page shows cached data, and when closing it would delay or lose shots. */
export function ConnectionBanner () {
  const snapshot = useSessionSnapshot()
  const { isReconnecting, pendingCount, hasUnsavedShots } = snapshot

  if (hasUnsavedShots) return <Notice icon={mdiAlertOutline}>{getErrorMessage('storage_full')}</Notice>
  if (isReconnecting) {
    return <Notice icon={mdiWifiOff}>Reconnecting… {getReconnectingAdvice(snapshot)}</Notice>
  }
  if (pendingCount === 0) return null
  return (
    <Notice icon={mdiCloudUploadOutline}>
      Sending {formatCount(pendingCount, 'shot')}… keep this page open
    </Notice>
  )
}
