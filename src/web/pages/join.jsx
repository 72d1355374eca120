import './join.css'
import { mdiCameraOutline, mdiLockOutline } from '@mdi/js'
import { useRef, useState } from 'preact/hooks'

import { describeNameError, HOST_ONLY_NOTICE } from '#shared/guest/wording.js'
import { MAX_GUEST_NAME_LENGTH, validateName } from '#shared/names.js'
import { CameraHelp } from '#web/components/camera/camera-help.jsx'
import { Button } from '#web/components/common/button.jsx'
import { ErrorNotice } from '#web/components/common/error-notice.jsx'
import { Notice } from '#web/components/common/notice.jsx'
import { TextField } from '#web/components/common/text-field.jsx'
import { LookPicker } from '#web/components/join/look-picker.jsx'
import { RollSummary } from '#web/components/join/roll-summary.jsx'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { LegalLinks } from '#web/components/layout/legal-links.jsx'
import { PageHeading } from '#web/components/layout/page-heading.jsx'
import { Page } from '#web/components/layout/page.jsx'
import { RecoveryHint } from '#web/components/recovery/recovery-hint.jsx'
import { useJoin } from '#web/hooks/use-join.js'
import { useSessionSnapshot } from '#web/hooks/use-services.js'

const FORM_ID = 'join-form'
const BUTTON_LABELS = { idle: 'Pick up the camera', camera: 'Opening the camera…', request: 'Loading your film…' }

function getNameError ({ name, hasSubmitted }) {
  const code = validateName(name, MAX_GUEST_NAME_LENGTH)
  const isShown = code === 'name_too_long' || (code && hasSubmitted)
  return isShown ? describeNameError(code) : null
}

export function JoinPage ({ name, onNameChange }) {
  const { event } = useSessionSnapshot()
  const { step, cameraErrorKind, errorCode, join } = useJoin()
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const nameInputRef = useRef(null)
  const isBusy = step !== 'idle'

  function handleSubmit (submitEvent) {
    submitEvent.preventDefault()
    setHasSubmitted(true)
    if (validateName(name, MAX_GUEST_NAME_LENGTH)) nameInputRef.current.focus()
    else join(name)
  }

  if (cameraErrorKind) return <CameraHelp errorKind={cameraErrorKind} onRetry={() => join(name)} />

  const footer = (
    <>
      {errorCode && <ErrorNotice code={errorCode} />}
      <Button type='submit' form={FORM_ID} icon={mdiCameraOutline} isBusy={isBusy}>{BUTTON_LABELS[step]}</Button>
    </>
  )

  return (
    <Page class='join' banner={<ConnectionBanner />} footer={footer}>
      <PageHeading label='You’re invited to shoot' title={event.name} />
      <RollSummary event={event} />
      {event.visibility === 'host_only' && <Notice icon={mdiLockOutline}>{HOST_ONLY_NOTICE}</Notice>}
      <LookPicker />
      <form id={FORM_ID} noValidate onSubmit={handleSubmit}>
        <TextField
          label='Your name'
          inputRef={nameInputRef}
          value={name}
          error={getNameError({ name, hasSubmitted })}
          name='name'
          dir='auto'
          autocomplete='given-name'
          autocapitalize='words'
          enterkeyhint='go'
          spellcheck={false}
          onInput={inputEvent => onNameChange(inputEvent.currentTarget.value)}
        />
      </form>
      <p class='hint'>No app, no account. We’ll ask to use your camera next.</p>
      <div class='join-links'>
        <RecoveryHint />
        <LegalLinks />
      </div>
    </Page>
  )
}
