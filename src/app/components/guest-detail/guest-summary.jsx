import { StyleSheet, View } from 'react-native'

import { useSession } from '#app/api/session.jsx'
import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import { formatShortDateTime } from '#shared/time-format.js'
import { spacing } from '#shared/tokens.js'

export function GuestSummary ({ event, guest }) {
  const { clock } = useSession()
  const isInline = !useIsLargeText()
  const shotsLeft = event.shots_per_guest - guest.shots_used
  const deletedCount = guest.shots_used - guest.photo_count

  return (
    <View style={styles.summary}>
      <View style={isInline && styles.countRow}>
        <Text variant='numeral'>{guest.shots_used}</Text>
        <View style={isInline && styles.details}>
          <Text variant='secondary'>
            {`taken, ${shotsLeft} left${deletedCount > 0 ? ` · ${deletedCount} deleted` : ''}`}
          </Text>
          <Text variant='secondary'>{`Joined ${formatShortDateTime(guest.joined_at, clock.now())}`}</Text>
        </View>
      </View>
      <SegmentGauge label='Shots left' value={shotsLeft} total={event.shots_per_guest} />
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 }
})
