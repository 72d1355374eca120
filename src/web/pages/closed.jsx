// The pages of someone who cannot join.
import { mdiAccountGroupOutline, mdiAccountOffOutline, mdiFlagCheckered } from '@mdi/js'

import { getErrorMessage } from '#shared/messages.js'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'
import { RecoveryHint } from '#web/components/recovery/recovery-hint.jsx'
import { RefusedShots } from '#web/components/roll/refused-shots.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

function ClosedPage ({ icon, errorCode, text, children }) {
  const { event } = useSessionSnapshot()
  const title = getErrorMessage(errorCode)

  return (
    <MessagePage icon={icon} label={event?.name} title={title} banner={<ConnectionBanner />}>
      <p class='secondary'>{text}</p>
      {children}
    </MessagePage>
  )
}

export function FullPage () {
  const text = 'Every camera is taken. Ask the host to make room, and keep this page open.'
  return (
    <ClosedPage icon={mdiAccountGroupOutline} errorCode='event_full' text={text}>
      <RecoveryHint />
    </ClosedPage>
  )
}

export function EndedPage () {
  const text = 'The cameras are put away. The album is for the guests who joined.'
  return (
    <ClosedPage icon={mdiFlagCheckered} errorCode='event_ended' text={text}>
      <RecoveryHint />
    </ClosedPage>
  )
}

export function RemovedPage () {
  const text = 'Your photos are no longer in the album. If that’s a mistake, talk to the host.'
  return (
    <ClosedPage icon={mdiAccountOffOutline} errorCode='guest_removed' text={text}>
      <RefusedShots />
    </ClosedPage>
  )
}
