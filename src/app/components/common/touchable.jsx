import { Pressable, StyleSheet } from 'react-native'

/** A Pressable with a role and the app's pressed and disabled feedback. */
export function Touchable ({ role = 'button', disabled, isDimmed = disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
})
