import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useRequestCode, useVerifyCode } from '#app/api/account.js'
import { getErrorCode } from '#app/api/errors.js'
import { Button } from '#app/components/common/button.jsx'
import { showSuccess } from '#app/components/common/flash-messages.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { MINUTE_MS } from '#shared/time-format.js'
import { spacing } from '#shared/tokens.js'

import { CODE_LENGTH, CodeField } from './code-field.jsx'
import { describeSignInError } from './describe-sign-in-error.js'

const CODE_LIFETIME_MS = 10 * MINUTE_MS
const MAX_ATTEMPT_COUNT = 5

// The server answers the same for a wrong, expired or exhausted code, so the cause is inferred here.
function describeRefusal ({ sentAt, attemptCount }) {
  if (Date.now() - sentAt >= CODE_LIFETIME_MS) return 'That code has expired. Send a new one.'
  if (attemptCount >= MAX_ATTEMPT_COUNT) return 'That was the last try for this code. Send a new one.'
  return 'That code isn’t right. Check the email and try again.'
}

export function CodeStep ({ email, onChangeEmail }) {
  const requestCode = useRequestCode()
  const verifyCode = useVerifyCode()
  const fieldRef = useRef(null)
  const [delivery, setDelivery] = useState(() => ({ sentAt: Date.now(), attemptCount: 0 }))
  const [code, setCode] = useState('')
  const [error, setError] = useState()

  useBackHandler(onChangeEmail)

  function handleVerifyError (requestError) {
    if (getErrorCode(requestError) !== 'invalid_code') return setError(describeSignInError(requestError))

    const updatedDelivery = { ...delivery, attemptCount: delivery.attemptCount + 1 }
    setDelivery(updatedDelivery)
    fieldRef.current.setValue('')
    setError(describeRefusal(updatedDelivery))
  }

  function submitCode (digits) {
    if (verifyCode.isPending) return
    if (digits.length < CODE_LENGTH) return setError(`Enter all ${CODE_LENGTH} digits.`)

    setError(undefined)
    verifyCode.mutate({ email, code: digits }, { onError: handleVerifyError })
  }

  function handleChange (digits) {
    setCode(digits)
    setError(undefined)
    if (digits.length === CODE_LENGTH) submitCode(digits)
  }

  function resendCode () {
    requestCode.mutate(email, {
      onSuccess: () => {
        setDelivery({ sentAt: Date.now(), attemptCount: 0 })
        fieldRef.current.setValue('')
        showSuccess('A new code is on its way')
      },
      onError: requestError => setError(describeSignInError(requestError))
    })
  }

  return (
    <Page
      header={<Header title='Sign in' onBack={onChangeEmail} />}
      footer={<Button label='Sign in' isBusy={verifyCode.isPending} onPress={() => submitCode(code)} />}
    >
      <Text variant='headline'>Check your email</Text>
      <Text color='textSecondary'>
        We sent a 6-digit code to <Text variant='bodyBold'>{email}</Text>. It works for 10 minutes.
      </Text>
      <CodeField ref={fieldRef} error={error} onChange={handleChange} />
      <View style={styles.actions}>
        <Button
          label='Send a new code'
          variant='secondary'
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
        <Button label='Use another address' variant='ghost' onPress={onChangeEmail} />
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingTop: spacing.sm }
})
