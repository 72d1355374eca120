import { expect, jest, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import dayjs from 'dayjs'

import { findButton, pickDateTime, pressButton, selectOption } from './support/controls.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { renderApp } from './support/render-app.jsx'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openWizard ({ name = 'Picos weekend' } = {}) {
  const host = await server.createHost()
  const app = await renderApp({ host })
  await pressButton(app.user, 'Create')
  if (name) await app.user.paste(await screen.findByLabelText('Event name'), name)
  return { ...app, host }
}

async function continueSteps (user, stepCount) {
  for (let index = 0; index < stepCount; index++) await pressButton(user, 'Continue')
}

async function listEvents (host) {
  return (await server.request(host, 'GET', '/events')).body.events
}

test('creates a free draft from a name and the defaults', async () => {
  const { user, host } = await openWizard()

  await continueSteps(user, 5)
  await pressButton(user, 'Create event')

  expect(await screen.findByText('Draft · starts in')).toBeOnTheScreen()
  expect(await listEvents(host)).toMatchObject([
    { name: 'Picos weekend', state: 'draft', tier: 5, shots_per_guest: 24, time_zone: 'UTC' }
  ])
})

test('reports event_created', async () => {
  const { user } = await openWizard()

  await continueSteps(user, 5)
  await pressButton(user, 'Create event')

  await waitFor(() => expect(network.findRequests(/telemetry/).at(-1)?.body).toContain('event_created'))
})

test('sends every answer', async () => {
  const { user, host } = await openWizard()

  await pickDateTime(user, { label: 'Start date', text: '2099-06-19' })
  await pickDateTime(user, { label: 'End time', text: '23:30' })
  await continueSteps(user, 1)
  await selectOption(user, /^32 shots/)
  await continueSteps(user, 1)
  await selectOption(user, 'Some hours after')
  await pressButton(user, 'One hour later')
  await selectOption(user, 'Only me')
  await continueSteps(user, 1)
  await user.press(screen.getByRole('checkbox', { name: 'NORMAL' }))
  await selectOption(user, /^Black and white/)
  await continueSteps(user, 2)
  await pressButton(user, 'Create event')

  await screen.findByText('Draft · starts in')
  expect(await listEvents(host)).toMatchObject([{
    starts_at: '2099-06-19T18:00:00.000Z',
    ends_at: '2099-06-19T23:30:00.000Z',
    shots_per_guest: 32,
    reveal_mode: 'delayed',
    reveal_delay_hours: 11,
    visibility: 'host_only',
    allowed_looks: ['retro', 'bw'],
    default_look: 'bw'
  }])
})

test.each([
  ['empty', '', 'Give your event a name.'],
  ['blank', '   ', 'Give your event a name.'],
  ['61 characters long', 'a'.repeat(61), 'Keep the name to 60 characters.']
])('stays on step 1 when the name is %s', async (_, name, expectedError) => {
  const { user } = await openWizard({ name })

  await continueSteps(user, 1)

  expect(screen.getByText(expectedError)).toBeOnTheScreen()
  expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen()
})

test('a double tap on Continue advances one step', async () => {
  await openWizard()

  fireEvent.press(await screen.findByRole('button', { name: 'Continue', disabled: false }))
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }))

  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen()
})

test('accepts a name of 60 emoji', async () => {
  const { user } = await openWizard({ name: '🥂'.repeat(60) })

  await continueSteps(user, 1)

  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen()
})

test('limits the date picker to today and later', async () => {
  const Picker = jest.fn(() => null)
  const { user } = await renderApp({ host: await server.createHost(), services: { datePicker: { Picker } } })

  await pressButton(user, 'Create')

  const [{ minimumDate }] = Picker.mock.lastCall
  expect(minimumDate).toEqual(dayjs().startOf('day').toDate())
})

test('refuses an end that has passed', async () => {
  const { user } = await openWizard()

  await pickDateTime(user, { label: 'Start date', text: '2020-01-01' })

  expect(screen.getByText('That time has already passed.')).toBeOnTheScreen()
})

