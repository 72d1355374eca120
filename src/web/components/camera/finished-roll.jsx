import './finished-roll.css'
import { describeFinishedRoll } from '#shared/guest/wording.js'
import { getErrorMessage } from '#shared/messages.js'
import { Button } from '#web/components/common/button.jsx'
import { BlurredImage, getBlurredUrl } from '#web/components/roll/blurred-image.jsx'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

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
