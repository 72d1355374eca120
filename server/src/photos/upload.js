// An upload: spool the body, check the rules, write the images durably, then spend the shot in one
// transaction. No database connection is held while the body arrives or the image is decoded.

import { randomUUID } from 'node:crypto'

import pLimit from 'p-limit'

import { withTransaction } from '#src/database.js'
import { ApiError, createNotFoundError } from '#src/errors.js'
import { findEvent } from '#src/events/queries.js'
import { assertNotRemoved } from '#src/guests/rules.js'
import { publishPhotoChange } from '#src/photos/album-changes.js'
import { getImageKey, getStorageKey, IMAGE_SIZES } from '#src/photos/image-keys.js'
import { processImage } from '#src/photos/images.js'
import { findPhotoByClientId, findUploader, insertShot, lockUploader } from '#src/photos/queries.js'
import { assertShotAllowed, resolveCaptureTime } from '#src/photos/shot-rules.js'
import { readSpoolFile, removeSpoolFile, writeSpoolFile } from '#src/photos/spool.js'
import { COMMIT_TIMEOUT_MS, removeUploadedImages } from '#src/photos/upload-sweep.js'

// Bounds the images in memory and the connections that uploads take from other requests.
const STORE_CONCURRENCY = 6

const limitStore = pLimit(STORE_CONCURRENCY)

function requireUploader (uploader) {
  if (!uploader) throw createNotFoundError('the device has not joined the event')
  assertNotRemoved(uploader.guest)
  return uploader
}

export async function getUploader ({ database }, { eventId, deviceTokenHash, clientId }) {
  return requireUploader(await findUploader(database, { eventId, deviceTokenHash, clientId }))
}

function assertBeforeDeadline ({ commitDeadlineMs }) {
  if (Date.now() <= commitDeadlineMs) return
  throw new ApiError({
    status: 503,
    code: 'upload_timeout',
    message: `the upload was not stored within ${COMMIT_TIMEOUT_MS} ms`
  })
}

/** Writes the images, and resolves to the photo row that describes them. */
async function storeImages (storage, upload) {
  const { event, guest, shot, receivedAt } = upload
  const takenAt = resolveCaptureTime(upload)
  const jpeg = await readSpoolFile(storage, upload)
  const { images, width, height } = await processImage(jpeg, { takenAt, timeZone: event.time_zone })
  const storageKey = getStorageKey(upload)
  await storage.writeDurably(
    IMAGE_SIZES.map(size => ({ key: getImageKey(storageKey, size), data: images[size] }))
  )

  return {
    id: upload.photoId,
    event_id: event.id,
    guest_id: guest.id,
    client_id: shot.clientId,
    look: shot.look,
    is_selfie: shot.isSelfie,
    taken_at: takenAt,
    uploaded_at: receivedAt,
    storage_key: storageKey,
    width,
    height,
    bytes: images.original.length
  }
}

/** Repeats every check on the locked rows, which makes the roll atomic across processes. */
async function reserveShot (client, { upload, photoRow, now }) {
  const { shot, receivedAt } = upload
  const { event, guest } = requireUploader(await lockUploader(client, upload.guest.id))
  const repeatedPhoto = await findPhotoByClientId(client, { guestId: guest.id, clientId: shot.clientId })
  if (repeatedPhoto) return { event, photo: repeatedPhoto, isNew: false }

  assertShotAllowed({ event, guest, shot, receivedAt })
  assertBeforeDeadline(upload)
  const photo = await insertShot(client, photoRow)
  const takerTokenHashes = photo.device_token_hashes
  await publishPhotoChange(client, { event, guestId: guest.id, takerTokenHashes, now })
  return { event, photo, isNew: true }
}

async function storeShot ({ database, storage, clock }, { uploader, shot, readBody }) {
  const ids = { eventId: uploader.event.id, photoId: randomUUID() }
  // A COMMIT that fails may still have been applied. The files then stay, and the sweep decides.
  let isCommitSent = false

  async function removeUploadFiles () {
    await removeUploadedImages(storage, ids)
    await removeSpoolFile(storage, ids)
  }

  try {
    await writeSpoolFile(storage, ids, readBody)
    const commitDeadlineMs = Date.now() + COMMIT_TIMEOUT_MS
    const upload = { ...ids, ...uploader, shot, receivedAt: clock.now(), commitDeadlineMs }
    assertShotAllowed(upload)

    const result = await limitStore(async () => {
      const photoRow = await storeImages(storage, upload)
      return withTransaction(database, async client => {
        const reservation = await reserveShot(client, { upload, photoRow, now: clock.now() })
        isCommitSent = true
        return reservation
      })
    })
    await (result.isNew ? removeSpoolFile(storage, ids) : removeUploadFiles())
    return result
  } catch (error) {
    if (!isCommitSent) await removeUploadFiles()
    // Deleting the event erases its directory, also during a write.
    if (error.code === 'ENOENT' && !await findEvent(database, ids.eventId)) {
      throw createNotFoundError('the event does not exist')
    }
    throw error
  }
}

/**
 * `readBody(onChunk)` delivers the JPEG. Resolves to `{ event, photo, isNew }`. A repeated
 * `client_id` succeeds whatever the rules say now, and its body is not read.
 */
export async function uploadShot (services, { uploader, shot, readBody }) {
  if (!uploader.hasRepeat) return storeShot(services, { uploader, shot, readBody })

  const { event, guest } = uploader
  const photo = await findPhotoByClientId(services.database, { guestId: guest.id, clientId: shot.clientId })
  if (!photo) throw createNotFoundError('the event does not exist')
  return { event, photo, isNew: false }
}
