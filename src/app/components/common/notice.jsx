import { View } from 'react-native'

import { createThemedStyles } from '#app/styles/theme.jsx'
import { spacing } from '#shared/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

/** An inline warning. Children follow the message, such as an action. */
export function Notice ({ icon = 'alert-outline', message, style, children }) {
  const styles = useStyles()

  return (
    <View style={[styles.notice, style]}>
      <Icon name={icon} size={18} color='warningText' />
      <Text role='alert' variant='secondary' color='warningText' style={styles.message}>{message}</Text>
      {children}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.warningBackground
  },
  message: { flex: 1 }
}))
