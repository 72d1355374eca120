// A reverse proxy in front of the test server that breaks real connections, which Playwright's
// routes and offline mode cannot do to a request body, an open stream or a service worker.

import { once } from 'node:events'
import http from 'node:http'
import { text } from 'node:stream/consumers'

const isUpload = request => request.method === 'PUT'

export async function startNetworkProxy (testContext, targetUrl) {
  const uploadFaults = []
  const uploadClientIds = []
  let isDown = false
  let rewrite = null

  function createUpstreamRequest (request, headers = request.headers) {
    const options = { method: request.method, headers, agent: false }
    return http.request(targetUrl + request.url, options).on('error', () => request.socket.destroy())
  }

  function forward (request, response) {
    const upstream = createUpstreamRequest(request).on('response', upstreamResponse => {
      response.writeHead(upstreamResponse.statusCode, { ...upstreamResponse.headers, connection: 'close' })
      upstreamResponse.on('error', () => response.destroy()).pipe(response)
    })
    response.on('close', () => upstream.destroy())
    request.pipe(upstream)
  }

  function forwardRewritten (request, response) {
    createUpstreamRequest(request, { host: request.headers.host }).on('response', async upstreamResponse => {
      const body = rewrite.transform(await text(upstreamResponse))
      const contentType = upstreamResponse.headers['content-type']
      response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'no-store' }).end(body)
    }).end()
  }

  const faultHandlers = {
    none: forward,
    neverAnswer: request => request.resume(),
    captivePortal (request, response) {
      request.resume().on('end', () => {
        response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Barn Wi-Fi</h1>')
      })
    },
    dropMidBody (request) {
      const upstream = createUpstreamRequest(request)
      request.once('data', chunk => upstream.write(chunk.subarray(0, 1000), () => upstream.destroy()))
    },
    loseResponse (request) {
      request.pipe(createUpstreamRequest(request).on('response', () => request.socket.destroy()))
    }
  }

  const proxyServer = http.createServer((request, response) => {
    // On a reused connection Chromium repeats a failed request itself, and the page sees no fault.
    response.setHeader('Connection', 'close')
    if (isDown) return request.socket.destroy()
    if (rewrite?.pathPattern.test(request.url)) return forwardRewritten(request, response)
    if (!isUpload(request)) return forward(request, response)

    uploadClientIds.push(new URL(request.url, targetUrl).searchParams.get('client_id'))
    faultHandlers[uploadFaults.shift() ?? 'none'](request, response)
  })

  await once(proxyServer.listen(0, '127.0.0.1'), 'listening')
  testContext.after(() => proxyServer.close().closeAllConnections())

  return {
    url: `http://127.0.0.1:${proxyServer.address().port}`,
    uploadClientIds,
    // Each name applies to one upload, in order.
    queueUploadFaults: (...names) => uploadFaults.push(...names),
    rewriteResponses (pathPattern, transform) {
      rewrite = { pathPattern, transform }
    },
    setDown (nextIsDown) {
      isDown = nextIsDown
      if (isDown) proxyServer.closeAllConnections()
    }
  }
}
