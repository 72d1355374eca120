import { Image } from 'expo-image'
import { useMemo } from 'react'

import { useSession } from '#app/api/session.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { durationsMs } from '#shared/tokens.js'

/**
 * An image from the server. `headers` defaults to the host's session and must keep its identity
 * between renders, because expo-image refetches whenever its source object changes.
 */
export function PhotoImage ({ path, headers, ...props }) {
  const { serverUrl } = useServices()
  const session = useSession()
  const requestHeaders = headers ?? session.headers
  const source = useMemo(
    () => ({ uri: `${serverUrl}${path}`, headers: requestHeaders }),
    [serverUrl, path, requestHeaders]
  )

  return (
    <Image
      source={source}
      contentFit='cover'
      cachePolicy='memory-disk'
      transition={durationsMs.color}
      accessibilityLabel=''
      {...props}
    />
  )
}
