import { onlineManager } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react'

import { useIsAppActive } from '#app/hooks/use-is-app-active.js'
import { useServices } from '#app/hooks/use-services.js'
import { useTelemetry } from '#app/hooks/use-telemetry.js'

import { createGuestSessions } from './guest-sessions.js'
import { useLiveActivity } from './use-live-activity.js'

const GuestSessionsContext = createContext(null)

export function GuestSessionsProvider ({ children }) {
  const { serverUrl, files } = useServices()
  const telemetry = useTelemetry()
  const isAppActive = useIsAppActive()
  const [sessions] = useState(() => createGuestSessions({ serverUrl, files, telemetry }))
  const { status, joinedEvents } = useSyncExternalStore(sessions.subscribe, sessions.getSnapshot)

  useEffect(() => {
    sessions.start()
    return sessions.stop
  }, [sessions])
  useEffect(() => onlineManager.subscribe(isOnline => {
    if (isOnline) sessions.wake()
  }), [sessions])
  useEffect(() => sessions.setAppActive(isAppActive), [sessions, isAppActive])
  useLiveActivity({ status, joinedEvents, isAppActive })

  return <GuestSessionsContext value={sessions}>{children}</GuestSessionsContext>
}

function useSessionsField (name) {
  const sessions = useContext(GuestSessionsContext)
  return useSyncExternalStore(sessions.subscribe, () => sessions.getSnapshot()[name])
}

export const useJoinedEvents = () => useSessionsField('joinedEvents')

/** Returns `removeJoinedEvent(joinCode)`, for a joined event whose `canRemove` is true. */
export const useRemoveJoinedEvent = () => useContext(GuestSessionsContext).remove

/** The headers of a guest's image requests. They keep their identity. */
export const useDeviceHeaders = () => useSessionsField('headers')

/** Keeps the event's session open. `session` is null until the device token is loaded. */
export function useGuestSession (joinCode) {
  const sessions = useContext(GuestSessionsContext)
  const status = useSessionsField('status')
  const [session, setSession] = useState(null)

  useEffect(() => {
    if (status !== 'ready') return
    const opened = sessions.open(joinCode)
    setSession(opened.session)
    return opened.close
  }, [sessions, status, joinCode])

  return { session, hasStorageFailed: status === 'error', retry: sessions.start }
}
