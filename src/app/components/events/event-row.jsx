import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { useSession } from '#app/api/session.jsx'
import { Badge } from '#app/components/common/badge.jsx'
import { FilmStrip } from '#app/components/common/film-strip.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { formatDateWithYear } from '#app/components/rules/event-rules.js'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import { useRemainingTime } from '#app/hooks/use-remaining-time.js'
import { buildEventPath } from '#app/routes.js'
import { formatCount } from '#shared/count-format.js'
import { formatDuration, formatTime, MINUTE_MS } from '#shared/time-format.js'
import { spacing } from '#shared/tokens.js'

import { getNextTransitionTime, STATE_LABELS } from './event-state.js'

function RemainingTime ({ targetAt }) {
  const { clock } = useSession()
  return formatDuration(useRemainingTime({ targetAt, clock, stepMs: MINUTE_MS }))
}

function Schedule ({ event }) {
  const startDate = formatDateWithYear(event.starts_at)
  if (event.state === 'draft') return `Starts ${startDate}, ${formatTime(event.starts_at)}`
  if (event.state === 'revealed') return `${formatCount(event.photo_count, 'photo')} · ${startDate}`

  const verb = event.state === 'live' ? 'Ends' : 'Reveals'
  return <>{verb} in <RemainingTime targetAt={getNextTransitionTime(event)} /></>
}

export const EventRow = memo(function EventRow ({ event }) {
  const navigate = useNavigate()
  const isLive = event.state === 'live'
  const isBadgeInline = !useIsLargeText()

  return (
    <Touchable onPress={() => navigate(buildEventPath({ eventId: event.id }))} style={styles.row}>
      <FilmStrip photos={event.cover_photos} style={styles.strip} />
      <View style={isBadgeInline ? styles.inlineHeading : styles.stackedHeading}>
        <Text variant='title' numberOfLines={2} style={isBadgeInline && styles.name}>{event.name}</Text>
        <Badge label={STATE_LABELS[event.state]} icon={isLive ? 'circle-medium' : undefined} isAccent={isLive} />
      </View>
      <View style={styles.details}>
        <Text variant='secondary'><Schedule event={event} /></Text>
        <Text variant='secondary'>{event.guest_count} of {event.tier} guests</Text>
      </View>
    </Touchable>
  )
})

export function EventListSkeleton () {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.row}>
          <Skeleton height={116} style={styles.strip} />
          <Skeleton width='55%' height={20} />
          <Skeleton width='40%' height={16} />
        </View>
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.xl },
  strip: { marginBottom: spacing.xs },
  stackedHeading: { alignItems: 'flex-start', gap: spacing.xs },
  inlineHeading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1, minWidth: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md }
})
