export function serializePhoto (photo, access) {
  const path = `/photos/${photo.id}`
  return {
    id: photo.id,
    guest_id: photo.guest_id,
    guest_name: photo.guest_name,
    ...(photo.guest_id === access.guestId && { client_id: photo.client_id }),
    look: photo.look,
    is_selfie: photo.is_selfie,
    taken_at: photo.taken_at,
    width: photo.width,
    height: photo.height,
    blurred_url: `${path}/blurred`,
    thumbnail_url: access.isSharp ? `${path}/thumbnail` : null,
    original_url: access.isSharp ? `${path}/original` : null
  }
}
