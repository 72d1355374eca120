import { loadSampleFrame } from './sample-frames.js'

/** Returns a sample photograph at once, in place of the phone's own camera app. */
export function createFakeImagePicker ({ loadFrame = loadSampleFrame } = {}) {
  let isCancelling = false

  return {
    captureFrame: async ({ facing }) => (isCancelling ? null : loadFrame(facing)),
    setCancelling (value) { isCancelling = value }
  }
}
