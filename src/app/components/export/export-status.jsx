// The export sheet's content, for each stage from the request to the downloaded file.

import { describeError, getErrorCode } from '#app/api/errors.js'
import { isExportBuilding } from '#app/api/exports.js'
import { Button } from '#app/components/common/button.jsx'
import { FieldError } from '#app/components/common/field.jsx'
import { SheetActions } from '#app/components/common/sheet-actions.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatCount, formatNumber } from '#shared/count-format.js'
import { getErrorMessage } from '#shared/messages.js'
import { formatDate } from '#shared/time-format.js'

import { formatByteProgress, formatBytes } from './format-bytes.js'
import { ProgressPanel } from './progress-panel.jsx'

const STATUS_LABELS = { idle: 'Ready', pending: 'Downloading', error: 'Paused', success: 'Downloaded' }
const START_LABELS = { idle: 'Download', pending: 'Downloading', error: 'Continue' }

export function ExportStatus ({
  albumExport, error, download, onRequest, onShareLink, onShareFile, onClose
}) {
  const problem = download.status === 'pending' || download.status === 'success'
    ? null
    : findProblem({ albumExport, error, downloadError: download.error })
  if (problem) return <ProblemView {...problem} onRetry={onRequest} onClose={onClose} />

  const shareLinkButton = albumExport && (
    <Button label='Share link instead' variant='secondary' icon='link-variant' onPress={onShareLink} />
  )
  if (download.status === 'idle' && (!albumExport || isExportBuilding(albumExport))) {
    return <BuildView albumExport={albumExport} onClose={onClose}>{shareLinkButton}</BuildView>
  }
  return (
    <DownloadView albumExport={albumExport} download={download} onShareFile={onShareFile} onClose={onClose}>
      {shareLinkButton}
    </DownloadView>
  )
}

// Returns what needs a new request to the server, if anything does.
function findProblem ({ albumExport, error, downloadError }) {
  const code = error && getErrorCode(error)
  if (code === 'album_empty') {
    return { label: 'Nothing to pack', message: describeError(error) }
  }
  if (code === 'not_found' || downloadError?.code === 'export_expired') {
    return { label: 'Link expired', message: 'Links last for 7 days.', retryLabel: 'Make a new link' }
  }
  if (downloadError?.code === 'export_changed') {
    const message = getErrorMessage('export_changed')
    return { label: 'Album changed', message, retryLabel: 'Make it again' }
  }
  if (albumExport?.status === 'failed' || downloadError?.code === 'export_failed') {
    const message = 'We couldn’t make the file. Your photos are safe.'
    return { label: 'Failed', message, retryLabel: 'Try again' }
  }
  if (error && albumExport?.status !== 'ready') {
    return { label: 'Stopped', message: describeError(error), retryLabel: 'Try again' }
  }
  return null
}

function ProblemView ({ label, message, retryLabel, onRetry, onClose }) {
  return (
    <>
      <ProgressPanel label={label} fraction={0} />
      <FieldError message={message} />
      <SheetActions onClose={onClose}>
        {retryLabel && <Button label={retryLabel} icon='refresh' onPress={onRetry} />}
      </SheetActions>
    </>
  )
}

function BuildView ({ albumExport, onClose, children }) {
  const { built_photo_count: builtCount = 0, photo_count: photoCount = 0 } = albumExport ?? {}

  return (
    <>
      <ProgressPanel
        label='Packing'
        detail={photoCount > 0 ? `${formatNumber(builtCount)} / ${formatNumber(photoCount)}` : ''}
        fraction={photoCount > 0 ? builtCount / photoCount : 0}
      />
      <Text variant='secondary'>Every photo goes into one ZIP file. This carries on if you leave.</Text>
      <SheetActions onClose={onClose}>{children}</SheetActions>
    </>
  )
}

function DownloadView ({ albumExport, download, onShareFile, onClose, children }) {
  const { status, progress, error, result } = download
  // A late shot or a deletion changes the export, and not a file that is already downloaded.
  const photoCount = result?.photoCount ?? albumExport.photo_count
  const totalBytes = progress?.totalBytes ?? albumExport.bytes
  const isPartial = progress && status !== 'success'

  return (
    <>
      <ProgressPanel
        label={STATUS_LABELS[status]}
        detail={isPartial ? formatByteProgress(progress) : formatBytes(totalBytes)}
        fraction={status === 'idle' ? 1 : (progress?.receivedBytes ?? 0) / totalBytes}
        isRunning={status === 'pending'}
      />
      <Text variant='secondary'>
        {`${formatCount(photoCount, 'photo')}${photoCount > 1 ? ' in the order they were taken' : ''}. ` +
          `The link works for anyone until ${formatDate(albumExport.expires_at)}.`}
      </Text>
      <FieldError message={error && describeError(error)} />
      <SheetActions closeLabel={status === 'pending' ? 'Cancel' : 'Close'} onClose={onClose}>
        {status === 'success'
          ? <Button label='Save or share file' icon='export-variant' onPress={onShareFile} />
          : (
            <Button
              label={START_LABELS[status]}
              icon='tray-arrow-down'
              isBusy={status === 'pending'}
              onPress={() => download.start()}
            />
            )}
        {children}
      </SheetActions>
    </>
  )
}
