import './album-tabs.css'
import { formatNumber } from '#shared/count-format.js'

/** `tabs` is a list of `{ id, label, count }`; `count` is undefined until it is known. */
export function AlbumTabs ({ tabs, selectedId, onSelect }) {
  return (
    <div class='album-tabs' role='radiogroup' aria-label='Whose photos'>
      {tabs.map(({ id, label, count }) => (
        <label key={id} class='album-tab'>
          <input
            class='option-input'
            type='radio'
            name='album-tab'
            checked={id === selectedId}
            onChange={() => onSelect(id)}
          />
          <span>{count === undefined ? label : `${label} ${formatNumber(count)}`}</span>
        </label>
      ))}
    </div>
  )
}
