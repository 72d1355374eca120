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
import { CLOSED_EVENT_TEXTS } from '#shared/guest/wording.js'
import { getErrorMessage } from '#shared/messages.js'
import { formatDate, formatTime } from '#shared/time-format.js'

import { GuestBanner } from './guest-banner.jsx'
import { RecoveryHint } from './recovery-hint.jsx'
import { RecoveryLinkButton } from './recovery-link-button.jsx'
import { RefusedShots } from './refused-shots.jsx'

function StatusScreen ({ session, snapshot, header = <Header />, footer, children, ...content }) {
  return (
    <Page
      header={header}
      banner={snapshot ? <GuestBanner session={session} snapshot={snapshot} /> : null}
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
      session={session}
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

export function EventFullScreen ({ session, snapshot }) {
  return (
    <StatusScreen
      session={session}
      snapshot={snapshot}
      icon='account-group-outline'
      title={getErrorMessage('event_full')}
      message={CLOSED_EVENT_TEXTS.event_full}
    >
      <RecoveryHint />
    </StatusScreen>
  )
}

export function EventEndedScreen ({ session, snapshot }) {
  return (
    <StatusScreen
      session={session}
      snapshot={snapshot}
      icon='flag-checkered'
      title={getErrorMessage('event_ended')}
      message={CLOSED_EVENT_TEXTS.event_ended}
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
      message={CLOSED_EVENT_TEXTS.guest_removed}
    />
  )
}

export function PrivateScreen ({ session, snapshot, onBackToCamera }) {
  const { pendingCount } = snapshot
  const header = (
    <Header onBack={onBackToCamera}>{onBackToCamera && <RecoveryLinkButton session={session} />}</Header>
  )

  return (
    <StatusScreen
      session={session}
      snapshot={snapshot}
      title={getErrorMessage('album_private')}
      message={pendingCount > 0 && `Still sending ${formatCount(pendingCount, 'shot')}. Keep Unspool open.`}
      header={header}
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
      title={snapshot?.event ? 'This event was deleted' : 'We can’t find this event'}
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
      icon='wifi-off'
      title='We can’t reach Unspool'
      message='Check your signal. Venue Wi-Fi may want you to sign in first. We’ll keep trying.'
      footer={<Button label='Try again' icon='refresh' onPress={() => session.wake()} />}
    />
  )
}

export function StorageFailedScreen ({ onRetry }) {
  return (
    <StatusScreen
      icon='alert-outline'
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
        label='Go to the event'
        variant={canRetry ? 'ghost' : 'primary'}
        onPress={() => recovery.dismiss()}
      />
    </>
  )

  return (
    <StatusScreen
      label={snapshot.event?.name}
      icon='link-variant-off'
      title='We couldn’t fetch your roll'
      message={describeError(recovery.error)}
      footer={footer}
    />
  )
}
