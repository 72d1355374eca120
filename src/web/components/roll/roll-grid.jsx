import './roll-grid.css'
import { mdiAlertCircleOutline, mdiCheck, mdiClockOutline, mdiFilmstrip } from '@mdi/js'

import { formatTime, padNumber } from '#shared/time-format.js'
import { PhotoTile } from '#web/components/album/photo-tile.jsx'
import { EmptyState } from '#web/components/common/empty-state.jsx'
import { Icon } from '#web/components/common/icon.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'
import { BlurredImage, getBlurredUrl } from './blurred-image.jsx'

const BADGES = {
  sent: { icon: mdiCheck, text: 'Sent' },
  pending: { icon: mdiClockOutline, text: 'Pending' },
  refused: { icon: mdiAlertCircleOutline, text: 'Not sent' }
}

function BlurredShot ({ rollTile }) {
  const badge = BADGES[rollTile.status]

  return (
    <>
      <BlurredImage url={getBlurredUrl(rollTile)} />
      <span class='visually-hidden'>Shot at {formatTime(rollTile.takenAt)}, </span>
      <span class={`roll-badge roll-badge-${rollTile.status}`}>
        <Icon path={badge.icon} size={12} />{badge.text}
      </span>
    </>
  )
}

/** The guest's own shots, then the unused frames. With `onOpenPhoto`, sent shots are sharp. */
export function RollGrid ({ onOpenPhoto }) {
  const { screen, rollTiles, shotsTaken, shotsLeft } = useSessionSnapshot()
  const unusedFrameCount = screen === 'camera' ? shotsLeft : 0

  if (rollTiles.length + unusedFrameCount === 0) {
    return <EmptyState icon={mdiFilmstrip} title='Nothing on this roll' text='You have no shots in the album.' />
  }
  return (
    <ol class='roll-grid' aria-label='Your shots'>
      {rollTiles.map((rollTile, index) => (
        <li key={rollTile.clientId} class='roll-frame'>
          {onOpenPhoto && rollTile.photo?.thumbnail_url
            ? <PhotoTile photo={rollTile.photo} index={index} onOpen={onOpenPhoto} />
            : <BlurredShot rollTile={rollTile} />}
        </li>
      ))}
      {Array.from({ length: unusedFrameCount }, (_, index) => shotsTaken + index + 1).map(frameNumber => (
        <li key={frameNumber} class='roll-frame roll-frame-unused' aria-hidden='true'>
          {padNumber(frameNumber)}
        </li>
      ))}
    </ol>
  )
}
