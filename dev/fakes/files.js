// An in-memory file system with real downloads.

import { createResponseError } from '#app/platform/response-error.js'
import { createCodedError } from '#shared/coded-error.js'

const DEFAULT_FREE_BYTES = 64e9
const BLOCK_BYTES = 8192

export function createFakeFiles ({ fetch = globalThis.fetch } = {}) {
  // Path to binary string, one character for each byte.
  const contents = new Map()
  let freeBytes = DEFAULT_FREE_BYTES

  function read (path) {
    if (!contents.has(path)) throw new Error(`ENOENT: no such file, open '${path}'`)
    return contents.get(path)
  }

  function write (path, content) {
    if (content.length > freeBytes) throw new Error(`ENOSPC: no space left on device, write '${path}'`)
    contents.set(path, content)
  }

  function listDescendants (directory) {
    return [...contents.keys()].filter(path => path.startsWith(`${directory}/`))
  }

  async function request ({ url, headers, signal }) {
    try {
      const response = await fetch(url, { headers, signal, cache: 'no-store' })
      return { response, body: toBinaryString(await response.arrayBuffer()) }
    } catch (cause) {
      const code = signal?.aborted ? 'cancelled' : 'network_error'
      throw createCodedError(code, `Download stopped: ${code}`, { cause })
    }
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    getUri: path => `data:image/jpeg;base64,${btoa(contents.get(path) ?? '')}`,
    getFreeBytes: async () => freeBytes,
    getFileSize: async path => contents.get(path)?.length ?? 0,
    async listFiles (directory) {
      const names = listDescendants(directory).map(path => path.slice(directory.length + 1).split('/')[0])
      return [...new Set(names)]
    },
    readBase64: async path => btoa(read(path)),
    writeBase64: async ({ path, base64 }) => write(path, atob(base64)),
    appendFile: async ({ from, to }) => write(to, (contents.get(to) ?? '') + read(from)),
    async deleteFile (path) {
      for (const target of [path, ...listDescendants(path)]) contents.delete(target)
    },
    async download ({ url, path, headers, signal }) {
      const { response, body } = await request({ url, headers, signal })
      if (!response.ok) throw createResponseError({ status: response.status, body })
      write(path, body)
      return { status: response.status, headers: Object.fromEntries(response.headers) }
    },

    readBytes: async path => Uint8Array.from(read(path), character => character.charCodeAt(0)).buffer,
    listAllPaths: () => [...contents.keys()],
    setFreeBytes (bytes) { freeBytes = bytes }
  }
}

function toBinaryString (buffer) {
  const bytes = new Uint8Array(buffer)
  const blocks = []
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
    blocks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + BLOCK_BYTES)))
  }
  return blocks.join('')
}
