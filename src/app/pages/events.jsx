import { FlatList, StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { useEvents } from '#app/api/events.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState, ErrorState } from '#app/components/common/empty-state.jsx'
import { EventListSkeleton, EventRow } from '#app/components/events/event-row.jsx'
import { sortEvents } from '#app/components/events/event-state.js'
import { JoinedEventList } from '#app/components/guest/joined-event-list.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { TabBar } from '#app/components/layout/tab-bar.jsx'
import { usePullToRefresh } from '#app/hooks/use-pull-to-refresh.js'
import { ROUTES } from '#app/routes.js'
import { spacing } from '#shared/tokens.js'

const renderEvent = ({ item }) => <EventRow event={item} />

function CreateButton (props) {
  const navigate = useNavigate()
  return <Button label='Create' icon='plus' onPress={() => navigate(ROUTES.newEvent)} {...props} />
}

function ListPlaceholder ({ query }) {
  if (query.data) {
    return (
      <EmptyState
        title='No events yet'
        message='Load a roll for your next wedding, party or trip. It’s free for up to 5 guests.'
      >
        <CreateButton />
      </EmptyState>
    )
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />
  return <EventListSkeleton />
}

export function EventsPage () {
  const navigate = useNavigate()
  const query = useEvents()
  const refreshProps = usePullToRefresh(query.refetch)
  const events = sortEvents(query.data ?? [])

  const header = (
    <Header leading='none'>
      {events.length > 0 && <CreateButton isCompact style={styles.createButton} />}
    </Header>
  )

  const listFooter = (
    <View style={styles.footer}>
      <JoinedEventList />
      <Button label='Join an event as a guest' variant='ghost' onPress={() => navigate(ROUTES.joinCode)} />
    </View>
  )

  return (
    <Page header={header} tabBar={<TabBar />} isScrollable={false}>
      <FlatList
        data={events}
        renderItem={renderEvent}
        ListEmptyComponent={<ListPlaceholder query={query} />}
        ListFooterComponent={listFooter}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  createButton: { marginRight: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  footer: { gap: spacing.sm }
})
