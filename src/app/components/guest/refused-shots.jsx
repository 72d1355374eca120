import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { View } from 'react-native'

import { assertPermission } from '#app/album/save-photos.js'
import { Button, IconButton } from '#app/components/common/button.jsx'
import { showError, showSuccess } from '#app/components/common/flash-messages.jsx'
import { FramedSection } from '#app/components/common/framed-section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { describeRefusedShots } from '#shared/guest/wording.js'
import { getRefusalMessage } from '#shared/messages.js'
import { formatDateTime } from '#shared/time-format.js'
import { sizes, spacing } from '#shared/tokens.js'

import { ShotPicture } from './shot-picture.jsx'

// A whole roll can be refused, and its list would push the album out of view.
const MAX_COLLAPSED_ROW_COUNT = 3

/** The shots that the server refused. They stay on the phone, and can be saved after the reveal. */
export function RefusedShots ({ session, snapshot: { refusedTiles, canSaveRefused, event } }) {
  const styles = useStyles()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleTiles = isExpanded ? refusedTiles : refusedTiles.slice(0, MAX_COLLAPSED_ROW_COUNT)
  if (refusedTiles.length === 0) return null

  return (
    <FramedSection title='Not in the album'>
      <Text variant='secondary' style={styles.note}>
        {describeRefusedShots({ canSaveRefused, event }, session.now())}
      </Text>
      {visibleTiles.map(shot => (
        <View key={shot.clientId} style={styles.row}>
          <View style={styles.picture}><ShotPicture shot={shot} /></View>
          <View style={styles.text}>
            <Text variant='secondary' color='text'>{getRefusalMessage(shot.refusalCode)}</Text>
            <Text variant='label'>{formatDateTime(shot.takenAt)}</Text>
          </View>
          {canSaveRefused && shot.refusalCode !== 'image_missing' && (
            <SaveButton session={session} shot={shot} />
          )}
        </View>
      ))}
      {visibleTiles.length < refusedTiles.length && (
        <Button
          label={`Show all ${refusedTiles.length}`}
          variant='ghost'
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FramedSection>
  )
}

function SaveButton ({ session, shot }) {
  const { files, photoLibrary } = useServices()
  const save = useMutation({
    async mutationFn () {
      const path = `${files.cacheDirectory}/unspool-${shot.clientId}.jpg`
      await assertPermission(photoLibrary)
      await files.writeBase64({ path, base64: await session.readRefusedImage(shot.clientId) })
      await photoLibrary.savePhoto(files.getUri(path))
      await files.deleteFile(path)
    },
    onSuccess: () => showSuccess('Saved to Photos'),
    onError: error => showError(error)
  })

  return (
    <IconButton
      icon={save.isSuccess ? 'check' : 'tray-arrow-down'}
      label={save.isSuccess ? 'Saved' : 'Save to Photos'}
      disabled={save.isPending || save.isSuccess}
      onPress={() => save.mutate()}
    />
  )
}

const useStyles = createThemedStyles(colors => ({
  note: { paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.divider
  },
  picture: { width: 42, height: 56, backgroundColor: colors.filmFrame },
  text: { flex: 1, gap: spacing.xs }
}))
