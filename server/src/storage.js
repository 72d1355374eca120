// Files under STORAGE_DIRECTORY, addressed by relative keys that only the server generates.

import fs from 'node:fs/promises'
import path from 'node:path'

// Holds several photos, so that an archive's reads and writes overlap.
const WRITE_BUFFER_BYTES = 4 * 1024 * 1024
// An upload in flight may add a file to a directory that is being removed.
const REMOVE_RETRY_COUNT = 3

/** Everything under this key is erased with the event. */
export function getEventKey (eventId) {
  return `events/${eventId}`
}

async function syncDirectory (directory) {
  const handle = await fs.open(directory, 'r')
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

async function writeAndSyncFile (filePath, data) {
  const handle = await fs.open(filePath, 'wx', 0o640)
  try {
    await handle.writeFile(data)
    await handle.datasync()
  } finally {
    await handle.close()
  }
}

/** Creates the directory, and syncs the entry of each level that it had to create. */
async function createDirectoryDurably (directory) {
  const firstCreated = await fs.mkdir(directory, { recursive: true })
  if (!firstCreated) return
  for (let created = directory; created.startsWith(firstCreated); created = path.dirname(created)) {
    await syncDirectory(path.dirname(created))
  }
}

export async function createStorage ({ directory }) {
  await createDirectoryDurably(directory)
  await fs.access(directory, fs.constants.W_OK)

  const getPath = key => path.join(directory, key)

  return {
    directory,
    getPath,

    /** Writes new files that share one directory, and resolves once they survive a power loss. */
    async writeDurably (files) {
      const parentDirectory = path.dirname(getPath(files[0].key))
      await createDirectoryDurably(parentDirectory)
      // Every write settles before a failure is reported, so that the caller's clean-up is final.
      const results = await Promise.allSettled(
        files.map(({ key, data }) => writeAndSyncFile(getPath(key), data))
      )
      const failure = results.find(result => result.status === 'rejected')
      if (failure) throw failure.reason
      await syncDirectory(parentDirectory)
    },

    /** The stream closes once the new file is synced. */
    async createWriteStream (key) {
      await createDirectoryDurably(path.dirname(getPath(key)))
      const handle = await fs.open(getPath(key), 'wx', 0o640)
      return handle.createWriteStream({ flush: true, highWaterMark: WRITE_BUFFER_BYTES })
    },

    read (key) {
      return fs.readFile(getPath(key))
    },

    exists (key) {
      return fs.access(getPath(key)).then(() => true, () => false)
    },

    /** Removes a file or a directory tree. A missing key is not an error. */
    remove (key) {
      return fs.rm(getPath(key), { recursive: true, force: true, maxRetries: REMOVE_RETRY_COUNT })
    }
  }
}
