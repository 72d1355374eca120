import { useRef, useState } from 'react'
import { Keyboard, Linking, StyleSheet, View } from 'react-native'

import { CameraUnavailable } from '#app/components/camera/camera-unavailable.jsx'
import { LookPicker } from '#app/components/camera/look-picker.jsx'
import { useCameraDevices } from '#app/components/camera/use-camera-devices.js'
import { Button } from '#app/components/common/button.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { TextField } from '#app/components/common/field.jsx'
import { showError } from '#app/components/common/flash-messages.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useServices } from '#app/hooks/use-services.js'
import bwSample from '#shared/looks/samples/sunset-bw.webp'
import normalSample from '#shared/looks/samples/sunset-normal.webp'
import retroSample from '#shared/looks/samples/sunset-retro.webp'
import { getErrorMessage } from '#shared/messages.js'
import { MAX_GUEST_NAME_LENGTH, validateName } from '#shared/names.js'
import { sizes, spacing } from '#shared/tokens.js'

import { getRevealLabel } from './describe-reveal.js'
import { getEventNameVariant } from './event-name-variant.js'
import { GuestBanner } from './guest-banner.jsx'
import { RecoveryHint } from './recovery-hint.jsx'

const LOOK_SAMPLES = { normal: normalSample, retro: retroSample, bw: bwSample }
const LEGAL_PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
  { label: 'Support', path: '/support' }
]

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
      setNameError(getErrorMessage(errorCode))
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
        lead={`Your ${event.shots_per_guest} shots are waiting.`}
        onRetry={joinEvent}
      />
    )
  }

  return (
    <Page
      header={<Header />}
      banner={<GuestBanner snapshot={snapshot} />}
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
          <Text variant='displayLabel' color='textSecondary'>
            {getRevealLabel({ event, now: session.now() })}
          </Text>
        </View>
      </DisplayPanel>
      {event.visibility === 'host_only' && (
        <Notice icon='lock-outline' message='Only the host will see this album, your own shots included.' />
      )}
      <LookPicker
        looks={snapshot.allowedLooks}
        sources={LOOK_SAMPLES}
        value={snapshot.look}
        onChange={look => session.selectLook(look)}
      />
      <TextField
        ref={nameInputRef}
        label='Your name'
        hint='We’ll ask to use your camera next.'
        error={nameError}
        value={name}
        onChangeText={changeName}
        onSubmitEditing={joinEvent}
        autoCapitalize='words'
        autoComplete='given-name'
        autoCorrect={false}
        returnKeyType='go'
      />
      <RecoveryHint />
      <LegalLinks />
    </Page>
  )
}

function LegalLinks () {
  const { serverUrl } = useServices()
  const openPage = path => Linking.openURL(serverUrl + path)

  return (
    <View>
      <Text variant='secondary'>By joining you agree to the terms.</Text>
      <View style={styles.links}>
        {LEGAL_PAGES.map(({ label, path }) => (
          <Touchable key={path} role='link' style={styles.link} onPress={() => openPage(path)}>
            <Text variant='secondary' style={styles.linkText}>{label}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  panelText: { flex: 1, gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' }
})
