const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js')
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit.js')

let canvasKitPromise

// React Native's environment, plus CanvasKit for Skia and Node's fetch, which Expo's preset replaces.
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = []

  async setup () {
    await super.setup()
    canvasKitPromise ??= loadCanvasKit()
    this.global.CanvasKit = await canvasKitPromise
    this.global.nodeFetch = fetch
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args)
      this.timers.push(timer)
      return timer
    }
  }

  // Cache expiry and flash messages leave timeouts that end only with the app's process.
  async teardown () {
    this.timers.forEach(timer => clearTimeout(timer))
    await super.teardown()
  }
}
