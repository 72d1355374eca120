import './action-row.css'
import { Icon } from './icon.jsx'

export function ActionRow ({ children }) {
  return <div class='action-row'>{children}</div>
}

/** A small secondary action; with `href` it is a link. */
export function Action ({ icon, children, ...attributes }) {
  const Element = attributes.href ? 'a' : 'button'
  return <Element class='action' {...attributes}><Icon path={icon} size={18} />{children}</Element>
}
