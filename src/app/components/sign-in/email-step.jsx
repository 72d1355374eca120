import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useNavigate } from 'react-router-native'
import { string } from 'yup'

import { useRequestCode } from '#app/api/account.js'
import { Button } from '#app/components/common/button.jsx'
import { TextField } from '#app/components/common/field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { JoinedEventList } from '#app/components/guest/joined-event-list.jsx'
import { LegalLinks } from '#app/components/guest/legal-links.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useJoinedEvents } from '#app/guest/guest-sessions-provider.jsx'
import { useIsLargeText } from '#app/hooks/use-is-large-text.js'
import { ROUTES } from '#app/routes.js'

import { describeSignInError } from './describe-sign-in-error.js'
import { SampleStrip } from './sample-strip.jsx'

const emailSchema = string().trim().lowercase().required().matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/)

export function EmailStep ({ initialEmail, onCodeSent }) {
  const navigate = useNavigate()
  const requestCode = useRequestCode()
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const isLargeText = useIsLargeText()
  const hasRolls = useJoinedEvents().some(({ snapshot }) => snapshot.event)
  const hasSampleStrip = !hasRolls && !isLargeText
  const [email, setEmail] = useState(initialEmail)
  const [error, setError] = useState()
  // `isPending` changes only on a later render, which a double tap can precede.
  const isSendingRef = useRef(false)

  function handleChange (text) {
    setEmail(text)
    setError(undefined)
  }

  function submitEmail () {
    if (isSendingRef.current) return
    if (!emailSchema.isValidSync(email)) return setError('Enter an email address, like maya@example.com.')

    const address = emailSchema.cast(email)
    setError(undefined)
    isSendingRef.current = true
    requestCode.mutate(address, {
      onSuccess: () => onCodeSent(address),
      onError: requestError => setError(describeSignInError(requestError)),
      onSettled: () => { isSendingRef.current = false }
    })
  }

  const footer = (
    <>
      <Button label='Email me a code' isBusy={requestCode.isPending} onPress={submitEmail} />
      {!isKeyboardVisible && (
        <Button
          label='Join an event as a guest'
          variant='ghost'
          isCompact
          onPress={() => navigate(ROUTES.joinCode)}
        />
      )}
    </>
  )

  return (
    <Page header={<Header leading='none' />} footer={footer} contentStyle={hasSampleStrip && styles.withoutTopPadding}>
      <JoinedEventList />
      {hasSampleStrip && <SampleStrip />}
      <Text variant='headline'>{'One camera.\nEvery guest.\nNo peeking.'}</Text>
      <Text color='textSecondary'>
        Hand everyone a roll of film and see it all together when it develops.
      </Text>
      <TextField
        label='Email'
        value={email}
        error={error}
        placeholder='you@example.com'
        inputMode='email'
        autoCapitalize='none'
        autoComplete='email'
        autoCorrect={false}
        enterKeyHint='send'
        onChangeText={handleChange}
        onSubmitEditing={submitEmail}
      />
      <View>
        <Text variant='secondary'>By signing in you agree to the terms.</Text>
        <LegalLinks />
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  withoutTopPadding: { paddingTop: 0 }
})
