// A body is spooled to a file while it arrives, so slow clients hold neither memory nor a turn at
// the decoder. The file is removed last, so one that remains marks an interrupted upload.

import fs from 'node:fs/promises'

const SPOOL_DIRECTORY_KEY = 'incoming'
const FILE_NAME_PATTERN = /^(?<eventId>[0-9a-f-]{36})_(?<photoId>[0-9a-f-]{36})$/

function getSpoolPath (storage, { eventId, photoId }) {
  return storage.getPath(`${SPOOL_DIRECTORY_KEY}/${eventId}_${photoId}`)
}

export async function writeSpoolFile (storage, upload, readBody) {
  await fs.mkdir(storage.getPath(SPOOL_DIRECTORY_KEY), { recursive: true })
  const handle = await fs.open(getSpoolPath(storage, upload), 'ax', 0o600)
  try {
    await readBody(chunk => handle.appendFile(chunk))
  } finally {
    await handle.close()
  }
}

export function readSpoolFile (storage, upload) {
  return fs.readFile(getSpoolPath(storage, upload))
}

export function removeSpoolFile (storage, upload) {
  return fs.rm(getSpoolPath(storage, upload), { force: true })
}

function ignoreMissingFile (error) {
  if (error.code !== 'ENOENT') throw error
}

/** Resolves to `{ eventId, photoId }` of each spool file last written before `timeMs`. */
export async function listSpooledUploads (storage, timeMs) {
  const fileNames = await fs.readdir(storage.getPath(SPOOL_DIRECTORY_KEY)).catch(ignoreMissingFile)
  const uploads = []
  for (const fileName of fileNames ?? []) {
    const upload = FILE_NAME_PATTERN.exec(fileName)?.groups
    const stats = upload && await fs.stat(getSpoolPath(storage, upload)).catch(ignoreMissingFile)
    if (stats && stats.mtimeMs < timeMs) uploads.push(upload)
  }
  return uploads
}
