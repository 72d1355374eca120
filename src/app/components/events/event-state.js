export const STATE_LABELS = { draft: 'Draft', live: 'Live', ended: 'Developing', revealed: 'Revealed' }

const STATE_ORDER = ['live', 'ended', 'draft', 'revealed']
const NEXT_TRANSITION_FIELDS = { draft: 'starts_at', live: 'ends_at', ended: 'reveal_at' }

export function hasEventEnded (event) {
  return event.state === 'ended' || event.state === 'revealed'
}

/** Returns the time at which the event leaves its state, or undefined once it is revealed. */
export function getNextTransitionTime (event) {
  return event[NEXT_TRANSITION_FIELDS[event.state]]
}

/** Orders by state, then the event that changes soonest first, or the latest one once revealed. */
export function sortEvents (events) {
  const getStateIndex = event => STATE_ORDER.indexOf(event.state)
  const getTimeKey = event => (
    event.state === 'revealed' ? -Date.parse(event.starts_at) : Date.parse(getNextTransitionTime(event))
  )
  return [...events].sort((first, second) => (
    getStateIndex(first) - getStateIndex(second) || getTimeKey(first) - getTimeKey(second)
  ))
}
