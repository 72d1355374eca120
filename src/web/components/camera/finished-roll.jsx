import './finished-roll.css'
import { getErrorMessage } from '#shared/messages.js'
import { formatDateTimePhrase } from '#shared/time-format.js'
import { Button } from '#web/components/common/button.jsx'
import { BlurredImage, getBlurredUrl } from '#web/components/roll/blurred-image.jsx'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

function describeFinishedRoll ({ event, pendingCount, albumAccess }, now) {
  const progress = `All ${event.shots_per_guest} shots are ${pendingCount > 0 ? 'taken' : 'in'}.`
  if (event.visibility === 'host_only') return `${progress} They go to the host.`
  if (albumAccess === 'open') return `${progress} Go and see how they came out.`
  return `${progress} They develop ${formatDateTimePhrase(event.reveal_at, now)}.`
}

export function FinishedRoll ({ onOpenPhotos }) {
  const { session } = useServices()
  const snapshot = useSessionSnapshot()
  const lastTile = snapshot.rollTiles.at(-1)

  return (
    <div class='finished-roll'>
      {lastTile && <BlurredImage url={getBlurredUrl(lastTile)} />}
      <div class='finished-roll-message'>
        <h2 class='headline'>{getErrorMessage('roll_finished')}</h2>
        <p>{describeFinishedRoll(snapshot, session.now())}</p>
        {snapshot.albumAccess !== 'private' && (
          <Button variant='secondary' onClick={onOpenPhotos}>
            {snapshot.albumAccess === 'open' ? 'See the album' : 'See my roll'}
          </Button>
        )}
      </div>
    </div>
  )
}
