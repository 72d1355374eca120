import { useParams } from 'react-router-native'

import { getErrorCode } from '#app/api/errors.js'
import { useEvent } from '#app/api/events.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState, ErrorState } from '#app/components/common/empty-state.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'

/** Calls `children(query)` once the route's event is known, and shows its other states itself. */
export function EventLoader ({ title, skeleton, children }) {
  const { eventId } = useParams()
  const goBack = useGoBack()
  const query = useEvent(eventId)
  const isDeleted = query.isError && getErrorCode(query.error) === 'not_found'

  if (query.data && !isDeleted) return children(query)

  return (
    <Page header={<Header title={title} />}>
      {isDeleted && (
        <EmptyState title='This event is gone' message='It was deleted, along with its photos.'>
          <Button label='Go back' onPress={goBack} />
        </EmptyState>
      )}
      {query.isError && !isDeleted && <ErrorState error={query.error} onRetry={() => query.refetch()} />}
      {query.isPending && skeleton}
    </Page>
  )
}
