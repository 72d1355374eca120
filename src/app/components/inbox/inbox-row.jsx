import { View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { PhotoImage } from '#app/components/common/photo-image.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { formatCount } from '#shared/count-format.js'
import { formatTimeAgo } from '#shared/time-format.js'
import { sizes, spacing } from '#shared/tokens.js'

const COVER_SIZE = { width: 54, height: 72 }

// The two words of `fact` stay on one line.
const joinDetail = (eventName, fact) => `${eventName} · ${fact.replace(' ', '\u00a0')}`

const KINDS = {
  album_ready: {
    title: 'Your album is ready',
    icon: 'filmstrip',
    hasCover: true,
    getDetail: item => joinDetail(item.event_name, formatCount(item.photo_count, 'photo'))
  },
  payment: {
    title: 'Payment received',
    icon: 'receipt-text-outline',
    getDetail: item => joinDetail(item.event_name, formatCount(item.tier, 'guest'))
  },
  photo_reported: {
    title: 'A guest reported a photo',
    icon: 'flag-outline',
    // The cover of a report is the reported photo, for as long as that is in the album.
    getDetail: item => (item.cover_photo ? item.event_name : joinDetail(item.event_name, 'photo removed'))
  }
}

export function InboxRow ({ item, now, isLast, onPress }) {
  const styles = useStyles()
  const { title, icon, hasCover, getDetail } = KINDS[item.kind]
  const cover = hasCover && item.cover_photo
  const detail = getDetail(item)
  const age = formatTimeAgo(item.created_at, now)

  return (
    <Touchable
      aria-label={`${item.read ? '' : 'Unread. '}${title}. ${detail}. ${age}`}
      style={[styles.row, !isLast && styles.divider]}
      onPress={() => onPress(item)}
    >
      {cover
        ? <PhotoImage path={cover.thumbnail_url ?? cover.blurred_url} style={styles.cover} />
        : <View style={styles.cover}><Icon name={icon} size={24} /></View>}
      <View style={styles.text}>
        <Text variant={item.read ? 'body' : 'bodyBold'}>{title}</Text>
        <Text variant='secondary'>{detail}</Text>
        <Text variant='secondary'>{age}</Text>
      </View>
      <View style={[styles.mark, !item.read && styles.unreadMark]} />
    </Touchable>
  )
}

export function InboxSkeleton () {
  const styles = useStyles()

  return (
    <SkeletonGroup>
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.row}>
          <Skeleton {...COVER_SIZE} />
          <View style={[styles.text, styles.skeletonLines]}>
            <Skeleton width='65%' height={14} />
            <Skeleton width='85%' height={10} />
            <Skeleton width='25%' height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    paddingVertical: spacing.lg
  },
  divider: { borderBottomWidth: sizes.border, borderColor: colors.divider },
  cover: {
    ...COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backgroundSecondary
  },
  text: { flex: 1, minWidth: 0 },
  skeletonLines: { gap: spacing.sm },
  mark: { width: spacing.sm, height: spacing.sm },
  unreadMark: { backgroundColor: colors.accent }
}))
