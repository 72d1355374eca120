import './empty-state.css'
import { FilmStrip } from './film-strip.jsx'

export function EmptyState ({ icon, title, text, children }) {
  return (
    <div class='empty-state'>
      <FilmStrip icon={icon} />
      <h2 class='headline headline-small'>{title}</h2>
      <p class='secondary'>{text}</p>
      {children}
    </div>
  )
}
