import './album-tabs.css'
import { formatNumber } from '#shared/count-format.js'
import { RadioOption } from '#web/components/common/radio-option.jsx'

/** `tabs` is a list of `{ id, label, count }`; `count` is undefined until it is known. */
export function AlbumTabs ({ tabs, selectedId, onSelect }) {
  return (
    <div class='album-tabs' role='radiogroup' aria-label='Whose photos'>
      {tabs.map(({ id, label, count }) => (
        <RadioOption
          key={id}
          class='album-tab'
          name='album-tab'
          checked={id === selectedId}
          onChange={() => onSelect(id)}
        >
          <span>{count === undefined ? label : `${label} ${formatNumber(count)}`}</span>
        </RadioOption>
      ))}
    </div>
  )
}
