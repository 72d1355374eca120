import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { groupAlbumRows } from '#shared/album-rows.js'
import { colors, sizes, spacing } from '#shared/tokens.js'

import { JumpSheet } from './jump-sheet.jsx'
import { PhotoGridSkeleton } from './photo-grid-skeleton.jsx'
import { PhotoTile } from './photo-tile.jsx'
import { useReveal } from './use-reveal.js'
import { COLUMN_COUNT, TILE_GAP, useTileSize } from './use-tile-size.js'

// From this size on, the headings stay in view and open a list of the hours.
const MIN_JUMP_PHOTO_COUNT = 100

const getRowKey = row => row.key
const getRowType = row => row.type

/**
 * A virtualised grid under time headings. `header` and `empty` are elements; a skeleton replaces
 * `empty` while `isLoading`. With a `revealKey`, the photos sharpen in order the first time that
 * they are unlocked.
 */
export function PhotoGrid ({
  photos, imageHeaders, onOpenPhoto, header, empty, isLoading, revealKey, hasHeadings = true,
  bottomInset = 0
}) {
  const listRef = useRef(null)
  const tileSize = useTileSize()
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false)
  const rows = useMemo(
    () => (hasHeadings ? groupAlbumRows({ photos, columnCount: COLUMN_COUNT }) : splitIntoRows(photos)),
    [photos, hasHeadings]
  )
  const headingIndices = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'heading' ? [index] : [])),
    [rows]
  )
  const canJump = photos.length >= MIN_JUMP_PHOTO_COUNT && headingIndices.length > 1
  const reveal = useReveal({
    revealKey,
    photos,
    getFirstPhotoIndex () {
      const firstRowIndex = Math.max(listRef.current?.getFirstVisibleIndex() ?? 0, 0)
      return rows.slice(firstRowIndex).find(row => row.type === 'photos')?.startIndex ?? 0
    }
  })

  const renderRow = useCallback(({ item: row }) => {
    if (row.type === 'heading') {
      return <TimeHeading title={row.title} onPress={canJump ? () => setIsJumpSheetOpen(true) : null} />
    }
    return (
      <View style={styles.row}>
        {row.photos.map((photo, column) => (
          // The key is the column, so that a recycled row reuses its views.
          <PhotoTile
            key={column}
            photo={photo}
            index={row.startIndex + column}
            size={tileSize}
            reveal={reveal}
            imageHeaders={imageHeaders}
            onPress={onOpenPhoto}
          />
        ))}
      </View>
    )
  }, [canJump, tileSize, reveal, imageHeaders, onOpenPhoto])

  function jumpToRow (index) {
    setIsJumpSheetOpen(false)
    listRef.current.scrollToIndex({ index })
  }

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        {header}
        {isLoading ? <PhotoGridSkeleton /> : <View style={styles.empty}>{empty}</View>}
      </ScrollView>
    )
  }
  return (
    <View style={styles.grid}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        stickyHeaderIndices={canJump ? headingIndices : undefined}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      <JumpSheet
        isOpen={isJumpSheetOpen}
        rows={rows}
        onJump={jumpToRow}
        onClose={() => setIsJumpSheetOpen(false)}
      />
    </View>
  )
}

function splitIntoRows (photos) {
  return Array.from({ length: Math.ceil(photos.length / COLUMN_COUNT) }, (_, rowIndex) => {
    const startIndex = rowIndex * COLUMN_COUNT
    const rowPhotos = photos.slice(startIndex, startIndex + COLUMN_COUNT)
    return { type: 'photos', key: rowPhotos[0].id, photos: rowPhotos, startIndex }
  })
}

function TimeHeading ({ title, onPress }) {
  if (!onPress) return <Text role='heading' variant='label' style={styles.heading}>{title}</Text>

  return (
    <Touchable aria-label={`${title}. Jump to a time`} style={styles.jumpHeading} onPress={onPress}>
      <Text variant='label'>{title}</Text>
      <Icon name='chevron-down' size={16} color='textSecondary' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  empty: { flexGrow: 1, paddingHorizontal: spacing.page, paddingTop: spacing.xl },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  heading: { paddingHorizontal: spacing.page, paddingTop: spacing.md, paddingBottom: spacing.sm },
  jumpHeading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    backgroundColor: colors.light.background
  }
})
