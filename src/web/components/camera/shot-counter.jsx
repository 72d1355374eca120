import './shot-counter.css'
import { useState } from 'preact/hooks'

import { padNumber } from '#shared/time-format.js'

// The outgoing digit is a pseudo-element, so the counter's text is always the current number.
function RollingDigit ({ digit }) {
  const [digits, setDigits] = useState({ current: digit })
  if (digits.current !== digit) setDigits({ current: digit, previous: digits.current })

  return <span key={digits.current} class='shot-counter-digit' data-previous={digits.previous}>{digit}</span>
}

export function ShotCounter ({ shotsLeft }) {
  const [tens, units] = padNumber(shotsLeft)

  return (
    <div class='shot-counter'>
      <p class='numeral' role='status' aria-label='Shots left'>
        <RollingDigit digit={tens} /><RollingDigit digit={units} />
      </p>
      <p class='display-label secondary' aria-hidden='true'>{shotsLeft === 1 ? 'Shot' : 'Shots'} left</p>
    </div>
  )
}

/** One segment for each shot of the roll, lit while that shot is unused. */
export function ShotGauge ({ shotsLeft, shotsPerGuest }) {
  return (
    <div class='shot-gauge' aria-hidden='true'>
      {Array.from({ length: shotsPerGuest }, (_, index) => (
        <span key={index} class={index < shotsLeft ? 'shot-gauge-lit' : ''} />
      ))}
    </div>
  )
}
