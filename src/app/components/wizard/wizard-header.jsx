import { StyleSheet } from 'react-native'

import { SegmentGauge } from '#app/components/common/segment-gauge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { spacing } from '#shared/tokens.js'

export function WizardHeader ({ stepNumber, stepCount, onClose }) {
  return (
    <>
      <Header title='New event' leading='close' onBack={onClose}>
        <Text variant='label' maxFontSizeMultiplier={1.2} style={styles.step}>
          Step {stepNumber} of {stepCount}
        </Text>
      </Header>
      <SegmentGauge
        value={stepNumber}
        total={stepCount}
        height={3}
        fillRatio={0.94}
        color='accent'
        style={styles.progress}
      />
    </>
  )
}

const styles = StyleSheet.create({
  step: { paddingRight: spacing.md },
  progress: { marginHorizontal: spacing.page, marginBottom: spacing.md }
})
