// Downloads an export in byte ranges, appending each to one file, so that it resumes after a lost
// connection or a restart on both platforms.
//
// The file's directory is named after the archive's ETag, so two builds never share a file.

import { createServiceError } from '#app/platform/service-error.js'

import { assertFreeSpace, getDownloadDirectory } from './device-storage.js'

const RANGE_BYTES = 8 * 1024 * 1024

/**
 * Returns the path of the complete file. Rejects with the code `export_changed` when the server
 * rebuilds the archive meanwhile.
 */
export async function downloadArchive ({
  files, url, fileName, signal, onProgress, rangeBytes = RANGE_BYTES
}) {
  const directory = `${getDownloadDirectory(files)}/export`
  const rangePath = `${getDownloadDirectory(files)}/export-range`
  const downloadRange = (start, end) => requestRange({ files, url, path: rangePath, start, end, signal })

  const { version, totalBytes } = await downloadRange(0, 0)
  const path = `${directory}/${version}/${fileName}`
  await deleteOtherVersions({ files, directory, version })

  let receivedBytes = await files.getFileSize(path)
  onProgress({ receivedBytes, totalBytes })
  while (receivedBytes < totalBytes) {
    await assertFreeSpace({ files, requiredBytes: totalBytes - receivedBytes })
    const range = await downloadRange(receivedBytes, Math.min(receivedBytes + rangeBytes, totalBytes) - 1)
    if (range.version !== version) throw createChangedError()

    await files.appendFile({ from: rangePath, to: path })
    receivedBytes = await files.getFileSize(path)
    onProgress({ receivedBytes, totalBytes })
  }
  await files.deleteFile(rangePath)
  return path
}

async function requestRange ({ files, url, path, start, end, signal }) {
  const { status, headers } = await files
    .download({ url, path, signal, headers: { Range: `bytes=${start}-${end}` } })
    .catch(error => {
      // 416: the rebuilt archive is shorter than `start`.
      throw error.status === 416 ? createChangedError() : error
    })
  // A captive portal answers 200 with HTML.
  if (status !== 206) {
    throw createServiceError({ code: 'network_error', message: `Expected status 206, got ${status}` })
  }
  return {
    version: headers.etag.replace(/[^\w-]/g, ''),
    totalBytes: Number(headers['content-range'].split('/')[1])
  }
}

async function deleteOtherVersions ({ files, directory, version }) {
  for (const name of await files.listFiles(directory)) {
    if (name !== version) await files.deleteFile(`${directory}/${name}`)
  }
}

function createChangedError () {
  return createServiceError({ code: 'export_changed', message: 'The archive ETag changed' })
}
