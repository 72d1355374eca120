import { mdiFilmstrip, mdiLinkVariantOff, mdiWifiOff } from '@mdi/js'

import { getErrorMessage } from '#shared/messages.js'
import { Button } from '#web/components/common/button.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

// After any other error the link is still valid.
const FINAL_ERROR_CODES = ['recovery_link_expired', 'already_joined', 'guest_removed', 'not_found', 'validation_failed']

/** Shown while a back-to-your-roll link is redeemed, and when that fails. */
export function RecoveryPage ({ recovery }) {
  const { event, guest } = useSessionSnapshot()
  const { errorCode, retry, dismiss } = recovery

  if (!errorCode) {
    return (
      <MessagePage icon={mdiFilmstrip} label={event?.name} title='Fetching your roll…'>
        <p class='secondary' role='status'>Your shots are coming with you.</p>
      </MessagePage>
    )
  }

  const canRetry = !FINAL_ERROR_CODES.includes(errorCode)
  // Without a roll, leaving a valid link would lead to Join and take a second guest slot.
  const canLeave = !canRetry || Boolean(guest)
  const footer = (
    <>
      {canRetry && <Button onClick={retry}>Try again</Button>}
      {canLeave && (
        <Button variant={canRetry ? 'plain' : 'primary'} onClick={dismiss}>Go to the event</Button>
      )}
    </>
  )

  return (
    <MessagePage
      icon={canRetry ? mdiWifiOff : mdiLinkVariantOff}
      label={event?.name}
      title='We couldn’t fetch your roll'
      footer={footer}
    >
      <p class='secondary' role='alert'>{getErrorMessage(errorCode)}</p>
    </MessagePage>
  )
}
