export function PurchasePanel () {
  return null
}