test('moves an end time before the start to the next day', async () => {
  const { user } = await openWizard()
  await pickDateTime(user, { label: 'Start date', text: '2099-06-19' })

  await pickDateTime(user, { label: 'End time', text: '01:00' })

  expect(await findButton('End date, Sat 20 Jun 2099')).toBeOnTheScreen()
})

test('shows another year in the review', async () => {
  const { user } = await openWizard()
  await pickDateTime(user, { label: 'Start date', text: '2099-06-19' })

  await continueSteps(user, 5)

  expect(screen.getByText('Fri 19 Jun 2099, 18:00 to 23:00')).toBeOnTheScreen()
})

test('spells out the reveal time', async () => {
  const { user } = await openWizard()
  await pickDateTime(user, { label: 'Start date', text: '2099-06-19' })
  await continueSteps(user, 2)

  await selectOption(user, 'Some hours after')

  expect(screen.getByLabelText('10 hours after the end: Sat 20 Jun, 09:00')).toBeOnTheScreen()
})

test('requires at least one look', async () => {
  const { user } = await openWizard()
  await continueSteps(user, 3)

  for (const checkbox of screen.getAllByRole('checkbox')) await user.press(checkbox)
  await continueSteps(user, 1)

  expect(screen.getByText('Pick at least one film.')).toBeOnTheScreen()
  expect(screen.getByText('Step 4 of 6')).toBeOnTheScreen()
})

test('keeps the answers after Back', async () => {
  const { user } = await openWizard()
  await continueSteps(user, 1)

  await pressButton(user, 'Back')

  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Picos weekend')
})

test('keeps the answers across a visit to the test camera', async () => {
  const { user } = await openWizard()
  await continueSteps(user, 3)
  await user.press(screen.getByRole('checkbox', { name: 'B&W' }))

  await pressButton(user, 'Try the test camera')
  await pressButton(user, /^(Back|Close)$/)

  expect(await screen.findByRole('checkbox', { name: 'B&W' })).not.toBeChecked()
})

test('returns to the review after one step is edited from it', async () => {
  const { user } = await openWizard()
  await continueSteps(user, 5)

  await pressButton(user, /^Shots/)
  await selectOption(user, /^16 shots/)
  await continueSteps(user, 1)

  expect(screen.getByText('16 shots each')).toBeOnTheScreen()
})

test('closes at once without answers', async () => {
  const { user } = await openWizard({ name: '' })

  await pressButton(user, 'Close')

  expect(await screen.findByText('No events yet')).toBeOnTheScreen()
})

test('asks before closing with answers', async () => {
  const { user } = await openWizard()

  await pressButton(user, 'Close')
  await pressButton(user, 'Keep editing')

  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Picos weekend')
})

test('Android’s back button returns to the previous step', async () => {
  phone.runAndroid()
  const { user } = await openWizard()
  await continueSteps(user, 2)

  await phone.pressBack()

  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen()
})

test('keeps the answers for a retry when creation fails', async () => {
  const { user, host } = await openWizard()
  await continueSteps(user, 5)
  const restoreNetwork = network.intercept(/POST \/events/, 'fail')
  await pressButton(user, 'Create event')
  await screen.findByText(/We can’t reach Unspool/)

  restoreNetwork()
  await pressButton(user, 'Create event')

  await screen.findByText('Draft · starts in')
  expect(await listEvents(host)).toMatchObject([{ name: 'Picos weekend' }])
})

test('leaves a free draft when the purchase fails', async () => {
  const { user, host, services } = await openWizard()
  services.billing.setOutcome('failure')
  await continueSteps(user, 4)
  await selectOption(user, /Up to 25 guests/)
  await continueSteps(user, 1)

  await pressButton(user, 'Pay $4.99')

  expect(await findButton(/Try again/)).toBeOnTheScreen()
  expect(await listEvents(host)).toMatchObject([{ state: 'draft', tier: 5 }])
})
