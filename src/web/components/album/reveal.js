// The timing of the reveal: frames sharpen one after another, in the order taken.
import { useEffect, useState } from 'preact/hooks'

import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

const FIRST_FRAME_DELAY_MS = 500
const FRAME_INTERVAL_MS = 130
// About one screen of frames. Later ones sharpen together with the last of these.
const STAGGERED_FRAME_COUNT = 18

export function getRevealDelayMs (photoIndex) {
  return FIRST_FRAME_DELAY_MS + Math.min(photoIndex, STAGGERED_FRAME_COUNT) * FRAME_INTERVAL_MS
}

/**
 * The reveal counts as seen once it has played. Its clock starts when the first frame has
 * sharpened, so a hidden tab or a slow network does not use it up.
 */
export function useReveal () {
  const { session } = useServices()
  const { shouldPlayReveal } = useSessionSnapshot()
  const [hasStarted, setHasStarted] = useState(false)

  useEffect(() => {
    if (!hasStarted) return
    const timer = setTimeout(() => session.markRevealSeen(), STAGGERED_FRAME_COUNT * FRAME_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [session, hasStarted])

  return { isRevealing: shouldPlayReveal, handleFrameSharpened: () => setHasStarted(true) }
}
