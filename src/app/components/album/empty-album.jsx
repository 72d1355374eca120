import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { hasEventEnded } from '#app/components/events/event-state.js'
import { buildSharePath } from '#app/routes.js'

export function EmptyAlbum ({ event }) {
  const navigate = useNavigate()

  if (hasEventEnded(event)) {
    return (
      <EmptyState
        title='An empty roll'
        message='There are no photos here. Shots taken offline can arrive until two hours after the end.'
      />
    )
  }
  return (
    <EmptyState title='No photos yet' message='Every shot lands here as it’s taken.'>
      <Button
        label='Invite guests'
        icon='qrcode'
        variant='secondary'
        onPress={() => navigate(buildSharePath({ eventId: event.id }))}
      />
    </EmptyState>
  )
}
