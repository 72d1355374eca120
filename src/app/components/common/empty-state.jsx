import { StyleSheet, View } from 'react-native'

import { describeError } from '#app/api/errors.js'
import { spacing } from '#shared/tokens.js'

import { Button } from './button.jsx'
import { FilmStrip } from './film-strip.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

/** Shows `icon`, or an unexposed film strip without one. Children are its actions. */
export function EmptyState ({ icon, label, title, message, children }) {
  return (
    <View style={styles.state}>
      {icon ? <Icon name={icon} size={48} /> : <FilmStrip frameCount={4} style={styles.strip} />}
      {label && <Text variant='label'>{label}</Text>}
      <Text variant='headline'>{title}</Text>
      {message && <Text color='textSecondary'>{message}</Text>}
      {children}
    </View>
  )
}

export function ErrorState ({ error, onRetry }) {
  return (
    <EmptyState icon='cloud-off-outline' title='That didn’t load' message={describeError(error)}>
      <Button label='Try again' icon='refresh' onPress={() => onRetry()} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.xxxl },
  strip: { marginBottom: spacing.md }
})
