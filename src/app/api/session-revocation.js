// A signed-out session's token stays in storage until the server has revoked it.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect } from 'react'

import { useIsAppActive } from '#app/hooks/use-is-app-active.js'
import { useIsOnline } from '#app/hooks/use-is-online.js'
import { useServices } from '#app/hooks/use-services.js'

import { createApiClient, getSessionHeaders } from './client.js'
import { getErrorCode } from './errors.js'
import { useSession } from './session.jsx'

const KEY_PREFIX = 'pending-revocation:'

export function queueRevocation (token) {
  return AsyncStorage.setItem(KEY_PREFIX + token, 'true')
}

async function revokeSession ({ serverUrl, token }) {
  const client = createApiClient({ serverUrl, headers: getSessionHeaders(token) })
  try {
    await client.delete('/auth/session')
  } catch (error) {
    if (getErrorCode(error) !== 'unauthorized') throw error
  }
}

async function revokeQueuedSessions (serverUrl) {
  const keys = await AsyncStorage.getAllKeys()
  for (const key of keys.filter(key => key.startsWith(KEY_PREFIX))) {
    await revokeSession({ serverUrl, token: key.slice(KEY_PREFIX.length) })
    await AsyncStorage.removeItem(key)
  }
}

/** Tries at launch, when the session changes, and on each return online or to the foreground. */
export function useSessionRevocation () {
  const { serverUrl } = useServices()
  const { token } = useSession()
  const isOnline = useIsOnline()
  const isAppActive = useIsAppActive()

  useEffect(() => {
    // A failure leaves the token queued for the next try.
    if (isOnline && isAppActive) revokeQueuedSessions(serverUrl).catch(() => {})
  }, [serverUrl, token, isOnline, isAppActive])
}
