// The buttons that move an event to its next state, each with its confirmation.
import { useState } from 'react'

import { useEventTransition } from '#app/api/events.js'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { formatCount } from '#shared/count-format.js'
import { formatDateTime } from '#shared/time-format.js'

function TransitionButton ({ event, transition, label, variant, ...confirmation }) {
  const [isConfirming, setIsConfirming] = useState(false)
  const mutation = useEventTransition({ eventId: event.id, transition })

  return (
    <>
      <Button label={label} variant={variant} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...confirmation}
        isOpen={isConfirming}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}

function describeAudience (event) {
  return event.visibility === 'host_only' ? 'for you' : 'for you and every guest'
}

function describeEnding (event) {
  const ending = 'Every camera closes for good.'
  if (event.reveal_mode === 'instant') return `${ending} The album stays open ${describeAudience(event)}.`
  if (event.reveal_mode === 'at_end') {
    return `${ending} Ending is the reveal: the album opens right away ${describeAudience(event)}.`
  }
  return `${ending} The album develops ${formatCount(event.reveal_delay_hours, 'hour')} from now.`
}

export function GoLiveButton ({ event }) {
  return event.state === 'draft' && (
    <TransitionButton
      event={event}
      transition='start'
      label='Go live'
      title='Go live now?'
      message={
        `It starts by itself on ${formatDateTime(event.starts_at)}. Going live now lets guests join ` +
        'and spend their shots straight away, and can’t be undone.'
      }
      confirmLabel='Start the event'
    />
  )
}

export function EndNowButton ({ event }) {
  return event.state === 'live' && (
    <TransitionButton
      event={event}
      transition='end'
      label='End now'
      variant='outline'
      title='End the event?'
      message={describeEnding(event)}
      confirmLabel='End the event'
      isDestructive
    />
  )
}

export function RevealNowButton ({ event }) {
  return event.state === 'ended' && event.reveal_mode === 'delayed' && (
    <TransitionButton
      event={event}
      transition='reveal'
      label='Reveal now'
      title='Reveal the album?'
      message={`Every photo turns sharp ${describeAudience(event)}. It can’t be blurred again.`}
      confirmLabel='Reveal the album'
    />
  )
}
