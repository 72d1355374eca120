export function createFakeUncaughtErrors () {
  let currentListener

  return {
    subscribe (listener) {
      currentListener = listener
      return () => { currentListener = undefined }
    },
    emit: error => currentListener?.(error)
  }
}
