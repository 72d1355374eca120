import { StyleSheet } from 'react-native'

import { useShareCard } from '#app/api/cards.js'
import { Button } from '#app/components/common/button.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { EventLoader } from '#app/components/events/event-loader.jsx'
import { hasEventEnded } from '#app/components/events/event-state.js'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { InvitationCard } from '#app/components/share/invitation-card.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { buildEventPath } from '#app/routes.js'
import { formatDateTime } from '#shared/time-format.js'
import { colors, spacing } from '#shared/tokens.js'

function Invitation ({ event }) {
  const { sharing } = useServices()
  const shareCard = useShareCard(event)
  const hasEnded = hasEventEnded(event)

  function shareLink () {
    const message = hasEnded
      ? `Your roll from ${event.name} is here:`
      : `You’re the photographer at ${event.name}. Pick up your camera, no app needed:`
    sharing.shareLink({ url: event.join_url, message }).catch(showError)
  }

  const header = (
    <Header title={hasEnded ? 'Share' : 'Invite guests'} fallbackPath={buildEventPath({ eventId: event.id })} />
  )
  const footer = (
    <>
      <Button label='Share link' icon='share-variant' onPress={shareLink} />
      {!hasEnded && (
        <Button
          label='Print card'
          variant='secondary'
          icon='printer-outline'
          isBusy={shareCard.isPending}
          onPress={() => shareCard.mutate(undefined, { onError: showError })}
        />
      )}
    </>
  )

  return (
    <Page header={header} footer={footer} contentStyle={styles.content}>
      <InvitationCard event={event} hasEnded={hasEnded} />
      {event.state === 'draft' && (
        <Text variant='secondary' align='center'>
          Until {formatDateTime(event.starts_at)}, this link shows a countdown.
        </Text>
      )}
    </Page>
  )
}

export function SharePage () {
  return (
    <EventLoader title='Invite guests' skeleton={<SkeletonGroup><Skeleton height={420} /></SkeletonGroup>}>
      {query => <Invitation event={query.data} />}
    </EventLoader>
  )
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
    backgroundColor: colors.light.backgroundSecondary
  }
})
