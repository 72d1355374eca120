import { useState } from 'react'

import { useCreateRecoveryLink } from '#app/api/guests.js'
import { Button } from '#app/components/common/button.jsx'
import { RecoveryLinkSheet } from '#app/components/common/recovery-link-sheet.jsx'

/** Shows a one-time code that returns a guest to their roll on another phone or browser. */
export function RecoveryButton ({ event, guest, style }) {
  const [isOpen, setIsOpen] = useState(false)
  const { mutate: createLink, data: link, error } = useCreateRecoveryLink(event.id)

  function openSheet () {
    createLink(guest.id)
    setIsOpen(true)
  }

  return (
    <>
      <Button
        label='Lost roll?'
        icon='qrcode'
        variant='secondary'
        style={style}
        onPress={openSheet}
      />
      <RecoveryLinkSheet
        isOpen={isOpen}
        title='Back to their roll'
        message={`New phone or browser? ${guest.display_name} scans this and carries on with the same roll.`}
        codeLabel={`Code for ${guest.display_name}`}
        shareMessage={`Back to your roll at ${event.name}`}
        link={link}
        error={error}
        onRetry={openSheet}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
