// Downloads an export in byte ranges, appending each to one file, so that it resumes after a lost
// connection or a restart on both platforms.
//
// Two builds never share a file: its directory is named after the archive's ETag, and each range
// is requested with If-Match.

import { createCodedError } from '#shared/coded-error.js'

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
  const request = { url, signal, path: `${getDownloadDirectory(files)}/export-range` }

  const { etag, totalBytes } = await downloadRange({ files, request, etag: '*', start: 0, end: 0 })
  const version = etag.replace(/[^\w-]/g, '')
  const path = `${directory}/${version}/${fileName}`
  await deleteOtherVersions({ files, directory, version })

  let receivedBytes = await files.getFileSize(path)
  onProgress({ receivedBytes, totalBytes })
  while (receivedBytes < totalBytes) {
    await assertFreeSpace({ files, requiredBytes: totalBytes - receivedBytes })
    const end = Math.min(receivedBytes + rangeBytes, totalBytes) - 1
    await downloadRange({ files, request, etag, start: receivedBytes, end })
    await files.appendFile({ from: request.path, to: path })
    receivedBytes = await files.getFileSize(path)
    onProgress({ receivedBytes, totalBytes })
  }
  await files.deleteFile(request.path)
  return path
}

async function downloadRange ({ files, request, etag, start, end }) {
  const { status, headers } = await files
    .download({ ...request, headers: { Range: `bytes=${start}-${end}`, 'If-Match': etag } })
    .catch(error => {
      if (error.status !== 412 && error.code !== 'export_building') throw error
      throw createCodedError('export_changed', `ETag ${etag} is stale`, { cause: error })
    })
  // A captive portal answers 200 with HTML.
  if (status !== 206) {
    throw createCodedError('network_error', `Expected status 206, got ${status}`)
  }
  return { etag: headers.etag, totalBytes: Number(headers['content-range'].split('/')[1]) }
}

async function deleteOtherVersions ({ files, directory, version }) {
  for (const name of await files.listFiles(directory)) {
    if (name !== version) await files.deleteFile(`${directory}/${name}`)
  }
}
