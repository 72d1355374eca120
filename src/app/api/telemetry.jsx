import { useEffect, useMemo } from 'react'

import { useServices } from '#app/hooks/use-services.js'
import { TelemetryContext } from '#app/hooks/use-telemetry.js'
import { createTelemetryReporter } from '#shared/telemetry.js'

import { createApiClient } from './client.js'

export function TelemetryProvider ({ children }) {
  const { serverUrl, uncaughtErrors } = useServices()

  // This client has no session header, so that records stay anonymous.
  const telemetry = useMemo(() => {
    const client = createApiClient({ serverUrl })
    return createTelemetryReporter({ source: 'app', send: batch => client.post('/telemetry', batch) })
  }, [serverUrl])

  useEffect(() => uncaughtErrors.subscribe(error => {
    telemetry.reportError('uncaught_error', error)
    return telemetry.flush()
  }), [uncaughtErrors, telemetry])

  return <TelemetryContext value={telemetry}>{children}</TelemetryContext>
}
