import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeError } from '#app/api/errors.js'
import { Button, IconButton } from '#app/components/common/button.jsx'
import { FieldError } from '#app/components/common/field.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { QrCode } from '#app/components/common/qr-code.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { formatTime } from '#shared/time-format.js'

const QR_CODE_SIZE = 200

/** Opens a sheet with a back-to-your-roll link, for another phone or a browser. */
export function RecoveryLinkButton ({ session }) {
  const { sharing } = useServices()
  const [isOpen, setIsOpen] = useState(false)
  const { data: link, error, mutate: createLink } = useMutation({ mutationFn: session.createRecoveryLink })

  function openSheet () {
    setIsOpen(true)
    createLink()
  }

  const shareLink = () => sharing.shareLink({ url: link.url, message: 'My Unspool roll' }).catch(showError)

  return (
    <>
      <IconButton icon='cellphone-link' label='Open my roll elsewhere' onPress={openSheet} />
      <Sheet isOpen={isOpen} title='Back to your roll' onClose={() => setIsOpen(false)}>
        <Text color='textSecondary'>
          This link opens your roll on another phone or in a browser. Keep it to yourself.
        </Text>
        {error
          ? <FieldError message={describeError(error)} />
          : (
            <View style={styles.code}>
              {link
                ? <QrCode value={link.url} size={QR_CODE_SIZE} label='QR code for your roll' />
                : <SkeletonGroup><Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} /></SkeletonGroup>}
            </View>
            )}
        {!error && (
          <Text variant='secondary' align='center'>
            {link ? `It works once, until ${formatTime(link.expires_at)}.` : 'Making your link…'}
          </Text>
        )}
        {error
          ? <Button label='Try again' icon='refresh' onPress={() => createLink()} />
          : <Button label='Share link' icon='share-variant-outline' disabled={!link} onPress={shareLink} />}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  code: { alignItems: 'center' }
})
