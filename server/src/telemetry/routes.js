import { Router } from 'express'

import { createLocalRateLimit } from '#src/rate-limit.js'
import { listVisibleNames, upsertRecords } from '#src/telemetry/queries.js'
import { createRedactor } from '#src/telemetry/redaction.js'

// A whole venue shares one IP address, so no limit keys on it. Anyone can invent a device token,
// so the limits on the process are what bounds the load and the storage.
const PROCESS_KEY = 'process'

export function createTelemetryRouter ({ database, clock }) {
  const router = Router()
  const batchesPerCaller =
    createLocalRateLimit({ name: 'telemetry-per-caller', points: 30, durationSeconds: 60 })
  const batchesPerProcess =
    createLocalRateLimit({ name: 'telemetry-per-process', points: 10_000, durationSeconds: 60 })
  const diagnosticsPerProcess =
    createLocalRateLimit({ name: 'diagnostics-per-process', points: 500, durationSeconds: 3600 })

  // Past the limit on diagnostics, a record is counted without its text.
  async function redactRecord ({ name, message = '', stack = '' }, caller) {
    const keepsText = (message || stack) &&
      await diagnosticsPerProcess.consume(PROCESS_KEY).then(() => true, () => false)
    if (!keepsText) return { name, message: '', stack: '' }

    const redactText = createRedactor(await listVisibleNames(database, caller))
    return { name, message: redactText(message), stack: redactText(stack) }
  }

  router.post('/telemetry', async (request, response) => {
    const caller = { hostId: request.caller.host?.id, deviceTokenHash: request.caller.deviceTokenHash }
    const callerKey = caller.hostId ?? caller.deviceTokenHash
    if (callerKey) await batchesPerCaller.consume(callerKey)
    await batchesPerProcess.consume(PROCESS_KEY)

    const records = []
    for (const record of request.body.records) records.push(await redactRecord(record, caller))
    await upsertRecords(database, { source: request.body.source, records, now: clock.now() })
    response.status(204).end()
  })

  return router
}
