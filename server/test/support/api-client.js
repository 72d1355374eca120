// A caller is a host (`token`), a guest or a device (`deviceToken`), or null.

import { randomUUID } from 'node:crypto'

import { readSamplePhoto } from '#dev/sample-photos.js'
import { waitUntil } from '#test/support/wait-until.js'

export function getHeaders (caller) {
  return {
    ...(caller?.token && { Authorization: `Bearer ${caller.token}` }),
    ...(caller?.deviceToken && { 'X-Device-Token': caller.deviceToken })
  }
}

async function readResponseBody (response) {
  const type = response.headers.get('Content-Type') ?? ''
  const bytes = Buffer.from(await response.arrayBuffer())
  if (bytes.length === 0) return undefined
  if (type.startsWith('application/json')) return JSON.parse(bytes)
  return type.startsWith('text/') ? bytes.toString() : bytes
}

function parseStreamMessage (block) {
  return { event: block.match(/^event: (.*)$/m)[1], data: JSON.parse(block.match(/^data: (.*)$/m)[1]) }
}

async function collectStreamMessages (body, messages) {
  let text = ''
  for await (const chunk of body.pipeThrough(new TextDecoderStream())) {
    const blocks = (text + chunk).split('\n\n')
    text = blocks.pop()
    messages.push(...blocks.map(parseStreamMessage))
  }
}

export function createApiClient ({ url, clock }) {
  function buildUrl (path, query = {}) {
    const requestUrl = new URL(path, url)
    for (const [name, value] of Object.entries(query)) {
      if (value === undefined) continue
      requestUrl.searchParams.set(name, value instanceof Date ? value.toISOString() : value)
    }
    return requestUrl
  }

  /** A Buffer body is sent as a JPEG, any other as JSON. */
  async function request (caller, method, path, { body, query, headers } = {}) {
    const isImage = Buffer.isBuffer(body)
    const response = await fetch(buildUrl(path, query), {
      method,
      headers: {
        ...getHeaders(caller),
        ...(body !== undefined && { 'Content-Type': isImage ? 'image/jpeg' : 'application/json' }),
        ...headers
      },
      body: isImage ? body : JSON.stringify(body),
      redirect: 'manual'
    })
    return { status: response.status, headers: response.headers, body: await readResponseBody(response) }
  }

  function buildUploadUrl (guest, query) {
    return buildUrl(`/events/${guest.eventId}/photos`, {
      client_id: randomUUID(),
      look: 'normal',
      is_selfie: false,
      taken_at: clock.now(),
      ...query
    })
  }

  /** `image` is a Buffer or the name of a sample photo. Other options are query parameters. */
  async function uploadPhoto (guest, { image = 'cat', ...query } = {}) {
    const body = Buffer.isBuffer(image) ? image : await readSamplePhoto(image)
    return request(guest, 'PUT', buildUploadUrl(guest, query), { body })
  }

  /** Resolves once the first ping shows that the stream is subscribed. */
  async function openStream (caller, path) {
    const controller = new AbortController()
    const response = await fetch(buildUrl(path), { headers: getHeaders(caller), signal: controller.signal })
    if (!response.ok) throw new Error(`GET ${path} returned ${response.status}`)

    const messages = []
    const stream = {
      messages,
      isClosed: false,
      waitForMessage: predicate => waitUntil(() => messages.find(predicate)),
      close: () => controller.abort()
    }
    const markClosed = () => { stream.isClosed = true }
    collectStreamMessages(response.body, messages).then(markClosed, markClosed)
    await stream.waitForMessage(message => message.event === 'ping')
    return stream
  }

  return { url, getHeaders, request, buildUploadUrl, uploadPhoto, openStream }
}
