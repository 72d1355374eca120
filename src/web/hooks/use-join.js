import { useState } from 'preact/hooks'

import { useServices } from './use-services.js'

/**
 * Obtains the camera, then joins, so that a browser that cannot shoot takes no guest slot.
 * `step` is idle, camera or request.
 */
export function useJoin () {
  const { session, deferredLoader } = useServices()
  const [state, setState] = useState({ step: 'idle' })

  async function join (displayName) {
    setState(({ cameraErrorKind }) => ({ step: 'camera', cameraErrorKind }))
    const { camera, hasFailed } = await deferredLoader.load()
    if (hasFailed) return
    if (!await camera.start()) {
      setState({ step: 'idle', cameraErrorKind: camera.getSnapshot().errorKind })
      return
    }

    setState({ step: 'request' })
    try {
      await session.join(displayName)
    } catch (error) {
      // When only the response was lost, the stream has already moved the guest to the camera.
      if (!session.getSnapshot().guest) camera.stop()
      setState({ step: 'idle', errorCode: error.code ?? 'internal_error' })
    }
  }

  return { ...state, join }
}
