import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#app/components/common/button.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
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

function describeUnsentShots ({ pendingCount, refusedTiles }) {
  if (pendingCount > 0) return `${pendingCount} pending`
  return refusedTiles.length > 0 ? `${refusedTiles.length} not sent` : null
}

export function JoinedEventRow ({ joinedEvent: { joinCode, snapshot, canRemove }, isFirst, onRemove }) {
  const styles = useStyles()
  const navigate = useNavigate()
  const isLargeText = useIsLargeText()
  const { numeral, icon, text } = getSummary(snapshot)
  const unsentText = describeUnsentShots(snapshot)
  const description = unsentText ? `${text} · ${unsentText}` : text

  return (
    <View style={[styles.row, !isFirst && styles.divider]}>
      <Touchable
        aria-label={`${snapshot.event.name}, ${description}`}
        style={styles.summary}
        onPress={() => navigate(buildGuestPath({ joinCode }))}
      >
        {!isLargeText && (
          <DisplayPanel style={styles.display}>
            {icon ? <Icon name={icon} /> : <Text variant='numeralSmall' allowFontScaling={false}>{numeral}</Text>}
          </DisplayPanel>
        )}
        <View style={styles.text}>
          <Text variant='bodyBold' numberOfLines={2}>{snapshot.event.name}</Text>
          <Text variant='secondary'>{text}</Text>
          {unsentText && <Text variant='secondary' color='accentText'>{unsentText}</Text>}
        </View>
        {!canRemove && <Icon name='chevron-right' size={20} color='textSecondary' />}
      </Touchable>
      {canRemove && (
        <IconButton
          icon='close'
          label={`Remove ${snapshot.event.name}`}
          color='textSecondary'
          style={styles.removeButton}
          onPress={onRemove}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: sizes.border, borderColor: colors.divider },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md
  },
  display: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', padding: 0 },
  text: { flex: 1 },
  removeButton: { marginRight: -spacing.md }
}))
