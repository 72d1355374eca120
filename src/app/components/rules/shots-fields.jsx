import { StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { OptionFrame, OptionGroup } from '#app/components/common/option-row.jsx'
import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#shared/tokens.js'

const SEGMENT_WIDTH = 4.5
const ROLLS = [
  { shotCount: 16, description: 'Every shot counts' },
  { shotCount: 24, description: 'The classic roll' },
  { shotCount: 32, description: 'For a long weekend' }
]

export function ShotsFields ({ rules, liveEvent, onChange }) {
  return (
    <>
      <OptionGroup label='Shots per guest'>
        {ROLLS.map(({ shotCount, description }) => {
          const isSelected = rules.shots_per_guest === shotCount

          return (
            <OptionFrame
              key={shotCount}
              aria-label={`${shotCount} shots. ${description}`}
              isSelected={isSelected}
              disabled={shotCount < liveEvent?.shots_per_guest}
              onPress={() => onChange({ shots_per_guest: shotCount })}
              style={styles.option}
            >
              <Text variant='numeral' color={isSelected ? 'accentText' : 'text'}>{shotCount}</Text>
              <View style={styles.details}>
                <Text>{description}</Text>
                <SegmentGauge
                  value={shotCount}
                  total={shotCount}
                  height={14}
                  fillRatio={0.6}
                  style={{ width: shotCount * SEGMENT_WIDTH, maxWidth: '100%' }}
                />
              </View>
              {isSelected && <Icon name='check' color='accentText' style={styles.check} />}
            </OptionFrame>
          )
        })}
      </OptionGroup>
      <Text variant='secondary'>Once the event is live you can add shots, but not take them away.</Text>
    </>
  )
}

const styles = StyleSheet.create({
  option: { gap: 0, padding: spacing.lg },
  details: { flex: 1, gap: spacing.sm, paddingLeft: spacing.lg },
  check: { marginRight: -spacing.xs }
})
