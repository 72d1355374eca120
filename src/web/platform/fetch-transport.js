function buildContent ({ json, image }) {
  if (image) return { body: image, headers: { 'Content-Type': 'image/jpeg' } }
  if (json) return { body: JSON.stringify(json), headers: { 'Content-Type': 'application/json' } }
  return {}
}

export const fetchTransport = {
  // The timeout also covers the response's body, which can stall after the headers have arrived.
  async request ({ method, path, json, image, timeoutMs, isAnonymous }) {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), timeoutMs)
    try {
      const content = buildContent({ json, image })
      const credentials = isAnonymous ? 'omit' : 'same-origin'
      const response = await fetch(path, { method, credentials, signal: controller.signal, ...content })
      return {
        status: response.status,
        body: await response.json().catch(() => null),
        retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined
      }
    } finally {
      clearTimeout(timer)
    }
  }
}
