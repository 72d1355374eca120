// The guest's requests and event stream. They carry the device token, never the host's session.
import EventSource from 'react-native-sse'

import { createApiClient } from '#app/api/client.js'

const STREAM_REOPEN_DELAY_MS = 1000

function decodeBase64 (base64) {
  const characters = atob(base64)
  const bytes = new Uint8Array(characters.length)
  for (let index = 0; index < bytes.length; index++) bytes[index] = characters.charCodeAt(index)
  return bytes.buffer
}

export function createGuestTransport ({ serverUrl, headers }) {
  const client = createApiClient({ serverUrl, headers })

  async function request ({ method, path, json, image, timeoutMs }) {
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

  // The library has no event for a stream that the server ends; it can only open it again.
  function openStream ({ path, onEvent, onError }) {
    let hasOpened = false
    const source = new EventSource(serverUrl + path, {
      headers,
      timeoutBeforeConnection: 0,
      pollingInterval: STREAM_REOPEN_DELAY_MS,
      lineEndingCharacter: '\n'
    })
    source.addEventListener('open', () => {
      if (hasOpened) onError()
      hasOpened = true
    })
    source.addEventListener('error', onError)
    for (const name of ['ping', 'invalidate']) source.addEventListener(name, () => onEvent(name))

    return () => {
      source.removeAllEventListeners()
      source.close()
    }
  }

  return { request, openStream }
}
