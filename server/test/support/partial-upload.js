import { once } from 'node:events'
import http from 'node:http'
import { json } from 'node:stream/consumers'

import { readSamplePhoto } from '#dev/sample-photos.js'

/** Sends the headers and the first half of a photo. `client` is a test server or a spawned process. */
export async function startPartialUpload (client, guest, query) {
  const jpeg = await readSamplePhoto('cat')
  const firstByteCount = Math.floor(jpeg.length / 2)
  const request = http.request(client.buildUploadUrl(guest, query), {
    method: 'PUT',
    agent: false,
    headers: { ...client.getHeaders(guest), 'Content-Type': 'image/jpeg', 'Content-Length': jpeg.length }
  })
  // Tests break this connection on purpose, and observe that through `closed`.
  request.on('error', () => {})
  request.write(jpeg.subarray(0, firstByteCount))

  return {
    closed: new Promise(resolve => request.on('close', resolve)),
    abort: () => request.destroy(),
    async finish () {
      request.end(jpeg.subarray(firstByteCount))
      const [response] = await once(request, 'response')
      return { status: response.statusCode, body: await json(response) }
    }
  }
}
