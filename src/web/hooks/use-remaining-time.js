import { useEffect, useReducer } from 'preact/hooks'

import { SECOND_MS } from '#shared/time-format.js'
import { useServices } from './use-services.js'

/** Returns the milliseconds until `time` on the server's clock, and renders at each whole second. */
export function useRemainingTime (time) {
  const { session } = useServices()
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0)
  const remainingMs = Math.max(0, Date.parse(time) - session.now())

  useEffect(() => {
    if (remainingMs === 0) return
    const timer = setTimeout(requestRender, remainingMs % SECOND_MS || SECOND_MS)
    return () => clearTimeout(timer)
  })

  return remainingMs
}
