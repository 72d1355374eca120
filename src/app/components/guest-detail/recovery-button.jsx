import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeError } from '#app/api/errors.js'
import { useCreateRecoveryLink } from '#app/api/guests.js'
import { Button } from '#app/components/common/button.jsx'
import { FieldError } from '#app/components/common/field.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { QrCode } from '#app/components/common/qr-code.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { SheetActions } from '#app/components/common/sheet-actions.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { formatTime } from '#shared/time-format.js'

const QR_CODE_SIZE = 220

/** Shows a one-time code that returns a guest to their roll on another phone or browser. */
export function RecoveryButton ({ event, guest, style }) {
  const { sharing } = useServices()
  const [isOpen, setIsOpen] = useState(false)
  const { mutate: createLink, data: link, error, isPending } = useCreateRecoveryLink(event.id)
  const closeSheet = () => setIsOpen(false)

  function openSheet () {
    createLink(guest.id)
    setIsOpen(true)
  }

  function shareLink () {
    sharing.shareLink({ url: link.url, message: `Back to your roll at ${event.name}` }).catch(showError)
  }

  return (
    <>
      <Button
        label='Lost their roll?'
        icon='qrcode'
        variant='secondary'
        style={style}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title='Back to their roll' onClose={closeSheet}>
        <Text color='textSecondary'>
          {`New phone or browser? ${guest.display_name} scans this and carries on with the same roll.`}
        </Text>
        {error
          ? <FieldError message={describeError(error)} />
          : (
            <View style={styles.code}>
              {link
                ? <QrCode value={link.url} size={QR_CODE_SIZE} label={`Code for ${guest.display_name}`} />
                : <SkeletonGroup><Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} /></SkeletonGroup>}
            </View>
            )}
        {!error && (
          <Text variant='secondary' align='center'>
            {link ? `Works once, until ${formatTime(link.expires_at)}.` : 'Making a code…'}
          </Text>
        )}
        <SheetActions onQuietPress={closeSheet}>
          {error && <Button label='Try again' icon='refresh' onPress={openSheet} />}
          {!error && (
            <Button
              label='Send as a link'
              icon='link-variant'
              variant='secondary'
              disabled={isPending}
              onPress={shareLink}
            />
          )}
        </SheetActions>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  code: { alignItems: 'center' }
})
