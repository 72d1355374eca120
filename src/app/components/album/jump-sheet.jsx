import { View } from 'react-native'

import { ListRow } from '#app/components/common/list-row.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { formatCount } from '#shared/count-format.js'

/** Lists the hours of a grid's `rows`. `onJump` gets the index of the chosen heading. */
export function JumpSheet ({ isOpen, rows, onJump, onClose }) {
  return (
    <Sheet isOpen={isOpen} title='Jump to' onClose={onClose}>
      <HourList rows={rows} onJump={onJump} />
    </Sheet>
  )
}

function HourList ({ rows, onJump }) {
  const hours = []
  rows.forEach((row, rowIndex) => {
    if (row.type === 'heading') hours.push({ ...row, rowIndex, photoCount: 0 })
    else hours.at(-1).photoCount += row.photos.length
  })

  return (
    <View>
      {hours.map((hour, index) => (
        <ListRow
          key={hour.key}
          title={hour.title}
          description={formatCount(hour.photoCount, 'photo')}
          isLast={index === hours.length - 1}
          onPress={() => onJump(hour.rowIndex)}
        />
      ))}
    </View>
  )
}
