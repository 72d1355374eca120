export function usePurchaseRecovery () {}
