import { useState } from 'react'

import { downloadArchive } from '#app/album/download-archive.js'
import { useExport, useRequestExport } from '#app/api/exports.js'
import { Button } from '#app/components/common/button.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { useTelemetry } from '#app/hooks/use-telemetry.js'
import { useTransfer } from '#app/hooks/use-transfer.js'

import { ExportStatus } from './export-status.jsx'

const TITLE = 'Download as one file'

/** Has the server build the album's ZIP, then downloads it or shares its link. */
export function ExportButton ({ event, style }) {
  const { files, sharing } = useServices()
  const telemetry = useTelemetry()
  const [isOpen, setIsOpen] = useState(false)
  const request = useRequestExport(event.id)
  const exportQuery = useExport({ eventId: event.id, enabled: isOpen && request.isSuccess })
  const albumExport = request.isSuccess ? exportQuery.data : undefined
  const download = useTransfer({
    scopeId: 'export',
    async run (options) {
      const { url, file_name: fileName, photo_count: photoCount } = albumExport
      return { path: await downloadArchive({ files, url, fileName, ...options }), photoCount }
    },
    onSuccess: () => telemetry.report('export_downloaded')
  })
  const isDownloading = download.status === 'pending'

  function requestExport () {
    download.reset()
    request.mutate()
    setIsOpen(true)
  }

  function closeSheet () {
    download.reset()
    setIsOpen(false)
  }

  function shareLink () {
    sharing.shareLink({ url: albumExport.url, message: `Every photo from ${event.name}` }).catch(showError)
  }

  function shareFile () {
    sharing.shareFile({ path: download.result.path, type: 'application/zip' }).catch(showError)
  }

  return (
    <>
      <Button label={TITLE} variant='secondary' style={style} onPress={requestExport} />
      <Sheet isOpen={isOpen} title={TITLE} isDismissible={!isDownloading} onClose={closeSheet}>
        <ExportStatus
          albumExport={albumExport}
          error={request.error ?? (request.isSuccess ? exportQuery.error : null)}
          download={download}
          onRequest={requestExport}
          onShareLink={shareLink}
          onShareFile={shareFile}
          onClose={closeSheet}
        />
      </Sheet>
    </>
  )
}
