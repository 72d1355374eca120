import { useHistoryValue } from '#web/hooks/use-history-value.js'
import { useSessionSnapshot } from '#web/hooks/use-services.js'
import { AlbumPage } from './album.jsx'
import { CameraPage } from './camera.jsx'
import { PrivateAlbumPage } from './private-album.jsx'
import { RollPage } from './roll.jsx'

const PAGES_BY_ALBUM_ACCESS = { locked: RollPage, open: AlbumPage, private: PrivateAlbumPage }

/** A joined guest has the camera while the event is live, and one page of photos throughout. */
export function JoinedPage () {
  const { screen, albumAccess } = useSessionSnapshot()
  const [view] = useHistoryValue('view')
  const PhotosPage = PAGES_BY_ALBUM_ACCESS[albumAccess]

  return screen === 'camera' && view !== 'photos' ? <CameraPage /> : <PhotosPage />
}
