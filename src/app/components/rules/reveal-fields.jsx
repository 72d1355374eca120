import { StyleSheet, View } from 'react-native'

import { IconButton } from '#app/components/common/button.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { Field } from '#app/components/common/field.jsx'
import { OptionGroup, OptionRow } from '#app/components/common/option-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatCount } from '#shared/count-format.js'
import { formatDateTime } from '#shared/time-format.js'
import { spacing } from '#shared/tokens.js'

import { DEFAULT_DELAY_HOURS, getRevealTime, MAX_DELAY_HOURS } from './event-rules.js'

const MODE_TITLES = { instant: 'Instantly', at_end: 'When the event ends', delayed: 'Some hours after' }
const VISIBILITY_TITLES = { guests: 'Guests and me', host_only: 'Only me' }

// A long press moves by this many hours.
const LARGE_STEP_HOURS = 6

function DelayStepper ({ rules, onChange }) {
  const hours = rules.reveal_delay_hours
  const revealTime = formatDateTime(getRevealTime(rules))

  function stepBy (step) {
    onChange({ reveal_delay_hours: Math.min(Math.max(hours + step, 1), MAX_DELAY_HOURS) })
  }

  return (
    <DisplayPanel style={styles.stepper}>
      <IconButton
        icon='minus'
        label='One hour earlier'
        disabled={hours <= 1}
        onPress={() => stepBy(-1)}
        onLongPress={() => stepBy(-LARGE_STEP_HOURS)}
      />
      <View
        accessible
        role='status'
        aria-live='polite'
        aria-label={`${formatCount(hours, 'hour')} after the end: ${revealTime}`}
        style={styles.readout}
      >
        <Text variant='numeral' align='center'>{hours} h</Text>
        <Text variant='displayLabel' align='center'>{revealTime}</Text>
      </View>
      <IconButton
        icon='plus'
        label='One hour later'
        disabled={hours >= MAX_DELAY_HOURS}
        onPress={() => stepBy(1)}
        onLongPress={() => stepBy(LARGE_STEP_HOURS)}
      />
    </DisplayPanel>
  )
}

function RevealReadout ({ rules }) {
  const isInstant = rules.reveal_mode === 'instant'

  return (
    <DisplayPanel style={styles.stepper}>
      <View style={styles.readout}>
        <Text variant='displayLabel' color='textSecondary' align='center'>
          {isInstant ? 'No waiting' : 'Blurred until'}
        </Text>
        <Text variant='numeralSmall' align='center'>
          {isInstant ? 'Sharp at once' : formatDateTime(getRevealTime(rules))}
        </Text>
      </View>
    </DisplayPanel>
  )
}

export function RevealFields ({ rules, onChange }) {
  function selectMode (mode) {
    const delayHours = mode === 'delayed' ? rules.reveal_delay_hours || DEFAULT_DELAY_HOURS : 0
    onChange({ reveal_mode: mode, reveal_delay_hours: delayHours })
  }

  return (
    <>
      <OptionGroup label='Reveal'>
        {Object.entries(MODE_TITLES).map(([mode, title]) => (
          <OptionRow
            key={mode}
            title={title}
            isSelected={rules.reveal_mode === mode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </OptionGroup>
      {rules.reveal_mode === 'delayed'
        ? <DelayStepper rules={rules} onChange={onChange} />
        : <RevealReadout rules={rules} />}
      <Field
        label='Who can see it'
        hint={rules.visibility === 'host_only' && 'Guests won’t see the album, not even their own shots.'}
      >
        <OptionGroup label='Who can see it'>
          {Object.entries(VISIBILITY_TITLES).map(([visibility, title]) => (
            <OptionRow
              key={visibility}
              title={title}
              isSelected={rules.visibility === visibility}
              onPress={() => onChange({ visibility })}
            />
          ))}
        </OptionGroup>
      </Field>
    </>
  )
}

const styles = StyleSheet.create({
  stepper: { minHeight: 100, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  readout: { flex: 1 }
})
