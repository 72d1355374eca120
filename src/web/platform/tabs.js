// Coordinates the tabs that share one event's storage.

// A phone freezes a background tab together with its locks, so a waiting tab takes them over.
// The server ignores a repeated upload, which makes that safe.
const LOCK_WAIT_TIMEOUTS_MS = { roll: 3000, upload: 30_000 }

async function runWithLock ({ name, waitTimeoutMs, task }) {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), waitTimeoutMs)
  let result

  function startTask () {
    clearTimeout(timer)
    result = task()
    return result
  }

  // A request also rejects when its lock is taken over. The task then runs to its end regardless.
  await navigator.locks.request(name, { signal: controller.signal }, startTask).catch(() => {})
  if (!result) await navigator.locks.request(name, { steal: true }, startTask).catch(() => {})
  return result ?? task()
}

export function createTabs ({ joinCode }) {
  const channel = new BroadcastChannel(`unspool:${joinCode}`)

  return {
    runExclusive: (name, task) => runWithLock({
      name: `unspool:${joinCode}:${name}`,
      waitTimeoutMs: LOCK_WAIT_TIMEOUTS_MS[name],
      task
    }),
    notifyChange: () => channel.postMessage(null),
    subscribe: listener => channel.addEventListener('message', listener)
  }
}
