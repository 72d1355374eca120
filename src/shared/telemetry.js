// Batches usage counts and diagnostics for POST /telemetry. Records carry no identifier, and a
// batch that fails is dropped so that it never competes with photos for a weak connection.

import { systemClock } from './clock.js'

const BATCH_DELAY_MS = 5000
const MAX_BATCH_SIZE = 20
const MAX_MESSAGE_LENGTH = 500
const MAX_STACK_LENGTH = 4000

// A join code or recovery token grants access to an event, and can appear in a URL in a stack.
function redactSecrets (text) {
  return text
    .replace(/\/(j|invitations)\/[a-z0-9]+/gi, '/$1/:join_code')
    .replace(/#recover=[\w-]+/g, '')
}

// `send({ source, records })` posts one batch and returns a promise.
export function createTelemetryReporter ({ source, send, clock = systemClock }) {
  let records = []
  let timer

  async function flush () {
    clock.clearTimeout(timer)
    if (records.length === 0) return
    const batch = { source, records }
    records = []
    await send(batch).catch(() => {})
  }

  function addRecord (record) {
    if (records.length === 0) timer = clock.setTimeout(flush, BATCH_DELAY_MS)
    if (records.length < MAX_BATCH_SIZE) records.push(record)
  }

  return {
    flush,
    report: name => addRecord({ name }),
    reportError (name, error) {
      addRecord({
        name,
        message: redactSecrets(String(error?.message ?? error)).slice(0, MAX_MESSAGE_LENGTH),
        stack: error?.stack ? redactSecrets(error.stack).slice(0, MAX_STACK_LENGTH) : undefined
      })
    }
  }
}
