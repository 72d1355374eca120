// The link between a device and the fake server. `getOutcome(request)` names the outcome of each request.

import { HOUR_MS } from '#shared/time-format.js'

export function createFakeNetwork ({ server, clock }) {
  const sleep = delayMs => new Promise(resolve => clock.setTimeout(resolve, delayMs))

  const outcomes = {
    delivered: async request => server.handleRequest(request),
    dropped: async () => { throw new Error('connection reset before the request arrived') },
    captivePortal: async () => ({ status: 200, body: null }),
    proxyError: async () => ({ status: 413, body: null }),
    serverError: async () => ({ status: 503, body: { error: { code: 'storage_unavailable' } } }),
    notFound: async () => ({ status: 404, body: { error: { code: 'not_found' } } }),
    rateLimited: async () => ({
      status: 429,
      body: { error: { code: 'rate_limited' } },
      retryAfterSeconds: 60
    }),

    async responseLost (request) {
      server.handleRequest(request)
      throw new Error('connection reset before the response arrived')
    },
    async responseDelayed (request) {
      const response = server.handleRequest(request)
      await sleep(5000)
      return response
    },
    async readAfterSuspension (request) {
      const response = server.handleRequest(request)
      await sleep(HOUR_MS)
      return response
    },
    async unanswered (request) {
      await sleep(request.timeoutMs)
      throw new Error(`no response within ${request.timeoutMs} ms`)
    }
  }

  const network = {
    requests: [],
    getOutcome: () => 'delivered',
    getUploadRequests: () => network.requests.filter(request => request.method === 'PUT'),

    setOutcome (outcome) {
      network.getOutcome = () => outcome
    },
    setUploadOutcome (outcome) {
      network.getOutcome = request => request.method === 'PUT' ? outcome : 'delivered'
    },

    request (request) {
      network.requests.push(request)
      return outcomes[network.getOutcome(request)](request)
    },

    openStream (listener) {
      server.streamListeners.add(listener)
      return () => server.streamListeners.delete(listener)
    }
  }
  return network
}
