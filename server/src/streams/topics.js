// Every process listens on one PostgreSQL channel. A notification names the topic whose
// subscribers get it.

export const CHANNEL = 'stream_messages'

export const getHostTopic = hostId => `host:${hostId}`
export const getSessionTopic = tokenHash => `session:${tokenHash}`
export const getEventTopic = eventId => `event:${eventId}`
export const getDeviceTopic = ({ eventId, deviceTokenHash }) => `device:${eventId}:${deviceTokenHash}`
