// The pages of someone who cannot join.
import { mdiAccountGroupOutline, mdiAccountOffOutline, mdiFlagCheckered } from '@mdi/js'

import { CLOSED_EVENT_TEXTS } from '#shared/guest/wording.js'
import { getErrorMessage } from '#shared/messages.js'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'
import { RecoveryHint } from '#web/components/recovery/recovery-hint.jsx'
import { RefusedShots } from '#web/components/roll/refused-shots.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

function ClosedPage ({ icon, errorCode, children }) {
  const { event } = useSessionSnapshot()
  const title = getErrorMessage(errorCode)

  return (
    <MessagePage icon={icon} label={event?.name} title={title} banner={<ConnectionBanner />}>
      <p class='secondary'>{CLOSED_EVENT_TEXTS[errorCode]}</p>
      {children}
    </MessagePage>
  )
}

export function FullPage () {
  return (
    <ClosedPage icon={mdiAccountGroupOutline} errorCode='event_full'>
      <RecoveryHint />
    </ClosedPage>
  )
}

export function EndedPage () {
  return (
    <ClosedPage icon={mdiFlagCheckered} errorCode='event_ended'>
      <RecoveryHint />
    </ClosedPage>
  )
}

export function RemovedPage () {
  return (
    <ClosedPage icon={mdiAccountOffOutline} errorCode='guest_removed'>
      <RefusedShots />
    </ClosedPage>
  )
}
