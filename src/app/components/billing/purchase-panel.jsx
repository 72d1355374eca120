import { useEffect, useEffectEvent, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

import { describeError } from '#app/api/errors.js'
import { useEvent } from '#app/api/events.js'
import { usePurchase, useTierPrice } from '#app/api/payments.js'
import { Button } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useOpenServerPage } from '#app/components/common/use-open-server-page.js'
import { Page } from '#app/components/layout/page.jsx'
import { useServices } from '#app/hooks/use-services.js'

import { CapacityDisplay } from './capacity-display.jsx'
import { describePurchase } from './describe-purchase.js'
import { OrderSummary } from './order-summary.jsx'

function resolveStatus ({ purchase, isUpgraded }) {
  // The event decides, because an approval or a recovery can complete the purchase at any time.
  if (isUpgraded) return 'succeeded'
  if (purchase.isError) return 'failed'
  if (purchase.isSuccess) return purchase.data
  return purchase.variables?.canCharge === false ? 'confirming' : 'purchasing'
}

/** A screen that starts the purchase of `tier` when it opens, and shows how it ends. */
export function PurchasePanel ({ event: initialEvent, tier, header, onDone }) {
  const { billing } = useServices()
  const openServerPage = useOpenServerPage()
  const [fromTier] = useState(initialEvent.tier)
  const event = useEvent(initialEvent.id).data ?? initialEvent
  const price = useTierPrice({ fromTier, tier })
  const purchase = usePurchase({ eventId: event.id, fromTier, tier })

  const isUpgraded = event.tier > fromTier
  const status = resolveStatus({ purchase, isUpgraded })
  const isBusy = status === 'purchasing' || status === 'confirming'
  const shownTier = isUpgraded ? event.tier : tier
  const { label, icon, title, message, action, dismissLabel } = describePurchase({
    status,
    store: billing.store,
    fromTier,
    tier: shownTier,
    price,
    errorMessage: purchase.isError ? describeError(purchase.error) : undefined
  })

  const actions = {
    pay: () => purchase.mutate({ canCharge: true }),
    confirm: () => purchase.mutate({ canCharge: false }),
    support: () => openServerPage('/support'),
    done: onDone
  }

  const startPurchase = useEffectEvent(actions.pay)
  useEffect(() => { startPurchase() }, [])
  useEffect(() => { AccessibilityInfo.announceForAccessibility(title) }, [title])

  return (
    <Page
      header={header}
      footer={
        <>
          <Button label={action.label} isBusy={isBusy} onPress={() => actions[action.type]()} />
          {dismissLabel && <Button label={dismissLabel} variant='ghost' onPress={() => onDone()} />}
        </>
      }
    >
      <CapacityDisplay
        label={label}
        icon={icon}
        isBusy={isBusy}
        numeral={isUpgraded ? shownTier : `${fromTier}→${tier}`}
        value={event.tier}
        total={shownTier}
      />
      <Text variant='headline'>{title}</Text>
      <Text color='textSecondary'>{message}</Text>
      <OrderSummary event={event} tier={shownTier} price={shownTier === tier ? price : undefined} />
    </Page>
  )
}
