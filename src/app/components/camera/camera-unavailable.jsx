import { Platform, View } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { FramedSection } from '#app/components/common/framed-section.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

const CONTENT = {
  camera_denied: {
    title: 'We can’t reach your camera',
    message: 'Unspool needs your permission:',
    stepsTitle: 'Three taps',
    steps: Platform.select({
      android: ['Open Settings below', 'Choose Permissions, then Camera', 'Allow it while using the app'],
      default: ['Open Settings below', 'Turn on Camera', 'Come back to Unspool']
    })
  },
  camera_missing: {
    title: 'No camera found',
    message: 'This device has no camera we can use. Try another phone.'
  },
  camera_failed: {
    title: 'The camera stopped',
    message: 'Another app may be using it.',
    stepsTitle: 'To get it back',
    steps: ['End any video call', 'Close other camera apps', 'Try again below']
  }
}

/** `lead` is a sentence before the explanation. Children follow the steps. */
export function CameraUnavailable ({ errorCode, header, lead, onRetry, children }) {
  const styles = useStyles()
  const { camera } = useServices()
  const { title, message, stepsTitle, steps } = CONTENT[errorCode]
  const isDenied = errorCode === 'camera_denied'
  const footer = (
    <>
      {isDenied && <Button label='Open Settings' icon='cog-outline' onPress={() => camera.openSettings()} />}
      <Button label='Try again' variant={isDenied ? 'ghost' : 'primary'} onPress={() => onRetry()} />
    </>
  )

  return (
    <Page header={header} banner={null} footer={footer} contentStyle={styles.content}>
      <Icon name='camera-off-outline' size={48} />
      <Text variant='headline'>{title}</Text>
      <Text color='textSecondary'>{lead ? `${lead} ${message}` : message}</Text>
      {steps && (
        <FramedSection title={stepsTitle}>
          {steps.map((step, index) => (
            <View key={step} style={[styles.step, index > 0 && styles.divider]}>
              <View style={styles.number}><Text variant='numeralSmall'>{index + 1}</Text></View>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
        </FramedSection>
      )}
      {children}
    </Page>
  )
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingTop: spacing.xl },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderTopWidth: sizes.border, borderColor: colors.divider },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backgroundSecondary
  },
  stepText: { flex: 1 }
}))
