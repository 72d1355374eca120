// On a wide window the preview runs in a phone-sized iframe, so that it measures a phone's window.
import { useRef, useState } from 'react'

import { BILLING_OUTCOMES } from '#dev/fakes/billing.js'
import { colors, fontFamilies } from '#shared/tokens.js'

function getFrameUrl () {
  const url = new URL(window.location.href)
  url.searchParams.set('insets', '1')
  return url.href
}

export function PreviewFrame () {
  const frameRef = useRef(null)
  const [outcome, setOutcome] = useState(BILLING_OUTCOMES[0])
  const getBilling = () => frameRef.current.contentWindow.previewServices.billing

  function selectOutcome (nextOutcome) {
    getBilling().setOutcome(nextOutcome)
    setOutcome(nextOutcome)
  }

  return (
    <main style={styles.page}>
      <iframe ref={frameRef} title='Unspool' src={getFrameUrl()} allow='camera' style={styles.phone} />
      <aside style={styles.panel}>
        <h1 style={styles.title}>App preview</h1>
        <p>The phone app, with stand-ins for the store, date picker, share sheet and photo library.</p>
        <fieldset style={styles.fieldset}>
          <legend>Next purchase</legend>
          {BILLING_OUTCOMES.map(name => (
            <label key={name} style={styles.option}>
              <input type='radio' name='outcome' checked={name === outcome} onChange={() => selectOutcome(name)} />
              {name}
            </label>
          ))}
        </fieldset>
        <button style={styles.button} onClick={() => getBilling().approvePendingPurchases()}>
          Approve pending purchases
        </button>
      </aside>
    </main>
  )
}

const { light } = colors
const border = `1px solid ${light.textSecondary}`

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    background: light.border,
    color: light.text,
    font: `13px/19px '${fontFamilies.text}'`,
    accentColor: light.accentText
  },
  phone: {
    width: 390,
    height: 'min(844px, 100vh - 40px)',
    border: `8px solid ${light.film}`,
    borderRadius: 48,
    background: light.background
  },
  panel: { width: 240 },
  title: { font: `22px '${fontFamilies.display}'`, textTransform: 'uppercase' },
  fieldset: { margin: '16px 0', border },
  option: { display: 'flex', gap: 8, padding: '4px 0' },
  button: { width: '100%', padding: 12, border, background: 'none', font: 'inherit', cursor: 'pointer' }
}
