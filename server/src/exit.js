// How entry points stop on a fault that the operator must fix: one message and no stack trace.

import { ConfigError } from '#src/config.js'

export function exitWithMessage (message) {
  console.error(message)
  process.exit(1)
}

export function exitOnConfigError (error) {
  if (!(error instanceof ConfigError)) throw error
  exitWithMessage(error.message)
}

export function exitOnListenError (error) {
  exitWithMessage(`Cannot listen on HOST and PORT: ${error.message}`)
}

export function loadOrExit (load) {
  try {
    return load(process.env)
  } catch (error) {
    exitOnConfigError(error)
  }
}
