/** Runs at real speed, so that a browser's countdowns stay in step, until it is frozen. */
export function createTestClock () {
  let offsetMs = 0
  let frozenTimeMs

  const now = () => new Date(frozenTimeMs ?? Date.now() + offsetMs)

  return {
    now,

    advance (milliseconds) {
      if (frozenTimeMs === undefined) offsetMs += milliseconds
      else frozenTimeMs += milliseconds
    },

    set (time) {
      frozenTimeMs = undefined
      offsetMs = new Date(time).getTime() - Date.now()
    },

    freeze (time = now()) {
      frozenTimeMs = new Date(time).getTime()
    }
  }
}
