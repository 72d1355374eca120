import { useState } from 'react'
import { View } from 'react-native'

import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { formatCount } from '#shared/count-format.js'
import { LOOKS } from '#shared/looks/catalog.js'
import { formatDateTime } from '#shared/time-format.js'
import { spacing } from '#shared/tokens.js'

import { BackToCameraButton } from './back-to-camera-button.jsx'
import { TestShotComparison } from './test-shot-comparison.jsx'
import { TestShotPicture } from './test-shot-picture.jsx'

export function TestShotGallery ({ shots, onClose }) {
  const styles = useStyles()
  const [openShotId, setOpenShotId] = useState(null)
  const openShot = shots.find(shot => shot.id === openShotId)
  const caption = shots.length > 0 && formatCount(shots.length, 'shot')
  useBackHandler(onClose)

  if (openShot) return <TestShotComparison shot={openShot} onClose={() => setOpenShotId(null)} />

  return (
    <Page
      header={<Header title='Test shots' caption={caption} onBack={onClose} />}
      banner={null}
      footer={<BackToCameraButton onPress={onClose} />}
    >
      {shots.length === 0
        ? <EmptyState title='No test shots yet' message='Take one, then see it in all three looks.' />
        : <Text color='textSecondary'>Tap a shot to compare the looks. These never leave your phone.</Text>}
      <View style={styles.grid}>
        {shots.map(shot => (
          <Touchable
            key={shot.id}
            aria-label={`Test shot, ${LOOKS[shot.look].name}, ${formatDateTime(shot.takenAt)}`}
            style={styles.cell}
            onPress={() => setOpenShotId(shot.id)}
          >
            <View style={styles.frame}><TestShotPicture shot={shot} /></View>
            <Text variant='label' maxFontSizeMultiplier={1.5}>{LOOKS[shot.look].label}</Text>
          </Touchable>
        ))}
      </View>
    </Page>
  )
}

const CELL_PADDING = spacing.xs / 2

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING, rowGap: spacing.md },
  cell: { width: '33.33%', gap: spacing.xs, paddingHorizontal: CELL_PADDING },
  frame: { aspectRatio: 3 / 4, backgroundColor: colors.filmFrame }
}))
