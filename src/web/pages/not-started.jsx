import { formatDate, formatTime } from '#shared/time-format.js'
import { Countdown } from '#web/components/common/countdown.jsx'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

export function NotStartedPage () {
  const { event } = useSessionSnapshot()

  return (
    <MessagePage
      label={event.name}
      title={`Starts at ${formatTime(event.starts_at)} on ${formatDate(event.starts_at)}`}
      banner={<ConnectionBanner />}
    >
      <Countdown label='Camera opens in' time={event.starts_at} />
      <p class='secondary'>Keep this page, or scan the code again when you arrive.</p>
    </MessagePage>
  )
}
