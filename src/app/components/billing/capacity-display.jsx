import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { colors, spacing } from '#shared/tokens.js'

const SEGMENT_COUNT = 25

/** A number of guests on the dark display, over a gauge that is lit for `value` of `total`. */
export function CapacityDisplay ({ label, icon, isBusy, numeral, value, total }) {
  const segmentCount = Math.min(total, SEGMENT_COUNT)

  return (
    <DisplayPanel>
      <View style={styles.heading}>
        <Text variant='displayLabel' style={styles.label}>{label}</Text>
        {isBusy ? <ActivityIndicator aria-hidden color={colors.dark.text} /> : <Icon name={icon} size={20} />}
      </View>
      <View style={styles.count}>
        <Text variant='numeral' allowFontScaling={false}>{numeral}</Text>
        <Text variant='displayLabel' color='textSecondary'>guests</Text>
      </View>
      <SegmentGauge value={Math.ceil(value * segmentCount / total)} total={segmentCount} />
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md }
})
