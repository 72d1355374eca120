import { createCodedError } from '#shared/coded-error.js'

// Left free, so that a download never fills the phone to the last byte.
const RESERVED_BYTES = 100e6

/** Holds every download. It is in the cache, because Android shares files only from there. */
export function getDownloadDirectory (files) {
  return `${files.cacheDirectory}/host`
}

export async function assertFreeSpace ({ files, requiredBytes = 0 }) {
  const freeBytes = await files.getFreeBytes()
  if (freeBytes < requiredBytes + RESERVED_BYTES) {
    const message = `${requiredBytes + RESERVED_BYTES} bytes required, ${freeBytes} free`
    throw createCodedError('device_full', message)
  }
}
