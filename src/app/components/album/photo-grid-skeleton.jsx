import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { spacing } from '#shared/tokens.js'

import { COLUMN_COUNT, TILE_GAP, useTileSize } from './use-tile-size.js'

const ROW_COUNT = 5

export function PhotoGridSkeleton () {
  const tileSize = useTileSize()

  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={120} height={spacing.md} style={styles.heading} />
      {Array.from({ length: ROW_COUNT }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_, column) => <Skeleton key={column} {...tileSize} />)}
        </View>
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: TILE_GAP, overflow: 'hidden' },
  heading: { marginLeft: spacing.page, marginTop: spacing.md, marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: TILE_GAP }
})
