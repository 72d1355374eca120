// `npm run dev`: the server, the guest page (rebuilt on change) and Metro, which serves the app to
// a phone and as a browser preview. When one of them exits, the others are stopped.
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { build } from 'vite'

import { EXPO_ENVIRONMENT } from './expo-environment.js'

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')

if (!existsSync('server/node_modules')) {
  console.error('The server\'s packages are missing. Run: npm ci --prefix server')
  process.exit(1)
}
process.loadEnvFile('server/dev/development.env')

const childProcesses = []

async function stopAll (exitCode) {
  const running = childProcesses.filter(child => child.exitCode === null && !child.signalCode)
  for (const child of running) {
    child.removeAllListeners('exit')
    child.kill()
  }
  await Promise.all(running.map(child => once(child, 'exit')))
  process.exit(exitCode)
}

function startProcess (modulePath, commandArguments, options) {
  // Without standard input, Metro leaves Ctrl-C and the terminal to this process.
  const stdio = ['ignore', 'inherit', 'inherit', 'ipc']
  const child = fork(modulePath, commandArguments, { stdio, ...options })
  child.on('exit', exitCode => stopAll(exitCode ?? 0))
  childProcesses.push(child)
  return child
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0))

await build({ logLevel: 'warn' })
const server = startProcess('dev/index.js', [], { cwd: 'server' })
await once(server, 'message')

const { APP_PREVIEW_URL, PUBLIC_URL } = process.env
console.log(`${'App preview'.padEnd(16)} ${APP_PREVIEW_URL}`)
startProcess(EXPO_CLI_PATH, ['start', '--port', new URL(APP_PREVIEW_URL).port], {
  env: {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    NODE_ENV: 'development',
    EXPO_PUBLIC_FOLDER: 'dev/public',
    EXPO_PUBLIC_SERVER_URL: PUBLIC_URL
  }
})
await build({ logLevel: 'warn', build: { watch: {}, emptyOutDir: false } })
