import { StyleSheet, View } from 'react-native'

import { IconButton } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Wordmark } from '#app/components/common/wordmark.jsx'
import { useGoBack } from '#app/hooks/use-screen.js'
import { spacing } from '#shared/tokens.js'

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' }
}

// The bar is one line high, so its text scales less than the page's.
const TEXT_PROPS = { maxFontSizeMultiplier: 1.3 }

/**
 * Without a `title` it shows the wordmark. `leading` is 'back', 'close' or 'none'. `caption` is
 * text at the right edge, and children are the actions after it.
 */
export function Header ({ title, leading = 'back', onBack, fallbackPath, caption, children }) {
  const goBack = useGoBack(fallbackPath)
  const leadingButton = LEADING_BUTTONS[leading]

  return (
    <View style={[styles.header, !leadingButton && styles.withoutLeading]}>
      {leadingButton && <IconButton {...leadingButton} onPress={() => (onBack ?? goBack)()} />}
      <View style={styles.title}>
        {title === undefined
          ? <Wordmark />
          : <Text role='heading' variant='title' numberOfLines={1} {...TEXT_PROPS}>{title}</Text>}
      </View>
      {caption && <Text variant='secondary' align='right' {...TEXT_PROPS} style={styles.caption}>{caption}</Text>}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  withoutLeading: { paddingLeft: spacing.page },
  title: { flex: 1, paddingRight: spacing.sm },
  caption: { maxWidth: '42%', paddingRight: spacing.md }
})
