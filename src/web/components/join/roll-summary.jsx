import './roll-summary.css'
import { formatShortDateTime } from '#shared/time-format.js'
import { Display } from '#web/components/common/display.jsx'
import { useServices } from '#web/hooks/use-services.js'

function describeReveal (event, now) {
  if (event.visibility === 'host_only') return 'For the host’s eyes'
  if (event.reveal_mode === 'instant') return 'Reveal: instant'
  return `Reveal: ${formatShortDateTime(event.reveal_at, now)}`
}

export function RollSummary ({ event }) {
  const { session } = useServices()

  return (
    <Display class='roll-summary'>
      <p class='numeral'>{event.shots_per_guest}</p>
      <div class='display-label'>
        <p>Shots on your roll</p>
        <p class='secondary'>{describeReveal(event, session.now())}</p>
      </div>
    </Display>
  )
}
