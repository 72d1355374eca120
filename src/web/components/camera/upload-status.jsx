import { mdiAlertCircleOutline, mdiCheck, mdiCloudUploadOutline } from '@mdi/js'

import { Icon } from '#web/components/common/icon.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

function describeUploads ({ pendingCount, sentCount, refusedTiles }) {
  if (pendingCount > 0) return { icon: mdiCloudUploadOutline, text: `${pendingCount} pending` }
  if (refusedTiles.length > 0) return { icon: mdiAlertCircleOutline, text: `${refusedTiles.length} not sent` }
  if (sentCount > 0) return { icon: mdiCheck, text: 'All sent' }
  return null
}

export function UploadStatus () {
  const uploads = describeUploads(useSessionSnapshot())

  return (
    <p class='camera-uploads hint' role='status' aria-label='Uploads'>
      {uploads && <><Icon path={uploads.icon} size={16} />{uploads.text}</>}
    </p>
  )
}
