// Stands in for the system's pickers with a field that can be typed into or stepped.
import dayjs from 'dayjs'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, IconButton } from '#app/components/common/button.jsx'
import { TextField } from '#app/components/common/field.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'

const MODES = {
  date: { format: 'YYYY-MM-DD', step: [1, 'day'], parse: text => dayjs(text) },
  time: { format: 'HH:mm', step: [30, 'minute'], parse: text => dayjs(`2000-01-01 ${text}`) }
}

function PickerForm ({ mode, value, onConfirm }) {
  const { format, step: [amount, unit], parse } = MODES[mode]
  const [text, setText] = useState(dayjs(value).format(format))
  const parsed = parse(text)
  const isValid = parsed.isValid() && parsed.format(format) === text
  const stepBy = direction => setText(parsed.add(direction * amount, unit).format(format))

  return (
    <>
      <View style={styles.row}>
        <IconButton icon='minus' label='Earlier' disabled={!isValid} onPress={() => stepBy(-1)} />
        <TextField aria-label={format} value={text} onChangeText={setText} style={styles.field} />
        <IconButton icon='plus' label='Later' disabled={!isValid} onPress={() => stepBy(1)} />
      </View>
      <Button label='Done' disabled={!isValid} onPress={() => onConfirm(parsed.toDate())} />
    </>
  )
}

function Picker ({ isOpen, title, onClose, ...props }) {
  return <Sheet isOpen={isOpen} title={title} onClose={onClose}><PickerForm {...props} /></Sheet>
}

export function createFakeDatePicker () {
  return { Picker }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 }
})
