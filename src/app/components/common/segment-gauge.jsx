import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useColors, useThemeName } from '#app/styles/theme.jsx'

function createSegmentsPath ({ start, end, fillRatio }) {
  let path = ''
  for (let index = start; index < end; index++) path += `M${index} 0h${fillRatio}v1h-${fillRatio}z`
  return path
}

/**
 * `total` segments, of which the first `value` are lit. Two paths draw them, so that a list of
 * gauges stays cheap. It is decorative unless it has a `label`.
 */
export const SegmentGauge = memo(function SegmentGauge ({
  value, total, height = 10, fillRatio = 0.82, color = 'text', label, style
}) {
  const colors = useColors()
  const unlitColor = useThemeName() === 'dark' ? colors.divider : colors.border
  const litCount = Math.max(0, Math.min(value, total))
  const accessibility = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': total,
        'aria-valuenow': litCount
      }
    : { 'aria-hidden': true }

  return (
    <View style={[{ height }, style]} {...accessibility}>
      <Svg width='100%' height={height} viewBox={`0 0 ${total - 1 + fillRatio} 1`} preserveAspectRatio='none'>
        <Path d={createSegmentsPath({ start: 0, end: litCount, fillRatio })} fill={colors[color]} />
        <Path d={createSegmentsPath({ start: litCount, end: total, fillRatio })} fill={unlitColor} />
      </Svg>
    </View>
  )
})
