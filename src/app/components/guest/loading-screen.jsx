import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { LOOK_IDS } from '#shared/looks/catalog.js'
import { spacing } from '#shared/tokens.js'

/** The layout of Join, which is what an event that is not cached shows first. */
export function LoadingScreen () {
  return (
    <Page header={<Header />} banner={null}>
      <SkeletonGroup style={styles.group}>
        <Skeleton width={170} height={14} />
        <Skeleton width='80%' height={38} />
        <Skeleton height={88} />
        <View style={styles.looks}>
          {LOOK_IDS.map(look => <Skeleton key={look} style={styles.look} />)}
        </View>
        <Skeleton width={80} height={14} />
        <Skeleton height={54} />
      </SkeletonGroup>
    </Page>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  looks: { flexDirection: 'row', gap: spacing.sm },
  look: { flex: 1, aspectRatio: 3 / 4 }
})
