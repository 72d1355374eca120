import * as fs from '@dr.pogodin/react-native-fs'
import { beforeEach, expect, jest, test } from '@jest/globals'

import { createFiles } from '#app/platform/files.js'

jest.mock('@dr.pogodin/react-native-fs', () => Object.fromEntries([
  'appendFile', 'downloadFile', 'exists', 'mkdir', 'moveFile', 'read', 'stat',
  'stopDownload', 'unlink', 'writeFile'
].map(name => [name, require('@jest/globals').jest.fn()])))

const files = createFiles()
const request = { url: 'https://unspool.example/file', path: '/cache/host/file' }
const NEVER_SETTLES = new Promise(() => {})

function mockResponse (response) {
  fs.downloadFile.mockReturnValue({ jobId: 7, promise: Promise.resolve({ headers: {}, ...response }) })
}

beforeEach(() => {
  Object.values(fs).filter(jest.isMockFunction).forEach(mock => mock.mockReset())
})

test('download lower-cases the response header names', async () => {
  mockResponse({ statusCode: 206, bytesWritten: 1, headers: { Etag: '"a"' } })

  expect(await files.download(request)).toEqual({ status: 206, headers: { etag: '"a"' } })
})

test('download rejects with the error code in the response body', async () => {
  mockResponse({ statusCode: 403, body: '{"error":{"code":"album_locked"}}' })

  await expect(files.download(request)).rejects.toMatchObject({ code: 'album_locked', status: 403 })
})

test('download rejects when iOS reports success with 0 bytes', async () => {
  mockResponse({ statusCode: 200, bytesWritten: 0 })

  await expect(files.download(request)).rejects.toThrow('0 bytes')
})

test('download rejects with network_error when iOS only calls resumable', async () => {
  fs.downloadFile.mockImplementation(({ resumable }) => {
    queueMicrotask(resumable)
    return { jobId: 7, promise: NEVER_SETTLES }
  })

  await expect(files.download(request)).rejects.toMatchObject({ code: 'network_error' })
})

test('download stops the native job when the signal aborts', async () => {
  const controller = new AbortController()
  fs.downloadFile.mockImplementation(() => {
    queueMicrotask(() => controller.abort())
    return { jobId: 7, promise: NEVER_SETTLES }
  })

  const download = files.download({ ...request, signal: controller.signal })

  await expect(download).rejects.toMatchObject({ code: 'cancelled' })
  expect(fs.stopDownload).toHaveBeenCalledWith(7)
})

test('appendFile copies blocks of 1 MiB in order', async () => {
  fs.stat.mockResolvedValue({ size: 2.5 * 1024 * 1024 })
  fs.read.mockImplementation(async (path, length, position) => `block-${position / length}`)

  await files.appendFile({ from: '/cache/range', to: '/cache/album.zip' })

  expect(fs.appendFile.mock.calls.map(([, block]) => block)).toEqual(['block-0', 'block-1', 'block-2'])
})

test('writeBase64 keeps the existing file when the write fails', async () => {
  fs.exists.mockResolvedValue(true)
  fs.writeFile.mockRejectedValue(new Error('ENOSPC'))

  await expect(files.writeBase64({ path: '/documents/shot.jpg', base64: 'AA==' })).rejects.toThrow('ENOSPC')
  expect(fs.unlink).not.toHaveBeenCalled()
})

test('getUri percent-encodes the file name', () => {
  expect(files.getUri('/cache/Noël #1.zip')).toBe('file:///cache/No%C3%ABl%20%231.zip')
})
