// Removes the files of uploads that a crash interrupted. It looks only at uploads that left a spool
// file, so it cannot touch a photo whose row is missing for another reason, such as a wrong
// DATABASE_URL.

import { MINUTE_MS } from '#src/clock.js'
import { withTransaction } from '#src/database.js'
import { lockEvent } from '#src/events/queries.js'
import { getImageKeys, getStorageKey } from '#src/photos/image-keys.js'
import { hasPhotoRow } from '#src/photos/queries.js'
import { listSpooledUploads, removeSpoolFile } from '#src/photos/spool.js'

// An upload refuses to commit this long after its body arrived, and checks that while it holds the
// event's lock. The sweep takes the same lock later, so no row can appear for the files it removes.
// Both use the system time, because it is compared with file times.
export const COMMIT_TIMEOUT_MS = 5 * MINUTE_MS
export const ABANDONED_UPLOAD_AGE_MS = 3 * COMMIT_TIMEOUT_MS

export async function removeUploadedImages (storage, upload) {
  await Promise.all(getImageKeys(getStorageKey(upload)).map(storage.remove))
}

export async function sweepAbandonedUploads ({ database, storage }) {
  for (const upload of await listSpooledUploads(storage, Date.now() - ABANDONED_UPLOAD_AGE_MS)) {
    const isCommitted = await withTransaction(database, async client => {
      await lockEvent(client, upload.eventId)
      return hasPhotoRow(client, upload.photoId)
    })
    if (!isCommitted) await removeUploadedImages(storage, upload)
    await removeSpoolFile(storage, upload)
  }
}
