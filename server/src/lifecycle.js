import { once } from 'node:events'
import http from 'node:http'

import { MINUTE_MS, SECOND_MS } from '#src/clock.js'

// Ends a stalled body or download. Streams stay open because they ping every 20 seconds.
const SOCKET_IDLE_TIMEOUT_MS = 60 * SECOND_MS
// Enough for a typical photo at 1 KB/s, and within the clamp's tolerance for `taken_at`.
const REQUEST_TIMEOUT_MS = 9 * MINUTE_MS
// Longer than a proxy's usual 60 seconds, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS
// Every page of a full event may open six connections at the reveal.
const CONNECTION_BACKLOG = 4096
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50

export async function startHttpServer ({ app, port, host }) {
  const httpServer = http.createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app
  )
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS)
  httpServer.listen({ port, host, backlog: CONNECTION_BACKLOG })
  await once(httpServer, 'listening')
  return httpServer
}

async function closeHttpServer (httpServer) {
  // close() ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS)
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS)
  await new Promise(resolve => httpServer.close(resolve))
  clearInterval(idleTimer)
  clearTimeout(deadlineTimer)
}

/** Refuses new connections, ends the streams, and lets requests and tasks in flight finish. */
export async function stopServer ({ httpServer, worker, services }) {
  await Promise.all([closeHttpServer(httpServer), services.streamHub.stop(), worker.stop()])
  await services.database.end()
}

/** Calls `stop` once, also when a terminal and a process manager both send a signal. */
export async function stopOnSignal (stop) {
  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  await stop()
}
