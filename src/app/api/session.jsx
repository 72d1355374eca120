// The host's session, and the API client that carries it.
import { useQueryClient } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { createContext, useContext, useEffect, useMemo, useState } from 'react'

import { showInfo, showSuccess } from '#app/components/common/flash-messages.jsx'
import { useListener } from '#app/hooks/use-listener.js'
import { useServices } from '#app/hooks/use-services.js'
import { createServerClock } from '#shared/clock.js'

import { createApiClient, getSessionHeaders } from './client.js'
import { deleteSession, readSession, writeSession } from './session-storage.js'

const SessionContext = createContext(null)

function createSessionValue ({ session, setSession, serverUrl, queryClient, persister }) {
  const { token, host } = session ?? {}
  const headers = getSessionHeaders(token)
  const client = createApiClient({ serverUrl, headers })
  const clock = createServerClock()
  const signOutListeners = new Set()
  let isActive = Boolean(session)
  let isDeletingAccount = false

  async function startSession (newSession) {
    await writeSession(newSession)
    queryClient.clear()
    setSession(newSession)
  }

  async function endSession () {
    if (!isActive) return
    isActive = false
    signOutListeners.forEach(listener => listener())
    setSession(null)
    queryClient.clear()
    await Promise.all([
      deleteSession(),
      persister.removeClient(),
      Image.clearMemoryCache(),
      Image.clearDiskCache()
    ])
  }

  // Other requests can get their 401 before this one's response, so they must not end the session.
  async function deleteAccount () {
    isDeletingAccount = true
    try {
      await client.delete('/me')
    } catch (error) {
      isDeletingAccount = false
      return handleRequestError(error)
    }
    showSuccess('Your account and everything in it is deleted.')
    await endSession()
  }

  function synchronizeClock (response) {
    const serverTime = response.data?.server_time ?? response.data?.events?.[0]?.server_time
    if (serverTime) clock.synchronize(serverTime)
    return response
  }

  async function handleRequestError (error) {
    if (isActive && !isDeletingAccount && error.response?.status === 401) {
      showInfo('You were signed out. Sign in again to see your events.')
      await endSession()
    }
    throw error
  }

  client.interceptors.response.use(synchronizeClock, handleRequestError)
  return { token, host, headers, client, clock, signOutListeners, startSession, endSession, deleteAccount }
}

export function SessionProvider ({ persister, children }) {
  const { serverUrl } = useServices()
  const queryClient = useQueryClient()
  // Undefined until storage is read, and null while signed out.
  const [session, setSession] = useState()

  useEffect(() => {
    readSession().then(setSession, () => setSession(null))
  }, [])

  const value = useMemo(
    () => createSessionValue({ session, setSession, serverUrl, queryClient, persister }),
    [session, serverUrl, queryClient, persister]
  )

  return session !== undefined && <SessionContext value={value}>{children}</SessionContext>
}

export function useSession () {
  return useContext(SessionContext)
}

export function useApiClient () {
  return useSession().client
}

/** Calls `listener` when the session ends, by sign-out, account deletion or a 401. */
export function useSignOutListener (listener) {
  useListener(useSession().signOutListeners, listener)
}
