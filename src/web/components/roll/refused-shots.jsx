import './refused-shots.css'
import { mdiTrayArrowDown } from '@mdi/js'

import { describeRefusedShots } from '#shared/guest/wording.js'
import { getRefusalMessage } from '#shared/messages.js'
import { formatDateTime } from '#shared/time-format.js'
import { createPhotoFile, savePhoto } from '#web/browser/save-photo.js'
import { Action } from '#web/components/common/action-row.jsx'
import { ErrorNotice } from '#web/components/common/error-notice.jsx'
import { useRequest } from '#web/hooks/use-request.js'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'
import { BlurredImage, getBlurredUrl } from './blurred-image.jsx'

/** Shots that the server refused. They stay on the device, and can be saved after the reveal. */
export function RefusedShots () {
  const { session } = useServices()
  const { event, refusedTiles, canSaveRefused } = useSessionSnapshot()
  const save = useRequest(async ({ clientId, takenAt }) => {
    const image = await session.readRefusedImage(clientId)
    await savePhoto(createPhotoFile({ image, takenAt }))
  })

  if (refusedTiles.length === 0) return null
  return (
    <section class='refused-shots' aria-label='Not in the album'>
      <h2 class='label'>Not in the album</h2>
      <ul>
        {refusedTiles.map(rollTile => (
          <li key={rollTile.clientId} class='refused-shot'>
            <span class='refused-shot-frame'><BlurredImage url={getBlurredUrl(rollTile)} /></span>
            <p class='hint'>
              <span class='refused-shot-time'>{formatDateTime(rollTile.takenAt)}</span>
              {getRefusalMessage(rollTile.refusalCode)}
            </p>
            {canSaveRefused && rollTile.refusalCode !== 'image_missing' && (
              <Action icon={mdiTrayArrowDown} onClick={() => save.send(rollTile)}>Save</Action>
            )}
          </li>
        ))}
      </ul>
      {save.status === 'error' && <ErrorNotice code={save.errorCode} />}
      <p class='hint'>{describeRefusedShots({ canSaveRefused, event }, session.now())}</p>
    </section>
  )
}
