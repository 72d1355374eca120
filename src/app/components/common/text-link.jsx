import { StyleSheet } from 'react-native'

import { sizes } from '#shared/tokens.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function TextLink ({ label, role = 'link', onPress }) {
  return (
    <Touchable role={role} style={styles.link} onPress={onPress}>
      <Text variant='secondary' style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center'
  },
  label: { textDecorationLine: 'underline' }
})
