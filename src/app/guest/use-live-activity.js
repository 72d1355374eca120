import { useEffect, useEffectEvent } from 'react'

import { useServices } from '#app/hooks/use-services.js'
import { buildGuestPath } from '#app/routes.js'

// The system can refuse a live activity at any time, and shooting does not depend on it.
const ignoreError = () => {}

const isShooting = ({ snapshot }) => snapshot.screen === 'camera' && snapshot.shotsLeft > 0

/** Counts down the shots of the last opened event that can still be shot, on the lock screen. */
export function useLiveActivity ({ status, joinedEvents, isAppActive }) {
  const { liveActivity, serverUrl } = useServices()
  const isLoaded = status === 'ready' && joinedEvents.every(({ snapshot }) => snapshot.screen !== 'loading')
  const activeEvent = isLoaded ? joinedEvents.find(isShooting) : undefined
  const { joinCode, snapshot } = activeEvent ?? {}
  const { name: eventName, shots_per_guest: shotsPerGuest, ends_at: endsAt } = snapshot?.event ?? {}
  const shotsLeft = snapshot?.shotsLeft
  const getShotsLeft = useEffectEvent(() => shotsLeft)

  // iOS starts an activity only in the foreground, and drops it after 8 hours.
  useEffect(() => {
    if (!joinCode || !isAppActive) return
    const joinUrl = serverUrl + buildGuestPath({ joinCode })
    const content = { eventName, joinUrl, shotsLeft: getShotsLeft(), shotsPerGuest, endsAt }
    liveActivity.start(content).catch(ignoreError)
  }, [liveActivity, serverUrl, joinCode, eventName, shotsPerGuest, endsAt, isAppActive])

  useEffect(() => {
    if (shotsLeft !== undefined) liveActivity.update(shotsLeft).catch(ignoreError)
  }, [liveActivity, shotsLeft])

  // At launch this also removes an activity whose event ended while the app was closed.
  useEffect(() => {
    if (isLoaded && !joinCode) liveActivity.end().catch(ignoreError)
  }, [liveActivity, isLoaded, joinCode])
}
