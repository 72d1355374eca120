import { useState } from 'react'

import { useDeletePhoto } from '#app/api/photos.js'
import { useSession } from '#app/api/session.jsx'
import { TileButton } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { showSuccess } from '#app/components/common/flash-messages.jsx'

import { SavePhotoAction, SharePhotoAction } from './photo-actions.jsx'
import { PhotoViewer } from './photo-viewer.jsx'

/** The viewer with the host's actions. It shows while `selection` has a photo. */
export function HostPhotoViewer ({ eventId, selection, photos, totalCount }) {
  const { photoId, setPhotoId, closePhoto } = selection
  const { headers } = useSession()
  const deletion = useDeletePhoto(eventId)
  // The photo is kept apart from the viewer's, which can change while the sheet is open.
  const [confirmation, setConfirmation] = useState({ isOpen: false, photo: null })
  const takerName = confirmation.photo?.guest_name
  const openConfirmation = photo => setConfirmation({ isOpen: true, photo })
  const closeConfirmation = () => setConfirmation(current => ({ ...current, isOpen: false }))

  function deletePhoto () {
    deletion.mutate(confirmation.photo.id, {
      onSuccess () {
        closeConfirmation()
        showSuccess('Photo deleted')
      }
    })
  }

  function renderActions (photo) {
    return (
      <>
        <SavePhotoAction photo={photo} imageHeaders={headers} />
        <SharePhotoAction photo={photo} imageHeaders={headers} />
        <TileButton icon='trash-can-outline' label='Delete' onPress={() => openConfirmation(photo)} />
      </>
    )
  }

  return (
    <>
      {photoId && (
        <PhotoViewer
          photos={photos}
          totalCount={totalCount}
          photoId={photoId}
          imageHeaders={headers}
          renderActions={renderActions}
          onChangePhoto={setPhotoId}
          onClose={closePhoto}
        />
      )}
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title='Delete this photo?'
        message={`It’s gone for everyone, for good. ${takerName} doesn’t get the shot back.`}
        confirmLabel='Delete photo'
        isDestructive
        mutation={deletion}
        onConfirm={deletePhoto}
        onClose={closeConfirmation}
      />
    </>
  )
}
