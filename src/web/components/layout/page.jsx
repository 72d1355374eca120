import './page.css'
import { usePageFocus } from '#web/hooks/use-page-focus.js'

function Wordmark () {
  return <p class='wordmark'>Unsp<span>oo</span>l</p>
}

/** A paper page: a header, a banner, scrolling content, and actions that stay within thumb reach. */
export function Page ({ class: className = '', header = <Wordmark />, banner, footer, children }) {
  const pageRef = usePageFocus()

  return (
    <main ref={pageRef} class={`page ${className}`} tabindex='-1'>
      {header && <div class='page-header'>{header}</div>}
      {banner && <div class='page-banner'>{banner}</div>}
      <div class='page-content'>{children}</div>
      {footer && <div class='page-footer'>{footer}</div>}
    </main>
  )
}
