import { useState } from 'react'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { NumberedSteps } from '#app/components/common/numbered-steps.jsx'
import { SheetActions } from '#app/components/common/sheet-actions.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { TextLink } from '#app/components/common/text-link.jsx'
import { Text } from '#app/components/common/text.jsx'
import { ROUTES } from '#app/routes.js'

const STEPS = [
  'Go to the browser you joined in',
  'Open My roll, then Switch browser',
  'Copy the link and paste it here'
]

/** For a guest who joined in a browser, and would otherwise take a second guest slot. */
export function RecoveryHint () {
  const navigate = useNavigate()
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = () => setIsOpen(false)

  function openLinkField () {
    closeSheet()
    navigate(ROUTES.joinCode)
  }

  return (
    <>
      <TextLink role='button' label='Already have a roll?' onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title='Back to your roll' onClose={closeSheet}>
        <Text color='textSecondary'>Your shots are safe. Bring your roll to this app:</Text>
        <NumberedSteps title='Three steps' steps={STEPS} />
        <Text variant='secondary'>
          Can’t find that browser? Ask the host to tap your name in their app, and scan the code they
          show you.
        </Text>
        <SheetActions onClose={closeSheet}>
          <Button label='I have the link' icon='link-variant' onPress={openLinkField} />
        </SheetActions>
      </Sheet>
    </>
  )
}
