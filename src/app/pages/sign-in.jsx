import { useState } from 'react'

import { CodeStep } from '#app/components/sign-in/code-step.jsx'
import { EmailStep } from '#app/components/sign-in/email-step.jsx'

export function SignInPage () {
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function handleCodeSent (address) {
    setEmail(address)
    setIsCodeSent(true)
  }

  return isCodeSent
    ? <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
    : <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
}
