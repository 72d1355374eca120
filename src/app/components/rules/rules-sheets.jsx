import { useState } from 'react'

import { describeError } from '#app/api/errors.js'
import { useUpdateEvent } from '#app/api/events.js'
import { useSession } from '#app/api/session.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { FieldError } from '#app/components/common/field.jsx'
import { showSuccess } from '#app/components/common/flash-messages.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { StepButtons } from '#app/components/common/step-buttons.jsx'
import { Text } from '#app/components/common/text.jsx'
import { hasEventEnded } from '#app/components/events/event-state.js'
import { useBackHandler } from '#app/hooks/use-back-handler.js'

import { validateRules } from './event-rules.js'
import { RuleRows } from './rule-rows.jsx'
import { hasSectionError, RULE_SECTIONS } from './rule-sections.js'

/** The list of an event's rules, and a sheet that edits the selected section. */
export function RulesSheets ({ event, isOpen, onClose }) {
  const [editor, setEditor] = useState({ sectionIndex: 0, isOpen: false, key: 0 })
  const isEditable = !hasEventEnded(event)

  function openEditor (sectionIndex) {
    onClose()
    setEditor({ sectionIndex, isOpen: true, key: editor.key + 1 })
  }

  return (
    <>
      <Sheet isOpen={isOpen} title='Rules' onClose={onClose}>
        <RuleRows rules={event} onSelect={isEditable ? openEditor : undefined} />
        {!isEditable && <Text variant='secondary'>The event has ended, so its rules are final.</Text>}
      </Sheet>
      <SectionSheet
        key={editor.key}
        event={event}
        section={RULE_SECTIONS[editor.sectionIndex]}
        isOpen={editor.isOpen && isEditable}
        onClose={() => setEditor(latest => ({ ...latest, isOpen: false }))}
      />
    </>
  )
}

/** Returns the consequence of saving `rules`, if that shows anyone photos that they cannot see yet. */
function describeExposure ({ event, rules }) {
  if (event.state !== 'live' || rules.reveal_mode !== 'instant') return undefined
  if (event.reveal_mode !== 'instant') return 'Every photo so far turns sharp at once, and so does each new one.'
  if (event.visibility === 'host_only' && rules.visibility === 'guests') {
    return 'Your guests see every photo so far at once, though they were told that only you would.'
  }
}

// Only the edited fields are held and sent, so a live update to any other field is never undone.
function SectionSheet ({ event, section, isOpen, onClose }) {
  const { clock } = useSession()
  const updateEvent = useUpdateEvent(event.id)
  const [changes, setChanges] = useState({})
  const [isConfirming, setIsConfirming] = useState(false)
  const [isDiscarding, setIsDiscarding] = useState(false)

  const rules = { ...event, ...changes }
  const errors = validateRules({ rules, now: clock.now() })
  const hasChanges = Object.keys(changes).length > 0
  const liveEvent = event.state === 'live' ? event : undefined
  const exposure = describeExposure({ event, rules })

  useBackHandler(() => setIsDiscarding(true), { enabled: isOpen && hasChanges })

  function saveChanges () {
    setIsConfirming(false)
    updateEvent.mutate(changes, {
      onSuccess: () => {
        onClose()
        showSuccess('Rules saved')
      }
    })
  }

  function handleSave () {
    if (!hasChanges) onClose()
    else if (exposure) setIsConfirming(true)
    else if (!hasSectionError({ section, errors })) saveChanges()
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={section.title}
        isDismissible={!hasChanges}
        onClose={onClose}
      >
        <section.Fields
          rules={rules}
          errors={errors}
          liveEvent={liveEvent}
          onChange={update => setChanges({ ...changes, ...update })}
        />
        <FieldError message={updateEvent.error && describeError(updateEvent.error)} />
        <StepButtons
          backLabel='Cancel'
          nextLabel='Save'
          isBusy={updateEvent.isPending}
          onBack={onClose}
          onNext={handleSave}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isOpen && isConfirming}
        title='Show photos now?'
        message={`${exposure} What’s seen can’t be unseen.`}
        confirmLabel='Show the photos'
        onConfirm={saveChanges}
        onClose={() => setIsConfirming(false)}
      />
      <ConfirmSheet
        isOpen={isOpen && isDiscarding}
        title='Discard your changes?'
        message='They haven’t been saved, so the rules stay as they were.'
        confirmLabel='Discard'
        cancelLabel='Keep editing'
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  )
}
