import { mdiLinkVariant } from '@mdi/js'
import { useEffect } from 'preact/hooks'

import { formatTime } from '#shared/time-format.js'
import { Button } from '#web/components/common/button.jsx'
import { CopyLink } from '#web/components/common/copy-link.jsx'
import { ErrorNotice } from '#web/components/common/error-notice.jsx'
import { useRequest } from '#web/hooks/use-request.js'
import { useServices } from '#web/hooks/use-services.js'

/** Creates a single-use link that attaches another browser to this guest's roll. */
export function RecoveryLink () {
  const { session } = useServices()
  const { status, result: link, errorCode, send } = useRequest(session.createRecoveryLink)

  useEffect(() => { send() }, [send])

  if (status === 'error') {
    return <><ErrorNotice code={errorCode} /><Button onClick={() => send()}>Try again</Button></>
  }
  if (!link) return <Button icon={mdiLinkVariant} isBusy>Making your link…</Button>
  return (
    <>
      <p class='hint'>This link is just for you. It works once, until {formatTime(link.expires_at)}.</p>
      <CopyLink url={link.url} />
    </>
  )
}
