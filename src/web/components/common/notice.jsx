import './notice.css'
import { Icon } from './icon.jsx'

/** A sentence that needs attention. `tone` is warning or error; an error is announced at once. */
export function Notice ({ icon, tone = 'warning', children }) {
  return (
    <div class={`notice notice-${tone}`} role={tone === 'error' ? 'alert' : 'status'}>
      <Icon path={icon} size={18} />
      <div class='notice-content'>{children}</div>
    </div>
  )
}
