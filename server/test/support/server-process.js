import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import { fileURLToPath } from 'node:url'

import { systemClock } from '#src/clock.js'
import { createApiClient } from '#test/support/api-client.js'
import { waitUntil } from '#test/support/wait-until.js'

export const PRODUCTION_ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url))

const { scripts } = JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url)))
const START_OPTIONS = scripts.start.split(' ').filter(argument => argument.startsWith('--'))

export async function findFreePort () {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await new Promise(resolve => server.close(resolve))
  return port
}

/** Runs the production entry as `npm start` does, with these settings, and resolves once it listens. */
export async function spawnServerProcess (settings) {
  const port = await findFreePort()
  const child = spawn(process.execPath, [...START_OPTIONS, PRODUCTION_ENTRY_PATH], {
    env: { ...process.env, ...settings, HOST: '127.0.0.1', PORT: String(port), LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe']
  })
  const exit = once(child, 'close')
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => { output += chunk })

  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`the server exited with ${child.exitCode}: ${output}`)
    return output.includes('server started')
  }, { timeoutMs: 60_000 })

  return {
    ...createApiClient({ url: `http://127.0.0.1:${port}`, clock: systemClock }),
    child,
    getOutput: () => output,

    /** Resolves to the exit code, which is null when the signal killed the process. */
    async stop (signal = 'SIGTERM') {
      child.kill(signal)
      const [exitCode] = await exit
      return exitCode
    }
  }
}
