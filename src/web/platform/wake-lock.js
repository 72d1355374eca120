// Keeps the screen on while shots are pending, because iOS uploads only while the page runs.

export function holdWakeLockWhilePending (session) {
  let lockRequest = null

  function updateLock () {
    const isNeeded = session.getSnapshot().pendingCount > 0 && !document.hidden
    if (isNeeded && !lockRequest) {
      // A refusal, as in low power mode, only lets the screen sleep as usual.
      lockRequest = navigator.wakeLock?.request('screen').catch(() => null)
    } else if (!isNeeded && lockRequest) {
      lockRequest.then(lock => lock?.release())
      lockRequest = null
    }
  }

  session.subscribe(updateLock)
  document.addEventListener('visibilitychange', updateLock)
}
