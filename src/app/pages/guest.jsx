// One link serves the whole event: the session decides which screen it shows.
import { useState, useSyncExternalStore } from 'react'
import { useParams } from 'react-router-native'

import { AlbumScreen } from '#app/components/guest/album-screen.jsx'
import { CameraScreen } from '#app/components/guest/camera-screen.jsx'
import { JoinScreen } from '#app/components/guest/join-screen.jsx'
import { LoadingScreen } from '#app/components/guest/loading-screen.jsx'
import { RollScreen } from '#app/components/guest/roll-screen.jsx'
import { ScreenFade } from '#app/components/guest/screen-fade.jsx'
import {
  EventEndedScreen, EventFullScreen, NotFoundScreen, NotStartedScreen, PrivateScreen, RecoveryFailedScreen,
  RemovedScreen, StorageFailedScreen, UnreachableScreen
} from '#app/components/guest/status-screens.jsx'
import { useGuestSession } from '#app/guest/guest-sessions-provider.jsx'
import { useRecovery } from '#app/guest/use-recovery.js'
import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { parseJoinCode } from '#shared/join-link.js'

const SCREENS = {
  loading: LoadingScreen,
  unreachable: UnreachableScreen,
  not_found: NotFoundScreen,
  removed: RemovedScreen,
  not_started: NotStartedScreen,
  full: EventFullScreen,
  ended: EventEndedScreen,
  join: JoinScreen,
  camera: CameraScreen,
  roll: RollScreen,
  album: AlbumScreen,
  private: PrivateScreen
}

const PHOTO_SCREEN_NAMES = { locked: 'roll', open: 'album', private: 'private' }

export function GuestPage () {
  const joinCode = parseJoinCode(useParams().joinCode)
  return joinCode ? <GuestSessionLoader key={joinCode} joinCode={joinCode} /> : <NotFoundScreen />
}

function GuestSessionLoader ({ joinCode }) {
  const { session, hasStorageFailed, retry } = useGuestSession(joinCode)
  if (hasStorageFailed) return <StorageFailedScreen onRetry={retry} />
  return session ? <GuestScreens session={session} /> : <LoadingScreen />
}

function GuestScreens ({ session }) {
  const snapshot = useSyncExternalStore(session.subscribe, session.getSnapshot)
  const recovery = useRecovery(session)
  const [hasOpenedPhotos, setHasOpenedPhotos] = useState(false)
  const isCoveringCamera = snapshot.screen === 'camera' && hasOpenedPhotos
  const closePhotos = () => setHasOpenedPhotos(false)

  useBackHandler(closePhotos, { enabled: isCoveringCamera })

  if (recovery.isPending) return <LoadingScreen />
  if (recovery.error) return <RecoveryFailedScreen recovery={recovery} snapshot={snapshot} />

  const screenName = isCoveringCamera ? PHOTO_SCREEN_NAMES[snapshot.albumAccess] : snapshot.screen
  const Screen = SCREENS[screenName]
  return (
    <ScreenFade screenName={screenName} theme={screenName === 'camera' ? 'dark' : 'light'}>
      <Screen
        session={session}
        snapshot={snapshot}
        onOpenPhotos={() => setHasOpenedPhotos(true)}
        onBackToCamera={isCoveringCamera ? closePhotos : undefined}
      />
    </ScreenFade>
  )
}
