import './action-row.css'
import { Icon } from './icon.jsx'

export function ActionRow ({ children }) {
  return <div class='action-row'>{children}</div>
}

/** A small action; with `href` it is a link. */
export function Action ({ icon, isPrimary = false, children, ...attributes }) {
  const Element = attributes.href ? 'a' : 'button'
  const className = isPrimary ? 'action action-primary' : 'action'
  return <Element class={className} {...attributes}><Icon path={icon} size={18} />{children}</Element>
}
