// The phone's file system. Paths are absolute, but iOS moves the app's container on every update:
// store file names, never paths.

import * as fs from '@dr.pogodin/react-native-fs'

import { createCodedError } from '#shared/coded-error.js'

import { getFileUri } from './file-uri.js'
import { createResponseError } from './response-error.js'

const APPEND_BLOCK_BYTES = 1024 * 1024
const DOWNLOAD_TIMEOUT_MS = 30_000

export function createFiles () {
  return {
    documentDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    getUri: getFileUri,
    getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
    getFileSize: async path => await fs.exists(path) ? Number((await fs.stat(path)).size) : 0,
    listFiles: async directory => await fs.exists(directory) ? fs.readdir(directory) : [],
    readBase64: path => fs.readFile(path, 'base64'),
    writeBase64,
    appendFile,
    deleteFile,
    download
  }
}

// The rename keeps a crash from leaving a truncated file at `path`.
async function writeBase64 ({ path, base64 }) {
  const temporaryPath = `${path}.tmp`
  await createParentDirectory(path)
  await fs.writeFile(temporaryPath, base64, 'base64')
  await deleteFile(path)
  await fs.moveFile(temporaryPath, path)
}

async function appendFile ({ from, to }) {
  const { size } = await fs.stat(from)
  await createParentDirectory(to)
  for (let position = 0; position < size; position += APPEND_BLOCK_BYTES) {
    const block = await fs.read(from, APPEND_BLOCK_BYTES, position, 'base64')
    await fs.appendFile(to, block, 'base64')
  }
}

async function deleteFile (path) {
  if (await fs.exists(path)) await fs.unlink(path)
}

function createParentDirectory (path) {
  return fs.mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true })
}

async function download ({ url, path, headers, signal }) {
  await createParentDirectory(path)
  const response = await runDownloadJob({ url, path, headers, signal })
  if (response.statusCode < 200 || response.statusCode > 299) {
    throw createResponseError({ status: response.statusCode, body: response.body })
  }
  // iOS reports success with no bytes when it cannot move the finished download to `path`.
  if (!response.bytesWritten) throw new Error('Download wrote 0 bytes')

  const headerEntries = Object.entries(response.headers)
  return {
    status: response.statusCode,
    headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), value]))
  }
}

function runDownloadJob ({ url, path, headers, signal }) {
  return new Promise((resolve, reject) => {
    const rejectWith = (code, cause) => reject(createCodedError(code, `Download stopped: ${code}`, { cause }))
    if (signal?.aborted) return rejectWith('cancelled')

    const job = fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS an interrupted download calls this, and `job.promise` never settles.
      resumable: () => rejectWith('network_error')
    })
    function stopJob () {
      rejectWith('cancelled')
      fs.stopDownload(job.jobId)
    }
    signal?.addEventListener('abort', stopJob)
    job.promise
      .then(resolve, cause => rejectWith('network_error', cause))
      .finally(() => signal?.removeEventListener('abort', stopJob))
  })
}
