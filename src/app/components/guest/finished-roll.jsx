import { ScrollView, StyleSheet, View } from 'react-native'

import { Text } from '#app/components/common/text.jsx'
import { getErrorMessage } from '#shared/messages.js'
import { colors, spacing } from '#shared/tokens.js'

import { ShotPicture } from './shot-picture.jsx'

/** Covers the viewfinder when no shot is left. Children are its actions. */
export function FinishedRoll ({ message, lastShot, children }) {
  return (
    <View style={styles.overlay}>
      {lastShot && <View style={styles.picture}><ShotPicture shot={lastShot} /></View>}
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant='headline' align='center'>{getErrorMessage('roll_finished')}</Text>
        <Text align='center'>{message}</Text>
        {children}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.dark.background },
  picture: { position: 'absolute', inset: 0, opacity: 0.14 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl }
})
