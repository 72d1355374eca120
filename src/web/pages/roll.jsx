import { mdiArrowLeft, mdiCalendarPlusOutline, mdiLockOutline } from '@mdi/js'

import { HOST_ONLY_NOTICE } from '#shared/guest/wording.js'
import { formatDateTime } from '#shared/time-format.js'
import { Action, ActionRow } from '#web/components/common/action-row.jsx'
import { IconButton } from '#web/components/common/button.jsx'
import { Countdown } from '#web/components/common/countdown.jsx'
import { Notice } from '#web/components/common/notice.jsx'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { LegalLinks } from '#web/components/layout/legal-links.jsx'
import { Page } from '#web/components/layout/page.jsx'
import { SwitchBrowserAction } from '#web/components/recovery/switch-browser-action.jsx'
import { BackToCameraButton } from '#web/components/roll/back-to-camera-button.jsx'
import { RefusedShots } from '#web/components/roll/refused-shots.jsx'
import { RollGrid } from '#web/components/roll/roll-grid.jsx'
import { useHistoryValue } from '#web/hooks/use-history-value.js'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

/** The guest's own shots before unlock, blurred, under the countdown to the reveal. */
export function RollPage () {
  const { session } = useServices()
  const { screen, event, shotsTaken, isReconnecting } = useSessionSnapshot()
  const [, , closeView] = useHistoryValue('view')
  const isLive = screen === 'camera'
  const isHostOnly = event.visibility === 'host_only'
  // Only the server unlocks the album, so offline this page outlasts its countdown.
  const isRevealOverdue = isReconnecting && !isHostOnly && session.now() >= Date.parse(event.reveal_at)

  const header = (
    <>
      {isLive && <IconButton icon={mdiArrowLeft} label='Camera' onClick={closeView} />}
      <h1 class='page-title'>My roll</h1>
      <p class='hint'>{shotsTaken} of {event.shots_per_guest}</p>
    </>
  )

  return (
    <Page header={header} banner={<ConnectionBanner />} footer={isLive && <BackToCameraButton />}>
      {!isLive && <p class='secondary'><bdi>{event.name}</bdi> has ended. Your film is at the lab.</p>}
      <Countdown
        label={isHostOnly ? 'Developing · ready in' : 'Developing · reveals in'}
        icon={mdiLockOutline}
        time={event.reveal_at}
        caption={isRevealOverdue ? 'Opens when you’re back online' : formatDateTime(event.reveal_at)}
      />
      {isHostOnly && <Notice icon={mdiLockOutline}>{HOST_ONLY_NOTICE}</Notice>}
      <ActionRow>
        {!isHostOnly && !isRevealOverdue && (
          <Action icon={mdiCalendarPlusOutline} href={`/invitations/${event.join_code}/reveal.ics`} target='_blank'>
            Add to calendar
          </Action>
        )}
        <SwitchBrowserAction />
      </ActionRow>
      <RefusedShots />
      <RollGrid />
      <LegalLinks />
    </Page>
  )
}
