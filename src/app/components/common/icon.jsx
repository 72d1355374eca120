import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useColors } from '#app/styles/theme.jsx'

/** A decorative Material Design icon; `color` is a colour role. */
export function Icon ({ name, size = 22, color = 'text', style }) {
  const colors = useColors()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
}
