import { mdiLinkVariant } from '@mdi/js'

import { Action } from '#web/components/common/action-row.jsx'
import { Button } from '#web/components/common/button.jsx'
import { Sheet } from '#web/components/common/sheet.jsx'
import { useHistoryValue } from '#web/hooks/use-history-value.js'
import { RecoveryLink } from './recovery-link.jsx'

export function SwitchBrowserAction () {
  const [isOpen, openSheet, closeSheet] = useHistoryValue('recoveryLink')

  return (
    <>
      <Action icon={mdiLinkVariant} onClick={() => openSheet(true)}>Switch browser</Action>
      {isOpen && (
        <Sheet title='Take your roll with you' onClose={closeSheet}>
          <p class='secondary'>
            Open this link in another browser or on another phone to carry on with the same roll.
          </p>
          <RecoveryLink />
          <Button variant='plain' onClick={closeSheet}>Done</Button>
        </Sheet>
      )}
    </>
  )
}
