import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Linking } from 'react-native'

import { clearSavedMarkers, listSavedIds, saveAllPhotos } from '#app/album/save-photos.js'
import { describeError } from '#app/api/errors.js'
import { useSession } from '#app/api/session.jsx'
import { Button } from '#app/components/common/button.jsx'
import { FieldError } from '#app/components/common/field.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { SheetActions } from '#app/components/common/sheet-actions.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { useTransfer } from '#app/hooks/use-transfer.js'
import { formatCount, formatNumber } from '#shared/count-format.js'

import { ProgressPanel } from './progress-panel.jsx'

/** Saves `photos`, which are one guest's when `guestName` is set. It waits until `isComplete`. */
export function SaveAllButton ({ photos, totalCount, isComplete, guestName, style }) {
  const services = useServices()
  const { headers } = useSession()
  const [isOpen, setIsOpen] = useState(false)
  const savedIds = useQuery({
    queryKey: ['saved-photo-ids'],
    queryFn: () => listSavedIds(services.files),
    enabled: isOpen,
    structuralSharing: false,
    meta: { persist: false }
  })
  const transfer = useTransfer({
    scopeId: 'save-all',
    async run (options) {
      await saveAllPhotos({ services, photos, headers, ...options })
      await savedIds.refetch()
    }
  })
  const isRunning = transfer.status === 'pending'
  const storedCount = photos.filter(photo => savedIds.data?.has(photo.id)).length
  const savedCount = transfer.status === 'success' ? storedCount : transfer.progress ?? storedCount

  function closeSheet () {
    transfer.reset()
    setIsOpen(false)
  }

  function saveAgain () {
    transfer.reset()
    clearSavedMarkers({ files: services.files, photos })
      .then(() => savedIds.refetch())
      .then(transfer.start, showError)
  }

  return (
    <>
      <Button label='Save all' style={style} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title='Save all' isDismissible={!isRunning} onClose={closeSheet}>
        {!isRunning && savedCount >= totalCount
          ? <SavedView totalCount={totalCount} onSaveAgain={saveAgain} onClose={closeSheet} />
          : (
            <SavingView
              transfer={transfer}
              savedCount={savedCount}
              totalCount={totalCount}
              guestName={guestName}
              canStart={isComplete && savedIds.isSuccess}
              onClose={closeSheet}
            />
            )}
      </Sheet>
    </>
  )
}

// The start button stays while it runs, so that a double tap does not reach Cancel.
function SavingView ({ transfer, savedCount, totalCount, guestName, canStart, onClose }) {
  const isRunning = transfer.status === 'pending'
  const idleLabel = savedCount > 0 ? 'Partly saved' : 'Ready to save'
  const remainingCount = formatNumber(totalCount - savedCount)
  const startLabel = savedCount > 0 ? `Save the other ${remainingCount}` : 'Save to Photos'
  const subject = formatCount(totalCount, 'photo') + (guestName ? ` by ${guestName}` : '')

  return (
    <>
      <ProgressPanel
        label={isRunning ? 'Saving' : idleLabel}
        detail={`${formatNumber(savedCount)} / ${formatNumber(totalCount)}`}
        fraction={savedCount / totalCount}
        isRunning={isRunning}
      />
      <Text variant='secondary'>
        {isRunning
          ? 'Keep Unspool open. If you stop, you can continue later, and nothing is saved twice.'
          : `${subject} for your photo library, each on the day it was taken.`}
      </Text>
      <FieldError message={transfer.error && describeError(transfer.error)} />
      <SheetActions closeLabel={isRunning ? 'Cancel' : 'Close'} onClose={onClose}>
        <Button
          label={isRunning ? 'Saving' : startLabel}
          icon='tray-arrow-down'
          isBusy={isRunning || !canStart}
          onPress={() => transfer.start()}
        />
        {transfer.error?.code === 'photo_library_denied' && (
          <Button label='Open Settings' variant='secondary' onPress={() => Linking.openSettings()} />
        )}
      </SheetActions>
    </>
  )
}

function SavedView ({ totalCount, onSaveAgain, onClose }) {
  const count = formatNumber(totalCount)

  return (
    <>
      <ProgressPanel label='All saved' detail={`${count} / ${count}`} fraction={1} />
      <Text variant='secondary'>Find them in your photo library, on the day they were taken.</Text>
      <SheetActions closeLabel='Done' onClose={onClose}>
        <Button label='Save a second copy' variant='secondary' onPress={onSaveAgain} />
      </SheetActions>
    </>
  )
}
