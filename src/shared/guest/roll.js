// The guest's roll: the server's count and photos, merged with the shots on this device.

// A device can hold shots that it sent as an earlier guest, before it lost its token.
function selectOwnShots ({ invitation, shots }) {
  return shots.filter(shot => shot.status !== 'sent' || shot.guestId === invitation?.guest?.id)
}

export function countShots ({ invitation, shots }) {
  const acceptedClientIds = invitation?.accepted_client_ids ?? []
  const uncountedShots = selectOwnShots({ invitation, shots })
    .filter(shot => !acceptedClientIds.includes(shot.clientId))
  const countByStatus = status => uncountedShots.filter(shot => shot.status === status).length

  const sentCount = (invitation?.guest?.shots_used ?? 0) + countByStatus('sent')
  const pendingCount = countByStatus('pending')
  const shotsTaken = sentCount + pendingCount
  const shotsLeft = Math.max(0, (invitation?.event.shots_per_guest ?? 0) - shotsTaken)
  return { sentCount, pendingCount, shotsTaken, shotsLeft }
}

// `canSeeSentShots` is false in a private album and for a removed guest.
export function buildRollTiles ({ invitation, roll, shots, canSeeSentShots }) {
  const ownShots = selectOwnShots({ invitation, shots })
  const acceptedClientIds = invitation?.accepted_client_ids ?? []
  // The host can lock an instant album again, and the cached list then has URLs that no longer apply.
  const lockedUrls = invitation?.event.is_unlocked ? {} : { thumbnail_url: null, original_url: null }

  const photoTiles = roll.photos.map(photo => ({
    clientId: photo.client_id,
    status: 'sent',
    takenAt: photo.taken_at,
    look: photo.look,
    tile: ownShots.find(shot => shot.clientId === photo.client_id)?.tile ?? null,
    photo: { ...photo, ...lockedUrls },
    refusalCode: null
  }))

  const listedOrDeletedIds = [...roll.acceptedClientIds, ...photoTiles.map(tile => tile.clientId)]
  const deviceTiles = ownShots
    .filter(shot => !listedOrDeletedIds.includes(shot.clientId))
    .map(({ clientId, status, takenAt, look, tile, refusalCode }) => ({
      clientId,
      status: acceptedClientIds.includes(clientId) ? 'sent' : status,
      takenAt,
      look,
      tile,
      photo: null,
      refusalCode
    }))

  return [...photoTiles, ...deviceTiles]
    .filter(tile => canSeeSentShots || tile.status !== 'sent')
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
}
