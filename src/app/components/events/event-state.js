// How an event's state reads, and which moment it is waiting for.

export const STATE_LABELS = { draft: 'Draft', live: 'Live', ended: 'Developing', revealed: 'Revealed' }

const NEXT_TRANSITION_FIELDS = { draft: 'starts_at', live: 'ends_at', ended: 'reveal_at' }

/** Returns the time at which the event leaves its state, or undefined once it is revealed. */
export function getNextTransitionTime (event) {
  return event[NEXT_TRANSITION_FIELDS[event.state]]
}
