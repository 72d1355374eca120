import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { IconButton } from '#app/components/common/button.jsx'
import { RecoveryLinkSheet } from '#app/components/common/recovery-link-sheet.jsx'

/** Opens a sheet with a back-to-your-roll link, for another phone or a browser. */
export function RecoveryLinkButton ({ session }) {
  const [isOpen, setIsOpen] = useState(false)
  const { data: link, error, mutate: createLink } = useMutation({ mutationFn: session.createRecoveryLink })

  function openSheet () {
    setIsOpen(true)
    createLink()
  }

  return (
    <>
      <IconButton icon='cellphone-link' label='Open my roll elsewhere' onPress={openSheet} />
      <RecoveryLinkSheet
        isOpen={isOpen}
        title='Take your roll with you'
        message='Open this link on another phone or in a browser to carry on with the same roll. It’s just for you.'
        codeLabel='QR code for your roll'
        shareMessage='My Unspool roll'
        link={link}
        error={error}
        onRetry={createLink}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
