import './legal-links.css'

// A new tab keeps this document, with its typed name and its upload queue, alive.
export function LegalLinks () {
  return (
    <nav class='legal-links hint' aria-label='About Unspool'>
      <a href='/privacy' target='_blank'>Privacy</a>
      <a href='/terms' target='_blank'>Terms</a>
      <a href='/support' target='_blank'>Support</a>
    </nav>
  )
}
