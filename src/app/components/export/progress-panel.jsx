import { useKeepAwake } from 'expo-keep-awake'
import { StyleSheet, View } from 'react-native'

import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#shared/tokens.js'

const SEGMENT_COUNT = 32

/** `fraction` is from 0 to 1. The screen stays on while `isRunning`: a locked phone stops a transfer. */
export function ProgressPanel ({ label, detail, fraction, isRunning }) {
  return (
    <DisplayPanel>
      {isRunning && <KeepAwake />}
      <View style={styles.labels}>
        <View aria-live='polite'><Text variant='displayLabel'>{label}</Text></View>
        <Text variant='displayLabel'>{detail}</Text>
      </View>
      <SegmentGauge label={label} value={Math.floor(fraction * SEGMENT_COUNT)} total={SEGMENT_COUNT} />
    </DisplayPanel>
  )
}

function KeepAwake () {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md }
})
