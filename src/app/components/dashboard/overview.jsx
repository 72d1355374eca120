import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { TileButton } from '#app/components/common/button.jsx'
import { FilmStrip } from '#app/components/common/film-strip.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { RulesSheets } from '#app/components/rules/rules-sheets.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import {
  buildAlbumPath, buildGuestPath, buildSharePath, buildTestCameraPath, buildUpgradePath
} from '#app/routes.js'
import { spacing } from '#shared/tokens.js'

import { CapacityNotice } from './capacity-notice.jsx'
import { StatusPanel } from './status-panel.jsx'

function ActionTile (props) {
  const isLargeText = useIsLargeText()
  return <TileButton isSizedByLabel style={isLargeText && styles.halfWidthTile} {...props} />
}

function ActionTiles ({ event }) {
  const navigate = useNavigate()
  const [isShowingRules, setIsShowingRules] = useState(false)
  const { id: eventId, join_code: joinCode, default_look: look, state } = event

  return (
    <View style={styles.tiles}>
      <ActionTile icon='qrcode' label='Share' onPress={() => navigate(buildSharePath({ eventId }))} />
      {state === 'draft' && (
        <ActionTile
          icon='camera-outline'
          label='Test'
          aria-label='Test camera'
          onPress={() => navigate(buildTestCameraPath({ look }))}
        />
      )}
      {state === 'live' && (
        <ActionTile
          icon='camera-outline'
          label='Shoot'
          onPress={() => navigate(buildGuestPath({ joinCode }))}
        />
      )}
      <ActionTile icon='tune-variant' label='Rules' onPress={() => setIsShowingRules(true)} />
      <ActionTile
        icon='account-plus-outline'
        label='Upgrade'
        onPress={() => navigate(buildUpgradePath({ eventId }))}
      />
      <RulesSheets event={event} isOpen={isShowingRules} onClose={() => setIsShowingRules(false)} />
    </View>
  )
}

function describeAlbum (event) {
  if (event.photo_count === 0) return 'no photos yet'
  return event.is_unlocked ? 'developed' : 'developing'
}

function AlbumStrip ({ event }) {
  const navigate = useNavigate()

  return (
    <Touchable
      aria-label={`Album, ${describeAlbum(event)}`}
      onPress={() => navigate(buildAlbumPath({ eventId: event.id }))}
      style={styles.album}
    >
      <View style={styles.albumHeading}>
        <Text variant='label' maxFontSizeMultiplier={1.3} style={styles.albumTitle}>
          Album · {describeAlbum(event)}
        </Text>
        <Text variant='label' maxFontSizeMultiplier={1.3}>Open →</Text>
      </View>
      <FilmStrip photos={event.cover_photos} />
    </Touchable>
  )
}

/** Everything above the guest list. */
export function Overview ({ event, onCountdownZero }) {
  return (
    <View style={styles.overview}>
      <StatusPanel event={event} onCountdownZero={onCountdownZero} />
      <CapacityNotice event={event} />
      <ActionTiles event={event} />
      <AlbumStrip event={event} />
    </View>
  )
}

export function DashboardSkeleton () {
  return (
    <SkeletonGroup style={styles.overview}>
      <Skeleton height={186} />
      <View style={styles.tiles}>
        {[0, 1, 2, 3].map(index => <Skeleton key={index} height={60} style={styles.tileSkeleton} />)}
      </View>
      <Skeleton height={136} />
      <Skeleton height={200} />
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidthTile: { flexBasis: '40%' },
  tileSkeleton: { flex: 1 },
  album: { gap: spacing.xs },
  albumHeading: { flexDirection: 'row', gap: spacing.sm },
  albumTitle: { flex: 1 }
})
