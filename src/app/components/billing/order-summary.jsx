import { View } from 'react-native'

import { FramedSection } from '#app/components/common/framed-section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { formatNumber } from '#shared/count-format.js'
import { sizes, spacing } from '#shared/tokens.js'

export function OrderSummary ({ event, tier, price }) {
  return (
    <FramedSection title='Your order'>
      <OrderLine isFirst label='Event' value={event.name} />
      <OrderLine label='Guests' value={`Up to ${tier}`} />
      <OrderLine label='Photos' value={`Up to ${formatNumber(tier * event.shots_per_guest)}`} />
      {price && <OrderLine label='Total' value={price} variant='title' />}
    </FramedSection>
  )
}

function OrderLine ({ label, value, variant, isFirst }) {
  const styles = useStyles()
  const isInline = !useIsLargeText()

  return (
    <View accessible style={[styles.line, isInline && styles.inline, !isFirst && styles.divided]}>
      <Text variant='secondary'>{label}</Text>
      <Text variant={variant} style={isInline && styles.inlineValue}>{value}</Text>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  line: { paddingVertical: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  divided: { borderTopWidth: sizes.border, borderColor: colors.divider },
  inlineValue: { flex: 1, textAlign: 'right' }
}))
