// The keys of the queries that mutations and the stream refresh. An event's id is always at index 1.

export const EVENTS_KEY = ['events']
export const INBOX_KEY = ['inbox']

export const getEventKey = eventId => ['event', eventId]
export const getExportKey = eventId => ['export', eventId]
export const getGuestsKey = eventId => ['guests', eventId]
export const getPhotosKey = eventId => ['photos', eventId]

export const isEventQuery = ({ query, eventId }) => query.queryKey[1] === eventId

/** Returns the keys that one resource of the stream's `invalidate` message makes stale. */
export function getResourceKeys ({ resource, eventId }) {
  const keysByResource = {
    event: [EVENTS_KEY, getEventKey(eventId)],
    export: [getExportKey(eventId)],
    guests: [getGuestsKey(eventId)],
    inbox: [INBOX_KEY],
    photos: [getPhotosKey(eventId)]
  }
  return keysByResource[resource] ?? []
}
