import { useState } from 'react'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EventMenu } from '#app/components/dashboard/event-menu.jsx'
import { GuestList } from '#app/components/dashboard/guest-list.jsx'
import { DashboardSkeleton, Overview } from '#app/components/dashboard/overview.jsx'
import { EndNowButton, GoLiveButton, RevealNowButton } from '#app/components/dashboard/transition-button.jsx'
import { EventLoader } from '#app/components/events/event-loader.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { buildAlbumPath } from '#app/routes.js'

function OpenAlbumButton ({ event }) {
  const navigate = useNavigate()
  return <Button label='Open the album' onPress={() => navigate(buildAlbumPath({ eventId: event.id }))} />
}

const MAIN_ACTIONS = {
  draft: GoLiveButton,
  live: EndNowButton,
  ended: RevealNowButton,
  revealed: OpenAlbumButton
}

function Dashboard ({ event, onRefresh }) {
  const MainAction = MAIN_ACTIONS[event.state]
  const [searchText, setSearchText] = useState(null)

  // During a search the footer would ride on the keyboard, over the results.
  return (
    <Page
      header={<Header title={event.name}><EventMenu event={event} /></Header>}
      footer={searchText === null && <MainAction event={event} />}
      hasFooterDivider
      isScrollable={false}
    >
      <GuestList
        event={event}
        overview={<Overview event={event} onCountdownZero={onRefresh} />}
        searchText={searchText}
        onSearchChange={setSearchText}
        onRefresh={onRefresh}
      />
    </Page>
  )
}

export function DashboardPage () {
  return (
    <EventLoader title='Event' skeleton={<DashboardSkeleton />}>
      {query => <Dashboard event={query.data} onRefresh={() => query.refetch()} />}
    </EventLoader>
  )
}
