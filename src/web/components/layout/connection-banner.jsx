import { mdiAlertOutline, mdiCloudUploadOutline, mdiWifiOff } from '@mdi/js'

import { formatCount } from '#shared/count-format.js'
import { describeReconnecting } from '#shared/guest/wording.js'
import { getErrorMessage } from '#shared/messages.js'
import { Notice } from '#web/components/common/notice.jsx'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

/** Says when the page shows cached data, and when closing it would delay or lose shots. */
export function ConnectionBanner () {
  const { session } = useServices()
  const snapshot = useSessionSnapshot()
  const { isReconnecting, pendingCount, hasUnsavedShots } = snapshot

  if (hasUnsavedShots) return <Notice icon={mdiAlertOutline}>{getErrorMessage('storage_full')}</Notice>
  if (isReconnecting) {
    const message = describeReconnecting(snapshot, { now: session.now(), clientName: 'this page' })
    return <Notice icon={mdiWifiOff}>{message}</Notice>
  }
  if (pendingCount === 0) return null
  return (
    <Notice icon={mdiCloudUploadOutline}>
      Sending {formatCount(pendingCount, 'shot')}… keep this page open
    </Notice>
  )
}
