import { useState } from 'react'
import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { useDeleteEvent } from '#app/api/events.js'
import { FREE_TIER } from '#app/api/payments.js'
import { IconButton } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { showSuccess } from '#app/components/common/flash-messages.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'
import { buildTestCameraPath } from '#app/routes.js'
import { formatCount } from '#shared/count-format.js'

function describeDeletion (event) {
  const contents = event.photo_count > 0 ? ` and its ${formatCount(event.photo_count, 'photo')}` : ''
  const purchase = event.tier > FREE_TIER ? ' The size you bought goes with it.' : ''
  return `This erases “${event.name}”${contents} for everyone, and its link stops working.${purchase}`
}

export function EventMenu ({ event }) {
  const navigate = useNavigate()
  const goBack = useGoBack()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const confirmDeletion = () => setOpenSheet('delete')

  const deleteEvent = useDeleteEvent({
    eventId: event.id,
    onDeleted: () => {
      goBack()
      showSuccess('Event deleted')
    }
  })

  function openTestCamera () {
    closeSheet()
    navigate(buildTestCameraPath({ look: event.default_look }))
  }

  return (
    <>
      <IconButton icon='dots-horizontal' label='More' onPress={() => setOpenSheet('menu')} />
      <Sheet isOpen={openSheet === 'menu'} title={event.name} onClose={closeSheet}>
        <View>
          <ListRow icon='camera-outline' title='Try the test camera' onPress={openTestCamera} />
          <ListRow icon='trash-can-outline' title='Delete event' color='error' isLast onPress={confirmDeletion} />
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title='Delete this event?'
        message={describeDeletion(event)}
        confirmLabel='Delete for good'
        isDestructive
        mutation={deleteEvent}
        onConfirm={() => deleteEvent.mutate()}
        onClose={closeSheet}
      />
    </>
  )
}
