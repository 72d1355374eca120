import './hour-picker.css'
import { mdiUnfoldMoreHorizontal } from '@mdi/js'
import { useMemo } from 'preact/hooks'

import { Icon } from '#web/components/common/icon.jsx'

/** Shows the hour at the top of a long album, and jumps to another with the system's own picker. */
export function HourPicker ({ rows, topIndex, onSelectRow }) {
  const headings = useMemo(
    () => rows.flatMap((row, rowIndex) => row.type === 'heading' ? { ...row, rowIndex } : []),
    [rows]
  )
  if (headings.length < 2) return null
  const currentHeading = headings.findLast(heading => heading.rowIndex <= topIndex)

  return (
    <div class='dark hour-picker'>
      <select
        class='option-input'
        aria-label='Jump to a time'
        value={currentHeading.rowIndex}
        onChange={event => onSelectRow(Number(event.currentTarget.value))}
      >
        {headings.map(({ key, title, rowIndex }) => <option key={key} value={rowIndex}>{title}</option>)}
      </select>
      <span class='display-label' aria-hidden='true'>
        {currentHeading.title}<Icon path={mdiUnfoldMoreHorizontal} size={18} />
      </span>
    </div>
  )
}
