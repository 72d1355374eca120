// The host's live updates. A message only names what changed; the queries refetch it.
import { useQueryClient } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useState } from 'react'

import { useIsAppActive } from '#app/hooks/use-is-app-active.js'
import { useIsOnline } from '#app/hooks/use-is-online.js'
import { useListener } from '#app/hooks/use-listener.js'
import { useServices } from '#app/hooks/use-services.js'
import { createUpdateStream } from '#shared/update-stream.js'

import { createStreamOpener } from './event-source.js'
import { refreshQueries } from './query-client.js'
import { EVENTS_KEY, getResourceKeys } from './query-keys.js'
import { useSession } from './session.jsx'

const CONNECT_TIMEOUT_MS = 10_000

const ReconnectingContext = createContext(false)
const PushListenersContext = createContext(null)

function refreshResources ({ queryClient, message: { event_id: eventId, resources } }) {
  const queryKeys = resources.flatMap(resource => getResourceKeys({ resource, eventId }))
  for (const queryKey of queryKeys) refreshQueries({ queryClient, queryKey })
}

export function HostStreamProvider ({ children }) {
  const { serverUrl } = useServices()
  const { token, headers } = useSession()
  const queryClient = useQueryClient()
  const [pushListeners] = useState(() => new Set())
  const [hasFailed, setHasFailed] = useState(false)
  const isOnline = useIsOnline()
  const isAppActive = useIsAppActive()

  // The system suspends a background app's sockets without an error, so each return reconnects.
  useEffect(() => {
    if (!token || !isOnline || !isAppActive) return

    const stream = createUpdateStream({
      path: '/me/stream',
      openStream: createStreamOpener({ serverUrl, headers }),
      connectTimeoutMs: CONNECT_TIMEOUT_MS,
      onConnect () {
        setHasFailed(false)
        refreshQueries({ queryClient })
      },
      onEvent (name, message) {
        if (name === 'invalidate') refreshResources({ queryClient, message })
        if (name === 'push') pushListeners.forEach(listener => listener(message))
      },
      onError () {
        setHasFailed(true)
        // If the session was revoked, this request's 401 signs the host out.
        refreshQueries({ queryClient, queryKey: EVENTS_KEY })
      }
    })
    stream.open()
    return stream.close
  }, [serverUrl, token, headers, queryClient, pushListeners, isOnline, isAppActive])

  // The next session must not start under this one's banner.
  useEffect(() => () => setHasFailed(false), [token])

  return (
    <PushListenersContext value={pushListeners}>
      <ReconnectingContext value={Boolean(token) && (hasFailed || !isOnline)}>{children}</ReconnectingContext>
    </PushListenersContext>
  )
}

export function useIsReconnecting () {
  return useContext(ReconnectingContext)
}

/** Calls `listener({ title, body, event_id })` for each push message on the host's stream. */
export function usePushListener (listener) {
  useListener(useContext(PushListenersContext), listener)
}
