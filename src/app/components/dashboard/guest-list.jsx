import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, useRef } from 'react'
import { Keyboard, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { MIN_SEARCHABLE_GUEST_COUNT, searchGuests } from '#app/album/search-guests.js'
import { describeError } from '#app/api/errors.js'
import { useGuests } from '#app/api/guests.js'
import { Button } from '#app/components/common/button.jsx'
import { SearchField } from '#app/components/common/field.jsx'
import { FrameHeading } from '#app/components/common/framed-section.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { usePullToRefresh } from '#app/hooks/use-pull-to-refresh.js'
import { buildGuestDetailPath } from '#app/routes.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { sizes, spacing } from '#shared/tokens.js'

import { GuestRow } from './guest-row.jsx'

const EMPTY_MESSAGES = {
  draft: 'No guests yet. Share the QR code now. The event goes live by itself at its start.',
  live: 'No guests yet. Share the QR code, and they’ll appear here as they join.'
}

const getGuestKey = guest => guest.id

function ListPlaceholder ({ query, event, searchText }) {
  if (query.data) {
    const message = searchText ? `Nobody matches “${searchText.trim()}”.` : EMPTY_MESSAGES[event.state]
    return <Text variant='secondary'>{message ?? 'Nobody joined this event.'}</Text>
  }
  if (query.isError) {
    return (
      <>
        <Text variant='secondary'>{describeError(query.error)}</Text>
        <Button label='Try again' icon='refresh' variant='secondary' onPress={() => query.refetch()} />
      </>
    )
  }
  return <SkeletonGroup><Skeleton height={42} /></SkeletonGroup>
}

/**
 * The dashboard's scrolling body: `overview`, then the guests. A search hides the overview, so that
 * its results stay above the keyboard. `searchText` is null outside a search.
 */
export function GuestList ({ event, overview, searchText, onSearchChange, onRefresh }) {
  const styles = useStyles()
  const navigate = useNavigate()
  const query = useGuests(event.id)
  const refreshProps = usePullToRefresh(() => Promise.all([onRefresh(), query.refetch()]))
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))
  const insets = useSafeAreaInsets()
  const listRef = useRef(null)
  const isSearching = searchText !== null
  const bottomInset = isSearching ? Math.max(keyboardHeight, insets.bottom) : 0

  const guests = useMemo(
    () => searchGuests({ guests: query.data ?? [], searchText: searchText ?? '' }),
    [query.data, searchText]
  )

  const openGuest = useCallback(
    guestId => navigate(buildGuestDetailPath({ eventId: event.id, guestId })),
    [navigate, event.id]
  )

  const renderGuest = useCallback(({ item, index }) => (
    <GuestRow
      guest={item}
      shotsPerGuest={event.shots_per_guest}
      isLast={index === guests.length - 1}
      onPress={openGuest}
    />
  ), [event.shots_per_guest, guests.length, openGuest])

  function updateSearch (text) {
    onSearchChange(text)
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }

  function endSearch () {
    Keyboard.dismiss()
    updateSearch(null)
  }

  useBackHandler(endSearch, { enabled: isSearching })

  const header = (
    <View>
      {!isSearching && overview}
      <FrameHeading title={`Guests ${event.guest_count}`} />
      {(isSearching || query.data?.length >= MIN_SEARCHABLE_GUEST_COUNT) && (
        <View style={styles.search}>
          <SearchField
            label='Search guests'
            value={searchText ?? ''}
            onFocus={() => updateSearch(searchText ?? '')}
            onChangeText={updateSearch}
            style={styles.searchField}
          />
          {isSearching && <Button label='Done' variant='ghost' isCompact onPress={endSearch} />}
        </View>
      )}
    </View>
  )

  return (
    <FlashList
      ref={listRef}
      testID='guest-list'
      data={guests}
      keyExtractor={getGuestKey}
      renderItem={renderGuest}
      ListHeaderComponent={header}
      ListEmptyComponent={(
        <View style={styles.placeholder}>
          <ListPlaceholder query={query} event={event} searchText={searchText} />
        </View>
      )}
      ListFooterComponent={<View style={{ height: bottomInset + spacing.lg }} />}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
    />
  )
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border
  },
  searchField: { flex: 1 },
  placeholder: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.border
  }
}))
