import './display.css'

/** The dark panel with glowing type that shows whatever is live. */
export function Display ({ class: className = '', children }) {
  return <div class={`dark display ${className}`}>{children}</div>
}
