import { FlatList } from 'react-native'
import { useNavigate } from 'react-router-native'

import { useInbox, useMarkRead } from '#app/api/inbox.js'
import { useSession } from '#app/api/session.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { InboxRow, InboxSkeleton } from '#app/components/inbox/inbox-row.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { PlaceholderPage } from '#app/components/layout/placeholder-page.jsx'
import { TabBar } from '#app/components/layout/tab-bar.jsx'
import { usePullToRefresh } from '#app/hooks/use-pull-to-refresh.js'
import { buildAlbumPath } from '#app/routes.js'

export function InboxPage () {
  const query = useInbox()
  const { data: items, refetch } = query
  const pageProps = { header: <Header title='Inbox' leading='none' />, tabBar: <TabBar /> }

  if (items?.length > 0) {
    return <Page {...pageProps} isScrollable={false}><InboxList items={items} onRefetch={refetch} /></Page>
  }
  if (items) {
    return (
      <Page {...pageProps}>
        <EmptyState
          icon='inbox-outline'
          title='Nothing yet'
          message='When an album has developed, you’ll hear about it here. Receipts land here too.'
        />
      </Page>
    )
  }
  return <PlaceholderPage {...pageProps} query={query} skeleton={<InboxSkeleton />} isFullWidth />
}

function InboxList ({ items, onRefetch }) {
  const navigate = useNavigate()
  const { clock } = useSession()
  const markRead = useMarkRead()
  const refreshProps = usePullToRefresh(onRefetch)

  function openItem (item) {
    if (!item.read) markRead.mutate(item.id)
    navigate(buildAlbumPath({ eventId: item.event_id, photoId: item.photo_id }))
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <InboxRow item={item} now={clock.now()} isLast={index === items.length - 1} onPress={openItem} />
      )}
      {...refreshProps}
    />
  )
}
