import './look-switcher.css'
import { LOOKS } from '#shared/looks/catalog.js'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

export function LookSwitcher ({ isDisabled }) {
  const { session } = useServices()
  const { look, allowedLooks } = useSessionSnapshot()

  return (
    <div class='look-switcher' role='radiogroup' aria-label='Look'>
      {allowedLooks.map(lookId => (
        <label key={lookId} class='look-switcher-option'>
          <input
            class='option-input'
            type='radio'
            name='look'
            checked={lookId === look}
            disabled={isDisabled}
            onChange={() => session.selectLook(lookId)}
          />
          <span class='display-label'>{LOOKS[lookId].label}</span>
        </label>
      ))}
    </div>
  )
}
