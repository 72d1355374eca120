import './album.css'
import { mdiAlertCircleOutline } from '@mdi/js'
import { useState } from 'preact/hooks'

import { AlbumTabs } from '#web/components/album/album-tabs.jsx'
import { EveryonePhotos } from '#web/components/album/everyone-photos.jsx'
import { OwnPhotos } from '#web/components/album/own-photos.jsx'
import { ReportSheet } from '#web/components/album/report-sheet.jsx'
import { Viewer } from '#web/components/album/viewer.jsx'
import { Notice } from '#web/components/common/notice.jsx'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { PageHeading } from '#web/components/layout/page-heading.jsx'
import { Page } from '#web/components/layout/page.jsx'
import { BackToCameraButton } from '#web/components/roll/back-to-camera-button.jsx'
import { useAlbum } from '#web/hooks/use-album.js'
import { useHistoryValue } from '#web/hooks/use-history-value.js'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

export function AlbumPage () {
  const { screen, event, rollTiles, refusedTiles } = useSessionSnapshot()
  const album = useAlbum()
  const [viewedPhotoId, openViewer, closeViewer] = useHistoryValue('viewedPhotoId')
  const [reportedPhotoId, openReport, closeReport] = useHistoryValue('reportedPhotoId')
  const [tabId, setTabId] = useState('everyone')

  const isLive = screen === 'camera'
  const ownPhotos = rollTiles.map(rollTile => rollTile.photo).filter(photo => photo?.original_url)
  const ownAlbum = { photos: ownPhotos, totalCount: ownPhotos.length }
  const { photos, totalCount } = tabId === 'everyone' ? album : ownAlbum
  const tabs = [
    { id: 'everyone', label: 'Everyone', count: album.status === 'ready' ? album.totalCount : undefined },
    { id: 'own', label: 'My roll', count: rollTiles.length }
  ]

  return (
    <Page class='album' header={null} banner={<ConnectionBanner />} footer={isLive && <BackToCameraButton />}>
      <PageHeading label={isLive ? 'Developing as you shoot' : 'Fresh from the lab'} title={event.name} />
      <AlbumTabs tabs={tabs} selectedId={tabId} onSelect={setTabId} />
      {tabId === 'everyone' && refusedTiles.length > 0 && (
        <Notice icon={mdiAlertCircleOutline}>
          {refusedTiles.length} of your shots missed the album. See My roll.
        </Notice>
      )}
      {tabId === 'everyone'
        ? <EveryonePhotos album={album} onOpenPhoto={openViewer} />
        : <OwnPhotos onOpenPhoto={openViewer} />}
      {viewedPhotoId && photos.length > 0 && (
        <Viewer
          photos={photos}
          totalCount={totalCount}
          initialPhotoId={viewedPhotoId}
          onReport={openReport}
          onClose={closeViewer}
        />
      )}
      {reportedPhotoId && <ReportSheet photoId={reportedPhotoId} onClose={closeReport} />}
    </Page>
  )
}
