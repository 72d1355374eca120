import { useEffect, useErrorBoundary, useState } from 'preact/hooks'

import { useRecovery } from '#web/hooks/use-recovery.js'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'
import { useStore } from '#web/hooks/use-store.js'
import { EndedPage, FullPage, RemovedPage } from '#web/pages/closed.jsx'
import { CrashPage, IncompleteLoadPage, UnreachablePage } from '#web/pages/failure.jsx'
import { JoinPage } from '#web/pages/join.jsx'
import { NotFoundPage } from '#web/pages/not-found.jsx'
import { NotStartedPage } from '#web/pages/not-started.jsx'
import { RecoveryPage } from '#web/pages/recovery.jsx'
import { registerServiceWorker } from '#web/platform/register-service-worker.js'

const MESSAGE_PAGES_BY_SCREEN = {
  unreachable: UnreachablePage,
  not_found: NotFoundPage,
  removed: RemovedPage,
  not_started: NotStartedPage,
  full: FullPage,
  ended: EndedPage
}

/** Selects the page. While it renders nothing, the skeleton in index.html shows. */
export function App () {
  const { deferredLoader, telemetry } = useServices()
  const { screen, event, guest, shotsLeft } = useSessionSnapshot()
  const { camera, JoinedPage, hasFailed } = useStore(deferredLoader)
  const recovery = useRecovery()
  const [renderError] = useErrorBoundary(error => telemetry.reportError('uncaught_error', error))
  // Outlives Join, which gives way to another page while the event is full.
  const [typedName, setTypedName] = useState('')

  const eventName = event?.name
  const isJoined = Boolean(guest)
  const isCameraNeeded = screen === 'join' || (screen === 'camera' && shotsLeft > 0)

  useEffect(() => {
    if (!eventName) return
    document.title = eventName
    deferredLoader.load()
  }, [deferredLoader, eventName])

  useEffect(() => {
    if (isJoined) registerServiceWorker()
  }, [isJoined])

  useEffect(() => {
    if (!isCameraNeeded) camera?.stop()
  }, [camera, isCameraNeeded])

  const MessagePage = MESSAGE_PAGES_BY_SCREEN[screen]
  if (renderError) return <CrashPage />
  if (screen === 'loading') return null
  if (recovery.isActive) return <RecoveryPage recovery={recovery} />
  if (MessagePage) return <MessagePage />
  if (hasFailed) return <IncompleteLoadPage />
  if (screen === 'join') return <JoinPage name={typedName} onNameChange={setTypedName} />
  return JoinedPage && <JoinedPage />
}
