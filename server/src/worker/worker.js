// Runs each task in its own loop. Tasks keep their work in tables and claim it with locks, so any
// number of processes may run them, and a restart catches up by itself.

import { setTimeout as delay } from 'node:timers/promises'

// Keeps an outage from flooding the log through a task with a short interval.
const MIN_RETRY_DELAY_MS = 2000

/** `tasks` are `{ name, intervalMs, run({ signal }) }`; `signal` aborts at shutdown. */
export function createWorker ({ tasks, logger }) {
  const controller = new AbortController()
  const { signal } = controller
  let loops = []

  async function runLoop ({ name, intervalMs, run }) {
    // One signal per loop: a signal warns of a leak at its eleventh listener.
    const loopSignal = AbortSignal.any([signal])
    while (!signal.aborted) {
      let delayMs = intervalMs
      try {
        await run({ signal: loopSignal })
      } catch (error) {
        if (!signal.aborted) logger.error({ err: error, task: name }, 'worker task failed')
        delayMs = Math.max(intervalMs, MIN_RETRY_DELAY_MS)
      }
      // The delay rejects only on abort, which the loop condition handles.
      await delay(delayMs, undefined, { signal: loopSignal }).catch(() => {})
    }
  }

  return {
    start () {
      loops = tasks.map(runLoop)
    },

    async runOnce () {
      for (const task of tasks) await task.run({ signal })
    },

    async stop () {
      controller.abort()
      await Promise.all(loops)
    }
  }
}
