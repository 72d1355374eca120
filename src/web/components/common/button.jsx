import './button.css'
import { Icon } from './icon.jsx'

/**
 * A full-width action. `variant` is primary, secondary or plain; with `href` it is a link.
 * A busy button stays focusable, and ignores clicks.
 */
export function Button ({ variant = 'primary', icon, isBusy = false, onClick, children, ...attributes }) {
  const className = `button button-${variant}`
  const content = <>{icon && <Icon path={icon} />}<span>{children}</span></>

  if (attributes.href) return <a class={className} {...attributes}>{content}</a>
  return (
    <button
      type='button'
      class={className}
      aria-disabled={isBusy}
      onClick={isBusy ? event => event.preventDefault() : onClick}
      {...attributes}
    >
      {content}
    </button>
  )
}

export function IconButton ({ icon, label, ...attributes }) {
  return (
    <button type='button' class='icon-button' aria-label={label} {...attributes}>
      <Icon path={icon} size={24} />
    </button>
  )
}

export function TextButton ({ children, ...attributes }) {
  return <button type='button' class='text-button' {...attributes}>{children}</button>
}
