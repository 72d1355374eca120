// Runs the real server outside Jest's module system, and executes the calls of server.js.
import { startTestServer } from '../../../server/test/support/test-server.js'

const server = await startTestServer()

async function invokeMember ({ path, args }) {
  const owner = path.slice(0, -1).reduce((object, name) => object[name], server)
  const member = owner[path.at(-1)]
  return typeof member === 'function' ? member.apply(owner, args) : member
}

process.on('message', ({ id, ...call }) => invokeMember(call).then(
  result => process.send({ id, result }),
  error => process.send({ id, error: error.stack })
))
// An interrupted Jest never calls `stop`, which would leave this process and its database behind.
process.once('disconnect', () => server.stop().finally(() => process.exit()))
process.send({ url: server.url })
