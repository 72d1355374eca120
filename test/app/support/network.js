// The phone's network in tests: every request of the app passes through it to the real server.

const openConnections = new Set()
let interceptors = []
let isReachable = true

export const network = {
  /** Every request so far, as `{ method, path, headers, body }`. `path` includes the query. */
  requests: [],

  /** When false, requests fail and open streams break, although the phone believes it is online. */
  setReachable (value) {
    isReachable = value
    if (!value) openConnections.forEach(connection => connection.destroy(new Error('Network is unreachable')))
  },

  /**
   * Intercepts the requests whose "METHOD /path" matches `pattern`, until the returned function is
   * called. `outcome` is 'fail' (no response), 'hang', a `{ status, body }` to answer with, or, for
   * axios only, 'loseResponse' (the server handles the request, and the response never arrives).
   */
  intercept (pattern, outcome) {
    const interceptor = { pattern, outcome }
    interceptors.push(interceptor)
    return () => { interceptors = interceptors.filter(other => other !== interceptor) }
  },

  findRequests (pattern) {
    return network.requests.filter(({ method, path }) => pattern.test(`${method} ${path}`))
  },

  reset () {
    openConnections.forEach(connection => connection.destroy())
    network.requests = []
    interceptors = []
    isReachable = true
  }
}

/** Records a request, and returns its intercepted outcome, if any. */
export function recordRequest ({ method, url, headers, body }) {
  const path = url.replace(/^https?:\/\/[^/]+/, '')
  network.requests.push({ method, path, headers, body })
  if (!isReachable) return 'fail'
  return interceptors.find(({ pattern }) => pattern.test(`${method} ${path}`))?.outcome
}

export function trackConnection (connection) {
  openConnections.add(connection)
  connection.on('close', () => openConnections.delete(connection))
}

export async function fetchThroughNetwork (url, { method = 'GET', headers = {}, body, signal } = {}) {
  const outcome = recordRequest({ method, url, headers, body })
  if (outcome === 'fail') throw new TypeError('Network request failed')
  if (outcome === 'hang') {
    await new Promise((resolve, reject) => signal?.addEventListener('abort', () => reject(signal.reason)))
  }
  if (outcome) return Response.json(outcome.body, { status: outcome.status })
  return globalThis.nodeFetch(url, { method, headers, body, signal })
}
