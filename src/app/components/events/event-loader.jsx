import { useParams } from 'react-router-native'

import { getErrorCode } from '#app/api/errors.js'
import { useEvent } from '#app/api/events.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { PlaceholderPage } from '#app/components/layout/placeholder-page.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'

/** Calls `children(query)` once the route's event is known, and shows its other states itself. */
export function EventLoader ({ title, skeleton, isFullWidth, children }) {
  const { eventId } = useParams()
  const goBack = useGoBack()
  const query = useEvent(eventId)
  const header = <Header title={title} />

  if (query.isError && getErrorCode(query.error) === 'not_found') {
    return (
      <Page header={header} footer={<Button label='Go back' onPress={goBack} />}>
        <EmptyState title='This event is gone' message='It was deleted, along with its photos.' />
      </Page>
    )
  }
  if (query.data) return children(query)
  return <PlaceholderPage header={header} query={query} skeleton={skeleton} isFullWidth={isFullWidth} />
}
