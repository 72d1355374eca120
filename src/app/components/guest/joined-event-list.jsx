import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { FramedSection } from '#app/components/common/framed-section.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useJoinedEvents } from '#app/guest/guest-sessions-provider.jsx'
import { buildGuestPath } from '#app/routes.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { formatCount } from '#shared/count-format.js'
import { formatDateTime, padNumber } from '#shared/time-format.js'
import { sizes, spacing } from '#shared/tokens.js'

function getSummary ({ screen, shotsLeft, event }) {
  switch (screen) {
    case 'camera':
      return {
        numeral: padNumber(shotsLeft),
        text: shotsLeft > 0 ? `${formatCount(shotsLeft, 'shot')} left` : 'Roll finished'
      }
    case 'roll':
      return { icon: 'lock-outline', text: `Develops ${formatDateTime(event.reveal_at)}` }
    case 'album':
      return { icon: 'image-multiple-outline', text: 'The album is ready' }
    case 'private':
      return { icon: 'eye-off-outline', text: 'Private album' }
    case 'removed':
      return { icon: 'account-off-outline', text: 'The host removed you' }
    case 'not_found':
      return { icon: 'trash-can-outline', text: 'Deleted by the host' }
    default:
      return { icon: 'ticket-outline', text: 'Open the invitation' }
  }
}

/** The events that this phone has joined as a guest. Renders nothing when there are none. */
export function JoinedEventList ({ style }) {
  const joinedEvents = useJoinedEvents().filter(({ snapshot }) => snapshot.event)
  if (joinedEvents.length === 0) return null

  return (
    <FramedSection title='Your rolls' style={style}>
      {joinedEvents.map((joinedEvent, index) => (
        <JoinedEventRow key={joinedEvent.joinCode} {...joinedEvent} isFirst={index === 0} />
      ))}
    </FramedSection>
  )
}

function JoinedEventRow ({ joinCode, snapshot, isFirst }) {
  const styles = useStyles()
  const navigate = useNavigate()
  const { numeral, icon, text } = getSummary(snapshot)
  const description = snapshot.pendingCount > 0 ? `${text} · ${snapshot.pendingCount} pending` : text

  return (
    <Touchable
      aria-label={`${snapshot.event.name}, ${description}`}
      style={[styles.row, !isFirst && styles.divider]}
      onPress={() => navigate(buildGuestPath({ joinCode }))}
    >
      <DisplayPanel style={styles.display}>
        {icon ? <Icon name={icon} /> : <Text variant='numeralSmall' allowFontScaling={false}>{numeral}</Text>}
      </DisplayPanel>
      <View style={styles.text}>
        <Text variant='bodyBold' numberOfLines={2}>{snapshot.event.name}</Text>
        <Text variant='secondary'>{description}</Text>
      </View>
      <Icon name='chevron-right' size={20} color='textSecondary' />
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderTopWidth: sizes.border, borderColor: colors.divider },
  display: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', padding: 0 },
  text: { flex: 1 }
}))
