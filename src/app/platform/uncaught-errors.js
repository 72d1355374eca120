/* global ErrorUtils */

// React Native's own handler ends the process on a fatal error, so a report gets this long first.
const REPORT_TIMEOUT_MS = 1000

export function createUncaughtErrors () {
  return {
    /** @param {(error: Error) => Promise<void>} listener */
    subscribe (listener) {
      const defaultHandler = ErrorUtils.getGlobalHandler()

      ErrorUtils.setGlobalHandler((error, isFatal) => {
        const timeout = new Promise(resolve => setTimeout(resolve, REPORT_TIMEOUT_MS))
        Promise.race([listener(error), timeout]).finally(() => defaultHandler(error, isFatal))
      })
      return () => ErrorUtils.setGlobalHandler(defaultHandler)
    }
  }
}
