import dayjs from 'dayjs'

import { useSession } from '#app/api/session.jsx'
import { TextField } from '#app/components/common/field.jsx'
import { formatDuration } from '#shared/time-format.js'

import { DateTimeField } from './date-time-field.jsx'
import { moveStart, setEndTime } from './event-rules.js'

function getStartHint ({ rules, liveEvent, now }) {
  if (liveEvent) return 'The event is live, so its start can’t change.'
  return dayjs(rules.starts_at).isBefore(now) && 'That’s already past, so the event goes live straight away.'
}

export function DetailsFields ({ rules, errors, liveEvent, onChange }) {
  const { clock } = useSession()
  const durationMs = dayjs(rules.ends_at).diff(rules.starts_at)

  function changeEnd (endsAt, mode) {
    onChange(mode === 'time' ? setEndTime({ rules, endsAt }) : { ends_at: endsAt })
  }

  return (
    <>
      <TextField
        label='Event name'
        value={rules.name}
        error={errors.name}
        placeholder='e.g. Sam turns thirty'
        autoCapitalize='sentences'
        enterKeyHint='done'
        onChangeText={name => onChange({ name })}
      />
      <DateTimeField
        label='Start'
        value={rules.starts_at}
        disabled={Boolean(liveEvent)}
        hint={getStartHint({ rules, liveEvent, now: clock.now() })}
        onChange={startsAt => onChange(moveStart({ rules, startsAt }))}
      />
      <DateTimeField
        label='End'
        value={rules.ends_at}
        error={errors.ends_at}
        hint={durationMs > 0 && `Cameras are open for ${formatDuration(durationMs)}.`}
        onChange={changeEnd}
      />
    </>
  )
}
