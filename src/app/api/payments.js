import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { useServices } from '#app/hooks/use-services.js'
import { useTelemetry } from '#app/hooks/use-telemetry.js'

import { storeEvent } from './events.js'
import { createPurchaseFlow } from './purchase-flow.js'
import { getEventKey, INBOX_KEY } from './query-keys.js'
import { useApiClient } from './session.jsx'

/** @typedef {import('./generated-types').components['schemas']['Offer']} Offer */

export const FREE_TIER = 5
export const MAX_TIER = 300

const PURCHASE_KEY = ['purchase']

function formatListPrice ({ amount_minor: amountMinor, currency }) {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amountMinor / 100)
}

/**
 * The tiers above `fromTier`. Each offer's `price` is the store's localised text, or the list price
 * when the store has none, and is undefined until the store has answered.
 */
export function useOffers (fromTier) {
  const client = useApiClient()
  const { billing } = useServices()

  const offersQuery = useQuery({
    queryKey: ['offers', fromTier],
    /** @returns {Promise<Offer[]>} */
    queryFn: async ({ signal }) =>
      (await client.get('/offers', { params: { from_tier: fromTier }, signal })).data.offers
  })
  const productIds = offersQuery.data?.map(offer => offer.product_id) ?? []
  const pricesQuery = useQuery({
    queryKey: ['store-prices', productIds],
    queryFn: () => billing.getPrices(productIds),
    enabled: productIds.length > 0,
    meta: { persist: false }
  })

  const getPrice = offer => pricesQuery.data?.[offer.product_id] ?? formatListPrice(offer)

  return {
    offers: offersQuery.data?.map(offer => ({
      tier: offer.tier,
      price: pricesQuery.isFetched ? getPrice(offer) : undefined
    })),
    error: offersQuery.error,
    refetch: offersQuery.refetch,
    isStoreUnreachable: pricesQuery.isLoadingError
  }
}

export function useTierPrice ({ fromTier, tier }) {
  return useOffers(fromTier).offers?.find(offer => offer.tier === tier)?.price
}

export function usePurchaseFlow () {
  const client = useApiClient()
  const queryClient = useQueryClient()
  const telemetry = useTelemetry()
  const { billing } = useServices()

  return createPurchaseFlow({
    billing,
    client,
    onEventUpgraded (event) {
      storeEvent({ queryClient, event })
      queryClient.invalidateQueries({ queryKey: INBOX_KEY })
    },
    onEventOutdated: eventId =>
      queryClient.invalidateQueries({ queryKey: getEventKey(eventId) }, { throwOnError: true }),
    onPurchaseFinished: () => telemetry.report('purchase_completed')
  })
}

/** `data` is the flow's outcome. `mutate({ canCharge: false })` only resubmits an earlier charge. */
export function usePurchase ({ eventId, fromTier, tier }) {
  const flow = usePurchaseFlow()

  return useMutation({
    mutationKey: PURCHASE_KEY,
    // A second tap waits for the first purchase, and then finds the tier already raised.
    scope: { id: 'purchase' },
    mutationFn: ({ canCharge }) => flow.purchaseTier({ eventId, fromTier, tier, canCharge })
  })
}

export function useIsPurchasing () {
  return useIsMutating({ mutationKey: PURCHASE_KEY }) > 0
}
