// Usage: node cli/run-e2e-tests.js [test files] [--node-test-option=value]
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import path from 'node:path'

import { withBuiltClients } from '#test/e2e/support/clients.js'

const TEST_DIRECTORY = 'test/e2e'

const commandArguments = process.argv.slice(2)
const nodeOptions = commandArguments.filter(argument => argument.startsWith('--'))
const selectedFiles = commandArguments.filter(argument => !argument.startsWith('--'))
const allFiles = readdirSync(TEST_DIRECTORY)
  .filter(name => name.endsWith('.test.js'))
  .map(name => path.join(TEST_DIRECTORY, name))
const files = selectedFiles.length > 0 ? selectedFiles : allFiles

// A test keeps about two cores busy: a browser with software WebGL, and the server.
const concurrency = Math.max(1, Math.floor(availableParallelism() / 2))
const includesApp = files.some(file => path.basename(file).startsWith('app-'))

process.exitCode = await withBuiltClients({ includesApp }, async () => {
  const runner = spawn(
    process.execPath,
    ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...nodeOptions, ...files],
    { stdio: 'inherit' }
  )
  const [exitCode] = await once(runner, 'exit')
  return exitCode ?? 1
})
