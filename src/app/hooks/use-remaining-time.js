import { useEffect, useState } from 'react'

import { SECOND_MS } from '#shared/time-format.js'

import { useIsScreenActive } from './use-screen.js'

/** Returns the milliseconds until `targetAt`, and re-renders as each whole `stepMs` passes. */
export function useRemainingTime ({ targetAt, clock, stepMs = SECOND_MS }) {
  const isActive = useIsScreenActive()
  const [, setTickCount] = useState(0)
  const remainingMs = Math.max(0, new Date(targetAt) - clock.now())

  useEffect(() => {
    if (remainingMs === 0 || !isActive) return

    const timer = setTimeout(() => setTickCount(count => count + 1), remainingMs % stepMs || stepMs)
    return () => clearTimeout(timer)
  })

  return remainingMs
}
