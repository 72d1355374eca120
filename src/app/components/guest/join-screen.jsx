import { useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { CameraUnavailable } from '#app/components/camera/camera-unavailable.jsx'
import { LookPicker } from '#app/components/camera/look-picker.jsx'
import { useCameraDevices } from '#app/components/camera/use-camera-devices.js'
import { Button } from '#app/components/common/button.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { TextField } from '#app/components/common/field.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { describeNameError, describeReveal, HOST_ONLY_NOTICE } from '#shared/guest/wording.js'
import bwSample from '#shared/looks/samples/sunset-bw.webp'
import normalSample from '#shared/looks/samples/sunset-normal.webp'
import retroSample from '#shared/looks/samples/sunset-retro.webp'
import { MAX_GUEST_NAME_LENGTH, validateName } from '#shared/names.js'
import { spacing } from '#shared/tokens.js'

import { getEventNameVariant } from './event-name-variant.js'
import { GuestBanner } from './guest-banner.jsx'
import { LegalLinks } from './legal-links.jsx'
import { RecoveryHint } from './recovery-hint.jsx'

const LOOK_SAMPLES = { normal: normalSample, retro: retroSample, bw: bwSample }

export function JoinScreen ({ session, snapshot }) {
  const { event } = snapshot
  const cameraDevices = useCameraDevices()
  const nameInputRef = useRef(null)
  const [name, setName] = useState('')
  const [nameError, setNameError] = useState(null)
  const [isJoining, setIsJoining] = useState(false)

  function changeName (nextName) {
    setName(nextName)
    setNameError(null)
  }

  // The camera comes first, so that a phone that cannot shoot takes no guest slot.
  async function joinEvent () {
    const errorCode = validateName(name, MAX_GUEST_NAME_LENGTH)
    if (errorCode) {
      setNameError(describeNameError(errorCode))
      nameInputRef.current.focus()
      return
    }

    Keyboard.dismiss()
    setIsJoining(true)
    try {
      if (await cameraDevices.requestDevices()) await session.join(name)
    } catch (error) {
      showError(error)
    } finally {
      setIsJoining(false)
    }
  }

  if (cameraDevices.errorCode) {
    return (
      <CameraUnavailable
        errorCode={cameraDevices.errorCode}
        header={<Header title={event.name} />}
        shotsLeft={event.shots_per_guest}
        onRetry={joinEvent}
      />
    )
  }

  return (
    <Page
      header={<Header />}
      banner={<GuestBanner session={session} snapshot={snapshot} />}
      footer={(
        <Button label='Pick up the camera' icon='camera-outline' isBusy={isJoining} onPress={joinEvent} />
      )}
    >
      <View style={styles.heading}>
        <Text variant='label'>You’re invited to shoot</Text>
        <Text variant={getEventNameVariant(event.name)}>{event.name}</Text>
      </View>
      <DisplayPanel style={styles.panel}>
        <Text variant='numeralLarge'>{event.shots_per_guest}</Text>
        <View style={styles.panelText}>
          <Text variant='displayLabel'>Shots on your roll</Text>
          <Text variant='displayLabel' color='textSecondary'>{describeReveal(event, session.now())}</Text>
        </View>
      </DisplayPanel>
      {event.visibility === 'host_only' && <Notice icon='lock-outline' message={HOST_ONLY_NOTICE} />}
      <LookPicker
        looks={snapshot.allowedLooks}
        sources={LOOK_SAMPLES}
        value={snapshot.look}
        onChange={look => session.selectLook(look)}
      />
      <TextField
        ref={nameInputRef}
        label='Your name'
        hint='No account needed. We’ll ask to use your camera next.'
        error={nameError}
        value={name}
        onChangeText={changeName}
        onSubmitEditing={joinEvent}
        autoCapitalize='words'
        autoComplete='given-name'
        autoCorrect={false}
        enterKeyHint='go'
      />
      <View>
        <RecoveryHint />
        <Text variant='secondary'>By joining you agree to the terms.</Text>
        <LegalLinks />
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  panelText: { flex: 1, gap: spacing.xs }
})
