import { useMutation } from '@tanstack/react-query'

import { getDownloadDirectory } from '#app/album/device-storage.js'
import { useServices } from '#app/hooks/use-services.js'

import { useSession } from './session.jsx'

// These characters are reserved in a file name or a file URL. A leading dot would hide the file.
function getCardFileName (event) {
  return `${event.name.replace(/[\\/:*?"<>|%#]|^\./g, '-')} card.pdf`
}

/** Downloads the event's printable card and opens the share sheet, which offers Print. */
export function useShareCard (event) {
  const { serverUrl, files, sharing } = useServices()
  const { headers } = useSession()

  return useMutation({
    mutationFn: async () => {
      const path = `${getDownloadDirectory(files)}/${getCardFileName(event)}`
      await files.download({ url: `${serverUrl}/events/${event.id}/card.pdf`, path, headers })
      await sharing.shareFile({ path, type: 'application/pdf' })
    }
  })
}
