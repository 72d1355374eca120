import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { IconButton } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { LOOK_IDS, LOOKS } from '#shared/looks/catalog.js'
import { durationsMs, spacing } from '#shared/tokens.js'

import { LookPicker } from './look-picker.jsx'
import { useDeleteTestShot, useTestShotSources } from './use-test-shots.js'

/** One test shot, large in the selected look and small in all of them. */
export function TestShotComparison ({ shot, onClose }) {
  const sources = useTestShotSources(shot.id)
  const deletion = useDeleteTestShot()
  const [look, setLook] = useState(shot.look)
  const [isConfirming, setIsConfirming] = useState(false)
  useBackHandler(onClose)

  const header = (
    <Header title='Compare looks' onBack={onClose}>
      <IconButton icon='trash-can-outline' label='Delete' onPress={() => setIsConfirming(true)} />
    </Header>
  )
  const footer = (
    <>
      <Text variant='secondary' align='center' maxFontSizeMultiplier={1.3}>{LOOKS[look].description}</Text>
      <LookPicker looks={LOOK_IDS} sources={sources} value={look} onChange={setLook} style={styles.picker} />
    </>
  )

  return (
    <Page theme='dark' header={header} banner={null} footer={footer} isScrollable={false}>
      <Image
        accessible
        accessibilityLabel={`Test shot in ${LOOKS[look].name}`}
        source={sources[look]}
        cachePolicy='memory'
        contentFit='contain'
        transition={durationsMs.color}
        style={styles.picture}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title='Delete this test shot?'
        message='It is only on this phone, so it will be gone for good.'
        confirmLabel='Delete shot'
        isDestructive
        mutation={deletion}
        onConfirm={() => deletion.mutate(shot.id)}
        onClose={() => setIsConfirming(false)}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  picker: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl }
})
