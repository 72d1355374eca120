import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'

import { useSession } from '#app/api/session.jsx'
import { useRemainingTime } from '#app/hooks/use-remaining-time.js'
import { formatCountdown, formatDuration } from '#shared/time-format.js'
import { fontSizes } from '#shared/tokens.js'

import { Text } from './text.jsx'

// The advance of a Departure Mono glyph, as a fraction of the font size.
const GLYPH_WIDTH_RATIO = 7 / 11

function getFittingVariant ({ text, width }) {
  const fits = variant => text.length * fontSizes[variant] * GLYPH_WIDTH_RATIO <= width
  return ['numeralLarge', 'numeral'].find(fits) ?? 'headlineLarge'
}

/** Owns its timer, so that a tick re-renders nothing else. `clock` defaults to the host's. */
export function Countdown ({ targetAt, clock, onZero }) {
  const session = useSession()
  const remainingMs = useRemainingTime({ targetAt, clock: clock ?? session.clock })
  const [width, setWidth] = useState(Infinity)
  const handleZero = useEffectEvent(() => onZero?.())
  const isZero = remainingMs === 0

  useEffect(() => {
    if (isZero) handleZero()
  }, [isZero, targetAt])

  const text = formatCountdown(remainingMs)

  return (
    <View
      accessible
      role='timer'
      aria-label={formatDuration(remainingMs)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Text role='none' variant={getFittingVariant({ text, width })} allowFontScaling={false}>{text}</Text>
    </View>
  )
}
