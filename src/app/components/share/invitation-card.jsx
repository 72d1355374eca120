import { useWindowDimensions, View } from 'react-native'

import { QrCode } from '#app/components/common/qr-code.jsx'
import { Text } from '#app/components/common/text.jsx'
import { EventName } from '#app/components/events/event-name.jsx'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

const QR_WIDTH_RATIO = 0.58

export function InvitationCard ({ event, hasEnded }) {
  const styles = useStyles()
  const { width } = useWindowDimensions()

  return (
    <View style={styles.card}>
      <Text variant='label' align='center' maxFontSizeMultiplier={1.3}>
        {hasEnded ? 'That’s a wrap' : 'You’re the photographer'}
      </Text>
      <EventName name={event.name} align='center' style={styles.fullWidth} />
      <QrCode value={event.join_url} size={Math.round(width * QR_WIDTH_RATIO)} label='QR code of the event’s link' />
      <Text variant='secondary' color='text' align='center'>
        {hasEnded
          ? 'Guests who joined scan this to get back to the event.'
          : `Scan to shoot. No\u00a0app\u00a0needed. ${event.shots_per_guest}\u00a0shots\u00a0each.`}
      </Text>
      <Text variant='secondary' align='center' selectable maxFontSizeMultiplier={1.3} style={styles.fullWidth}>
        {event.join_url.replace(/^https?:\/\//, '')}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.page,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.paper
  },
  fullWidth: { alignSelf: 'stretch' }
}))
