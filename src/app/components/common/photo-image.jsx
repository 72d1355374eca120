import { Image } from 'expo-image'
import { useEffect, useMemo, useState } from 'react'

import { useSession } from '#app/api/session.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { durationsMs } from '#shared/tokens.js'

const MIN_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 30000

/** Counts the attempts to load `path`; each failure starts another after a growing delay. */
function useLoadAttempts (path) {
  const [attempt, setAttempt] = useState(0)
  const [failure, setFailure] = useState(null)

  useEffect(() => {
    if (failure?.path !== path) return

    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failure.attempt, MAX_RETRY_DELAY_MS)
    const timer = setTimeout(() => {
      setFailure(null)
      setAttempt(failure.attempt + 1)
    }, delayMs)
    return () => clearTimeout(timer)
  }, [failure, path])

  return { attempt, recordFailure: () => setFailure({ path, attempt }) }
}

/**
 * An image from the server. `headers` defaults to the host's session and must keep its identity
 * between renders, because expo-image refetches whenever its source object changes.
 */
export function PhotoImage ({ path, headers, ...props }) {
  const { serverUrl } = useServices()
  const session = useSession()
  const { attempt, recordFailure } = useLoadAttempts(path)
  const requestHeaders = headers ?? session.headers
  const source = useMemo(
    () => ({ uri: `${serverUrl}${path}`, headers: requestHeaders }),
    [serverUrl, path, requestHeaders]
  )

  return (
    <Image
      key={attempt}
      source={source}
      contentFit='cover'
      cachePolicy='memory-disk'
      transition={durationsMs.color}
      accessibilityLabel=''
      onError={recordFailure}
      {...props}
    />
  )
}
