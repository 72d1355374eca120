import dayjs from 'dayjs'
import { useState } from 'react'
import { View } from 'react-native'

import { Field } from '#app/components/common/field.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { formatTime } from '#shared/time-format.js'
import { sizes, spacing } from '#shared/tokens.js'

import { formatDateWithYear } from './event-rules.js'

const PARTS = {
  date: { icon: 'calendar-blank-outline', format: formatDateWithYear },
  time: { icon: 'clock-outline', format: formatTime }
}

function combineDateAndTime ({ date, time }) {
  return dayjs(date).hour(dayjs(time).hour()).minute(dayjs(time).minute()).startOf('minute').toISOString()
}

/** Edits an ISO time through the system's pickers. `onChange` also gets the mode: 'date' or 'time'. */
export function DateTimeField ({ label, value, error, hint, disabled, onChange }) {
  const styles = useStyles()
  const { Picker } = useServices().datePicker
  const [picker, setPicker] = useState({ mode: 'date', isOpen: false })
  const closePicker = () => setPicker({ ...picker, isOpen: false })

  function handleConfirm (picked) {
    closePicker()
    onChange(combineDateAndTime({ date: value, time: value, [picker.mode]: picked }), picker.mode)
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={styles.parts}>
        {Object.entries(PARTS).map(([mode, { icon, format }]) => (
          <Touchable
            key={mode}
            aria-label={`${label} ${mode}, ${format(value)}`}
            disabled={disabled}
            onPress={() => setPicker({ mode, isOpen: true })}
            style={[styles.part, styles[mode], error && styles.invalid]}
          >
            <Icon name={icon} size={18} color='textSecondary' />
            <Text style={styles.value}>{format(value)}</Text>
          </Touchable>
        ))}
      </View>
      <Picker
        {...picker}
        title={`${label} ${picker.mode}`}
        value={new Date(value)}
        minimumDate={picker.mode === 'date' ? dayjs().startOf('day').toDate() : undefined}
        onConfirm={handleConfirm}
        onClose={closePicker}
      />
    </Field>
  )
}

const useStyles = createThemedStyles(colors => ({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  part: {
    minHeight: 54,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.text,
    backgroundColor: colors.backgroundElevated
  },
  date: { flexGrow: 3 },
  time: { flexGrow: 1 },
  value: { flexShrink: 1 },
  invalid: { borderColor: colors.error }
}))
