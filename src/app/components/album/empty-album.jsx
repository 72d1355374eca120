import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { buildSharePath } from '#app/routes.js'
import { spacing } from '#shared/tokens.js'

export function EmptyAlbum ({ event }) {
  const navigate = useNavigate()

  if (event.state === 'ended' || event.state === 'revealed') {
    return (
      <EmptyState
        title='An empty roll'
        message='There are no photos here. Shots taken offline can arrive until two hours after the end.'
        style={styles.state}
      />
    )
  }
  return (
    <EmptyState title='No photos yet' message='Every shot lands here as it’s taken.' style={styles.state}>
      <Button
        label='Invite guests'
        icon='qrcode'
        variant='secondary'
        onPress={() => navigate(buildSharePath({ eventId: event.id }))}
      />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: spacing.page, paddingTop: spacing.xl }
})
