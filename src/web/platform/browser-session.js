// A guest session on the browser's storage, network and lifecycle events.

import { createGuestSession } from '#shared/guest/session.js'
import { createTelemetryReporter } from '#shared/telemetry.js'
import { openEventStream } from './event-stream.js'
import { fetchTransport } from './fetch-transport.js'
import { createIndexedDbStorage } from './indexed-db-storage.js'
import { createTabs } from './tabs.js'
import { holdWakeLockWhilePending } from './wake-lock.js'

// The device cookie tells the server which names to redact. It is not stored with the records.
function sendTelemetry (batch) {
  return fetch('/telemetry', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(batch),
    keepalive: true
  })
}

function reportUncaughtErrors (telemetry) {
  const reportError = error => telemetry.reportError('uncaught_error', error)
  window.addEventListener('error', event => reportError(event.error ?? event.message))
  window.addEventListener('unhandledrejection', event => reportError(event.reason))
}

function followPageLifecycle ({ session, telemetry }) {
  session.setVisible(!document.hidden)
  document.addEventListener('visibilitychange', () => {
    session.setVisible(!document.hidden)
    if (document.hidden) telemetry.flush()
  })
  // Going offline wakes the session too: its failed refetch shows the banner at once.
  window.addEventListener('online', session.wake)
  window.addEventListener('offline', session.wake)
  window.addEventListener('beforeunload', event => {
    if (session.getSnapshot().hasUnsavedShots) event.preventDefault()
  })
}

export function createBrowserSession ({ joinCode }) {
  const telemetry = createTelemetryReporter({ source: 'web', send: sendTelemetry })
  const session = createGuestSession({
    joinCode,
    storage: createIndexedDbStorage({ joinCode }),
    transport: fetchTransport,
    openStream: openEventStream,
    createId: () => crypto.randomUUID(),
    telemetry,
    // Web Locks are missing in some in-app browsers, which have one tab, and without HTTPS.
    tabs: navigator.locks && createTabs({ joinCode })
  })

  reportUncaughtErrors(telemetry)
  followPageLifecycle({ session, telemetry })
  holdWakeLockWhilePending(session)
  return { session, telemetry }
}
