import { setImmediate } from 'node:timers/promises'

// A clock whose timers fire only in advance(), with all promise callbacks run between them.
export function createFakeClock (startTime) {
  const timers = new Set()
  let time = Date.parse(startTime)

  function findDueTimer (endTime) {
    return [...timers].filter(timer => timer.dueTime <= endTime).sort((a, b) => a.dueTime - b.dueTime)[0]
  }

  return {
    now: () => time,
    getTimerCount: () => timers.size,
    clearTimeout: timer => timers.delete(timer),

    setTimeout (callback, delayMs) {
      const timer = { callback, dueTime: time + Math.ceil(delayMs) }
      timers.add(timer)
      return timer
    },

    async advance (durationMs = 0) {
      const endTime = time + durationMs
      await setImmediate()
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        timers.delete(timer)
        time = timer.dueTime
        timer.callback()
        await setImmediate()
      }
      time = endTime
    }
  }
}
