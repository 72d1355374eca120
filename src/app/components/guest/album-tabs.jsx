import { View } from 'react-native'

import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { formatNumber } from '#shared/count-format.js'
import { sizes, spacing } from '#shared/tokens.js'

/** `tabs` are `{ id, label, count }`; a count is left out while it is unknown. */
export function AlbumTabs ({ tabs, value, onChange }) {
  const styles = useStyles()

  return (
    <View role='tablist' style={styles.tabs}>
      {tabs.map(({ id, label, count }) => (
        <Touchable
          key={id}
          role='tab'
          aria-selected={id === value}
          style={[styles.tab, id === value && styles.selected]}
          onPress={() => onChange(id)}
        >
          <Text
            variant='button'
            align='center'
            color={id === value ? 'background' : 'text'}
            maxFontSizeMultiplier={1.5}
          >
            {count === undefined ? label : `${label} ${formatNumber(count)}`}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text }
}))
