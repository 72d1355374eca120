// The system's date and time pickers: a dialog on Android, and a sheet of ours on iOS.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { colors } from '#shared/tokens.js'

function AndroidPicker ({ isOpen, mode, value, minimumDate, onConfirm, onClose }) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open({
    mode,
    value,
    minimumDate,
    onValueChange: (_, date) => onConfirm(date),
    onDismiss: onClose
  }))

  useEffect(() => {
    if (isOpen) openDialog()
  }, [isOpen])

  return null
}

function IosPickerForm ({ mode, value, minimumDate, onConfirm }) {
  const [selection, setSelection] = useState(value)

  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        accentColor={colors.light.accentText}
        themeVariant='light'
        onValueChange={(_, date) => setSelection(date)}
        style={styles.picker}
      />
      <Button label='Done' onPress={() => onConfirm(selection)} />
    </>
  )
}

function IosPicker ({ isOpen, title, onClose, ...props }) {
  return <Sheet isOpen={isOpen} title={title} onClose={onClose}><IosPickerForm {...props} /></Sheet>
}

/**
 * `Picker` takes `{ isOpen, mode: 'date' | 'time', title, value, minimumDate, onConfirm, onClose }`.
 * Only the part of the confirmed Date that `mode` names is meaningful.
 */
export function createDatePicker () {
  return { Picker: Platform.OS === 'ios' ? IosPicker : AndroidPicker }
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' }
})
