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
      showSuccess('Thank you. The host will take a look.')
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
        message='The host is told, and can delete it for everyone. They won’t see who asked.'
        confirmLabel='Tell the host'
        isDestructive
        mutation={report}
        onConfirm={() => report.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
