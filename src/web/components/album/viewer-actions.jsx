import { mdiDownloadOutline, mdiFlagOutline, mdiRefresh, mdiShareVariantOutline, mdiTrayArrowDown } from '@mdi/js'

import {
  canShareFiles, downloadFile, isSavedByShareSheet, savePhoto, shareFile
} from '#web/browser/save-photo.js'
import { Action, ActionRow } from '#web/components/common/action-row.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

function FileAction ({ file, onUseFile, ...attributes }) {
  return <Action aria-disabled={!file} onClick={() => file && onUseFile(file)} {...attributes} />
}

/** Save, and whichever of the share sheet and the download Save does not use. */
function FileActions ({ file }) {
  const secondAction = isSavedByShareSheet()
    ? <FileAction icon={mdiDownloadOutline} file={file} onUseFile={downloadFile}>Download</FileAction>
    : <FileAction icon={mdiShareVariantOutline} file={file} onUseFile={shareFile}>Share</FileAction>

  return (
    <>
      <FileAction icon={mdiTrayArrowDown} isPrimary file={file} onUseFile={savePhoto}>Save</FileAction>
      {canShareFiles() && secondAction}
    </>
  )
}

export function ViewerActions ({ photo, original, onReport }) {
  const { guest } = useSessionSnapshot()
  const { status, file, retry } = original

  return (
    <>
      {status === 'error' && <p class='hint' role='alert'>The full-size photo didn’t load.</p>}
      <ActionRow>
        {status === 'error'
          ? <Action icon={mdiRefresh} onClick={retry}>Try again</Action>
          : <FileActions file={file} />}
        {photo.guest_id !== guest.id && (
          <Action icon={mdiFlagOutline} aria-label='Report photo' onClick={() => onReport(photo.id)}>
            Report
          </Action>
        )}
      </ActionRow>
    </>
  )
}
