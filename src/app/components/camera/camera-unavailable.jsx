import { Platform, StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { NumberedSteps } from '#app/components/common/numbered-steps.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { formatCount } from '#shared/count-format.js'
import { spacing } from '#shared/tokens.js'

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
    message: 'Another app may be using the camera.',
    stepsTitle: 'To get it back',
    steps: ['End any video call', 'Close other camera apps', 'Try again below']
  }
}

/** `shotsLeft` is the guest's, if there is one. Children follow the steps. */
export function CameraUnavailable ({ errorCode, header, shotsLeft, onRetry, children }) {
  const { camera } = useServices()
  const { title, message, stepsTitle, steps } = CONTENT[errorCode]
  const isDenied = errorCode === 'camera_denied'
  const rollStatus = shotsLeft ? `You have ${formatCount(shotsLeft, 'shot')} waiting. ` : ''
  const footer = (
    <>
      {isDenied && <Button label='Open Settings' icon='cog-outline' onPress={() => camera.openSettings()} />}
      <Button label='Try again' icon='refresh' variant={isDenied ? 'ghost' : 'primary'} onPress={() => onRetry()} />
    </>
  )

  return (
    <Page header={header} banner={null} footer={footer} contentStyle={styles.content}>
      <Icon name='camera-off-outline' size={48} />
      <Text variant='headline'>{title}</Text>
      <Text color='textSecondary'>{rollStatus + message}</Text>
      {steps && <NumberedSteps title={stepsTitle} steps={steps} />}
      {children}
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl }
})
