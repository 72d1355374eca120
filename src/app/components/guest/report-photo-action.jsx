import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { TileButton } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { showSuccess } from '#app/components/common/flash-messages.jsx'

export function ReportPhotoAction ({ session, photo }) {
  const [isConfirming, setIsConfirming] = useState(false)
  const report = useMutation({
    mutationFn: () => session.reportPhoto(photo.id),
    onSuccess () {
      setIsConfirming(false)
      showSuccess('Reported. The host has been told.')
    }
  })

  return (
    <>
      <TileButton
        icon={report.isSuccess ? 'flag' : 'flag-outline'}
        label={report.isSuccess ? 'Reported' : 'Report'}
        disabled={report.isSuccess}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title='Report this photo?'
        message='We’ll ask the host to look at it. They can delete it, or remove the guest who took it.'
        confirmLabel='Report photo'
        isDestructive
        isBusy={report.isPending}
        error={report.error}
        onConfirm={() => report.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
