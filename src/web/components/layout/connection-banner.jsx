import { mdiAlertOutline, mdiCloudUploadOutline, mdiWifiOff } from '@mdi/js'

import { formatCount } from '#shared/count-format.js'
import { getErrorMessage } from '#shared/messages.js'
import { Notice } from '#web/components/common/notice.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

/** Says when the page shows cached data, and when closing it would delay or lose shots. */
export function ConnectionBanner () {
  const { isReconnecting, pendingCount, hasUnsavedShots } = useSessionSnapshot()

  if (hasUnsavedShots) return <Notice icon={mdiAlertOutline}>{getErrorMessage('storage_full')}</Notice>
  if (isReconnecting) {
    const advice = pendingCount > 0 ? 'keep this page open' : 'showing what we last saw'
    return <Notice icon={mdiWifiOff}>Reconnecting… {advice}</Notice>
  }
  if (pendingCount === 0) return null
  return (
    <Notice icon={mdiCloudUploadOutline}>
      Sending {formatCount(pendingCount, 'shot')}… keep this page open
    </Notice>
  )
}
