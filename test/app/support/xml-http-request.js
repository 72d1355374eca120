// The part of XMLHttpRequest that axios and react-native-sse use, on Node's HTTP client.
import { Buffer } from 'node:buffer'
import http from 'node:http'

import { recordRequest, trackConnection } from './network.js'

export class NodeXMLHttpRequest {
  static LOADING = 3
  static DONE = 4

  readyState = 0
  status = 0
  responseText = ''
  onloadend = null
  requestHeaders = {}
  responseHeaders = {}
  isSettled = false

  get response () {
    return this.responseText
  }

  open (method, url) {
    Object.assign(this, { method, url, readyState: 1 })
  }

  setRequestHeader (name, value) {
    this.requestHeaders[name] = value
  }

  getAllResponseHeaders () {
    return Object.entries(this.responseHeaders).map(([name, value]) => `${name}: ${value}`).join('\r\n')
  }

  send (body) {
    const { method, url, requestHeaders: headers } = this
    const outcome = recordRequest({ method, url, headers, body })

    if (outcome === 'fail') queueMicrotask(() => this.fail())
    else if (outcome?.status) queueMicrotask(() => this.respond(outcome))
    else if (outcome !== 'hang') this.forward({ body, losesResponse: outcome === 'loseResponse' })
  }

  abort () {
    this.isSettled = true
    this.connection?.destroy()
  }

  forward ({ body, losesResponse }) {
    const options = { method: this.method, headers: this.requestHeaders, agent: false }
    this.connection = http.request(this.url, options, response => {
      if (losesResponse) return response.resume().on('end', () => this.fail())
      this.status = response.statusCode
      this.responseHeaders = response.headers
      response.setEncoding('utf8')
      response.on('data', chunk => this.receive(chunk))
      response.on('end', () => this.settle())
      response.on('error', () => this.fail())
    })
    this.connection.on('error', () => this.fail())
    trackConnection(this.connection)
    this.connection.end(body ? Buffer.from(body) : undefined)
  }

  respond ({ status, body = '' }) {
    this.status = status
    this.receive(typeof body === 'string' ? body : JSON.stringify(body))
    this.settle()
  }

  receive (chunk) {
    if (this.isSettled) return
    this.responseText += chunk
    this.readyState = NodeXMLHttpRequest.LOADING
    this.onreadystatechange?.()
  }

  fail () {
    this.status = 0
    this.settle({ hasFailed: true })
  }

  settle ({ hasFailed = false } = {}) {
    if (this.isSettled) return
    this.isSettled = true
    this.readyState = NodeXMLHttpRequest.DONE
    this.onreadystatechange?.()
    if (hasFailed) this.onerror?.({})
    else this.onloadend?.()
  }
}
