import { mdiAlertOutline, mdiRefresh, mdiWifiOff } from '@mdi/js'

import { Button } from '#web/components/common/button.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'
import { useRequest } from '#web/hooks/use-request.js'
import { useServices } from '#web/hooks/use-services.js'

export function UnreachablePage () {
  const { session } = useServices()
  const retry = useRequest(session.wake)
  const footer = (
    <Button icon={mdiRefresh} isBusy={retry.status === 'pending'} onClick={() => retry.send()}>Try again</Button>
  )

  return (
    <MessagePage icon={mdiWifiOff} title='We can’t reach Unspool' footer={footer}>
      <p class='secondary'>
        Check your signal. Venue Wi-Fi may want you to sign in first. We’ll keep trying.
      </p>
    </MessagePage>
  )
}

export function CrashPage () {
  const footer = <Button icon={mdiRefresh} onClick={() => window.location.reload()}>Reload</Button>

  return (
    <MessagePage icon={mdiAlertOutline} title='The film jammed' footer={footer}>
      <p class='secondary'>Something went wrong on this page. Reload it to carry on with your roll.</p>
    </MessagePage>
  )
}
