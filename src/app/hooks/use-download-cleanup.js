import { getDownloadDirectory } from '#app/album/device-storage.js'
import { useSignOutListener } from '#app/api/session.jsx'

import { useServices } from './use-services.js'
import { useTelemetry } from './use-telemetry.js'

/** Deletes the host's downloaded photos, cards and archives when the session ends. */
export function useDownloadCleanup () {
  const { files } = useServices()
  const telemetry = useTelemetry()

  useSignOutListener(() => {
    files.deleteFile(getDownloadDirectory(files)).catch(error => telemetry.reportError('uncaught_error', error))
  })
}
