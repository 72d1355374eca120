import { useEffect, useEffectEvent, useState } from 'react'
import { useLocation } from 'react-router-native'

import { showSuccess } from '#app/components/common/flash-messages.jsx'
import { parseRecoveryToken } from '#shared/join-link.js'

/** Redeems the back-to-your-roll token in the page's address, once. */
export function useRecovery (session) {
  const token = parseRecoveryToken(useLocation().hash)
  const [finishedToken, setFinishedToken] = useState(null)
  const [error, setError] = useState(null)

  function dismiss () {
    setError(null)
    setFinishedToken(token)
  }

  async function redeemToken () {
    setError(null)
    try {
      await session.recover(token)
      showSuccess('Welcome back. This is your roll.')
      dismiss()
    } catch (recoveryError) {
      setError(recoveryError)
    }
  }

  const handleToken = useEffectEvent(redeemToken)
  useEffect(() => {
    if (token) handleToken()
  }, [token])

  const isPending = token !== null && token !== finishedToken && !error
  return { isPending, error, retry: redeemToken, dismiss }
}
