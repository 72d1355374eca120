import { View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { formatTime, padNumber } from '#shared/time-format.js'
import { sizes, spacing } from '#shared/tokens.js'

import { ShotPicture } from './shot-picture.jsx'

const STATUS_BADGES = {
  sent: { label: 'Sent', icon: 'check', color: 'filmForeground' },
  pending: { label: 'Pending', icon: 'clock-outline', color: 'accentForeground' }
}

/** The blurred `shots`, then `emptyCount` unexposed frames numbered from `firstEmptyNumber`. */
export function RollGrid ({ shots, emptyCount, firstEmptyNumber }) {
  const styles = useStyles()

  return (
    <View style={styles.grid}>
      {shots.map(shot => <View key={shot.clientId} style={styles.cell}><ShotFrame shot={shot} /></View>)}
      {Array.from({ length: emptyCount }, (_, index) => firstEmptyNumber + index).map(number => (
        <View key={number} aria-hidden style={styles.cell}>
          <View style={[styles.frame, styles.emptyFrame]}>
            <Text variant='numeralSmall' color='textSecondary'>{padNumber(number)}</Text>
          </View>
        </View>
      ))}
    </View>
  )
}

function ShotFrame ({ shot }) {
  const styles = useStyles()
  const { label, icon, color } = STATUS_BADGES[shot.status]

  return (
    <View
      accessible
      role='img'
      aria-label={`Shot at ${formatTime(shot.takenAt)}, ${shot.status}`}
      style={[styles.frame, styles.exposedFrame]}
    >
      <ShotPicture shot={shot} />
      <View style={[styles.badge, styles[shot.status]]}>
        <Icon name={icon} size={12} color={color} />
        <Text variant='label' color={color} maxFontSizeMultiplier={1.15}>{label}</Text>
      </View>
    </View>
  )
}

const CELL_PADDING = spacing.xs / 2

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  frame: { aspectRatio: 3 / 4, overflow: 'hidden' },
  exposedFrame: { backgroundColor: colors.filmFrame },
  emptyFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.border
  },
  badge: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1
  },
  sent: { backgroundColor: colors.film },
  pending: { backgroundColor: colors.accent }
}))
