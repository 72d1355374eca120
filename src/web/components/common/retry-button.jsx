import { mdiRefresh } from '@mdi/js'

import { useRequest } from '#web/hooks/use-request.js'
import { Button } from './button.jsx'

// Offline, or with the camera blocked, a retry fails too fast for its busy state to be seen.
const MIN_BUSY_MS = 700

/** Busy until the promise of `onRetry` settles. */
export function RetryButton ({ variant, onRetry }) {
  const retry = useRequest(() => Promise.all([
    onRetry(),
    new Promise(resolve => setTimeout(resolve, MIN_BUSY_MS))
  ]))
  const isBusy = retry.status === 'pending'

  return (
    <Button variant={variant} icon={mdiRefresh} isBusy={isBusy} onClick={() => retry.send()}>
      {isBusy ? 'Trying…' : 'Try again'}
    </Button>
  )
}
