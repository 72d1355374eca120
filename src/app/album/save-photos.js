// Downloads originals and adds them to the phone's library.
//
// With add-only access the library cannot be searched, so an empty marker file records each saved
// photo. Markers outlive a sign-out, as the saved photos do.

import dayjs from 'dayjs'

import { createCodedError } from '#shared/coded-error.js'

import { assertFreeSpace, getDownloadDirectory } from './device-storage.js'

const WORKER_COUNT = 3

/** Downloads a photo's original, and returns its path. */
export async function downloadPhoto ({ services: { files, serverUrl }, photo, headers, signal }) {
  const name = `unspool-${dayjs(photo.taken_at).format('YYYYMMDD-HHmmss')}-${photo.id.slice(0, 8)}.jpg`
  const path = `${getDownloadDirectory(files)}/photos/${name}`
  await assertFreeSpace({ files })
  const response = await files.download({ url: serverUrl + photo.original_url, path, headers, signal })

  // A captive portal answers 200 with HTML.
  const contentType = response.headers['content-type']
  if (contentType !== 'image/jpeg') {
    throw createCodedError('network_error', `Expected image/jpeg, got ${contentType}`)
  }
  return path
}

export async function savePhoto ({ services, photo, headers }) {
  await assertPermission(services.photoLibrary)
  await addToLibrary({ services, photo, headers })
}

/** Saves the photos that are not saved yet. `onProgress` gets the number that are, as it grows. */
export async function saveAllPhotos ({ services, photos, headers, signal, onProgress }) {
  await assertPermission(services.photoLibrary)
  const savedIds = await listSavedIds(services.files)
  const queue = photos.filter(photo => !savedIds.has(photo.id))
  let savedCount = photos.length - queue.length
  let failure = null

  async function runWorker () {
    while (queue.length > 0 && !failure && !signal.aborted) {
      try {
        await addToLibrary({ services, photo: queue.shift(), headers, signal })
        onProgress(++savedCount)
      } catch (error) {
        const isDeleted = error.status === 404
        if (!isDeleted) failure ??= error
      }
    }
  }

  onProgress(savedCount)
  // Every worker ends before this returns, so a following run cannot save the same photo.
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker))
  if (failure && !signal.aborted) throw failure
}

export async function listSavedIds (files) {
  return new Set(await files.listFiles(getMarkerDirectory(files)))
}

export async function clearSavedMarkers ({ files, photos }) {
  for (const photo of photos) await files.deleteFile(`${getMarkerDirectory(files)}/${photo.id}`)
}

export async function assertPermission (photoLibrary) {
  if (!await photoLibrary.requestPermission()) {
    throw createCodedError('photo_library_denied', 'Photo library permission denied')
  }
}

async function addToLibrary ({ services, photo, headers, signal }) {
  const { files, photoLibrary } = services
  const path = await downloadPhoto({ services, photo, headers, signal })
  try {
    await photoLibrary.savePhoto(files.getUri(path))
    await files.writeBase64({ path: `${getMarkerDirectory(files)}/${photo.id}`, base64: '' })
  } finally {
    await files.deleteFile(path)
  }
}

function getMarkerDirectory (files) {
  return `${files.documentDirectory}/saved-photos`
}
