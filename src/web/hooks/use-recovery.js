import { useCallback, useEffect, useState } from 'preact/hooks'

import { parseRecoveryToken } from '#shared/join-link.js'
import { useServices } from './use-services.js'

const readToken = () => parseRecoveryToken(window.location.hash)

/** Redeems the `#recover=` token in the URL. It stays there until it is redeemed or dismissed. */
export function useRecovery () {
  const { session } = useServices()
  const [token, setToken] = useState(readToken)
  const [errorCode, setErrorCode] = useState(null)

  const dismiss = useCallback(() => {
    window.history.replaceState(window.history.state, '', window.location.pathname)
    setToken(null)
  }, [])

  const redeem = useCallback(() => {
    setErrorCode(null)
    session.recover(token).then(dismiss, error => setErrorCode(error.code ?? 'internal_error'))
  }, [session, token, dismiss])

  useEffect(() => {
    if (token) redeem()
  }, [token, redeem])

  // Opening the link in a tab that already shows the event changes only the fragment.
  useEffect(() => {
    const handleHashChange = () => setToken(readToken())
    window.addEventListener('hashchange', handleHashChange)
    return () => window.removeEventListener('hashchange', handleHashChange)
  }, [])

  return { isActive: Boolean(token), errorCode, retry: redeem, dismiss }
}
