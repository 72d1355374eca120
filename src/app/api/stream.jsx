// The host's live updates. A message only names what changed; the queries refetch it.
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react'

import { useServices } from '#app/hooks/use-services.js'

import { openEventStream } from './event-stream.js'
import { refreshQueries } from './query-client.js'
import { useSession } from './session.jsx'

const ReconnectingContext = createContext(false)
const PushListenersContext = createContext(null)

function getQueryKeys ({ event_id: eventId, resources }) {
  return resources.flatMap(resource => {
    if (resource === 'inbox') return [['inbox']]
    if (resource === 'event') return [['events'], ['event', eventId]]
    return [[resource, eventId]]
  })
}

const subscribeToOnline = listener => onlineManager.subscribe(listener)
const subscribeToFocus = listener => focusManager.subscribe(listener)

export function HostStreamProvider ({ children }) {
  const { serverUrl } = useServices()
  const { token, headers } = useSession()
  const queryClient = useQueryClient()
  const [pushListeners] = useState(() => new Set())
  const [hasFailed, setHasFailed] = useState(false)
  const isOnline = useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline())
  const isFocused = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused())

  // The system suspends a background app's sockets without an error, so each return reconnects.
  useEffect(() => {
    if (!token || !isOnline || !isFocused) return

    return openEventStream({
      url: `${serverUrl}/me/stream`,
      headers,
      listeners: {
        invalidate: message => {
          getQueryKeys(message).forEach(queryKey => refreshQueries({ queryClient, queryKey }))
        },
        push: message => pushListeners.forEach(listener => listener(message))
      },
      onOpen: () => {
        setHasFailed(false)
        refreshQueries({ queryClient })
      },
      onError: () => setHasFailed(true)
    })
  }, [serverUrl, token, headers, queryClient, pushListeners, isOnline, isFocused])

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
  const pushListeners = useContext(PushListenersContext)
  const handlePush = useEffectEvent(listener)

  useEffect(() => {
    const notify = message => handlePush(message)
    pushListeners.add(notify)
    return () => pushListeners.delete(notify)
  }, [pushListeners])
}
