import { mdiClose, mdiPaletteOutline } from '@mdi/js'

import { getLookRemovedMessage } from '#shared/looks/catalog.js'
import { IconButton } from '#web/components/common/button.jsx'
import { ErrorNotice } from '#web/components/common/error-notice.jsx'
import { Notice } from '#web/components/common/notice.jsx'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

/** Messages over the foot of the viewfinder, where they move none of the controls. */
export function CameraNotices ({ shotErrorCode }) {
  const { session } = useServices()
  const { look, removedLook } = useSessionSnapshot()

  return (
    <div class='camera-notices'>
      {shotErrorCode && <ErrorNotice code={shotErrorCode} />}
      {removedLook && (
        <div class='camera-notices-dismissible'>
          <Notice icon={mdiPaletteOutline}>{getLookRemovedMessage({ removedLook, look })}</Notice>
          <IconButton icon={mdiClose} label='Dismiss' onClick={() => session.dismissLookNotice()} />
        </div>
      )}
      <div class='camera-notices-connection'><ConnectionBanner /></div>
    </div>
  )
}
