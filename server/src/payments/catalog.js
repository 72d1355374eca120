// List prices, and the store product for each pair of tiers.

const CURRENCY = 'USD'
const LIST_PRICES_MINOR = new Map([[5, 0], [25, 499], [75, 1999], [150, 3499], [300, 5999]])

/** The upgrades from `fromTier`, smallest first, each at the difference of the list prices. */
export function listOffers (fromTier) {
  return [...LIST_PRICES_MINOR.keys()]
    .filter(tier => tier > fromTier)
    .map(tier => ({
      tier,
      product_id: `guests_${fromTier}_to_${tier}`,
      amount_minor: LIST_PRICES_MINOR.get(tier) - LIST_PRICES_MINOR.get(fromTier),
      currency: CURRENCY
    }))
}
