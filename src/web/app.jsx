import { useEffect, useErrorBoundary } from 'preact/hooks'

import { useHistoryValue } from '#web/hooks/use-history-value.js'
import { useRecovery } from '#web/hooks/use-recovery.js'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'
import { AlbumPage } from '#web/pages/album.jsx'
import { CameraPage } from '#web/pages/camera.jsx'
import { EndedPage, FullPage, RemovedPage } from '#web/pages/closed.jsx'
import { CrashPage, UnreachablePage } from '#web/pages/failure.jsx'
import { JoinPage } from '#web/pages/join.jsx'
import { NotFoundPage } from '#web/pages/not-found.jsx'
import { NotStartedPage } from '#web/pages/not-started.jsx'
import { PrivateAlbumPage } from '#web/pages/private-album.jsx'
import { RecoveryPage } from '#web/pages/recovery.jsx'
import { RollPage } from '#web/pages/roll.jsx'
import { registerServiceWorker } from '#web/platform/register-service-worker.js'

const PAGES_BY_SCREEN = {
  unreachable: UnreachablePage,
  not_found: NotFoundPage,
  removed: RemovedPage,
  not_started: NotStartedPage,
  full: FullPage,
  ended: EndedPage,
  join: JoinPage,
  camera: CameraPage,
  roll: RollPage,
  album: AlbumPage,
  private: PrivateAlbumPage
}

const PAGES_BY_ALBUM_ACCESS = { locked: RollPage, open: AlbumPage, private: PrivateAlbumPage }

export function App () {
  const { camera, telemetry } = useServices()
  const { screen, albumAccess, event, guest, shotsLeft } = useSessionSnapshot()
  const [view] = useHistoryValue('view')
  const recovery = useRecovery()
  const [renderError] = useErrorBoundary(error => telemetry.reportError('uncaught_error', error))

  const eventName = event?.name
  const isJoined = Boolean(guest)
  const isCameraNeeded = screen === 'join' || (screen === 'camera' && shotsLeft > 0)

  useEffect(() => {
    if (eventName) document.title = `${eventName} · Unspool`
  }, [eventName])

  useEffect(() => {
    if (isJoined) registerServiceWorker()
  }, [isJoined])

  useEffect(() => {
    if (!isCameraNeeded) camera.stop()
  }, [camera, isCameraNeeded])

  if (renderError) return <CrashPage />
  // The skeleton in index.html shows while this renders nothing.
  if (screen === 'loading') return null
  if (recovery.isActive) return <RecoveryPage recovery={recovery} />

  const isBrowsingPhotos = screen === 'camera' && view === 'photos'
  const CurrentPage = isBrowsingPhotos ? PAGES_BY_ALBUM_ACCESS[albumAccess] : PAGES_BY_SCREEN[screen]
  return <CurrentPage />
}
