import { memo } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

// A narrow row has no room for a segment per shot.
const NARROW_WINDOW_WIDTH = 360
const NARROW_SEGMENT_COUNT = 8

// Skips emoji, whose first code point alone can be a different picture.
function getInitial (name) {
  return name.match(/[\p{L}\p{N}]/u)?.[0]
}

/** Draws its part of the list's frame, because the rows are virtualised. */
export const GuestRow = memo(function GuestRow ({ guest, shotsPerGuest, isLast, onPress }) {
  const styles = useStyles()
  const shotsLeft = shotsPerGuest - guest.shots_used
  const { width } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const segmentCount = width < NARROW_WINDOW_WIDTH ? NARROW_SEGMENT_COUNT : shotsPerGuest
  const initial = getInitial(guest.display_name)
  const usage = `${guest.shots_used} taken · ${shotsLeft} left`

  return (
    <View style={[styles.frame, isLast && styles.lastFrame]}>
      <Touchable
        aria-label={`${guest.display_name}, ${guest.shots_used} taken, ${shotsLeft} left`}
        onPress={() => onPress(guest.id)}
        style={[styles.row, !isLast && styles.divider]}
      >
        <View style={styles.avatar}>
          {initial
            ? <Text variant='numeralSmall' allowFontScaling={false}>{initial}</Text>
            : <Icon name='account-outline' />}
        </View>
        <View style={styles.details}>
          <Text numberOfLines={1} align='left'>{guest.display_name}</Text>
          <Text variant='secondary' maxFontSizeMultiplier={1.4}>{usage}</Text>
        </View>
        {!isLargeText && (
          <SegmentGauge
            value={Math.ceil(shotsLeft * segmentCount / shotsPerGuest)}
            total={segmentCount}
            height={14}
            fillRatio={0.6}
            style={styles.gauge}
          />
        )}
      </Touchable>
    </View>
  )
})

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border
  },
  lastFrame: { borderBottomWidth: sizes.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderBottomWidth: sizes.border, borderColor: colors.divider },
  avatar: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backgroundSecondary
  },
  details: { flexBasis: 150, flexGrow: 1 },
  gauge: { flexBasis: 116, flexShrink: 1 }
}))
