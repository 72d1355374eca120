import { mdiDownloadOutline, mdiFlagOutline, mdiRefresh, mdiTrayArrowDown } from '@mdi/js'

import { canShareFiles, downloadFile, savePhoto } from '#web/browser/save-photo.js'
import { Action, ActionRow } from '#web/components/common/action-row.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

export function ViewerActions ({ photo, original, onReport }) {
  const { guest } = useSessionSnapshot()
  const { status, file, retry } = original

  return (
    <>
      {status === 'error' && <p class='hint' role='alert'>The full-size photo didn’t load.</p>}
      <ActionRow>
        {status === 'error' && <Action icon={mdiRefresh} onClick={retry}>Try again</Action>}
        {status !== 'error' && (
          <Action
            icon={mdiTrayArrowDown}
            isPrimary
            aria-disabled={!file}
            onClick={() => file && savePhoto(file)}
          >
            Save
          </Action>
        )}
        {/* Some share sheets have no entry that saves an image. */}
        {status !== 'error' && canShareFiles() && (
          <Action icon={mdiDownloadOutline} aria-disabled={!file} onClick={() => file && downloadFile(file)}>
            Download
          </Action>
        )}
        {photo.guest_id !== guest.id && (
          <Action icon={mdiFlagOutline} aria-label='Report photo' onClick={() => onReport(photo.id)}>
            Report
          </Action>
        )}
      </ActionRow>
    </>
  )
}
