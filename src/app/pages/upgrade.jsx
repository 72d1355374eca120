import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_TIER, useOffers } from '#app/api/payments.js'
import { CapacityDisplay } from '#app/components/billing/capacity-display.jsx'
import { getPayLabel } from '#app/components/billing/describe-purchase.js'
import { PurchasePanel } from '#app/components/billing/purchase-panel.jsx'
import { TierField, TierRowsSkeleton } from '#app/components/billing/tier-field.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Skeleton } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { EventLoader } from '#app/components/events/event-loader.jsx'
import { hasEventEnded } from '#app/components/events/event-state.js'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'
import { buildEventPath } from '#app/routes.js'
import { spacing } from '#shared/tokens.js'

const TITLE = 'Upgrade size'

export function UpgradePage () {
  return (
    <EventLoader title={TITLE} skeleton={<UpgradeSkeleton />}>
      {query => <Upgrade event={query.data} />}
    </EventLoader>
  )
}

function UpgradeSkeleton () {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={128} />
      <Skeleton width='70%' height={34} />
      <TierRowsSkeleton />
    </View>
  )
}

function Upgrade ({ event }) {
  const [orderedTier, setOrderedTier] = useState(null)
  const goBack = useGoBack(buildEventPath({ eventId: event.id }))
  const header = <Header title={TITLE} onBack={goBack} />

  if (orderedTier) return <PurchasePanel event={event} tier={orderedTier} header={header} onDone={goBack} />
  if (event.tier === MAX_TIER) return <LargestSize event={event} header={header} onDone={goBack} />
  return <SizeChoice event={event} header={header} onOrder={setOrderedTier} />
}

function CurrentSize ({ event }) {
  const isFull = event.guest_count >= event.tier

  return (
    <CapacityDisplay
      label={isFull ? 'Your event is full' : 'Your event now'}
      icon='account-multiple-outline'
      numeral={`${event.guest_count}/${event.tier}`}
      value={event.guest_count}
      total={event.tier}
    />
  )
}

function SizeChoice ({ event, header, onOrder }) {
  const { offers } = useOffers(event.tier)
  const [selectedTier, setSelectedTier] = useState(null)
  const offer = offers?.find(offer => offer.tier === selectedTier) ?? offers?.[0]

  return (
    <Page
      header={header}
      footer={
        <Button
          label={getPayLabel(offer?.price)}
          disabled={!offer}
          onPress={() => onOrder(offer.tier)}
        />
      }
    >
      <CurrentSize event={event} />
      {hasEventEnded(event) && <Notice message='This event has ended, so new guests can’t join at any size.' />}
      <Text variant='headline'>More coming?</Text>
      <TierField
        fromTier={event.tier}
        shotsPerGuest={event.shots_per_guest}
        value={offer?.tier}
        onChange={setSelectedTier}
      />
    </Page>
  )
}

function LargestSize ({ event, header, onDone }) {
  return (
    <Page header={header} footer={<Button label='Done' variant='outline' onPress={onDone} />}>
      <CurrentSize event={event} />
      <Text variant='headline'>This is our biggest size</Text>
      <Text color='textSecondary'>
        {MAX_TIER} guests can join. If you run out of room, removing a guest frees their place.
      </Text>
    </Page>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg }
})
