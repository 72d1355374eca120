import { mdiFlagOutline } from '@mdi/js'

import { Button } from '#web/components/common/button.jsx'
import { ErrorNotice } from '#web/components/common/error-notice.jsx'
import { Sheet } from '#web/components/common/sheet.jsx'
import { useRequest } from '#web/hooks/use-request.js'
import { useServices } from '#web/hooks/use-services.js'

export function ReportSheet ({ photoId, onClose }) {
  const { session } = useServices()
  const report = useRequest(session.reportPhoto)

  if (report.status === 'success') {
    return (
      <Sheet title='Photo reported' onClose={onClose}>
        <p class='secondary' role='status'>Thank you. The host will take a look.</p>
        <Button variant='secondary' onClick={onClose}>Done</Button>
      </Sheet>
    )
  }
  return (
    <Sheet title='Report this photo?' onClose={onClose}>
      <p class='secondary'>The host is told, and can delete it for everyone. They won’t see who asked.</p>
      {report.status === 'error' && <ErrorNotice code={report.errorCode} />}
      <Button icon={mdiFlagOutline} isBusy={report.status === 'pending'} onClick={() => report.send(photoId)}>
        Tell the host
      </Button>
      <Button variant='plain' onClick={onClose}>Cancel</Button>
    </Sheet>
  )
}
