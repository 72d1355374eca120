import { useEffect, useState } from 'react'

import { useInbox, useMarkRead } from '#app/api/inbox.js'
import { useSession } from '#app/api/session.jsx'
import { useTelemetry } from '#app/hooks/use-telemetry.js'

/** Reports the visit, and marks as read an "album ready" notice that was waiting before it. */
export function useAlbumOpened (eventId) {
  const telemetry = useTelemetry()
  const { clock } = useSession()
  const [openedAt] = useState(() => clock.now())
  const { mutate: markRead, isIdle } = useMarkRead()
  const noticeId = useInbox().data?.find(item => (
    item.kind === 'album_ready' && item.event_id === eventId && !item.read &&
    Date.parse(item.created_at) < openedAt
  ))?.id

  useEffect(() => {
    telemetry.report('album_opened')
  }, [telemetry])

  useEffect(() => {
    if (noticeId && isIdle) markRead(noticeId)
  }, [noticeId, isIdle, markRead])
}
