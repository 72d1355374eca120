import { Linking } from 'react-native'

import { RevealCountdown } from '#app/components/album/reveal-countdown.jsx'
import { BackToCameraButton } from '#app/components/camera/back-to-camera-button.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useServices } from '#app/hooks/use-services.js'

import { GuestBanner } from './guest-banner.jsx'
import { RecoveryLinkButton } from './recovery-link-button.jsx'
import { RefusedShots } from './refused-shots.jsx'
import { RollGrid } from './roll-grid.jsx'

/** The guest's own shots, blurred, before the album unlocks. */
export function RollScreen ({ session, snapshot, onBackToCamera }) {
  const { serverUrl } = useServices()
  const { event, shotsTaken, shotsLeft } = snapshot
  const shots = snapshot.rollTiles.filter(shot => shot.status !== 'refused')
  const isLive = snapshot.screen === 'camera'
  const isHostOnly = event.visibility === 'host_only'
  const openCalendarEntry = () => Linking.openURL(`${serverUrl}/invitations/${event.join_code}/reveal.ics`)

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
      banner={<GuestBanner snapshot={snapshot} />}
      footer={isLive ? <BackToCameraButton onPress={onBackToCamera} /> : calendarButton}
    >
      <RevealCountdown event={event} clock={session} />
      {isHostOnly && <Notice icon='lock-outline' message='Only the host will see this album.' />}
      {!isLive && <Text color='textSecondary'>{`${event.name} has ended. Thanks for coming.`}</Text>}
      {isLive && shotsTaken === 0 && (
        <Text color='textSecondary'>Nothing on it yet. Your shots land here, blurred until the reveal.</Text>
      )}
      <RefusedShots session={session} snapshot={snapshot} />
      <RollGrid shots={shots} emptyCount={isLive ? shotsLeft : 0} firstEmptyNumber={shotsTaken + 1} />
      {isLive && calendarButton}
    </Page>
  )
}
