import { Transform } from 'node:stream'

const BATCH_BYTES = 16 * 1024

/** Merges runs of small chunks into batches. A chunk of `BATCH_BYTES` or more passes uncopied. */
export function createBatchStream ({ highWaterMark }) {
  let pendingChunks = []
  let pendingBytes = 0

  function pushPendingChunks (stream) {
    if (pendingBytes > 0) stream.push(Buffer.concat(pendingChunks))
    pendingChunks = []
    pendingBytes = 0
  }

  return new Transform({
    highWaterMark,
    transform (chunk, encoding, callback) {
      if (chunk.length >= BATCH_BYTES) {
        pushPendingChunks(this)
        return callback(null, chunk)
      }
      pendingChunks.push(chunk)
      pendingBytes += chunk.length
      if (pendingBytes >= BATCH_BYTES) pushPendingChunks(this)
      callback()
    },
    flush (callback) {
      pushPendingChunks(this)
      callback()
    }
  })
}
