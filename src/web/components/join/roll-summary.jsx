import './roll-summary.css'
import { describeReveal } from '#shared/guest/wording.js'
import { Display } from '#web/components/common/display.jsx'
import { useServices } from '#web/hooks/use-services.js'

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
