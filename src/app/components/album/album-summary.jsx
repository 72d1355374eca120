import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatCount } from '#shared/count-format.js'
import { spacing } from '#shared/tokens.js'

import { Collapsible } from './collapsible.jsx'
import { RevealCountdown } from './reveal-countdown.jsx'

/** Above the grid: the countdown until the unlock, and whose photos are shown. */
export function AlbumSummary ({ event, photos, totalCount, isComplete, guestName, onZero, onClearFilter }) {
  const takerCount = useMemo(() => new Set(photos.map(photo => photo.guest_id)).size, [photos])
  const takers = guestName ?? (isComplete ? formatCount(takerCount, 'guest') : null)

  return (
    <View style={styles.summary}>
      <Collapsible isOpen={!event.is_unlocked}>
        <RevealCountdown event={event} onZero={onZero} style={styles.countdown} />
      </Collapsible>
      {totalCount > 0 && (
        <View style={styles.countRow}>
          <Text variant='secondary' style={styles.count}>
            {formatCount(totalCount, 'photo') + (takers ? ` by ${takers}` : '')}
          </Text>
          {guestName && (
            <IconButton icon='close' label='Show everyone' onPress={onClearFilter} style={styles.clear} />
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  countdown: { marginBottom: spacing.md },
  countRow: { flexDirection: 'row', alignItems: 'center' },
  clear: { marginRight: -spacing.md },
  count: { flex: 1, minWidth: 0 }
})
