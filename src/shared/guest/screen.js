// Which screen a guest sees. The start and the end follow the clock, so they hold offline too.
// Only the server unlocks the album.

export function getAlbumAccess (event) {
  if (!event?.is_unlocked) return 'locked'
  return event.visibility === 'host_only' ? 'private' : 'open'
}

function hasEventEnded ({ event, now }) {
  return event.state === 'ended' || event.state === 'revealed' || now >= Date.parse(event.ends_at)
}

const SCREENS_BY_ALBUM_ACCESS = { locked: 'roll', open: 'album', private: 'private' }

export function selectScreen ({ invitation, accessError, hasFailed, now }) {
  if (accessError) return accessError === 'guest_removed' ? 'removed' : 'not_found'
  if (!invitation) return hasFailed ? 'unreachable' : 'loading'

  const { event, guest } = invitation
  const hasEnded = hasEventEnded({ event, now })
  if (guest) return hasEnded ? SCREENS_BY_ALBUM_ACCESS[getAlbumAccess(event)] : 'camera'
  if (hasEnded) return 'ended'
  if (event.state === 'draft' && now < Date.parse(event.starts_at)) return 'not_started'
  return invitation.is_full ? 'full' : 'join'
}

// The next time after `now` at which the event changes state, or Infinity.
export function getNextTransitionTime ({ event, now }) {
  const times = [event.starts_at, event.ends_at, event.reveal_at].map(time => Date.parse(time))
  return Math.min(...times.filter(time => time > now))
}
