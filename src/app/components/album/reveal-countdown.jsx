import { StyleSheet, View } from 'react-native'

import { Countdown } from '#app/components/common/countdown.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatDateTime } from '#shared/time-format.js'
import { spacing } from '#shared/tokens.js'

/** `clock` defaults to the host's server clock. */
export function RevealCountdown ({ event, label = 'Developing · reveals in', clock, onZero, style }) {
  return (
    <DisplayPanel style={style}>
      <View style={styles.labelRow}>
        <Text variant='displayLabel' style={styles.label}>{label}</Text>
        <Icon name={event.is_unlocked ? 'lock-open-variant-outline' : 'lock-outline'} size={18} />
      </View>
      <Countdown targetAt={event.reveal_at} clock={clock} onZero={onZero} />
      <Text variant='displayLabel' color='textSecondary'>{formatDateTime(event.reveal_at)}</Text>
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 }
})
