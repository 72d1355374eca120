import { describe, expect, jest, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { AccessibilityInfo, Linking } from 'react-native'

import { MINUTE_MS } from '#shared/time-format.js'

import { findButton, pressButton } from './support/controls.js'
import { network } from './support/network.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

const createEmail = () => `${randomUUID()}@example.com`

async function submitEmail ({ user, email }) {
  await user.paste(await screen.findByLabelText('Email'), email)
  await pressButton(user, 'Email me a code')
}

async function openCodeStep () {
  const email = createEmail()
  const app = await renderApp()
  await submitEmail({ user: app.user, email })
  const codeField = await screen.findByLabelText('Code')
  return { ...app, email, codeField, code: await server.mailbox.getSignInCode(email) }
}

describe('email step', () => {
  test('opens the terms without a session', async () => {
    const { user } = await renderApp()

    await user.press(await screen.findByRole('link', { name: 'Terms' }))

    expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/terms`)
  })

  test('shows an error beside an invalid address and sends no request', async () => {
    const { user } = await renderApp()

    await submitEmail({ user, email: 'maya@example' })

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/)
    expect(network.findRequests(/auth\/code/)).toEqual([])
  })

  test('announces the error to a screen reader', async () => {
    const { user } = await renderApp()
    AccessibilityInfo.announceForAccessibility.mockClear()

    await submitEmail({ user, email: 'maya@example' })

    expect(AccessibilityInfo.announceForAccessibility)
      .toHaveBeenCalledWith(expect.stringContaining('Enter an email address'))
  })

  test('a double tap requests one code', async () => {
    const { user } = await renderApp()
    await user.paste(await screen.findByLabelText('Email'), createEmail())
    const button = await findButton('Email me a code')

    fireEvent.press(button)
    fireEvent.press(button)

    await screen.findByLabelText('Code')
    expect(network.findRequests(/auth\/code/)).toHaveLength(1)
  })

  test('trims and lower-cases the address', async () => {
    const { user } = await renderApp()

    await submitEmail({ user, email: ' Ana@Example.COM ' })

    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen()
  })

  test('keeps the address and shows a retry message when the server is unreachable', async () => {
    const { user } = await renderApp()
    network.setReachable(false)

    await submitEmail({ user, email: 'maya@example.com' })

    expect(await screen.findByText(/We can’t reach Unspool/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com')
  })

  test('says so when the email cannot be sent', async () => {
    const { user } = await renderApp()
    await server.mailbox.setAvailable(false)

    await submitEmail({ user, email: createEmail() })

    expect(await screen.findByText(/We couldn’t send the email/)).toBeOnTheScreen()
    await server.mailbox.setAvailable(true)
  })

  test('says that the rate limit lasts an hour', async () => {
    const { user } = await renderApp()
    network.intercept(/POST \/auth\/code/, { status: 429, body: { error: { code: 'rate_limited' } } })

    await submitEmail({ user, email: createEmail() })

    expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen()
  })

  test('treats a 200 response with HTML as unreachable', async () => {
    const { user } = await renderApp()
    network.intercept(/auth\/code/, { status: 200, body: '<html>Venue Wi-Fi</html>' })

    await submitEmail({ user, email: 'maya@example.com' })

    expect(await screen.findByText(/We can’t reach Unspool/)).toBeOnTheScreen()
  })
})

describe('code step', () => {
  test('signs in when the sixth digit is typed', async () => {
    const { user, codeField, code } = await openCodeStep()

    await user.type(codeField, code)

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  })

  test('extracts the code from pasted text', async () => {
    const { user, codeField, code } = await openCodeStep()

    await user.paste(codeField, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  })

  test('accepts a code typed in Arabic-Indic digits', async () => {
    const { user, codeField, code } = await openCodeStep()

    await user.paste(codeField, code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]))

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  })

  test('clears a wrong code and says so', async () => {
    const { user, codeField, code } = await openCodeStep()

    await user.paste(codeField, code === '000000' ? '111111' : '000000')

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen()
    expect(codeField).toHaveDisplayValue('')
  })

  test('says that a code has expired after 10 minutes', async () => {
    const { user, codeField, code } = await openCodeStep()
    await server.clock.advance(11 * MINUTE_MS)
    const readTime = Date.now
    const dateSpy = jest.spyOn(Date, 'now').mockImplementation(() => readTime() + 11 * MINUTE_MS)

    await user.paste(codeField, code)

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen()
    dateSpy.mockRestore()
  })

  test('keeps the code for a retry when the server is unreachable', async () => {
    const { user, codeField, code } = await openCodeStep()
    network.setReachable(false)
    await user.paste(codeField, code)
    await screen.findByText(/We can’t reach Unspool/)

    network.setReachable(true)
    await pressButton(user, 'Sign in')

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  })

  test('signs in with a resent code', async () => {
    const { user, codeField, email } = await openCodeStep()

    await pressButton(user, 'Send a new code')
    await screen.findByText('A new code is on its way')
    await user.paste(codeField, await server.mailbox.getSignInCode(email))

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  })

  test('says so after the fifth wrong code', async () => {
    const { user, codeField, code } = await openCodeStep()
    const wrongCode = code === '000000' ? '111111' : '000000'
    for (let index = 0; index < 4; index++) {
      await user.paste(codeField, wrongCode)
      await screen.findByText(/That code isn’t right/)
    }

    await user.paste(codeField, wrongCode)

    expect(await screen.findByText(/That was the last try/)).toBeOnTheScreen()
  })

  test('returns to the email step with the address filled in', async () => {
    const { user, email } = await openCodeStep()

    await pressButton(user, 'Use another address')

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email)
  })
})

test('keeps the session across a restart', async () => {
  const { user, codeField, code, restart } = await openCodeStep()
  await user.paste(codeField, code)
  await screen.findByText('No events yet')

  await restart()

  expect(await screen.findByText('No events yet')).toBeOnTheScreen()
})
