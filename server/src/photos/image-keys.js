import { getEventKey } from '#src/storage.js'

export const IMAGE_SIZES = ['blurred', 'thumbnail', 'original']

/** The key of the original, which `photos.storage_key` holds. */
export function getStorageKey ({ eventId, photoId }) {
  return `${getEventKey(eventId)}/photos/${photoId}.jpg`
}

export function getImageKey (storageKey, size) {
  return size === 'original' ? storageKey : storageKey.replace(/\.jpg$/, `.${size}.jpg`)
}

export function getImageKeys (storageKey) {
  return IMAGE_SIZES.map(size => getImageKey(storageKey, size))
}
