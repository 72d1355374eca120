import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { TextField } from '#app/components/common/field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { JoinedEventList } from '#app/components/guest/joined-event-list.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { buildGuestPath } from '#app/routes.js'
import { parseJoinCode, parseRecoveryToken } from '#shared/join-link.js'
import { getErrorMessage } from '#shared/messages.js'
import { fontFamilies, fontSizes } from '#shared/tokens.js'

export function JoinCodePage () {
  const navigate = useNavigate()
  const [text, setText] = useState('')
  const [error, setError] = useState(null)

  function changeText (nextText) {
    setText(nextText)
    setError(null)
  }

  function openEvent () {
    const joinCode = parseJoinCode(text)
    if (!joinCode) return setError(getErrorMessage('join_code_invalid'))
    const token = parseRecoveryToken(text)
    navigate({ pathname: buildGuestPath({ joinCode }), hash: token ? `#recover=${token}` : '' })
  }

  return (
    <Page
      header={<Header title='Join an event' />}
      banner={null}
      footer={<Button label='Find my event' onPress={openEvent} />}
    >
      <Text variant='headline'>Got an invitation?</Text>
      <Text color='textSecondary'>
        Point your phone’s camera at the QR code, or enter the code here. No account needed.
      </Text>
      <TextField
        label='Code or link'
        hint='The code is the last 10 characters of the link on the card.'
        error={error}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={openEvent}
        autoFocus
        autoCapitalize='characters'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='go'
        inputStyle={styles.input}
      />
      <JoinedEventList />
    </Page>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontFamily: fontFamilies.display, fontSize: fontSizes.headlineSmall }
})
