import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocation, useNavigate } from 'react-router-native'

import { useUnreadCount } from '#app/api/inbox.js'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { ROUTES } from '#app/routes.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

const TABS = [
  { path: ROUTES.events, label: 'Events', icon: 'filmstrip' },
  { path: ROUTES.inbox, label: 'Inbox', icon: 'inbox' },
  { path: ROUTES.account, label: 'Account', icon: 'account-outline' }
]

export function TabBar () {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const unreadCount = useUnreadCount()

  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ path, label, icon }) => {
        const isSelected = pathname === path
        const hasUnread = path === ROUTES.inbox && unreadCount > 0
        const color = isSelected ? 'text' : 'textSecondary'

        return (
          <Touchable
            key={path}
            role='tab'
            aria-label={hasUnread ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => navigate(path, { replace: true })}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} color={color} />
              {hasUnread && <View style={styles.unreadMark} />}
            </View>
            <Text variant='label' color={color} maxFontSizeMultiplier={1.4}>{label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.backgroundSecondary
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  unreadMark: {
    position: 'absolute',
    top: -1,
    right: -5,
    width: spacing.sm,
    height: spacing.sm,
    backgroundColor: colors.accent
  }
}))
