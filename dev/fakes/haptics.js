// Records the feedback that a phone would play.
export function createFakeHaptics () {
  const calls = []
  return {
    calls,
    playShutter: () => { calls.push('shutter') },
    playSelection: () => { calls.push('selection') },
    playSuccess: () => { calls.push('success') },
    playError: () => { calls.push('error') }
  }
}
