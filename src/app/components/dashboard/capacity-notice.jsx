import { MAX_TIER } from '#app/api/payments.js'
import { Notice } from '#app/components/common/notice.jsx'
import { formatCount } from '#shared/count-format.js'

// An event is nearly full when a tenth of its slots, rounded up, or fewer are free.
const NEARLY_FULL_RATIO = 0.1

export function CapacityNotice ({ event }) {
  const freeCount = event.tier - event.guest_count
  if (event.state !== 'live' || freeCount > Math.ceil(event.tier * NEARLY_FULL_RATIO)) return null

  const status = freeCount > 0
    ? `Nearly full: room for ${formatCount(freeCount, 'more guest')}.`
    : 'Full: nobody else can join.'
  const advice = event.tier < MAX_TIER ? 'Upgrade to let more in.' : 'This is our biggest size.'
  return <Notice icon='account-alert-outline' message={`${status} ${advice}`} />
}
