import { useState } from 'react'
import { useParams } from 'react-router-native'

import { useEvent } from '#app/api/events.js'
import { MAX_TIER, useOffers } from '#app/api/payments.js'
import { CapacityDisplay } from '#app/components/billing/capacity-display.jsx'
import { PurchasePanel } from '#app/components/billing/purchase-panel.jsx'
import { TierField, TierRowsSkeleton } from '#app/components/billing/tier-field.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ErrorState } from '#app/components/common/empty-state.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Skeleton } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'
import { buildEventPath } from '#app/routes.js'

export function UpgradePage () {
  const { eventId } = useParams()
  const { data: event, error, refetch, isFetching } = useEvent(eventId)
  const [orderedTier, setOrderedTier] = useState(null)
  const goBack = useGoBack(buildEventPath({ eventId }))
  const header = <Header title='Upgrade size' onBack={goBack} />

  if (!event && error) {
    return <Page header={header}><ErrorState error={error} isRetrying={isFetching} onRetry={refetch} /></Page>
  }
  if (!event) {
    return (
      <Page header={header}>
        <Skeleton height={128} />
        <Skeleton width='70%' height={34} />
        <TierRowsSkeleton />
      </Page>
    )
  }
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
  const hasEnded = event.state === 'ended' || event.state === 'revealed'

  return (
    <Page
      header={header}
      footer={
        <Button
          label={offer?.price ? `Pay ${offer.price}` : 'Pay'}
          disabled={!offer}
          onPress={() => onOrder(offer.tier)}
        />
      }
    >
      <CurrentSize event={event} />
      {hasEnded && <Notice message='This event has ended, so new guests can’t join at any size.' />}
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
