import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { expect, jest, test } from '@jest/globals'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, render, screen, userEvent } from '@testing-library/react-native'

import { createDatePicker } from '#app/platform/date-picker.jsx'
import { phone } from '#test/app/support/phone.js'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: require('@jest/globals').jest.fn() }
}))

const PICKED_DATE = new Date('2027-07-03T18:00:00Z')

function openPicker () {
  const { Picker } = createDatePicker()
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() }
  const createElement = () => <Picker isOpen mode='date' title='Start date' value={new Date(0)} {...handlers} />
  DateTimePickerAndroid.open.mockClear()
  render(createElement(), { wrapper: BottomSheetModalProvider })
  return { ...handlers, rerender: () => screen.rerender(createElement()) }
}

test('on iOS a selection is confirmed only by Done', async () => {
  const { onConfirm } = openPicker()
  const doneButton = await screen.findByRole('button', { name: 'Done' })

  act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, PICKED_DATE))
  expect(onConfirm).not.toHaveBeenCalled()

  await userEvent.press(doneButton)
  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE)
})

test('on Android the dialog’s value is confirmed', () => {
  phone.runAndroid()
  const { onConfirm } = openPicker()

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE)

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE)
})

test('on Android a re-render does not reopen the dialog', () => {
  phone.runAndroid()
  const { rerender } = openPicker()

  rerender()

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})
