import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { isTransientError } from '#app/api/errors.js'
import { useIsPurchasing, usePurchaseFlow } from '#app/api/payments.js'
import { showSuccess } from '#app/components/common/flash-messages.jsx'

import { useServices } from './use-services.js'

const RECOVERY_KEY = ['purchase-recovery']
const RETRY_INTERVAL_MS = 15_000

/**
 * Completes purchases that the store charged and the server has not confirmed. As a query, it runs
 * at launch, on resume, on reconnection and after each purchase.
 */
export function usePurchaseRecovery () {
  const queryClient = useQueryClient()
  const flow = usePurchaseFlow()
  const isPurchasing = useIsPurchasing()
  const { billing } = useServices()

  useQuery({
    queryKey: RECOVERY_KEY,
    async queryFn () {
      const events = await flow.recoverPurchases()
      for (const event of events) showSuccess(`${event.name} now has room for ${event.tier} guests`)
      return events.length
    },
    enabled: !isPurchasing,
    retry: false,
    refetchInterval: ({ state }) => state.error && isTransientError(state.error) ? RETRY_INTERVAL_MS : false,
    meta: { persist: false }
  })

  useEffect(
    () => billing.subscribe(() => queryClient.invalidateQueries({ queryKey: RECOVERY_KEY })),
    [billing, queryClient]
  )
}
