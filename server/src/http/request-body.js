import { createPayloadTooLargeError } from '#src/errors.js'

const MAX_BODY_BYTES = 10 * 1024 * 1024

function assertWithinLimit (byteCount) {
  if (byteCount > MAX_BODY_BYTES) {
    throw createPayloadTooLargeError(`the body exceeds ${MAX_BODY_BYTES} bytes`)
  }
}

/** Passes each chunk to `onChunk` and waits for it, so memory does not grow with the body. */
export async function readBody (request, onChunk) {
  assertWithinLimit(Number(request.get('Content-Length') ?? 0))
  let byteCount = 0
  // The socket must stay open after a failure, to carry the error response.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length
    assertWithinLimit(byteCount)
    await onChunk(chunk)
  }
}

/**
 * Waits for the unread rest of a body, up to the size limit. A client or proxy that is still
 * sending may otherwise report a broken connection instead of the response.
 */
export async function discardBody (request) {
  if (request.complete) return
  // Past the limit, or after a disconnect, there is nothing more to wait for.
  await readBody(request, () => {}).catch(() => request.resume())
}
