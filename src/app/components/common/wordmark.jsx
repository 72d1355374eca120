import { Text } from './text.jsx'

export function Wordmark ({ style }) {
  return (
    <Text role='heading' aria-label='Unspool' variant='numeralSmall' allowFontScaling={false} style={style}>
      Unsp<Text variant='numeralSmall' color='accent' allowFontScaling={false}>oo</Text>l
    </Text>
  )
}
