import { Text } from './text.jsx'

export function Wordmark ({ style }) {
  return (
    <Text role='heading' aria-label='Unspool' variant='numeralSmall' style={style}>
      Unsp<Text variant='numeralSmall' color='accent'>oo</Text>l
    </Text>
  )
}
