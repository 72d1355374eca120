import { Button, TextButton } from '#web/components/common/button.jsx'
import { Sheet } from '#web/components/common/sheet.jsx'
import { Steps } from '#web/components/common/steps.jsx'
import { useHistoryValue } from '#web/hooks/use-history-value.js'

const STEPS = [
  'Go to the browser you joined in',
  'Open My roll, then Switch browser',
  'Copy the link and open it here'
]

/** For a guest who joined in another browser, and would otherwise take a second guest slot. */
export function RecoveryHint () {
  const [isOpen, openSheet, closeSheet] = useHistoryValue('recoveryHint')

  return (
    <>
      <TextButton onClick={() => openSheet(true)}>Already have a roll?</TextButton>
      {isOpen && (
        <Sheet title='Back to your roll' onClose={closeSheet}>
          <p class='secondary'>Your shots are safe. Bring your roll to this browser:</p>
          <Steps title='Three steps' steps={STEPS} />
          <p class='hint'>
            Can’t find that browser? Ask the host to tap your name in their app, and scan the code
            they show you.
          </p>
          <Button variant='secondary' onClick={closeSheet}>Got it</Button>
        </Sheet>
      )}
    </>
  )
}
