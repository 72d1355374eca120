import { afterAll, beforeAll } from '@jest/globals'
import { fork } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

const pendingCalls = new Map()
let child
let url
let callCount = 0

function callServer (call) {
  return new Promise((resolve, reject) => {
    pendingCalls.set(++callCount, { resolve, reject })
    child.send({ id: callCount, ...call })
  })
}

function settleCall ({ id, result, error }) {
  const { resolve, reject } = pendingCalls.get(id)
  pendingCalls.delete(id)
  if (error) reject(new Error(error))
  else resolve(result)
}

function createProxy (memberPath) {
  return new Proxy(() => {}, {
    get: (_, name) => (name === 'url' ? url : createProxy([...memberPath, name])),
    apply: (_, __, args) => callServer({ path: memberPath, args })
  })
}

export const getServerUrl = () => url

/**
 * Starts the real server, with its own database, for the calling test file. The result mirrors
 * `startTestServer()`: `url` is a string, and every other member is an async function whose
 * arguments and result are JSON, as in `await server.clock.advance(1000)`.
 */
export function setUpServer () {
  beforeAll(async () => {
    child = fork(path.join(__dirname, 'server-process.js'), { execArgv: [] })
    const [message] = await once(child, 'message')
    url = message.url
    child.on('message', settleCall)
  })

  afterAll(() => callServer({ path: ['stop'], args: [] }).finally(() => child.kill()))

  return createProxy([])
}
