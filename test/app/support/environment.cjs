const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js')
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit.js')

const FRAME_MS = 17

let canvasKitPromise

// React Native's environment, plus CanvasKit for Skia and Node's fetch, which Expo's preset replaces.
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timeouts = []

  async setup () {
    await super.setup()
    canvasKitPromise ??= loadCanvasKit()
    this.global.CanvasKit = await canvasKitPromise
    this.global.nodeFetch = fetch
    this.global.setTimeout = (callback, delayMs = 0, ...args) => {
      const timer = setTimeout(callback, delayMs, ...args)
      this.timeouts.push({ timer, delayMs })
      return timer
    }
  }

  // An unmounted app leaves timeouts that only the end of its process would stop, such as a
  // throttled cache write. Frame callbacks belong to libraries that outlive a test.
  handleTestEvent ({ name }) {
    if (name === 'test_done') this.clearTimeouts({ minDelayMs: FRAME_MS + 1 })
  }

  async teardown () {
    this.clearTimeouts({ minDelayMs: -Infinity })
    await super.teardown()
  }

  clearTimeouts ({ minDelayMs }) {
    for (const { timer, delayMs } of this.timeouts) {
      if (delayMs >= minDelayMs) clearTimeout(timer)
    }
    this.timeouts = this.timeouts.filter(({ delayMs }) => delayMs < minDelayMs)
  }
}
