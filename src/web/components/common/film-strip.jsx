import './film-strip.css'
import { Icon } from './icon.jsx'

const FRAME_INDEXES = [0, 1, 2, 3, 4]
const ICON_FRAME_INDEX = 2

/** A strip of unexposed film, with `icon` in one frame: the picture of a screen without photos. */
export function FilmStrip ({ icon }) {
  return (
    <div class='dark film-strip' aria-hidden='true'>
      {FRAME_INDEXES.map(index => (
        <div key={index} class='film-strip-frame'>
          {index === ICON_FRAME_INDEX && <Icon path={icon} size={32} />}
        </div>
      ))}
    </div>
  )
}
