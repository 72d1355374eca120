import { useState } from 'react'
import { StatusBar, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { DisplayBackground } from '#app/components/common/display-panel.jsx'
import { useIsScreenActive } from '#app/hooks/use-screen.js'
import { createThemedStyles, ThemeRegion } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { HostConnectionBanner } from './banner.jsx'

/**
 * A screen inside the safe area: header, banner, body, then a footer that rides on the keyboard, or
 * a tab bar. The body scrolls and has the page margin, unless `isScrollable` is false.
 */
export function Page ({ theme = 'light', ...props }) {
  const isActive = useIsScreenActive()

  return (
    <ThemeRegion theme={theme}>
      {isActive && <StatusBar barStyle={theme === 'dark' ? 'light-content' : 'dark-content'} />}
      <PageLayout isDark={theme === 'dark'} {...props} />
    </ThemeRegion>
  )
}

function PageLayout ({
  header, banner = <HostConnectionBanner />, footer, hasFooterDivider, tabBar,
  isScrollable = true, isDark, contentStyle, children
}) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const bodyInset = footer || tabBar ? 0 : insets.bottom
  const footerInset = Math.max(insets.bottom, spacing.lg)

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {isDark && <DisplayBackground />}
      {header}
      {banner}
      {isScrollable
        ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps='handled'
            style={styles.body}
            contentContainerStyle={[styles.content, { paddingBottom: bodyInset + spacing.lg }, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
          )
        : <View style={[styles.body, contentStyle]}>{children}</View>}
      {footer && (
        <KeyboardStickyView offset={{ opened: footerInset - spacing.md }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              !isDark && styles.opaque,
              hasFooterDivider && styles.footerDivider,
              { paddingBottom: footerInset }
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {tabBar}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.md },
  // The keyboard lifts the footer over the body. A dark page has no field, and shows its gradient.
  opaque: { backgroundColor: colors.background },
  footerDivider: { borderTopWidth: sizes.border, borderColor: colors.divider }
}))
