import { View } from 'react-native'

import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { Text } from './text.jsx'

/** The top edge of a frame, with the title set into it. A virtualised list draws its own sides. */
export function FrameHeading ({ title }) {
  const styles = useStyles()

  return (
    <View style={styles.heading}>
      <View style={[styles.corner, styles.startCorner]} />
      <Text role='heading' variant='label' style={styles.title}>{title}</Text>
      <View style={[styles.corner, styles.endCorner]} />
    </View>
  )
}

export function FramedSection ({ title, children }) {
  const styles = useStyles()

  return (
    <View>
      <FrameHeading title={title} />
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  heading: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flexShrink: 1, paddingHorizontal: spacing.xs },
  corner: { height: spacing.sm, borderTopWidth: sizes.border, borderColor: colors.border },
  startCorner: { width: spacing.md, borderLeftWidth: sizes.border },
  endCorner: { flex: 1, minWidth: spacing.md, borderRightWidth: sizes.border },
  content: {
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.border
  }
}))
