import { useEffect, useMemo } from 'preact/hooks'

import { createGuestAlbum } from '#shared/guest/album.js'
import { useServices } from './use-services.js'
import { useStore } from './use-store.js'

/** Loads everyone's photos while mounted. Returns `{ status, photos, totalCount }`. */
export function useAlbum () {
  const { session } = useServices()
  const album = useMemo(() => createGuestAlbum({ session }), [session])

  useEffect(() => {
    album.start()
    return () => album.stop()
  }, [album])

  return useStore(album)
}
