import { useEffect, useState } from 'react'

import { StepButtons } from '#app/components/common/step-buttons.jsx'

const DOUBLE_TAP_MS = 350

/**
 * Every step has its buttons at the same position, so they stay locked for a moment after they
 * mount: a double tap would otherwise skip a question, or pay.
 */
export function WizardButtons (props) {
  const [isLocked, setIsLocked] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])

  return <StepButtons isLocked={isLocked} {...props} />
}
