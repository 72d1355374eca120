import { mdiAlertOutline, mdiRefresh, mdiWifiOff } from '@mdi/js'

import { Button } from '#web/components/common/button.jsx'
import { RetryButton } from '#web/components/common/retry-button.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'
import { useServices } from '#web/hooks/use-services.js'

export function UnreachablePage () {
  const { session } = useServices()
  const footer = <RetryButton onRetry={() => session.wake()} />

  return (
    <MessagePage icon={mdiWifiOff} title='We can’t reach Unspool' footer={footer}>
      <p class='secondary'>
        Check your signal. Venue Wi-Fi may want you to sign in first. We’ll keep trying.
      </p>
    </MessagePage>
  )
}

function ReloadButton () {
  return <Button icon={mdiRefresh} onClick={() => window.location.reload()}>Reload</Button>
}

export function IncompleteLoadPage () {
  return (
    <MessagePage icon={mdiWifiOff} title='The camera didn’t load' footer={<ReloadButton />}>
      <p class='secondary'>The connection dropped. Check your signal, then reload.</p>
    </MessagePage>
  )
}

export function CrashPage () {
  return (
    <MessagePage icon={mdiAlertOutline} title='The film jammed' footer={<ReloadButton />}>
      <p class='secondary'>Something went wrong on this page. Reload it to carry on with your roll.</p>
    </MessagePage>
  )
}
