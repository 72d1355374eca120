import { resolveAlbumAccess } from '#src/photos/access.js'
import { publishInvalidations } from '#src/streams/publish.js'

export const HOST_ALBUM_RESOURCES = ['event', 'guests', 'photos', 'export']

/** Announces an added or deleted photo to the host, its taker, and other guests if they see it. */
export function publishPhotoChange (client, { event, guestId, takerTokenHashes, now }) {
  const isShared = resolveAlbumAccess({ event, viewer: { guestId }, now }).scope === 'all'
  return publishInvalidations(client, {
    event,
    host: HOST_ALBUM_RESOURCES,
    guests: isShared ? ['photos'] : undefined,
    devices: { tokenHashes: takerTokenHashes, resources: ['event', 'photos'] }
  })
}
