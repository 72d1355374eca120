import { StyleSheet, View } from 'react-native'

import { describeError } from '#app/api/errors.js'
import { useServices } from '#app/hooks/use-services.js'
import { formatTime } from '#shared/time-format.js'
import { spacing } from '#shared/tokens.js'

import { Button } from './button.jsx'
import { FieldError } from './field.jsx'
import { showError } from './flash-messages.jsx'
import { QrCode } from './qr-code.jsx'
import { SheetActions } from './sheet-actions.jsx'
import { Sheet } from './sheet.jsx'
import { Skeleton, SkeletonGroup } from './skeleton.jsx'
import { Text } from './text.jsx'

const QR_CODE_SIZE = 220

/** Shows a back-to-your-roll `link` as a QR code. Without `link` or `error` it is loading. */
export function RecoveryLinkSheet ({
  isOpen, title, message, codeLabel, shareMessage, link, error, onRetry, onClose
}) {
  const { sharing } = useServices()
  const shareLink = () => sharing.shareLink({ url: link.url, message: shareMessage }).catch(showError)

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color='textSecondary'>{message}</Text>
      {error ? <FieldError message={describeError(error)} /> : <LinkCode link={link} label={codeLabel} />}
      <SheetActions onClose={onClose}>
        {error
          ? <Button label='Try again' icon='refresh' onPress={() => onRetry()} />
          : <Button label='Share link' icon='link-variant' disabled={!link} onPress={shareLink} />}
      </SheetActions>
    </Sheet>
  )
}

function LinkCode ({ link, label }) {
  return (
    <View style={styles.code}>
      {link
        ? <QrCode value={link.url} size={QR_CODE_SIZE} label={label} />
        : <SkeletonGroup><Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} /></SkeletonGroup>}
      <Text variant='secondary' align='center'>
        {link ? `It works once, until ${formatTime(link.expires_at)}.` : 'Making a link…'}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: spacing.md }
})
