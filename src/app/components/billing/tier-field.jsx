import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { FREE_TIER, useOffers } from '#app/api/payments.js'
import { Button } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { OptionGroup, OptionRow } from '#app/components/common/option-row.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import { formatCount } from '#shared/count-format.js'
import { spacing } from '#shared/tokens.js'

// Longer prices, such as "Rp 1.099.000", do not fit a narrow phone in display type.
const MAX_DISPLAY_PRICE_LENGTH = 7
// Below this width, at the default text size, the full labels wrap beside a price.
const MIN_FULL_LABEL_WIDTH = 375
const ROW_HEIGHT = 67

function describeTier ({ tier, shotsPerGuest, isNarrow }) {
  const photoCount = formatCount(tier * shotsPerGuest, 'photo')
  if (isNarrow) return { title: `${tier} guests`, description: photoCount }
  return { title: `Up to ${tier} guests`, description: `${photoCount} at most` }
}

/** Lists the tiers above `fromTier`. Without it, for a new event, the free tier comes first. */
export function TierField ({ fromTier, shotsPerGuest, value, onChange }) {
  const isNewEvent = fromTier === undefined
  const { offers, error, refetch, isStoreUnreachable } = useOffers(fromTier ?? FREE_TIER)
  const rows = [...(isNewEvent ? [{ tier: FREE_TIER, price: 'Free' }] : []), ...(offers ?? [])]
  const hasLongPrice = rows.some(row => row.price?.length > MAX_DISPLAY_PRICE_LENGTH)
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_FULL_LABEL_WIDTH

  return (
    <View style={styles.field}>
      <View style={styles.rows}>
        {rows.length > 0 && (
          <OptionGroup label='Event size'>
            {rows.map(({ tier, price }) => (
              <OptionRow
                key={tier}
                {...describeTier({ tier, shotsPerGuest, isNarrow })}
                trailing={<Price price={price} isCompact={hasLongPrice} />}
                isSelected={tier === value}
                onPress={() => onChange(tier)}
              />
            ))}
          </OptionGroup>
        )}
        {!offers && !error && <TierRowsSkeleton />}
        {!offers && error && (
          <>
            <Notice icon='cloud-off-outline' message='The bigger sizes didn’t load.' />
            <Button label='Try again' icon='refresh' variant='secondary' onPress={() => refetch()} />
          </>
        )}
      </View>
      {isStoreUnreachable && <Notice message='We can’t reach the store, so these prices are in US dollars.' />}
      <Text variant='secondary'>
        {isNewEvent
          ? 'Pay once, no subscription. Go bigger any time for the difference.'
          : 'You pay only the difference, once. No subscription.'}
      </Text>
    </View>
  )
}

export function TierRowsSkeleton () {
  return (
    <SkeletonGroup style={styles.rows}>
      {[0, 1, 2, 3].map(index => <Skeleton key={index} height={ROW_HEIGHT} />)}
    </SkeletonGroup>
  )
}

function Price ({ price, isCompact }) {
  const isLargeText = useIsLargeText()

  if (!price) return <Skeleton width={64} height={22} />
  return (
    <Text variant={isCompact ? 'bodyBold' : 'numeralSmall'} style={[styles.price, isLargeText && styles.ownLine]}>
      {price}
    </Text>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.lg },
  rows: { gap: spacing.sm },
  price: { maxWidth: '100%', textTransform: 'none' },
  ownLine: { width: '100%' }
})
