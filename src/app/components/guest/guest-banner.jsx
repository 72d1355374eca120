import { Banner, ReconnectingBanner } from '#app/components/layout/banner.jsx'
import { describeReconnecting } from '#shared/guest/wording.js'
import { getErrorMessage } from '#shared/messages.js'

/** Warns of shots that are only in memory, or else of a lost connection. */
export function GuestBanner ({ session, snapshot }) {
  if (snapshot.hasUnsavedShots) {
    return <Banner icon='alert-outline' message={getErrorMessage('storage_full')} />
  }
  if (!snapshot.isReconnecting) return null

  const message = describeReconnecting(snapshot, { now: session.now(), clientName: 'Unspool' })
  return <ReconnectingBanner message={message} />
}
