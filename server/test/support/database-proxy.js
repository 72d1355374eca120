// A TCP proxy in front of PostgreSQL, to cause outages without touching the shared server.

import { once } from 'node:events'
import net from 'node:net'

import pg from 'pg'

function getUpstreamAddress (databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl)
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
}

export async function startDatabaseProxy (databaseUrl) {
  const sockets = new Set()
  let dropsPhotoCommitResponses = false

  const server = net.createServer(downstream => {
    const upstream = net.connect(getUpstreamAddress(databaseUrl))
    const close = () => [downstream, upstream].forEach(socket => socket.destroy())
    let dropsResponse = false

    for (const socket of [downstream, upstream]) {
      sockets.add(socket)
      socket.on('error', close).on('close', close)
    }
    downstream.on('data', data => {
      if (dropsPhotoCommitResponses && data.includes('INSERT INTO photos')) dropsResponse = true
      upstream.write(data)
    })
    upstream.on('data', data => dropsResponse && data.includes('COMMIT') ? close() : downstream.write(data))
  })

  async function listen (port) {
    await once(server.listen(port, '127.0.0.1'), 'listening')
  }

  await listen(0)
  const { port } = server.address()
  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${port}`
  url.search = ''

  return {
    databaseUrl: url.href,
    resume: () => listen(port),

    async stop () {
      for (const socket of sockets) socket.destroy()
      await new Promise(resolve => server.close(resolve))
    },

    /** While set, PostgreSQL commits each photo, and the connection breaks before it can say so. */
    setDropsPhotoCommitResponses (value) {
      dropsPhotoCommitResponses = value
    }
  }
}
