import './look-picker.css'
import { LOOK_IDS, LOOKS } from '#shared/looks/catalog.js'
import bwSampleUrl from '#shared/looks/samples/sunset-bw.webp'
import normalSampleUrl from '#shared/looks/samples/sunset-normal.webp'
import retroSampleUrl from '#shared/looks/samples/sunset-retro.webp'
import { RadioOption } from '#web/components/common/radio-option.jsx'
import { useServices, useSessionSnapshot } from '#web/hooks/use-services.js'

const SAMPLE_URLS = { normal: normalSampleUrl, retro: retroSampleUrl, bw: bwSampleUrl }

/** The looks that the host allows, each on the same sample photograph. */
export function LookPicker () {
  const { session } = useServices()
  const { look, allowedLooks } = useSessionSnapshot()

  return (
    <div class='look-picker' role='radiogroup' aria-label='Look'>
      {allowedLooks.map(lookId => (
        <RadioOption
          key={lookId}
          class='look-picker-option'
          name='look'
          checked={lookId === look}
          onChange={() => session.selectLook(lookId)}
        >
          <span class='look-picker-sample'><img src={SAMPLE_URLS[lookId]} alt='' /></span>
          <span class='label'>{LOOKS[lookId].label}</span>
        </RadioOption>
      ))}
      {allowedLooks.length < LOOK_IDS.length && (
        <p class='hint look-picker-description'>{LOOKS[look].description}</p>
      )}
    </div>
  )
}
