// The guest's requests and event stream. They carry the device token, never the host's session.
import { createApiClient } from '#app/api/client.js'
import { createStreamOpener } from '#app/api/event-source.js'

function decodeBase64 (base64) {
  const characters = atob(base64)
  const bytes = new Uint8Array(characters.length)
  for (let index = 0; index < bytes.length; index++) bytes[index] = characters.charCodeAt(index)
  return bytes.buffer
}

export function createGuestTransport ({ serverUrl, headers }) {
  const deviceClient = createApiClient({ serverUrl, headers })
  const anonymousClient = createApiClient({ serverUrl })

  async function request ({ method, path, json, image, timeoutMs, isAnonymous }) {
    const client = isAnonymous ? anonymousClient : deviceClient
    const response = await client.request({
      method,
      url: path,
      timeout: timeoutMs,
      validateStatus: () => true,
      ...(image ? { data: decodeBase64(image), headers: { 'Content-Type': 'image/jpeg' } } : { data: json })
    })
    return {
      status: response.status,
      body: response.data || null,
      retryAfterSeconds: Number(response.headers['retry-after']) || undefined
    }
  }

  return { request, openStream: createStreamOpener({ serverUrl, headers }) }
}
