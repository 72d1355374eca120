import { useEffect, useEffectEvent } from 'react'
import { Linking } from 'react-native'
import { useLocation, useNavigate } from 'react-router-native'

import { buildAlbumPath, buildGuestPath } from '#app/routes.js'
import { parseJoinLink } from '#shared/join-link.js'

// The album-ready email links to this path.
const ALBUM_PATH = /\/events\/([\da-f-]{36})\/album/

function parseLink (url) {
  const eventId = ALBUM_PATH.exec(url)?.[1]
  if (eventId) return { pathname: buildAlbumPath({ eventId }) }

  const link = parseJoinLink(url)
  if (!link) return null
  return { pathname: buildGuestPath(link), hash: link.recoveryToken ? `#recover=${link.recoveryToken}` : '' }
}

/** Opens the link that launched the app, and each one that arrives while it runs. */
export function useDeepLinks () {
  const navigate = useNavigate()
  const location = useLocation()

  const openUrl = useEffectEvent(url => {
    const target = url && parseLink(url)
    if (target) navigate(target, { replace: target.pathname === location.pathname })
  })

  useEffect(() => {
    Linking.getInitialURL().then(url => openUrl(url))
    const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url))
    return () => subscription.remove()
  }, [])
}
