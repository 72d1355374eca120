// Deletes an account from the browser, with the same three requests that the app makes.

const ERROR_MESSAGES = {
  400: 'Check what you typed, then try again.',
  401: 'That code is wrong or has expired. Check it, or start again for a new one.',
  429: 'Too many tries. Wait a few minutes, then try again.'
}
const DEFAULT_ERROR_MESSAGE = 'We couldn’t reach Unspool. Try again in a moment.'

const emailForm = document.querySelector('#email-form')
const codeForm = document.querySelector('#code-form')

async function sendRequest (method, path, { body, headers }) {
  const response = await fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body)
  })
  if (!response.ok) {
    throw Object.assign(new Error(`${method} ${path} failed`), { status: response.status })
  }
  return response
}

function handleSubmit ({ form, nextElement, submit }) {
  const button = form.querySelector('button')
  const errorMessage = form.querySelector('[role=alert]')
  form.addEventListener('submit', async event => {
    event.preventDefault()
    button.disabled = true
    errorMessage.textContent = ''
    try {
      await submit(emailForm.elements.email.value)
      form.hidden = true
      nextElement.hidden = false
      nextElement.querySelector('input')?.focus()
    } catch (error) {
      errorMessage.textContent = ERROR_MESSAGES[error.status] ?? DEFAULT_ERROR_MESSAGE
    } finally {
      button.disabled = false
    }
  })
}

handleSubmit({
  form: emailForm,
  nextElement: codeForm,
  submit: email => sendRequest('POST', '/auth/code', { body: { email } })
})

handleSubmit({
  form: codeForm,
  nextElement: document.querySelector('#confirmation'),
  async submit (email) {
    const code = codeForm.elements.code.value
    const response = await sendRequest('POST', '/auth/verify', { body: { email, code } })
    const { token } = await response.json()
    await sendRequest('DELETE', '/me', { headers: { Authorization: `Bearer ${token}` } })
  }
})
