import { RevealCountdown } from '#app/components/album/reveal-countdown.jsx'
import { BackToCameraButton } from '#app/components/camera/back-to-camera-button.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useOpenServerPage } from '#app/components/common/use-open-server-page.js'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { HOST_ONLY_NOTICE } from '#shared/guest/wording.js'

import { GuestBanner } from './guest-banner.jsx'
import { LegalLinks } from './legal-links.jsx'
import { RecoveryLinkButton } from './recovery-link-button.jsx'
import { RefusedShots } from './refused-shots.jsx'
import { RollGrid } from './roll-grid.jsx'

/** The guest's own shots, blurred, before the album unlocks. */
export function RollScreen ({ session, snapshot, onBackToCamera }) {
  const openServerPage = useOpenServerPage()
  const { event, shotsTaken, shotsLeft } = snapshot
  const shots = snapshot.rollTiles.filter(shot => shot.status !== 'refused')
  const isLive = snapshot.screen === 'camera'
  const isHostOnly = event.visibility === 'host_only'
  const openCalendarEntry = () => openServerPage(`/invitations/${event.join_code}/reveal.ics`)

  const header = (
    <Header title='My roll' caption={`${shotsTaken} of ${event.shots_per_guest}`} onBack={onBackToCamera}>
      <RecoveryLinkButton session={session} />
    </Header>
  )
  const calendarButton = !isHostOnly && (
    <Button label='Add to calendar' icon='calendar-plus' variant='secondary' onPress={openCalendarEntry} />
  )

  return (
    <Page
      header={header}
      banner={<GuestBanner session={session} snapshot={snapshot} />}
      footer={isLive ? <BackToCameraButton onPress={onBackToCamera} /> : calendarButton}
    >
      <RevealCountdown event={event} label={isHostOnly ? 'Developing · ready in' : undefined} clock={session} />
      {isHostOnly && <Notice icon='lock-outline' message={HOST_ONLY_NOTICE} />}
      {!isLive && <Text color='textSecondary'>{`${event.name} has ended. Your film is at the lab.`}</Text>}
      {isLive && shotsTaken === 0 && (
        <Text color='textSecondary'>Nothing on it yet. Your shots land here, blurred until the reveal.</Text>
      )}
      <RefusedShots session={session} snapshot={snapshot} />
      <RollGrid shots={shots} emptyCount={isLive ? shotsLeft : 0} firstEmptyNumber={shotsTaken + 1} />
      {isLive && calendarButton}
      <LegalLinks />
    </Page>
  )
}
