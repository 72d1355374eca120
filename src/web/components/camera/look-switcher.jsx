import './look-switcher.css'
import { LOOKS } from '#shared/looks/catalog.js'
import { RadioOption } from '#web/components/common/radio-option.jsx'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

export function LookSwitcher ({ isDisabled }) {
  const { session } = useServices()
  const { look, allowedLooks } = useSessionSnapshot()

  return (
    <div class='look-switcher' role='radiogroup' aria-label='Look'>
      {allowedLooks.map(lookId => (
        <RadioOption
          key={lookId}
          class='look-switcher-option'
          name='look'
          checked={lookId === look}
          disabled={isDisabled}
          onChange={() => session.selectLook(lookId)}
        >
          <span class='display-label'>{LOOKS[lookId].label}</span>
        </RadioOption>
      ))}
    </div>
  )
}
