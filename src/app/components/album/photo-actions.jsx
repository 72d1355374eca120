// The viewer's actions on an unlocked photo, for the host and for guests.

import { useMutation } from '@tanstack/react-query'

import { downloadPhoto, savePhoto } from '#app/album/save-photos.js'
import { TileButton } from '#app/components/common/button.jsx'
import { showError, showSuccess } from '#app/components/common/flash-messages.jsx'
import { useServices } from '#app/hooks/use-services.js'

export function SavePhotoAction ({ photo, imageHeaders }) {
  const services = useServices()
  const save = useMutation({
    mutationFn: () => savePhoto({ services, photo, headers: imageHeaders }),
    onSuccess: () => showSuccess('Saved to Photos'),
    onError: error => showError(error)
  })
  if (!photo.original_url) return null

  return (
    <TileButton
      icon={save.isSuccess ? 'check' : 'tray-arrow-down'}
      label={save.isSuccess ? 'Saved' : 'Save to Photos'}
      isBusy={save.isPending}
      disabled={save.isSuccess}
      onPress={() => save.mutate()}
    />
  )
}

export function SharePhotoAction ({ photo, imageHeaders }) {
  const services = useServices()
  const share = useMutation({
    async mutationFn () {
      const path = await downloadPhoto({ services, photo, headers: imageHeaders })
      await services.sharing.shareFile({ path, type: 'image/jpeg' })
    },
    onError: error => showError(error)
  })
  if (!photo.original_url) return null

  return (
    <TileButton
      icon='share-variant-outline'
      label='Share'
      isBusy={share.isPending}
      onPress={() => share.mutate()}
    />
  )
}
