import { Text } from './text.jsx'

export function Wordmark () {
  return (
    <Text role='heading' aria-label='Unspool' variant='numeralSmall' allowFontScaling={false}>
      Unsp<Text variant='numeralSmall' color='accent' allowFontScaling={false}>oo</Text>l
    </Text>
  )
}
