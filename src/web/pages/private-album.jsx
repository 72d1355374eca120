import { mdiLockOutline } from '@mdi/js'

import { getErrorMessage } from '#shared/messages.js'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'
import { SwitchBrowserAction } from '#web/components/recovery/switch-browser-action.jsx'
import { BackToCameraButton } from '#web/components/roll/back-to-camera-button.jsx'
import { RefusedShots } from '#web/components/roll/refused-shots.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

export function PrivateAlbumPage () {
  const { screen, event } = useSessionSnapshot()

  return (
    <MessagePage
      icon={mdiLockOutline}
      label={event.name}
      title={getErrorMessage('album_private')}
      banner={<ConnectionBanner />}
      footer={screen === 'camera' && <><SwitchBrowserAction /><BackToCameraButton /></>}
    >
      <RefusedShots />
    </MessagePage>
  )
}
