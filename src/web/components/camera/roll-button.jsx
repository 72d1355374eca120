import './roll-button.css'
import { mdiFilmstrip } from '@mdi/js'
import { useState } from 'preact/hooks'

import { Icon } from '#web/components/common/icon.jsx'
import { BlurredImage, getBlurredUrl } from '#web/components/roll/blurred-image.jsx'

/** Opens My roll. It shows the last shot blurred, and each new one drops in from the viewfinder. */
export function RollButton ({ lastTile, onClick }) {
  const [initialClientId] = useState(lastTile?.clientId)
  const isNewShot = lastTile?.clientId !== initialClientId

  return (
    <button type='button' class='roll-button' aria-label='My roll' onClick={onClick}>
      <Icon path={mdiFilmstrip} />
      {lastTile && (
        <span key={lastTile.clientId} class={`roll-button-frame ${isNewShot ? 'roll-button-drop' : ''}`}>
          <BlurredImage url={getBlurredUrl(lastTile)} />
        </span>
      )}
    </button>
  )
}
