import { Text } from '#app/components/common/text.jsx'

/** For someone whose roll is in a browser or on another phone, who would otherwise join twice. */
export function RecoveryHint () {
  return (
    <Text variant='secondary'>
      Already joined somewhere else? Open your back-to-your-roll link here, or ask the host for one.
    </Text>
  )
}
