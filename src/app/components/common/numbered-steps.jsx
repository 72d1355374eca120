import { View } from 'react-native'

import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { FramedSection } from './framed-section.jsx'
import { Text } from './text.jsx'

export function NumberedSteps ({ title, steps }) {
  const styles = useStyles()

  return (
    <FramedSection title={title}>
      {steps.map((step, index) => (
        <View key={step} style={[styles.step, index > 0 && styles.divider]}>
          <View style={styles.number}><Text variant='numeralSmall'>{index + 1}</Text></View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </FramedSection>
  )
}

const useStyles = createThemedStyles(colors => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderTopWidth: sizes.border, borderColor: colors.divider },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backgroundSecondary
  },
  text: { flex: 1 }
}))
