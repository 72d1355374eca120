import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { FramedSection } from '#app/components/common/framed-section.jsx'
import { useJoinedEvents, useRemoveJoinedEvent } from '#app/guest/guest-sessions-provider.jsx'
import { formatCount } from '#shared/count-format.js'

import { JoinedEventRow } from './joined-event-row.jsx'

function describeRemoval ({ event, screen, refusedTiles }) {
  const removal = `“${event.name}” leaves this list.`
  if (refusedTiles.length > 0) {
    return `${removal} That deletes ${formatCount(refusedTiles.length, 'shot')} that never reached ` +
      'the album, for good. Open the roll first to save what you want to keep.'
  }
  if (screen === 'not_found' || screen === 'removed') return removal
  return `${removal} Your photos stay in its album, and its link brings your roll back.`
}

/** The events that this phone has joined as a guest. Shows nothing when there are none. */
export function JoinedEventList () {
  const joinedEvents = useJoinedEvents().filter(({ snapshot }) => snapshot.event)
  const [confirmation, setConfirmation] = useState({ isOpen: false })
  const closeConfirmation = () => setConfirmation(latest => ({ ...latest, isOpen: false }))
  const removal = useMutation({ mutationFn: useRemoveJoinedEvent(), onSuccess: closeConfirmation })

  function openConfirmation ({ joinCode, snapshot }) {
    const isDestructive = snapshot.refusedTiles.length > 0
    setConfirmation({ isOpen: true, joinCode, isDestructive, message: describeRemoval(snapshot) })
  }

  return (
    <>
      {joinedEvents.length > 0 && (
        <FramedSection title='Your rolls'>
          {joinedEvents.map((joinedEvent, index) => (
            <JoinedEventRow
              key={joinedEvent.joinCode}
              joinedEvent={joinedEvent}
              isFirst={index === 0}
              onRemove={() => openConfirmation(joinedEvent)}
            />
          ))}
        </FramedSection>
      )}
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title='Remove this roll?'
        message={confirmation.message}
        confirmLabel={confirmation.isDestructive ? 'Remove and delete' : 'Remove from list'}
        isDestructive={confirmation.isDestructive}
        mutation={removal}
        onConfirm={() => removal.mutate(confirmation.joinCode)}
        onClose={closeConfirmation}
      />
    </>
  )
}
