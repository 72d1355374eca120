// Streams a ZIP of stored entries. One photo is in memory at a time; ZIP64 applies past 4 GiB.

import { once } from 'node:events'
import { pipeline } from 'node:stream/promises'
import { promisify } from 'node:util'

import ZipStream from 'zip-stream'

import { createBatchStream } from '#src/exports/batch-stream.js'

// A mode marks an entry as made on Unix. Without it, `unzip` garbles names that are not ASCII.
const FILE_MODE = 0o644
// zip-stream writes the whole central directory at once, as some 20 tiny chunks per entry. Queued
// separately they take 4 KB per entry, so a stream that never pauses `archive` merges them.
const BATCH_BUFFER_BYTES = 64 * 1024 * 1024

/**
 * Writes `entries`, an iterable of `{name, date, content}`, to the stream `output`.
 * ZIP times have no zone: an entry gets the UTC fields of `date`.
 */
export async function writeArchive ({ entries, output }) {
  const archive = new ZipStream({ store: true })
  const appendEntry = promisify(archive.entry).bind(archive)

  async function appendEntries () {
    for await (const { name, date, content } of entries) {
      if (archive.destroyed) return
      await appendEntry(content, { name, date, mode: FILE_MODE })
      if (output.writableNeedDrain) await once(output, 'drain')
    }
    archive.finalize()
  }

  appendEntries().catch(error => archive.destroy(error))
  await pipeline(archive, createBatchStream({ highWaterMark: BATCH_BUFFER_BYTES }), output)
}
