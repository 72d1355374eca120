import './countdown.css'
import { formatCountdown } from '#shared/time-format.js'
import { useRemainingTime } from '#web/hooks/use-remaining-time.js'
import { Display } from './display.jsx'
import { Icon } from './icon.jsx'

/** Chrome's translator replaces the text nodes that it translates, which would stop the time. */
export function Countdown ({ label, icon, time, caption }) {
  const remainingMs = useRemainingTime(time)

  return (
    <Display class='countdown'>
      <p class='countdown-label display-label'>{label}{icon && <Icon path={icon} size={16} />}</p>
      <p class='countdown-time numeral' role='timer' translate={false}>
        {formatCountdown(remainingMs)}
      </p>
      {caption && <p class='display-label secondary'>{caption}</p>}
    </Display>
  )
}
