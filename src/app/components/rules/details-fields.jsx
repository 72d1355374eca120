import dayjs from 'dayjs'

import { useSession } from '#app/api/session.jsx'
import { TextField } from '#app/components/common/field.jsx'
import { formatDuration } from '#shared/time-format.js'

import { DateTimeField } from './date-time-field.jsx'
import { moveStart } from './event-rules.js'

export function DetailsFields ({ rules, errors, liveEvent, onChange }) {
  const { clock } = useSession()
  const durationMs = dayjs(rules.ends_at).diff(rules.starts_at)
  const startsAtOnce = !liveEvent && dayjs(rules.starts_at).isBefore(clock.now())

  return (
    <>
      <TextField
        label='Event name'
        value={rules.name}
        error={errors.name}
        placeholder='Sam turns thirty'
        autoCapitalize='sentences'
        enterKeyHint='done'
        onChangeText={name => onChange({ name })}
      />
      <DateTimeField
        label='Start'
        value={rules.starts_at}
        disabled={Boolean(liveEvent)}
        hint={startsAtOnce && 'That’s already past, so the event goes live straight away.'}
        onChange={startsAt => onChange(moveStart({ rules, startsAt }))}
      />
      <DateTimeField
        label='End'
        value={rules.ends_at}
        error={errors.ends_at}
        hint={durationMs > 0 && `Cameras are open for ${formatDuration(durationMs)}.`}
        onChange={endsAt => onChange({ ends_at: endsAt })}
      />
    </>
  )
}
