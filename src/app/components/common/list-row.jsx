import { View } from 'react-native'

import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** A row of a menu or settings list. Without `onPress` it only shows a value. */
export function ListRow ({
  icon, title, description, color = 'text', trailingIcon = 'chevron-right', isLast, ...props
}) {
  const styles = useStyles()
  const Container = props.onPress ? Touchable : View

  return (
    <Container style={[styles.row, !isLast && styles.divider]} {...props}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <Text color={color}>{title}</Text>
        {description && <Text variant='secondary'>{description}</Text>}
      </View>
      {props.onPress && trailingIcon && <Icon name={trailingIcon} size={20} color='textSecondary' />}
    </Container>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md
  },
  divider: { borderBottomWidth: sizes.border, borderColor: colors.divider },
  text: { flex: 1 }
}))
