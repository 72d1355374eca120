// The guest's screens that only explain why there is no camera or album.
import { useNavigate } from 'react-router-native'

import { describeError } from '#app/api/errors.js'
import { BackToCameraButton } from '#app/components/camera/back-to-camera-button.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Countdown } from '#app/components/common/countdown.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { ROUTES } from '#app/routes.js'
import { formatCount } from '#shared/count-format.js'
import { getErrorMessage } from '#shared/messages.js'
import { formatDate, formatTime } from '#shared/time-format.js'

import { GuestBanner } from './guest-banner.jsx'
import { RecoveryHint } from './recovery-hint.jsx'
import { RefusedShots } from './refused-shots.jsx'

function StatusScreen ({ session, snapshot, onBack, footer, children, ...content }) {
  return (
    <Page
      header={<Header onBack={onBack} />}
      banner={snapshot ? <GuestBanner snapshot={snapshot} /> : null}
      footer={footer}
    >
      <EmptyState label={snapshot?.event?.name} {...content}>{children}</EmptyState>
      {session && <RefusedShots session={session} snapshot={snapshot} />}
    </Page>
  )
}

export function NotStartedScreen ({ session, snapshot }) {
  const startsAt = snapshot.event.starts_at

  return (
    <StatusScreen
      snapshot={snapshot}
      icon='clock-outline'
      title={`Starts at ${formatTime(startsAt)} on ${formatDate(startsAt)}`}
    >
      <DisplayPanel>
        <Text variant='displayLabel'>Camera opens in</Text>
        <Countdown targetAt={startsAt} clock={session} />
      </DisplayPanel>
      <Text color='textSecondary'>Stay here, or scan the code again when you arrive.</Text>
    </StatusScreen>
  )
}

export function FullScreen ({ snapshot }) {
  return (
    <StatusScreen
      snapshot={snapshot}
      icon='account-group-outline'
      title={getErrorMessage('event_full')}
      message='Ask the host to make room. This screen opens as soon as they do.'
    >
      <RecoveryHint />
    </StatusScreen>
  )
}

export function EndedScreen ({ snapshot }) {
  return (
    <StatusScreen
      snapshot={snapshot}
      title={getErrorMessage('event_ended')}
      message='The camera is put away, and the album is for those who joined.'
    >
      <RecoveryHint />
    </StatusScreen>
  )
}

export function RemovedScreen ({ session, snapshot }) {
  return (
    <StatusScreen
      session={session}
      snapshot={snapshot}
      icon='account-off-outline'
      title={getErrorMessage('guest_removed')}
      message='Your photos have left the album, and this phone can’t join again.'
    />
  )
}

export function PrivateScreen ({ session, snapshot, onBackToCamera }) {
  const { pendingCount } = snapshot

  return (
    <StatusScreen
      session={session}
      snapshot={snapshot}
      title={getErrorMessage('album_private')}
      message={pendingCount > 0 && `Still sending ${formatCount(pendingCount, 'shot')}. Keep Unspool open.`}
      onBack={onBackToCamera}
      footer={onBackToCamera && <BackToCameraButton onPress={onBackToCamera} />}
    />
  )
}

export function NotFoundScreen ({ session, snapshot }) {
  const navigate = useNavigate()

  return (
    <StatusScreen
      session={session}
      snapshot={snapshot}
      icon='qrcode-remove'
      title={snapshot?.event ? 'This event was deleted' : 'We can’t find that event'}
      message={snapshot?.event
        ? 'The host deleted it, with all its photos.'
        : 'Check the code against the card, or ask the host for the link.'}
      footer={<Button label='Enter a code' onPress={() => navigate(ROUTES.joinCode, { replace: true })} />}
    />
  )
}

export function UnreachableScreen ({ session }) {
  return (
    <StatusScreen
      icon='cloud-off-outline'
      title='No connection'
      message={getErrorMessage('network_error')}
      footer={<Button label='Try again' icon='refresh' onPress={() => session.wake()} />}
    />
  )
}

export function StorageFailedScreen ({ onRetry }) {
  return (
    <StatusScreen
      icon='harddisk-remove'
      title='We can’t keep your roll'
      message='Unspool can’t save to this phone. Free up some space and try again.'
      footer={<Button label='Try again' icon='refresh' onPress={() => onRetry()} />}
    />
  )
}

export function RecoveryFailedScreen ({ recovery, snapshot }) {
  const canRetry = recovery.error.code === 'network_error' || recovery.error.status >= 500
  const footer = (
    <>
      {canRetry && <Button label='Try again' icon='refresh' onPress={() => recovery.retry()} />}
      <Button
        label='Continue to the event'
        variant={canRetry ? 'ghost' : 'primary'}
        onPress={() => recovery.dismiss()}
      />
    </>
  )

  return (
    <StatusScreen
      label={snapshot.event?.name}
      icon='link-variant-off'
      title='We couldn’t open that roll'
      message={describeError(recovery.error)}
      footer={footer}
    />
  )
}
