import { mdiAlertCircleOutline, mdiCheck, mdiCloudUploadOutline } from '@mdi/js'

import { describeUploads } from '#shared/guest/wording.js'
import { Icon } from '#web/components/common/icon.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

const STATUS_ICONS = { pending: mdiCloudUploadOutline, refused: mdiAlertCircleOutline, sent: mdiCheck }

export function UploadStatus () {
  const uploads = describeUploads(useSessionSnapshot())

  return (
    <p class='camera-uploads hint' role='status' aria-label='Uploads'>
      {uploads && <><Icon path={STATUS_ICONS[uploads.status]} size={16} />{uploads.text}</>}
    </p>
  )
}
