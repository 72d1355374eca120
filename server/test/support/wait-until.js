import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 10

/** Resolves to the first truthy result of `check`. */
export async function waitUntil (check, { timeoutMs = 30_000 } = {}) {
  const deadline = performance.now() + timeoutMs
  while (performance.now() < deadline) {
    const result = await check()
    if (result) return result
    await delay(POLL_INTERVAL_MS)
  }
  throw new Error(`condition not met within ${timeoutMs} ms: ${check}`)
}
