import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { createThemedStyles, useColors } from '#app/styles/theme.jsx'
import { spacing } from '#shared/tokens.js'

import { PhotoImage } from './photo-image.jsx'

const EDGE_HEIGHT = 15
const PERFORATION_COUNT = 25
// A perforation and a gap are one unit each, with a gap at both ends.
const EDGE_LENGTH = 2 * PERFORATION_COUNT + 1

function Perforations () {
  const colors = useColors()
  const y = EDGE_HEIGHT / 2

  return (
    <Svg width='100%' height={EDGE_HEIGHT} viewBox={`0 0 ${EDGE_LENGTH} ${EDGE_HEIGHT}`} preserveAspectRatio='none'>
      <Line
        x1={1}
        x2={EDGE_LENGTH - 1}
        y1={y}
        y2={y}
        stroke={colors.filmForeground}
        strokeWidth={6}
        strokeDasharray={[1, 1]}
      />
    </Svg>
  )
}

/**
 * A decorative strip of `frameCount` frames. It shows `photos` (sharp once they have a thumbnail)
 * or whatever `renderFrame(index)` returns; the remaining frames are unexposed.
 */
export function FilmStrip ({ photos = [], frameCount = 5, renderFrame, style }) {
  const styles = useStyles()

  function renderPhoto (index) {
    const photo = photos[index]
    if (!photo) return null
    const path = photo.thumbnail_url ?? photo.blurred_url
    return <PhotoImage path={path} style={styles.photo} />
  }

  return (
    <View aria-hidden style={[styles.strip, style]}>
      <Perforations />
      <View style={styles.frames}>
        {Array.from({ length: frameCount }, (_, index) => (
          <View key={index} style={styles.frame}>{(renderFrame ?? renderPhoto)(index)}</View>
        ))}
      </View>
      <Perforations />
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  strip: { backgroundColor: colors.film },
  frames: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  frame: { flex: 1, aspectRatio: 3 / 4, overflow: 'hidden', backgroundColor: colors.filmFrame },
  photo: { flex: 1 }
}))
