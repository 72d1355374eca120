// Loads the camera and a joined guest's pages while the guest reads Join and types a name.
// They come in one chunk, so that nothing has to be fetched later, offline or after a release.
import { createStore } from '#shared/store.js'

/** The snapshot has `camera` and `JoinedPage` once loaded, or else `hasFailed`. */
export function createDeferredLoader ({ telemetry }) {
  const store = createStore({ camera: null, JoinedPage: null, hasFailed: false })
  let loadPromise

  async function importModules () {
    try {
      const { createCamera, JoinedPage } = await import('./deferred-modules.js')
      store.update({ camera: createCamera({ telemetry }), JoinedPage })
    } catch (error) {
      // Browsers remember a failed import, so only a reload can retry it.
      telemetry.reportError('uncaught_error', error)
      store.update({ hasFailed: true })
    }
    return store.getSnapshot()
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,
    load: () => (loadPromise ??= importModules())
  }
}
