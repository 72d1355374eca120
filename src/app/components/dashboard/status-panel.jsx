import { StyleSheet, View } from 'react-native'

import { Countdown } from '#app/components/common/countdown.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { getNextTransitionTime, STATE_LABELS } from '#app/components/events/event-state.js'
import { formatNumber } from '#shared/count-format.js'
import { formatDate } from '#shared/time-format.js'
import { colors, sizes, spacing } from '#shared/tokens.js'

const CAPTIONS = { draft: 'starts in', live: 'ends in', ended: 'reveals in' }
const ICONS = { draft: 'circle-outline', live: 'circle', ended: 'lock-outline', revealed: 'check' }

function formatRevealRule (event) {
  if (event.reveal_mode === 'delayed') return `+${event.reveal_delay_hours}h`
  return event.reveal_mode === 'instant' ? 'Instant' : 'At end'
}

function Statistic ({ label, value }) {
  return (
    <View accessible role='status' aria-label={`${label}: ${value}`}>
      <Text variant='numeralSmall'>{value}</Text>
      <Text variant='displayLabel' color='textSecondary'>{label}</Text>
    </View>
  )
}

export function StatusPanel ({ event, onCountdownZero }) {
  const targetAt = getNextTransitionTime(event)

  return (
    <DisplayPanel>
      <View style={styles.state}>
        <Icon name={ICONS[event.state]} size={event.state === 'live' ? 9 : 13} />
        <Text variant='displayLabel' style={styles.stateLabel}>
          {STATE_LABELS[event.state]} · {CAPTIONS[event.state] ?? formatDate(event.reveal_at)}
        </Text>
      </View>
      {targetAt
        ? <Countdown targetAt={targetAt} onZero={onCountdownZero} />
        : <Text variant='headlineLarge' style={styles.ready}>Album ready</Text>}
      <View style={styles.statistics}>
        <Statistic label='Photos' value={formatNumber(event.photo_count)} />
        <Statistic label='Guests' value={`${event.guest_count}/${event.tier}`} />
        {targetAt
          ? <Statistic label='Reveal' value={formatRevealRule(event)} />
          : <Statistic label='Shots' value={event.shots_per_guest} />}
      </View>
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stateLabel: { flex: 1 },
  ready: { paddingVertical: spacing.md },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.dark.divider
  }
})
